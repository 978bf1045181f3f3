async function removeWorkerAndCaches(): Promise<void> {
  // A page served over plain http has neither.
  if (!isSecureContext) return;
  const workers = await navigator.serviceWorker.getRegistrations();
  await Promise.all(workers.map((worker) => worker.unregister()));
  await Promise.all((await caches.keys()).map((name) => caches.delete(name)));
}

async function removeDatabases(): Promise<void> {
  for (const { name } of await indexedDB.databases()) if (name) indexedDB.deleteDatabase(name);
}

export const platformTraces: (() => unknown)[] = [
  () => sessionStorage.clear(),
  removeWorkerAndCaches,
  removeDatabases,
];
