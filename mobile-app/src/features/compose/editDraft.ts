import type { Post, Upload } from '@school-family/contract';
import { draftSlot, type DraftSlot } from '@/features/drafts/draftStore';
import { isStillStored } from './drafts';
import type { PostValues } from './postForm';

const EDITABLE = ['title', 'body', 'learningContentUrl', 'slip', 'publishAt', 'comments'] as const;
type Editable = (typeof EDITABLE)[number];

/** Holds only what was changed, since the other fields may be edited elsewhere meanwhile. */
export interface EditDraft extends Partial<Pick<PostValues, Editable>> {
  media?: Upload[];
  /** How many more were still uploading. */
  lostCount?: number;
  askToReread?: boolean;
  /** The post's version when saving was first tried, by which the server knows a repeat. */
  version?: number;
}

export function editSlot(postId: string): DraftSlot<EditDraft> {
  return draftSlot(postId, 'edit');
}

/** Picks from `source` the fields in which two states of the form differ. */
export function changedFields<Source extends Partial<Record<Editable, unknown>>>(
  before: PostValues,
  after: PostValues,
  source: Source,
): Partial<Pick<Source, Editable>> {
  const changed = EDITABLE.filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));
  return Object.fromEntries(changed.map((name) => [name, source[name]])) as Partial<Pick<Source, Editable>>;
}

/** The attachments that an edit starts with: the draft's if it changed them, without uploads that have expired. */
export function attachmentsFor(post: Post, draft: EditDraft): Upload[] {
  const attached = [...post.documents, ...post.media];
  // A post's own come with links that still work.
  const current = (item: Upload): Upload | [] =>
    attached.find(({ id }) => id === item.id) ?? (isStillStored(item) ? item : []);
  return draft.media?.flatMap(current) ?? attached;
}
