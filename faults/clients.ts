import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { api } from '@school-family/contract';
import { sendSignals, type Signal } from '../backend/src/db/signals.ts';
import type { Client } from '../backend/test/support/client.ts';
import { beginUpload, createClass, inviteAndJoin } from '../backend/test/support/everyday.ts';
import { describeMemory } from './outages.ts';
import { until, type Stage } from './stage.ts';

const EVENTS = 100_000;
const EVENTS_AT_ONCE = 250;
const UPLOADS = 10;
const MB = 2 ** 20;

/** The events come straight through the database, since it takes megabytes of them to fill a socket. */
export async function unreadSocket(stage: Stage): Promise<string> {
  await stage.start();
  const parent = await stage.signIn();
  const [stuck, reader] = [await parent.connect(), await parent.connect()];
  stuck.socket.pause();
  const signal = (): Signal => ({
    type: 'send',
    to: [parent.id],
    message: { type: 'new_post', classId: randomUUID(), targetId: randomUUID() },
  });

  const memory = await stage.memoryDuring(async () => {
    for (let sent = EVENTS_AT_ONCE; sent <= EVENTS; sent += EVENTS_AT_ONCE) {
      await stage.inDatabase((client) => sendSignals(client, Array.from({ length: EVENTS_AT_ONCE }, signal)));
      await until('the reading client keeps up', () => reader.messages.length > sent);
    }
  });
  stuck.socket.resume();
  await until('the stuck client is cut off', () => stuck.socket.readyState === stuck.socket.CLOSED);
  assert(stuck.messages.length < EVENTS);
  assert.deepEqual((await parent.connect()).messages, [{ type: 'ready' }]);
  return (
    `It was cut off after ${stuck.messages.length - 1} of ${EVENTS} events and could connect again; a reading ` +
    `client got them all. ${describeMemory(memory)}`
  );
}

async function sendHalf(person: Client, uploadId: string, sizeBytes: number): Promise<void> {
  const upload = request(`${person.url}/media/${uploadId}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${person.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=cut',
      'Content-Length': sizeBytes,
    },
  });
  upload.write('--cut\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n');
  const chunk = Buffer.alloc(Math.min(MB, Math.floor(sizeBytes / 2)));
  for (let sent = 0; sent + chunk.length <= sizeBytes / 2; sent += chunk.length) {
    await new Promise((resolve) => upload.write(chunk, resolve));
  }
  await once(upload.destroy(), 'error');
}

export async function cutUploads(stage: Stage): Promise<string> {
  await stage.start();
  const teacher = await stage.signIn();
  await inviteAndJoin(teacher, await createClass(teacher), await stage.signIn(), '김하늘');
  const video = { type: 'video', mimeType: 'video/mp4', sizeBytes: 200 * MB } as const;
  const memory = await stage.memoryDuring(async () => {
    const cutOne = async (): Promise<void> => {
      const { uploadId } = await teacher.call(api.initUpload, { body: video });
      await sendHalf(teacher, uploadId, video.sizeBytes);
      const { status, error } = await teacher.attempt(api.completeUpload, { body: { uploadId } });
      assert.equal(`${status} ${error?.code}`, '409 media_not_ready');
    };
    await Promise.all(Array.from({ length: UPLOADS }, cutOne));
  });
  const files = await readdir(stage.dataDir, { recursive: true, withFileTypes: true });
  const left = files.filter((entry) => entry.isFile() && /\/(media|spool)\b/.test(entry.parentPath));
  assert.deepEqual(left, []);

  const photo = await beginUpload(teacher);
  await sendHalf(teacher, photo.params.uploadId, 2000);
  await teacher.call(api.putUpload, photo);
  await teacher.call(api.completeUpload, { body: photo.params });
  return (
    `${UPLOADS} videos of 200 MB cut at once: completing gave 409 media_not_ready, no file was left, and a cut ` +
    `upload succeeded when sent again. ${describeMemory(memory)}`
  );
}
