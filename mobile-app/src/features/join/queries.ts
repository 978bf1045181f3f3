import { api, type BlockedTeacher, type PendingInvitation } from '@school-family/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';

export function usePendingInvitations(): UseQueryResult<PendingInvitation[]> {
  return useQuery({
    queryKey: ['invitations'],
    queryFn: ({ signal }) => call(api.listPendingInvitations, { signal }),
    meta: { refreshOn: ['invitation'] },
  });
}

export function useBlockedTeachers(): UseQueryResult<BlockedTeacher[]> {
  return useQuery({
    queryKey: ['blocked-teachers'],
    queryFn: ({ signal }) => call(api.listBlockedTeachers, { signal }),
  });
}
