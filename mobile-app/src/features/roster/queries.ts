import { api, type OwnChild, type Roster } from '@school-family/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { classKey } from '@/lib/queries';

export function useRoster(classId: string): UseQueryResult<Roster> {
  return useQuery({
    queryKey: classKey(classId, 'roster'),
    queryFn: ({ signal }) => call(api.getRoster, { params: { id: classId }, signal }),
    meta: { refreshOn: ['roster_updated'] },
  });
}

export function useOwnChildren(): UseQueryResult<OwnChild[]> {
  return useQuery({ queryKey: ['children'], queryFn: ({ signal }) => call(api.listOwnChildren, { signal }) });
}
