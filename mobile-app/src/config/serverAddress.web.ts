/** The server serves the web build itself. Only Metro's development page has another origin. */
export function serverAddress(): string {
  if (!__DEV__) return location.origin;
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${location.hostname}:3000`;
}
