import { UNUSED_UPLOAD_HOURS, type MediaItem } from '@school-family/contract';
import { differenceInHours } from 'date-fns/differenceInHours';
import { deviceStore } from '@/lib/deviceStore';
import { hasText, type PostValues } from './postForm';

export interface Draft {
  /** Kept with the text, so that sending again after a restart cannot post twice. */
  idempotencyKey: string;
  values: PostValues;
  media: MediaItem[];
}

export interface DraftSlot {
  load: () => Promise<Draft | null>;
  save: (draft: Draft) => Promise<void>;
  clear: () => Promise<void>;
}

/** The server erases an upload that no post has used in time. */
function isStillStored({ createdAt }: MediaItem): boolean {
  return differenceInHours(Date.now(), createdAt) < UNUSED_UPLOAD_HOURS;
}

export function draftSlot(userId: string, classId: string): DraftSlot {
  const key = `draft:${userId}:${classId}`;
  const clear = (): Promise<void> => deviceStore.remove(key);
  return {
    clear,
    save: (draft) =>
      hasText(draft.values) || draft.media.length > 0 ? deviceStore.set(key, draft) : clear(),
    async load() {
      const draft = await deviceStore.get<Draft>(key);
      return draft && { ...draft, media: draft.media.filter(isStillStored) };
    },
  };
}
