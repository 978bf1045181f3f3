/** A phone has the app installed; only a browser must keep a copy to start without a network. */
export async function keepAppShell(): Promise<void> {}
