import { api } from '@school-family/contract';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { deviceFiles } from '@/lib/deviceFiles';
import { deviceStore } from '@/lib/deviceStore';

/** What someone may have begun on a post. Requests are not among them, since they hold health details. */
type Kind = 'comment' | 'edit' | 'recording';

const ON_POST = /^unsent:/;
/** A new post, or a class list that is yet to be invited. Its key ends in the class's id. */
const IN_CLASS = /^(?:invite-)?draft:/;

export interface Unsent<Value> {
  /** A full device keeps nothing. The screen still holds it then, and asks before it is left. */
  keep: (value: Value) => void;
  drop: () => void;
  /** Drops it if the person agrees, and passes their answer on. */
  dropIf: (answer: Promise<boolean>) => Promise<boolean>;
}

/** Browsers record WebM, but only a phone's player goes by the name. */
export function recordingFile(postId: string): string {
  return `recording-${postId}.m4a`;
}

function keyOf(postId: string, kind: Kind): string {
  return `unsent:${postId}:${kind}`;
}

async function drop(postId: string, kind: Kind): Promise<void> {
  await Promise.all([
    deviceStore.remove(keyOf(postId, kind)),
    kind === 'recording' && deviceFiles.remove(recordingFile(postId)),
  ]);
}

/** Keeps unsent work through a restart, and hands it back when its screen opens again. */
export function useUnsent<Value>(
  postId: string,
  kind: Kind,
  onRestore: (value: Value) => unknown,
): Unsent<Value> {
  const restore = useEffectEvent(onRestore);
  useEffect(() => {
    let isOpen = true;
    void deviceStore.get<Value>(keyOf(postId, kind)).then((value) => isOpen && value && restore(value));
    return () => void (isOpen = false);
  }, [postId, kind]);

  return useMemo(
    () => ({
      keep: (value) => void deviceStore.set(keyOf(postId, kind), value).catch(() => {}),
      drop: () => void drop(postId, kind),
      async dropIf(answer) {
        const agreed = await answer;
        if (agreed) await drop(postId, kind);
        return agreed;
      },
    }),
    [postId, kind],
  );
}

/** Unsent work can hold a post's text or families' numbers, which must leave with the post or the class. */
export async function dropOrphanedWork(): Promise<void> {
  for (const key of await deviceStore.keys(ON_POST)) {
    const [, id, kind] = key.split(':') as [string, string, Kind];
    if (await call(api.getPost, { params: { id } }).then(() => false, isGone)) await drop(id, kind);
  }
  for (const key of await deviceStore.keys(IN_CLASS)) {
    const id = key.slice(key.lastIndexOf(':') + 1);
    if (await call(api.getClass, { params: { id } }).then(() => false, isGone)) await deviceStore.remove(key);
  }
}
