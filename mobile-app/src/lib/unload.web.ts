/** Has the browser ask before the page is reloaded or closed. Returns how to stop. */
export function askBeforeUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
