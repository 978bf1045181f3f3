import { useState } from 'react';
import { recordingFile } from '@/features/drafts/draftStore';
import { useUnsent } from '@/features/drafts/useUnsent';
import { deviceFiles } from '@/lib/deviceFiles';

export interface Take {
  uri: string;
  durationSec: number;
  /** Kept with the sound, so that sending it again after a restart cannot submit it twice. */
  idempotencyKey: string;
}

interface KeptTake {
  keep: (take: Take) => Promise<void>;
  drop: () => void;
  /** The take on screen was made before the app was last closed. */
  restored: boolean;
}

export function useKeptTake(postId: string, onRestore: (take: Take) => void): KeptTake {
  const [restored, setRestored] = useState(false);
  const unsent = useUnsent<Omit<Take, 'uri'>>(postId, 'recording', async (details): Promise<void> => {
    const uri = await deviceFiles.copyOut(recordingFile(postId));
    // The system may empty the cache folder when the device is full.
    if (!uri) return unsent.drop();
    setRestored(true);
    onRestore({ ...details, uri });
  });
  return {
    restored,
    async keep({ uri, ...details }) {
      unsent.keep(details);
      await deviceFiles.copyIn(recordingFile(postId), uri).catch(unsent.drop);
    },
    drop() {
      setRestored(false);
      unsent.drop();
    },
  };
}
