export function watchConnectivity(report: (online: boolean) => void): () => void {
  const check = (): void => report(navigator.onLine);
  check();
  addEventListener('online', check);
  addEventListener('offline', check);
  return () => {
    removeEventListener('online', check);
    removeEventListener('offline', check);
  };
}
