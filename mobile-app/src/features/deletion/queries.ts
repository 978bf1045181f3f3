import {
  api,
  type DeletionPreview,
  type DeletionReceipt,
  type ExportableClass,
} from '@school-family/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { send } from '@/lib/http';
import { queryClient } from '@/lib/queries';

const POLL_MS = 1000;
const previewKey = ['deletion-preview'];

/** Never from a cache: people decide on these numbers. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useQuery({
    queryKey: previewKey,
    queryFn: () => call(api.previewDeletion),
    staleTime: 0,
    gcTime: 0,
    meta: {
      refreshOn: [
        'request_updated',
        'roster_updated',
        'submission',
        'new_post',
        'post_deleted',
        'class_updated',
      ],
    },
  });
}

export function refreshDeletionPreview(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: previewKey });
}

export function useExportableClasses(): UseQueryResult<ExportableClass[]> {
  return useQuery({
    queryKey: ['exportable-classes'],
    queryFn: ({ signal }) => call(api.listExportableClasses, { signal }),
    staleTime: 0,
  });
}

/** Sends no access token, since the deletion may have just ended the sign-in. */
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
