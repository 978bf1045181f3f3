import { api, type DeletionPreview, type DeletionReceipt } from '@school-family/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { send } from '@/lib/http';

const POLL_MS = 1000;

/** Never from a cache: people decide on these numbers. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useQuery({
    queryKey: ['deletion-preview'],
    queryFn: () => call(api.previewDeletion),
    staleTime: 0,
    gcTime: 0,
    meta: { refreshOn: ['request_updated', 'roster_updated', 'submission', 'new_post', 'post_deleted'] },
  });
}

/** Sends no token, which may have died a moment ago. */
export function fetchReceipt(receiptId: string): Promise<DeletionReceipt> {
  return send(api.getDeletionReceipt, { params: { receiptId } });
}

export function useReceipt(receiptId: string): UseQueryResult<DeletionReceipt> {
  return useQuery({
    queryKey: ['receipt', receiptId],
    queryFn: () => fetchReceipt(receiptId),
    refetchInterval: ({ state }) => state.data?.state === 'pending' && POLL_MS,
  });
}
