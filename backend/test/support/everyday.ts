// Everyday steps through the API alone, for servers that run as processes of their own.
import { api } from '@school-family/contract';
import sharp from 'sharp';
import type { Client } from './client.ts';

export function smallPhoto() {
  return sharp({ create: { width: 640, height: 480, channels: 3, background: 'gold' } })
    .jpeg()
    .toBuffer();
}

export async function beginUpload(person: Client) {
  const bytes = await smallPhoto();
  const body = { type: 'photo', mimeType: 'image/jpeg', sizeBytes: bytes.length } as const;
  const { uploadId } = await person.call(api.initUpload, { body });
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return { params: { uploadId }, body: form };
}

export async function uploadPhoto(person: Client) {
  const upload = await beginUpload(person);
  await person.call(api.putUpload, upload);
  return person.call(api.completeUpload, { body: upload.params });
}

export async function createClass(teacher: Client) {
  return (await teacher.call(api.createClass, { body: { name: 'Sunflower 5' } })).id;
}

export async function invite(teacher: Client, classId: string, phone: string) {
  const [result] = await teacher.call(api.createInvitations, {
    params: { id: classId },
    body: { phones: [phone] },
  });
  return result!.invitation!.id;
}

export async function inviteAndJoin(teacher: Client, classId: string, parent: Client, childName: string) {
  const id = await invite(teacher, classId, parent.phone);
  return (await parent.call(api.joinInvitation, { params: { id }, body: { childName } })).children[0]!;
}

export function postNotice(teacher: Client, classId: string, title: string, mediaIds: string[] = []) {
  return teacher.call(api.createPost, {
    params: { id: classId },
    body: { kind: 'notice', title, body: 'Bring a hat.', mediaIds },
  });
}

export async function download(serverUrl: string, link: string) {
  const response = await fetch(new URL(link, serverUrl));
  if (!response.ok) throw new Error(`A media link answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
