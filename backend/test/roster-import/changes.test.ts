import { api, languages } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { manyAccounts, outcomes, people, row, school } from '../invitations/school.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld(manyAccounts);
const textOf = (rows: ReturnType<typeof row>[]) =>
  ['이름,모,부', ...rows.map(({ childName, phones }) => [childName, ...phones].join())].join('\n');

/** A class of six, and its list with a name and two numbers corrected, one child gone and one new. */
async function changedClass() {
  const room = await school(world);
  const [renamed, wrong, right, gone, stranger] = await people(world, 5);
  const [same, mother, father, late, newcomer] = Array.from({ length: 5 }, () => world.newPhone());
  await room.invite(
    ...[row('김민쥰', renamed), row('이서연', wrong), row('박하준', same), row('최지우', gone)],
    ...[row('정도윤', mother, stranger), row('한소율', late)],
  );
  await room.join(gone, '지우');
  await room.join(stranger, '도윤');
  const rows = [
    ...[row('김민준', renamed), row('이서연', right), row('박하준', same)],
    ...[row('정도윤', mother, father), row('한소율', late), row('윤시우', newcomer)],
  ];
  const ids = Object.fromEntries((await room.roster()).families.map(({ name, id }) => [name, id]));
  const preview = () =>
    room.teacher.call(api.previewInvitations, { params: room.params, body: { text: textOf(rows) } });
  return { ...room, rows, ids, preview, renamed, wrong, right, gone, stranger, late };
}

describe('a changed list', () => {
  it('shows who is new, changed, unchanged and missing', async () => {
    const { preview, ids, wrong, stranger } = await changedClass();
    expect((await preview()).changes).toMatchObject({
      rows: [
        { kind: 'changed', child: null, candidates: [{ id: ids.김민쥰 }] },
        { kind: 'changed', child: null, candidates: [{ id: ids.이서연, numbers: [{ phone: wrong.phone }] }] },
        { kind: 'unchanged', child: { id: ids.박하준 } },
        { kind: 'changed', child: { id: ids.정도윤, dropped: [{ phone: stranger.phone, joined: true }] } },
        { kind: 'unchanged' },
        { kind: 'new', child: null, candidates: [] },
      ],
      missing: [{ id: ids.최지우 }],
    });
  });

  it('doubles nobody, removes nobody and texts no revoked number when its rows are sent as they are', async () => {
    const { teacher, preview, invite, invitations, on, childIdsOf, late, gone } = await changedClass();
    await teacher.call(
      api.revokeInvitation,
      on((await invitations()).find(({ phone }) => phone === late)!.id),
    );
    const { rows, leftOut } = await preview();
    expect(leftOut.map(({ childName, reason }) => `${childName} ${reason}`)).toEqual([
      '김민준 which_child',
      '이서연 which_child',
      '한소율 revoked',
    ]);
    await invite(...rows);
    expect([await childIdsOf(teacher), await childIdsOf(gone)]).toMatchObject([{ length: 6 }, { length: 1 }]);
  });

  it('is applied as the teacher ticks it, after which it is unchanged', async () => {
    const { teacher, params, rows, ids, preview, join, pendingOf, ...room } = await changedClass();
    const body = {
      rows: rows.map((one, i) => ({ ...one, familyId: [ids.김민쥰, ids.이서연][i] })),
      renames: [{ childId: ids.김민쥰, name: '김민준' }],
      dropped: [
        { childId: ids.이서연, phone: room.wrong.phone },
        { childId: ids.정도윤, phone: room.stranger.phone },
      ],
      removedChildIds: [ids.최지우],
    };
    await teacher.call(api.changeRoster, { params, body });
    expect(outcomes(await teacher.call(api.changeRoster, { params, body }))).not.toContain('invited');

    expect((await preview()).changes).toMatchObject({
      rows: Array(6).fill({ kind: 'unchanged' }),
      missing: [],
    });
    expect(await room.namesSeenBy(teacher)).toEqual(rows.map(({ childName }) => childName).sort());
    expect((await join(room.renamed, '민준')).children).toMatchObject([{ id: ids.김민쥰 }]);
    expect((await join(room.right, '서연')).children).toMatchObject([{ id: ids.이서연 }]);
    expect(await pendingOf(room.wrong)).toEqual([]);
    for (const person of [room.gone, room.stranger]) expect(await person.call(api.listClasses)).toEqual([]);
  });

  it("cannot touch another class's children", async () => {
    const [own, other] = [await school(world), await changedClass()];
    const childId = other.ids.최지우;
    const before = await other.families();
    const apply = (changes) =>
      own.teacher.attempt(api.changeRoster, { params: own.params, body: { rows: [], ...changes } });
    await apply({ removedChildIds: [childId], dropped: [{ childId, phone: other.gone.phone }] });
    expect((await apply({ renames: [{ childId, name: 'X' }] })).status).toBe(404);
    expect(await other.families()).toEqual(before);
  });
});

it("holds back numbers that a slipped sort put beside another child, but not a twin's", async () => {
  const { teacher, params, invite } = await school(world);
  const [a, b, c, d, e, f] = Array.from({ length: 6 }, () => world.newPhone());
  await invite(row('김민준', a, b), row('이서연', c, d), row('강하율', e, f), row('강하람', e));
  const text = textOf([row('김민준', a, d), row('이서연', c, b), row('강하율', e, f), row('강하람', e, f)]);
  expect((await teacher.call(api.previewInvitations, { params, body: { text } })).leftOut).toMatchObject([
    { phone: d, reason: 'other_family' },
    { phone: b, reason: 'other_family' },
  ]);
});

it('asks about a typed row with a known name, and misses nobody', async () => {
  const { teacher, params, ids } = await changedClass();
  const body = { rows: [row('지우', world.newPhone())] };
  expect(await teacher.call(api.compareRoster, { params, body })).toMatchObject({
    rows: [{ kind: 'new', candidates: [{ id: ids.최지우 }] }],
    missing: [],
  });
});

it.each(languages)('downloads a roster that is unchanged when it is read again (%s)', async (lang) => {
  const { teacher, params, classId, invite, join } = await school(world);
  const [parent] = await people(world, 1);
  await invite(row('오래된', world.newPhone()));
  await world.advance(31 * DAY);
  const names = [
    '김민준',
    '김민준',
    '박지호(남)',
    '이서연(Sophie)',
    '큰 하준',
    '=1+1',
    'Evans, Ruby',
    '미정',
    '아이 1',
    null,
  ];
  await invite(
    ...names.map((name) => row(name, world.newPhone())),
    ...['강하율', '강하람'].map((name) => row(name, parent, world.newPhone(), world.newPhone())),
  );
  await join(parent, '하율');

  const reply = await fetch(`${world.url}/classes/${classId}/roster/export?lang=${lang}`, {
    headers: { Authorization: `Bearer ${teacher.accessToken}` },
  });
  const body = new FormData();
  body.append('file', await reply.blob());
  const { changes, problems, leftOut } = await teacher.call(api.previewInvitations, { params, body });
  expect({ ...changes, problems, leftOut }).toMatchObject({
    rows: Array(13).fill({ kind: 'unchanged' }),
    missing: [],
    problems: [],
    leftOut: [],
  });
});

it("takes from a school's list the class that it is called, also after a rename", async () => {
  const { teacher, params } = await school(world);
  const text = '반,이름,연락처\nSunflower,김민준,010-2000-0001\n달님반,이서연,010-2000-0002';
  const read = async () => (await teacher.call(api.previewInvitations, { params, body: { text } })).rows;
  expect(await read()).toMatchObject([{ childName: '김민준' }]);
  await teacher.call(api.renameClass, { params, body: { institutionName: '한빛유치원' } });
  expect(await teacher.call(api.renameClass, { params, body: { name: ' 달님반 ' } })).toMatchObject({
    name: '달님반',
    institutionName: '한빛유치원',
  });
  expect(await read()).toMatchObject([{ childName: '이서연' }]);
});
