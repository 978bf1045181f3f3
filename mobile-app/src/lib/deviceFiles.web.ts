import { acceptsWrites } from './deviceStore';

// Each file has a browser cache of its own, where it is stored under this made-up address.
const ADDRESS = '/kept-file';

function cacheName(name: string): string {
  return `kept-${name}`;
}

async function write(name: string, content: Response): Promise<void> {
  if (acceptsWrites()) await (await caches.open(cacheName(name))).put(ADDRESS, content);
}

function read(name: string): Promise<Response | undefined> {
  return caches.match(ADDRESS, { cacheName: cacheName(name) });
}

export const deviceFiles = {
  writeText: (name: string, text: string): Promise<void> => write(name, new Response(text)),
  readText: async (name: string): Promise<string | null> => (await read(name))?.text() ?? null,
  copyIn: async (name: string, uri: string): Promise<void> =>
    write(name, new Response(await (await fetch(uri)).blob())),
  async copyOut(name: string): Promise<string | null> {
    const content = await read(name);
    return content ? URL.createObjectURL(await content.blob()) : null;
  },
  async remove(name: string): Promise<void> {
    // A page served over plain http has no caches, and a messenger's own browser may have none.
    if ('caches' in window) await caches.delete(cacheName(name));
  },
};
