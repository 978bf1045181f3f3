// A page served over plain http has no service workers or caches, and a messenger's own browser may lack any of these.

async function removeWorkerAndCaches(): Promise<void> {
  const workers = (await navigator.serviceWorker?.getRegistrations()) ?? [];
  await Promise.all(workers.map((worker) => worker.unregister()));
  if ('caches' in window) await Promise.all((await caches.keys()).map((name) => caches.delete(name)));
}

async function removeDatabases(): Promise<void> {
  for (const { name } of (await indexedDB.databases?.()) ?? []) if (name) indexedDB.deleteDatabase(name);
}

export const platformTraces: (() => unknown)[] = [removeWorkerAndCaches, removeDatabases];
