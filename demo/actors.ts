import { setTimeout as sleep } from 'node:timers/promises';
import { api, type Language } from '@school-family/contract';
import { Client } from '../backend/test/support/client.ts';

/** A running server, and a way to read the sign-in codes that it sends. */
export interface Stage {
  url: string;
  codeFor: (phone: string) => Promise<string>;
}

export async function signUp(
  stage: Stage,
  phone: string,
  displayName: string,
  language: Language,
): Promise<Client> {
  const client = new Client(stage.url);
  const { error } = await client.attempt(api.sendCode, { body: { phone, language } });
  if (error) {
    // A number that has just had a code has to wait for the next.
    await sleep((error.retryAfterSec ?? 0) * 1000);
    await client.call(api.sendCode, { body: { phone, language } });
  }
  const reply = await client.call(api.verifyCode, { body: { phone, code: await stage.codeFor(phone) } });
  if (!('user' in reply)) throw new Error('The account is dormant');
  await client.adopt(reply).call(api.updateMe, { body: { displayName, language } });
  return client;
}

/** Invites a child's guardians, who all join. Gives the child's id. */
export async function enrol(
  teacher: Client,
  classId: string,
  childName: string,
  guardians: Client[],
): Promise<string> {
  const results = await teacher.call(api.createInvitations, {
    params: { id: classId },
    body: { rows: [{ childName, phones: guardians.map(({ phone }) => phone) }] },
  });
  let childId: string | undefined;
  for (const [index, guardian] of guardians.entries()) {
    const params = { id: results[index]?.invitation?.id ?? '' };
    const { children } = await guardian.call(api.joinInvitation, { params, body: { childName } });
    childId = children.find(({ name }) => name === childName)?.id;
  }
  if (!childId) throw new Error('No guardian joined');
  return childId;
}

export async function uploadPhoto(owner: Client, jpeg: Buffer): Promise<string> {
  const mimeType = 'image/jpeg';
  const { uploadId } = await owner.call(api.initUpload, {
    body: { type: 'photo', mimeType, sizeBytes: jpeg.length },
  });
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(jpeg)], { type: mimeType }), 'picture.jpg');
  await owner.call(api.putUpload, { params: { uploadId }, body: form });
  return (await owner.call(api.completeUpload, { body: { uploadId } })).id;
}
