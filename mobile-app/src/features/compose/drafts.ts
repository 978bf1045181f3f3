import { UNUSED_UPLOAD_HOURS, type Upload } from '@school-family/contract';
import { differenceInHours } from 'date-fns/differenceInHours';
import { draftSlot, type DraftSlot } from '@/features/drafts/draftStore';
import { hasText, type PostValues } from './postForm';

export interface Draft {
  /** Kept with the text, so that sending again after a restart cannot post twice. */
  idempotencyKey: string;
  values: PostValues;
  media: Upload[];
}

/** The server erases an upload that no post has used in time. */
function isStillStored({ createdAt }: Upload): boolean {
  return differenceInHours(Date.now(), createdAt) < UNUSED_UPLOAD_HOURS;
}

export function postDraftSlot(classId: string): DraftSlot<Draft> {
  const slot = draftSlot<Draft>(classId, 'post');
  return {
    clear: slot.clear,
    save: (draft) => (hasText(draft.values) || draft.media.length > 0 ? slot.save(draft) : slot.clear()),
    async load() {
      const draft = await slot.load();
      return draft && { ...draft, media: draft.media.filter(isStillStored) };
    },
  };
}
