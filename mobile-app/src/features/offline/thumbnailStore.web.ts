const CACHE = 'thumbnails';

// No server answers this address; the service worker does, from the cache.
function uri(mediaId: string): string {
  return `${location.origin}/app/saved-thumbnails/${mediaId}`;
}

export const thumbnailStore = {
  available: (): boolean => !!navigator.serviceWorker?.controller,
  async list(): Promise<string[]> {
    if (!('caches' in window)) return [];
    const requests = await (await caches.open(CACHE)).keys();
    return requests.map((request) => request.url.slice(uri('').length));
  },
  uri,
  async save(mediaId: string, url: string): Promise<void> {
    const cache = await caches.open(CACHE);
    const response = await fetch(url);
    if (!response.ok) throw new Error(`The thumbnail was refused with ${response.status}`);
    await cache.put(uri(mediaId), response);
  },
  remove: async (mediaId: string): Promise<void> =>
    void (await (await caches.open(CACHE)).delete(uri(mediaId))),
};
