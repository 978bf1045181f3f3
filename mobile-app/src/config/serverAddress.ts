import Constants from 'expo-constants';

const DEFAULT_SERVER_PORT = 3000;

/** The setting or, in Expo Go, the machine that serves the bundle. */
export function serverAddress(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  const bundler = Constants.expoConfig?.hostUri;
  if (!bundler)
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the server, then build the app again.');
  return `http://${bundler.replace(/:\d+$/, '')}:${DEFAULT_SERVER_PORT}`;
}
