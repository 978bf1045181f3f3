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

/** The place on the device for unsent work in a class, or on a post. An `id` tells several of one kind apart. */
export function draftSlot<Value>(subjectId: string, kind: DraftKind, id?: string): DraftSlot<Value> {
  const key = `unsent:${subjectId}:${kind}${id ? `:${id}` : ''}`;
  return {
    load: () => deviceStore.get<Value>(key).catch(() => null),
    save: (value) => deviceStore.set(key, value),
    async clear() {
      await deviceStore.remove(key);
      if (kind === 'recording') await deviceFiles.remove(recordingFile(subjectId));
    },
  };
}

async function usedSlots(): Promise<{ subjectId: string; kind: DraftKind; id?: string }[]> {
  return (await deviceStore.keys(/^unsent:/)).map((key) => {
    const [, subjectId, kind, id] = key.split(':') as [string, string, DraftKind, string?];
    return { subjectId, kind, id };
  });
}

/** The `id` of each slot that holds work of this kind. */
export async function draftIds(subjectId: string, kind: DraftKind): Promise<(string | undefined)[]> {
  return (await usedSlots())
    .filter((slot) => slot.subjectId === subjectId && slot.kind === kind)
    .map(({ id }) => id);
}

/** Unsent work can hold a post's text or families' numbers, which must leave with the post or the class. */
export async function dropOrphanedDrafts(): Promise<void> {
  for (const { subjectId, kind, id } of await usedSlots()) {
    const subject = subjects[kind] === 'post' ? api.getPost : api.getClass;
    const isOrphaned = await call(subject, { params: { id: subjectId } }).then(() => false, isGone);
    if (isOrphaned) await draftSlot(subjectId, kind, id).clear();
  }
}
