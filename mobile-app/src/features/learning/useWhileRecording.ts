import { useKeepAwake } from 'expo-keep-awake';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { toast } from '@/components';
import { isRecording } from '@/features/media/microphone';
import { t } from '@/i18n';

/**
 * For a component that is mounted for as long as the microphone is open. Recording goes on under the viewer, since a
 * child may be reading the page there. Any other screen, or leaving the app, ends it and says so.
 */
export function useWhileRecording(stop: () => Promise<boolean>): void {
  // The screen's auto-lock would end the recording. An older browser has no way to hold it off.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const interrupt = useEffectEvent(async () => {
    if (await stop()) toast.info(t('learning.recorder.interrupted'));
  });

  const path = usePathname();
  const [playerPath] = useState(path);
  const isElsewhere = path !== playerPath && path !== '/viewer';
  useEffect(() => {
    if (isElsewhere) void interrupt();
  }, [isElsewhere]);

  useEffect(() => {
    isRecording.set(true);
    const appState = AppState.addEventListener('change', (now) => now === 'background' && void interrupt());
    return () => {
      isRecording.set(false);
      appState.remove();
    };
  }, []);
}
