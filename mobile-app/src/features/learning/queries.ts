import { api, type Submission } from '@school-family/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { postKey, queryClient } from '@/lib/queries';

export function useSubmissions(postId: string): UseQueryResult<Submission[]> {
  return useQuery({
    queryKey: postKey(postId, 'submissions'),
    queryFn: ({ signal }) => call(api.listSubmissions, { params: { id: postId }, signal }),
    meta: { refreshOn: ['submission'] },
  });
}

export function refreshSubmissions(postId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: postKey(postId, 'submissions') });
}

export async function deleteSubmission({ id, postId }: Submission): Promise<void> {
  await call(api.deleteSubmission, { params: { id } }).catch((error: unknown) => {
    // An earlier try deleted it, although its reply was lost.
    if (!hasCode(error, 'not_found')) throw error;
  });
  await refreshSubmissions(postId);
}
