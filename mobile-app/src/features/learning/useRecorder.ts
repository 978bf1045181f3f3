import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { confirm, toast } from '@/components';
import { deleteLocalFile } from '@/features/media/device/localFiles';
import { t } from '@/i18n';
import { newKey } from '@/lib/idempotency';
import { ensurePermission } from '@/lib/permissions';
import { useKeptTake, type Take } from './useKeptTake';

type RecorderState =
  | { phase: 'idle' | 'starting' }
  | { phase: 'recording' | 'stopping'; durationSec: number }
  | { phase: 'recorded'; take: Take };

export interface Recorder {
  state: RecorderState;
  restored: boolean;
  start(): Promise<void>;
  /** Resolves to whether it left a take to send. */
  stop(): Promise<boolean>;
  discard(): void;
  /** Asks first, and tells whether they agreed. */
  askToDiscard(): Promise<boolean>;
}

const FORMAT = RecordingPresets.HIGH_QUALITY;
/** About 29 MB in this format, well inside the limit for audio. */
const LONGEST_SEC = 30 * 60;
/** Android leaves a broken file when it is stopped before any sound came in. */
const SHORTEST_SEC = 0.5;
const TICK_MS = 250;

function confirmDiscardTake(): Promise<boolean> {
  return confirm({
    title: t('learning.recorder.discardTitle'),
    message: t('learning.recorder.discardMessage'),
    confirmLabel: t('learning.recorder.discard'),
    destructive: true,
  });
}

/** One take at a time. It is kept until it is sent or discarded. */
export function useRecorder(postId: string): Recorder {
  const device = useAudioRecorder(FORMAT);
  const [state, setState] = useState<RecorderState>({ phase: 'idle' });
  const kept = useKeptTake(postId, (take) =>
    setState((now) => (now.phase === 'idle' ? { phase: 'recorded', take } : now)),
  );
  const microphoneOpen = useRef(false);
  const mounted = useRef(true);
  const elapsedSec = (): number => device.getStatus().durationMillis / 1000;

  function fail(message: string): void {
    setState({ phase: 'idle' });
    if (mounted.current) toast.error(message);
  }

  async function start(): Promise<void> {
    setState({ phase: 'starting' });
    try {
      if (!(await ensurePermission('microphone')) || !mounted.current) return setState({ phase: 'idle' });
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      // Without the format, iOS records over the last take's file.
      await device.prepareToRecordAsync(FORMAT);
      device.record();
      microphoneOpen.current = true;
      setState({ phase: 'recording', durationSec: 0 });
      if (!mounted.current) await stop();
    } catch {
      fail(t('learning.recorder.failed'));
    }
  }

  async function stop(): Promise<boolean> {
    if (!microphoneOpen.current) return false;
    microphoneOpen.current = false;
    try {
      // Stopping resets the duration.
      const durationSec = elapsedSec();
      setState({ phase: 'stopping', durationSec });
      await device.stop();
      // While it may record, an iPhone plays through the earpiece.
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      const { uri } = device;
      if (uri && mounted.current && durationSec >= SHORTEST_SEC) {
        const take = { uri, durationSec, idempotencyKey: newKey() };
        await kept.keep(take);
        setState({ phase: 'recorded', take });
        return true;
      }
      if (uri) deleteLocalFile(uri);
      fail(t('learning.recorder.tooShort'));
    } catch {
      fail(t('learning.recorder.failed'));
    }
    return false;
  }

  const finish = useEffectEvent(() => void stop());
  const tick = useEffectEvent(() => {
    if (!microphoneOpen.current) return;
    const durationSec = elapsedSec();
    if (durationSec >= LONGEST_SEC) void stop();
    else setState({ phase: 'recording', durationSec });
  });

  const isRecording = state.phase === 'recording';
  useEffect(() => {
    if (!isRecording) return undefined;
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [isRecording]);

  // Stops when the screen closes, since a browser would keep the microphone open. It is a layout effect because
  // those end first, while the phone's recorder has not been released yet.
  useLayoutEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      finish();
    };
  }, []);

  const takeUri = state.phase === 'recorded' ? state.take.uri : undefined;
  useEffect(() => (takeUri ? () => deleteLocalFile(takeUri) : undefined), [takeUri]);

  function discard(): void {
    kept.drop();
    setState({ phase: 'idle' });
  }

  async function askToDiscard(): Promise<boolean> {
    const agreed = await confirmDiscardTake();
    if (agreed) discard();
    return agreed;
  }

  return { state, restored: kept.restored, start, stop, discard, askToDiscard };
}
