import { api, type Post } from '@school-family/contract';
import { refreshUnreadCount } from '@/features/classes/queries';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { deviceStore } from '@/lib/deviceStore';
import { onWipe } from '@/lib/wipe';
import { changePost, postChanged } from './cache';

/** A receipt names the version that was on screen, so that it cannot count for a correction made since. */
type Receipt = Pick<Post, 'id' | 'classId' | 'version'>;

const KEY = 'opened-posts';
const unsent = new Map<string, Receipt>();
onWipe(() => unsent.clear());

export async function restoreReadOutbox(): Promise<void> {
  // A receipt that was stored before posts had versions is for the first one.
  for (const { id, classId, version = 1 } of (await deviceStore.get<Receipt[]>(KEY)) ?? [])
    unsent.set(id, { id, classId, version });
}

function store(): Promise<void> {
  return deviceStore.set(KEY, [...unsent.values()]);
}

function showAsRead(receipt: Receipt): void {
  changePost(receipt, (post) =>
    post.read === false && post.version === receipt.version ? { ...post, read: true } : post,
  );
}

async function deliver(receipt: Receipt): Promise<void> {
  const { id, version } = receipt;
  try {
    await call(api.markPostRead, { params: { id }, body: { version } });
  } catch (error) {
    if (!isGone(error)) return;
  }
  if (unsent.get(id)?.version === version) unsent.delete(id);
  // Again, for a list that was fetched while the receipt was on its way.
  showAsRead(receipt);
  refreshUnreadCount(receipt.classId);
  await store();
}

/** Counts a post as opened, now or as soon as the server can be reached. */
export async function recordRead({ id, classId, version }: Receipt): Promise<void> {
  const receipt = { id, classId, version };
  unsent.set(id, receipt);
  showAsRead(receipt);
  await Promise.all([store(), deliver(receipt)]);
}

export async function flushReadOutbox(): Promise<void> {
  const waiting = [...unsent.values()];
  await Promise.all(waiting.map(deliver));
  // If a post was edited meanwhile, only the server knows whether its receipt counted.
  for (const receipt of waiting) if (!unsent.has(receipt.id)) void postChanged(receipt);
}
