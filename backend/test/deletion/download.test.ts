import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/lib/clock.ts';
import type { Client } from '../support/client.ts';
import { uploadDocument } from '../support/documents.ts';
import { upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import {
  admit,
  admitTeacher,
  askForMedicine,
  comment,
  leave,
  lesson,
  newClass,
  publish,
  record,
  school,
} from './steps.ts';
import { exportOf, unzip } from './zip.ts';

const world = useWorld();

/** A child with two guardians, about whom everyone has written all that they can. Each text is `said-<n>`. */
async function busyFamily() {
  const { teacher, parent: father, neighbour, classId, otherChildId, params } = await school(world);
  const [mother, colleague] = [await world.signIn('Mother'), await world.signIn('Mr Lee')];
  await admitTeacher(teacher, classId, colleague);
  const childId = await admit(teacher, classId, 'Jiho', mother, father);
  let count = 0;
  const said = () => `said-${++count}`;

  for (const audienceChildIds of [[], [childId], [childId, otherChildId]]) {
    const { id } = await publish(teacher, classId, {
      body: said(),
      audienceChildIds,
      mediaIds: [(await upload(teacher)).id],
      slip: {
        questions: [
          { prompt: said(), type: 'text' },
          { prompt: 'Coming?', type: 'one', options: ['Yes', 'No'] },
        ],
      },
    });
    const thread = audienceChildIds.length > 0 ? childId : undefined;
    for (const author of [mother, father, teacher]) await comment(author, id, said(), thread);
    await comment(colleague, id, said());
    for (const guardian of [mother, father])
      await guardian.call(api.answerSlip, { params: { id, childId }, body: { values: [said(), [0]] } });
    if (audienceChildIds.length !== 1) await comment(neighbour, id, 'Another family');
  }
  const { id: lessonId } = await lesson(teacher, classId);
  await comment(father, lessonId, said(), childId);
  await publish(teacher, classId, {
    mediaIds: [(await uploadDocument(teacher, undefined, `${said()}.pdf`)).id],
  });
  await publish(teacher, classId, {
    body: said(),
    publishAt: new Date(world.ctx.clock.now().getTime() + DAY).toISOString(),
  });
  await publish(teacher, classId, { body: said(), audienceChildIds: [otherChildId] });
  for (const guardian of [mother, father]) {
    await record(guardian, lessonId, childId);
    await askForMedicine(guardian, classId, childId, { notes: said() });
    const { id } = await guardian.call(api.createRequest, {
      params,
      body: { type: 'home', childId, notes: said() },
    });
    await teacher.call(api.moveRequest, { params: { id }, body: { state: 'acknowledged', reply: said() } });
  }
  return { teacher, mother, father, classId, childId, params };
}

const sayingsIn = (text: string) => [...new Set(text.match(/said-\d+/g))].sort();

async function shownTo(person: Client, params: { id: string }) {
  const replies: unknown[] = [await person.call(api.listRequests, { params })];
  const fileIds: string[] = [];
  for (const post of (await person.call(api.listPosts, { params })).data) {
    const on = { params: { id: post.id } };
    replies.push(
      post,
      await person.call(api.listComments, on),
      post.slip && (await person.call(api.listAnswers, on)),
    );
    const recordings = (await person.call(api.listSubmissions, on)).map(({ media }) => media);
    fileIds.push(...[...post.media, ...post.documents, ...recordings].map(({ id }) => id));
  }
  return { sayings: sayingsIn(JSON.stringify(replies)), fileIds: fileIds.sort() };
}

async function downloadedBy(person: Client) {
  const { files, pages, json, data } = await exportOf(person);
  expect(sayingsIn(pages)).toEqual(sayingsIn(json));
  expect(json).not.toContain('Another family');
  const listed = [
    ...data.recordings,
    ...data.posts.flatMap(({ media, documents }) => [...media, ...documents]),
  ];
  return {
    sayings: sayingsIn(json),
    fileIds: listed.flatMap(({ id, file }) => (files.has(file) ? id : [])).sort(),
  };
}

it('holds just what the API shows about the family, and still does for 30 days after a transfer', async () => {
  const { teacher, mother, classId, childId, params } = await busyFamily();
  const shown = await shownTo(mother, params);
  expect([shown.sayings.length, shown.fileIds.length]).toEqual([27, 6]);
  expect(await downloadedBy(mother)).toEqual(shown);

  await teacher.call(api.removeChild, { params: { ...params, childId } });
  expect((await mother.call(api.listNotifications)).data).toMatchObject([{ kind: 'download_offered' }]);
  await world.advance(29 * DAY);
  const [earlier] = (await teacher.call(api.listPosts, { params })).data.slice(-1);
  await comment(teacher, earlier!.id, 'said-900');
  await publish(teacher, classId, { body: 'said-901', mediaIds: [(await upload(teacher)).id] });
  expect(await downloadedBy(mother)).toEqual(shown);
  expect(await mother.call(api.listExportableClasses)).toMatchObject([
    { id: classId, availableUntil: expect.any(String) },
  ]);

  await world.advance(2 * DAY);
  const { data } = await exportOf(mother);
  expect(['posts', 'requests', 'recordings', 'answers'].map((list) => data[list].length)).toEqual([
    2, 3, 2, 6,
  ]);
});

it('gives a guardian who left nothing that came later, and one who was barred only what they wrote', async () => {
  const { teacher, parent: mother, neighbour, classId, otherChildId, params } = await school(world);
  const father = await world.signIn();
  const childId = await admit(teacher, classId, 'Jiho', mother, father);
  await publish(teacher, classId, { body: 'said-1', mediaIds: [(await upload(teacher)).id] });
  await publish(teacher, classId, { body: 'said-2', audienceChildIds: [childId, otherChildId] });
  await askForMedicine(neighbour, classId, otherChildId, { notes: 'said-3' });
  const message = await neighbour.call(api.createRequest, {
    params,
    body: { type: 'home', childId: otherChildId, notes: 'Hello' },
  });
  const corrected = await publish(teacher, classId);
  await leave(father, classId);
  await teacher.call(api.removeGuardian, {
    params: { ...params, childId: otherChildId, userId: neighbour.id },
  });
  await publish(teacher, classId, { body: 'said-4', audienceChildIds: [childId] });
  await askForMedicine(mother, classId, childId, { notes: 'said-5' });
  await teacher.call(api.moveRequest, {
    params: { id: message.id },
    body: { state: 'acknowledged', reply: 'said-6' },
  });
  await teacher.call(api.editPost, { params: { id: corrected.id }, body: { body: 'said-7' } });

  expect((await downloadedBy(father)).sayings).toEqual(['said-1', 'said-2']);
  expect(await downloadedBy(neighbour)).toEqual({ sayings: ['said-3'], fileIds: [] });
  expect((await neighbour.call(api.listNotifications)).data).toEqual([]);
  await world.advance(31 * DAY);
  expect(await downloadedBy(father)).toEqual({ sayings: [], fileIds: [] });
});

it('comes by class and by month, each with its size', async () => {
  const { teacher, parent, classId, childId } = await school(world);
  const otherClassId = await newClass(teacher, 'Tulip');
  await admit(teacher, otherClassId, 'Minseo', parent);
  const picture = await upload(teacher);
  await publish(teacher, classId, { body: 'said-1', mediaIds: [picture.id] });
  await askForMedicine(parent, classId, childId, { notes: 'said-2' });
  await world.advance(31 * DAY);
  await publish(teacher, classId, { body: 'said-3' });
  await publish(teacher, otherClassId, { body: 'said-4' });

  const [{ months }] = await parent.call(api.listExportableClasses);
  expect(months).toMatchObject([
    { posts: 1, photos: 1, sizeBytes: picture.sizeBytes },
    { posts: 1, sizeBytes: 0 },
  ]);
  const sayings = async (scope) => sayingsIn((await exportOf(parent, scope)).pages);
  expect(await sayings({ classId })).toEqual(['said-1', 'said-2', 'said-3']);
  expect(await sayings({ classId, month: months[0].month })).toEqual(['said-1', 'said-2']);
  expect(await sayings({ month: months[1].month })).toEqual(['said-3', 'said-4']);
  const foreign = { classId: await newClass(teacher, 'Rose') };
  expect((await parent.attempt(api.exportMyData, { query: foreign })).status).toBe(404);
});

describe('a link for a browser', () => {
  async function linkOf(person: Client) {
    const { id, url } = await person.call(api.createDownload, { body: {} });
    const state = async () => (await person.call(api.getDownloadProgress, { params: { id } })).state;
    return { id, state, follow: (method = 'GET') => fetch(world.url + url, { method }) };
  }

  it('needs no header, and counts as sent only once all of it has gone out', async () => {
    const { teacher, post } = await world.classroom();
    const { id, storagePath } = await upload(teacher);
    await world.ctx.storage.put(storagePath, Readable.from([randomBytes(40e6)]), 40e6);
    await post({ mediaIds: [id] });
    const { state, follow } = await linkOf(teacher);
    expect([(await follow('HEAD')).status, await state()]).toEqual([200, 'waiting']);
    await (await follow()).body!.cancel();
    await expect.poll(state).toBe('cut');
    expect((await unzip(await follow())).data.posts).toHaveLength(1);
    expect(await state()).toBe('sent');
  });

  it('ends when it is stopped, after an hour, and with its sign-in', async () => {
    const person = await world.signIn();
    const endings = [
      (id: string) => person.call(api.stopDownload, { params: { id } }),
      () => world.advance(HOUR),
      () => person.call(api.signOut),
    ];
    for (const end of endings) {
      const { id, follow } = await linkOf(person);
      await end(id);
      expect((await follow()).status).toBe(404);
    }
  });
});
