import { deviceStore } from '@/lib/deviceStore';
import { draftSlot } from './draftStore';

/** Format 1 kept a new post under `draft:USER:CLASS`, and a class list under `invite-draft:CLASS`. */
export async function upgradeDrafts(): Promise<void> {
  for (const key of await deviceStore.keys(/^(?:invite-)?draft:/)) {
    const classId = key.slice(key.lastIndexOf(':') + 1);
    await draftSlot(classId, key.startsWith('invite') ? 'invitations' : 'post').save(
      await deviceStore.get(key),
    );
    await deviceStore.remove(key);
  }
}
