import { api, type DocumentDetail } from '@school-family/contract';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { queryClient, type QueryLike } from '@/lib/queries';
import { absoluteUrl } from '@/lib/server';
import { belongsOnDevice, documentKey, writeToDevice } from './cache';
import { deviceCopy } from './deviceCopy';

/** A document never changes, so its copy on the device shows at once. The server adds fresh links, or refuses it. */
export function useDocument(id: string): QueryLike<DocumentDetail> {
  const kept = useQuery({
    queryKey: documentKey(id, 'kept'),
    queryFn: () => deviceCopy.readDetail(id),
    networkMode: 'always',
    retry: false,
  });
  const served = useQuery({
    queryKey: documentKey(id),
    async queryFn({ signal }) {
      const detail = await call(api.getDocument, { params: { id }, signal });
      // A full device keeps nothing, and the document still shows.
      await writeToDevice(id, () => deviceCopy.writeDetail(detail)).catch(() => {});
      return detail;
    },
    meta: { refreshOn: ['post_updated', 'post_deleted', 'class_updated'] },
  });
  if (isGone(served.error)) return served;
  const data = served.data ?? kept.data ?? undefined;
  const isPaused = !kept.isPending && served.isPaused;
  return { data, error: data ? null : served.error, isPaused, refetch: served.refetch };
}

function pageQuery({ id, pages }: DocumentDetail, index: number): UseQueryOptions<string> {
  return {
    queryKey: documentKey(id, 'page', index),
    queryFn: () => writeToDevice(id, () => deviceCopy.page(id, index, pages[index]?.url ?? '')),
    networkMode: 'always',
    staleTime: 'static',
    retry: false,
  };
}

/** A page is downloaded once, to the device. Where the device can keep nothing, it shows from the server. */
export function usePageUri(detail: DocumentDetail, index: number): string | undefined {
  const { data, isError } = useQuery(pageQuery(detail, index));
  return isError ? absoluteUrl(detail.pages[index]?.url ?? '') : data;
}

async function downloadPages(detail: DocumentDetail): Promise<void> {
  for (let index = 0; index < detail.pages.length && belongsOnDevice(detail.id); index++)
    await queryClient.fetchQuery(pageQuery(detail, index));
}

/** Also fetches the pages that were not scrolled to, so that all of the document reads offline. */
export function useWholeDocumentKept(detail: DocumentDetail | undefined): void {
  // The next opening carries on after a failure.
  useEffect(() => void (detail && downloadPages(detail).catch(() => {})), [detail]);
}
