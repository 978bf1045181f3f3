import { api, SOCKET_UNAUTHENTICATED } from '@school-family/contract';
import { expect, inject, it } from 'vitest';
import { Client } from '../support/client.ts';
import { createDatabase } from '../support/database.ts';
import { createClass, download, inviteAndJoin, postNotice, uploadPhoto } from '../support/everyday.ts';
import { privateFolder, query, serving, smsSink } from './scratch.ts';

/** Two processes that start together on a new database, with a teacher on one and a parent on the other. */
async function twoServers() {
  const sms = await smsSink();
  const databaseUrl = await createDatabase(inject('databaseUrl'));
  const settings = { DATABASE_URL: databaseUrl, DATA_DIR: await privateFolder(), SMS_URL: sms.url };
  const [one, two] = await Promise.all([serving(settings), serving(settings)]);
  const [teacher, parent] = [await sms.signIn(one.url), await sms.signIn(two.url)];
  const classId = await createClass(teacher);
  await inviteAndJoin(teacher, classId, parent, '김하늘');
  return { sms, databaseUrl, one, two, teacher, parent, classId };
}

it('share sockets, media, limits, jobs and revocations', async () => {
  const { sms, databaseUrl, one, two, teacher, parent, classId } = await twoServers();
  const { messages, closed } = await parent.connect();
  const photo = await uploadPhoto(teacher);
  const post = await postNotice(teacher, classId, 'Picnic', [photo.id]);
  await expect.poll(() => messages).toContainEqual({ type: 'new_post', classId, targetId: post.id });
  expect(await download(two.url, photo.url)).toEqual(await download(one.url, photo.url));

  const body = { phone: sms.newPhone() };
  const replies = await Promise.all(
    [one, two].map(({ url }) => new Client(url).attempt(api.sendCode, { body })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 429]);

  const phones = Array.from({ length: 30 }, () => sms.newPhone());
  await teacher.call(api.createInvitations, { params: { id: classId }, body: { phones } });
  const unsent = `SELECT FROM "Invitation" WHERE phone = ANY($1) AND "textState" <> 'sent'`;
  await expect.poll(() => query(databaseUrl, unsent, [phones])).toEqual([]);
  expect(
    sms.texts
      .map(({ to }) => to)
      .filter((to) => phones.includes(to))
      .sort(),
  ).toEqual(phones);

  await Object.assign(new Client(one.url), { accessToken: parent.accessToken }).call(api.signOut);
  expect(await closed).toBe(SOCKET_UNAUTHENTICATED);
  expect((await parent.attempt(api.getMe)).status).toBe(401);
});

it('recover when their LISTEN connections drop, and act on what they missed', async () => {
  const { databaseUrl, teacher, parent, classId, sms, two } = await twoServers();
  const leaver = await sms.signIn(two.url);
  const [staying, leaving] = [await parent.connect(), await leaver.connect()];
  const dropped = await query(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );
  expect(dropped).toHaveLength(2);
  await leaver.call(api.signOut);

  expect(await leaving.closed).toBe(SOCKET_UNAUTHENTICATED);
  await expect.poll(() => staying.messages.filter(({ type }) => type === 'ready')).toHaveLength(2);
  const post = await postNotice(teacher, classId, 'Picnic');
  await expect.poll(() => staying.messages).toContainEqual({ type: 'new_post', classId, targetId: post.id });
});
