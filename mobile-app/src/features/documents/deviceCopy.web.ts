import { fetchBlob } from '@/lib/files/saveFile.web';
import { onWipe } from '@/lib/wipe';
import type { DeviceCopy } from './deviceCopy.types';

// Each document is a cache of its own. No page or server has these addresses.
const PREFIX = 'document-';
const DETAIL = '/kept-detail';
const PAGE = '/kept-page/';

/** The blob: addresses in use, each with its document's id. */
const lent = new Map<string, string>();

function revoke(isGoing: (id: string) => boolean): void {
  for (const [uri, id] of lent) if (isGoing(id) && lent.delete(uri)) URL.revokeObjectURL(uri);
}
onWipe(() => revoke(() => true));

export const deviceCopy: DeviceCopy = {
  documentIds: async () =>
    (await caches.keys()).flatMap((name) => (name.startsWith(PREFIX) ? name.slice(PREFIX.length) : [])),
  readDetail: async (id) => (await caches.match(DETAIL, { cacheName: PREFIX + id }))?.json() ?? null,
  writeDetail: async (detail) =>
    (await caches.open(PREFIX + detail.id)).put(DETAIL, new Response(JSON.stringify(detail))),
  async page(id, index, url) {
    const cache = await caches.open(PREFIX + id);
    const kept = await cache.match(PAGE + index);
    const picture = await (kept?.blob() ?? fetchBlob({ url }));
    if (!kept) await cache.put(PAGE + index, new Response(picture));
    const uri = URL.createObjectURL(picture);
    lent.set(uri, id);
    return uri;
  },
  async remove(id) {
    revoke((other) => other === id);
    await caches.delete(PREFIX + id);
  },
};
