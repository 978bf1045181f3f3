import { api, type BlockedPerson, type CommentReport } from '@school-family/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { toast } from '@/components';
import { call } from '@/lib/api';
import { classKey, queryClient } from '@/lib/queries';

const blockedKey = ['blocked-commenters'];

export function useBlockedCommenters(): UseQueryResult<BlockedPerson[]> {
  return useQuery({
    queryKey: blockedKey,
    queryFn: ({ signal }) => call(api.listBlockedCommenters, { signal }),
  });
}

export function useUnblock(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (userId) => call(api.unblockCommenter, { params: { userId } }),
    onError: (error) => toast.error(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: blockedKey }),
  });
}

export function useReports(classId: string): UseQueryResult<CommentReport[]> {
  return useQuery({
    queryKey: classKey(classId, 'reports'),
    queryFn: ({ signal }) => call(api.listReports, { params: { id: classId }, signal }),
    staleTime: 0,
    meta: { refreshOn: ['comment', 'push', 'inbox'] },
  });
}

/** Takes whether to delete the comment. */
export function useCloseReport(classId: string, reportId: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    mutationFn: (deleteComment) =>
      call(api.closeReport, { params: { id: classId, reportId }, body: { deleteComment } }),
    onError: (error) => toast.error(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: classKey(classId, 'reports') }),
  });
}
