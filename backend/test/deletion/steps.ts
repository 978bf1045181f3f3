import { api, type BodyInput } from '@school-family/contract';
import type { Client } from '../support/client.ts';
import { upload } from '../support/media.ts';
import type { World } from '../support/world.ts';

export async function newClass(teacher: Client, name = 'Sunflower 5', institutionName?: string) {
  return (await teacher.call(api.createClass, { body: { name, institutionName } })).id;
}

export async function invite(teacher: Client, id: string, body: BodyInput<typeof api.createInvitations>) {
  const results = await teacher.call(api.createInvitations, { params: { id }, body });
  return results.map(({ invitation }) => invitation!.id);
}

export async function accept(person: Client, id: string, childName: string) {
  const { children } = await person.call(api.joinInvitation, { params: { id }, body: { childName } });
  return children.find(({ name }) => name === childName)?.id ?? '';
}

/** Invites a child's guardians, who all join. Gives the child's id. */
export async function admit(teacher: Client, classId: string, childName: string, ...guardians: Client[]) {
  const ids = await invite(teacher, classId, {
    rows: [{ childName, phones: guardians.map(({ phone }) => phone) }],
  });
  let childId = '';
  for (const [index, guardian] of guardians.entries())
    childId = await accept(guardian, ids[index]!, childName);
  return childId;
}

export async function admitTeacher(teacher: Client, classId: string, colleague: Client) {
  const { displayName } = await colleague.call(api.getMe);
  const [id] = await invite(teacher, classId, {
    role: 'teacher',
    rows: [{ childName: displayName, phones: [colleague.phone] }],
  });
  await accept(colleague, id!, displayName);
}

export async function leave(person: Client, id: string) {
  const { membershipId } = await person.call(api.getClass, { params: { id } });
  await person.call(api.removeMembership, { params: { id, membershipId } });
}

export function publish(teacher: Client, id: string, body: Partial<BodyInput<typeof api.createPost>> = {}) {
  return teacher.call(api.createPost, {
    params: { id },
    body: { kind: 'notice', title: 'Picnic', body: 'Bring a hat.', ...body },
  });
}

export function lesson(teacher: Client, classId: string, title = 'Read aloud') {
  return publish(teacher, classId, {
    kind: 'learning',
    title,
    learningContentUrl: 'https://notebook.example/1',
  });
}

export function comment(author: Client, id: string, body: string, childId?: string) {
  return author.call(api.createComment, { params: { id }, body: { body, childId } });
}

export function askForMedicine(parent: Client, id: string, childId: string, details = {}) {
  const body = {
    type: 'medication' as const,
    childId,
    medicineName: 'Syrup',
    dose: '5 ml',
    times: ['12:30'],
    consent: true,
  };
  return parent.call(api.createRequest, { params: { id }, body: { ...body, ...details } });
}

export async function record(parent: Client, id: string, childId: string, bytes?: Uint8Array) {
  const media = await upload(parent, 'audio', bytes);
  await parent.call(api.createSubmission, { params: { id }, body: { childId, mediaId: media.id } });
  return media;
}

export async function postIds(reader: Client, id: string) {
  return (await reader.call(api.listPosts, { params: { id } })).data.map((post) => post.id);
}

export async function receiptState(world: World, receiptId: string | null) {
  return (await world.nobody().call(api.getDeletionReceipt, { params: { receiptId: receiptId! } })).state;
}

export async function storedKeys(world: World) {
  const keys: string[] = [];
  for await (const { key } of world.ctx.storage.list()) keys.push(key);
  return keys.sort();
}

export async function hasFiles(world: World, mediaId: string) {
  return (await storedKeys(world)).some((key) => key.includes(mediaId));
}

/** Every row of every table, as `schema.table` and the row's JSON. */
export async function dump({ ctx }: World) {
  const { rows: tables } = await ctx.pool.query(
    `SELECT schemaname, relname, relid::regclass::text AS name FROM pg_stat_user_tables`,
  );
  const rows: { schema: string; table: string; json: string }[] = [];
  for (const { schemaname, relname, name } of tables)
    for (const { json } of (await ctx.pool.query(`SELECT to_jsonb(t)::text AS json FROM ONLY ${name} t`))
      .rows)
      rows.push({ schema: schemaname, table: relname, json });
  return rows;
}

/** The product's tables in which any of these texts occurs. */
export async function tablesHolding(world: World, ...texts: string[]) {
  const rows = (await dump(world)).filter(
    ({ schema, json }) => schema === 'public' && texts.some((text) => json.includes(text)),
  );
  return [...new Set(rows.map(({ table }) => table))];
}

/** A class with two families, all made through the API. */
export async function school(world: World) {
  const [teacher, parent, neighbour] = [
    await world.signIn('Ms Kim'),
    await world.signIn('Leaver'),
    await world.signIn('Neighbour'),
  ];
  const classId = await newClass(teacher);
  const childId = await admit(teacher, classId, 'Minjun', parent);
  const otherChildId = await admit(teacher, classId, 'Seoa', neighbour);
  return { teacher, parent, neighbour, classId, childId, otherChildId, params: { id: classId } };
}
