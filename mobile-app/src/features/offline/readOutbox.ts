import { api, type Post } from '@school-family/contract';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { deviceStore } from '@/lib/deviceStore';
import { classKey, classListKey, postKey, queryClient } from '@/lib/queries';
import { onWipe } from '@/lib/wipe';
import { changeSavedPost } from './savedPosts';

type Opened = Pick<Post, 'id' | 'classId'>;

const KEY = 'opened-posts';
const unsent = new Map<string, Opened>();
onWipe(() => unsent.clear());

export async function restoreReadOutbox(): Promise<void> {
  for (const post of (await deviceStore.get<Opened[]>(KEY)) ?? []) unsent.set(post.id, post);
}

function store(): Promise<void> {
  return deviceStore.set(KEY, [...unsent.values()]);
}

async function deliver(id: string): Promise<void> {
  try {
    await call(api.markPostRead, { params: { id } });
  } catch (error) {
    if (!isGone(error)) return;
  }
  unsent.delete(id);
  void queryClient.invalidateQueries({ queryKey: classListKey });
  await store();
}

/** Counts a post as opened, now or as soon as the server can be reached. */
export async function recordRead({ id, classId }: Opened): Promise<void> {
  unsent.set(id, { id, classId });
  changeSavedPost(id, (post) => (post.read === false ? { ...post, read: true } : post));
  await Promise.all([store(), deliver(id)]);
}

export async function flushReadOutbox(): Promise<void> {
  await Promise.all(
    [...unsent.values()].map(async (post) => {
      await deliver(post.id);
      // Lists that were refetched on reconnecting may have come back before the receipt went out.
      for (const queryKey of [classKey(post.classId), postKey(post.id)])
        void queryClient.invalidateQueries({ queryKey });
    }),
  );
}
