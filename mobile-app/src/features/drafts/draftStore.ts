import { api } from '@school-family/contract';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { deviceFiles } from '@/lib/deviceFiles';
import { deviceStore } from '@/lib/deviceStore';

/** Each kind of unsent work, and what it belongs to. Requests are never kept, since they hold health details. */
const subjects = {
  post: 'class',
  invitations: 'class',
  comment: 'post',
  edit: 'post',
  recording: 'post',
} as const;
export type DraftKind = keyof typeof subjects;

export interface DraftSlot<Value> {
  load: () => Promise<Value | null>;
  /** Rejects when the device is full. */
  save: (value: Value) => Promise<void>;
  clear: () => Promise<void>;
}

/** Browsers record WebM, but only a phone's player goes by the name. */
export function recordingFile(postId: string): string {
  return `recording-${postId}.m4a`;
}

/** The place on the device for one kind of unsent work in one class, or on one post. */
export function draftSlot<Value>(subjectId: string, kind: DraftKind): DraftSlot<Value> {
  const key = `unsent:${subjectId}:${kind}`;
  return {
    load: () => deviceStore.get<Value>(key).catch(() => null),
    save: (value) => deviceStore.set(key, value),
    async clear() {
      await deviceStore.remove(key);
      if (kind === 'recording') await deviceFiles.remove(recordingFile(subjectId));
    },
  };
}

/** Unsent work can hold a post's text or families' numbers, which must leave with the post or the class. */
export async function dropOrphanedDrafts(): Promise<void> {
  for (const key of await deviceStore.keys(/^unsent:/)) {
    const [, id, kind] = key.split(':') as [string, string, DraftKind];
    const subject = subjects[kind] === 'post' ? api.getPost : api.getClass;
    if (await call(subject, { params: { id } }).then(() => false, isGone)) await draftSlot(id, kind).clear();
  }
}
