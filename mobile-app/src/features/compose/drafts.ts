import { api, DRAFT_UPLOAD_DAYS, type Post, type PostKind, type Upload } from '@school-family/contract';
import { differenceInDays } from 'date-fns/differenceInDays';
import { draftIds, draftSlot } from '@/features/drafts/draftStore';
import type { Attachments } from '@/features/media/useAttachments';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { newKey } from '@/lib/idempotency';
import { createStore } from '@/lib/store';
import { blankValues, hasContent, valuesOf, type PostValues } from './postForm';

export interface Draft {
  classId: string;
  /** Unset in a draft from the time when a class had only one. */
  id?: string;
  /** Kept with the text, so that sending again after a restart cannot post twice. */
  idempotencyKey: string;
  values: PostValues;
  media: Upload[];
  /** How many of its attachments have expired, could not be copied, or never finished uploading. */
  lostCount: number;
  changedAt: number;
}

/** The drafts that are on their way to the server. None can be opened, since it is removed when it arrives. */
export const draftsBeingSent = createStore<Draft[]>([]);

export function blankDraft(classId: string, kind: PostKind): Draft {
  const [id, idempotencyKey] = [newKey(), newKey()];
  return { classId, id, idempotencyKey, values: blankValues(kind), media: [], lostCount: 0, changedAt: 0 };
}

export function removeDraft({ classId, id }: Draft): Promise<void> {
  return draftSlot(classId, 'post', id).clear();
}

/** Rejects when the device is full. */
export function saveDraft(draft: Draft): Promise<void> {
  if (!hasContent(draft.values) && draft.media.length === 0) return removeDraft(draft);
  return draftSlot(draft.classId, 'post', draft.id).save({ ...draft, changedAt: Date.now() });
}

/** A draft cannot keep files that are still on their way. Earlier losses count until the attachments are changed. */
export function countLost({ count, uploaded, changed }: Attachments, lostEarlier = 0): number {
  return count - uploaded.length + (changed ? 0 : lostEarlier);
}

/** The server erases an upload that no post has used in time. */
export function isStillStored({ createdAt }: Upload): boolean {
  return differenceInDays(Date.now(), createdAt) < DRAFT_UPLOAD_DAYS;
}

async function loadDraft(classId: string, id?: string): Promise<Draft[]> {
  const stored = await draftSlot<Draft>(classId, 'post', id).load();
  if (!stored) return [];
  // A draft that an earlier release stored has fewer fields.
  const blank = blankDraft(classId, stored.values.kind);
  const draft = { ...blank, ...stored, id, values: { ...blank.values, ...stored.values } };
  const media = draft.media.filter(isStillStored);
  return [{ ...draft, media, lostCount: draft.lostCount + draft.media.length - media.length }];
}

/** A class's drafts that can be opened, the one last worked on first. */
export async function loadDrafts(classId: string): Promise<Draft[]> {
  const beingSent = draftsBeingSent.get().filter((draft) => draft.classId === classId);
  const ids = (await draftIds(classId, 'post')).filter((id) => !beingSent.some((draft) => draft.id === id));
  const drafts = await Promise.all(ids.map((id) => loadDraft(classId, id)));
  return drafts.flat().sort((one, other) => other.changedAt - one.changedAt);
}

/** Files that a colleague uploaded are theirs, and cannot be copied. */
async function copyOf({ id }: Upload): Promise<Upload[]> {
  try {
    return [await call(api.copyUpload, { params: { id } })];
  } catch (error) {
    if (isGone(error)) return [];
    throw error;
  }
}

/** Makes the class's latest draft out of an earlier post, without that post's dates and other classes. */
export async function startDraftFrom(post: Post, classId: string): Promise<void> {
  const attached = [...post.documents, ...post.media];
  const media = (await Promise.all(attached.map(copyOf))).flat();
  const { slip, ...content } = valuesOf(post);
  // A post for chosen children starts with none chosen, so that it can reach neither the class nor them by mistake.
  const values = {
    ...content,
    audienceChildIds: [],
    publishAt: null,
    slip: slip && { ...slip, dueAt: null },
  };
  await saveDraft({
    ...blankDraft(classId, post.kind),
    values,
    media,
    lostCount: attached.length - media.length,
  });
}
