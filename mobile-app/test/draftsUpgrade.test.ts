import { draftSlot } from '@/features/drafts/draftStore';
import { upgradeDrafts } from '@/features/drafts/upgrade';
import { deviceStore } from '@/lib/deviceStore';
import { signIn } from './support/render';

test('drafts that format 1 left on the device are all there after the upgrade', async () => {
  await signIn();
  const post = { idempotencyKey: 'key', values: { kind: 'notice', title: '소풍', body: '모자' }, media: [] };
  const list = { rows: [{ childName: '민준', phones: ['010-1234-5678'] }] };
  const comment = { body: '네', idempotencyKey: 'other' };
  await deviceStore.set('draft:user:class', post);
  await deviceStore.set('invite-draft:class', list);
  await deviceStore.set('unsent:post:comment', comment);

  await upgradeDrafts();
  expect(await draftSlot('class', 'post').load()).toEqual(post);
  expect(await draftSlot('class', 'invitations').load()).toEqual(list);
  expect(await draftSlot('post', 'comment').load()).toEqual(comment);
  expect(await deviceStore.keys(/draft:/)).toEqual([]);
});
