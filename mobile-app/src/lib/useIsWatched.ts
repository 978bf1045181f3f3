import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is the top one, in an app that is not in a pocket or a hidden browser tab. */
export function useIsWatched(): boolean {
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}
