// A phone gives no chance to ask before it closes an app.
export function askBeforeUnload(): () => void {
  return () => {};
}
