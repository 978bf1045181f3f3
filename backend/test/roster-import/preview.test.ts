import { api, limits } from '@school-family/contract';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { useWorld } from '../support/world.ts';
import { outline, withNumbers, workbookOf } from './lists.ts';

const world = useWorld();

function upload(bytes: Buffer, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)]), '명단.bin');
  return form;
}

it('previews text in the documented shape, and stores, sends and logs none of it', async () => {
  const { teacher, params } = await world.classroom();
  const text = withNumbers('한소율 #1(엄마) / #2(아빠)\n\n#3\n정도윤 1.02E+09');
  const { rows, problems } = await teacher.call(api.previewInvitations, { params, body: { text } });
  expect(rows).toEqual([
    { childName: '한소율', phones: ['+821020000001', '+821020000002'] },
    { childName: null, phones: ['+821020000003'] },
  ]);
  expect(problems).toEqual([{ line: 4, input: '1.02E+09', reason: 'digits_lost', childName: '정도윤' }]);

  await world.drainJobs();
  expect(await teacher.call(api.listInvitations, { params })).toEqual([]);
  expect(world.textsTo('+821020000001')).toEqual([]);
  expect(world.logLines.join()).not.toMatch(/한소율|2000-?0001/);
});

it('previews files by their content, and the sheet that is asked for', async () => {
  const { teacher, params } = await world.classroom();
  const preview = async (file: Buffer, sheet?: string) =>
    outline(await teacher.call(api.previewInvitations, { params, query: { sheet }, body: upload(file) }));
  const workbook = await workbookOf({ '1반': [['김민준', '#1']], '2반': [['이서연', '#2']] });
  const csv = iconv.encode(withNumbers('학생명,보호자 성명,보호자 휴대폰\r\n박하준,박성호,#5\r\n'), 'cp949');
  expect(await Promise.all([preview(workbook), preview(workbook, '2반'), preview(csv)])).toEqual([
    '김민준 1',
    '이서연 2',
    '박하준 5',
  ]);
});

it('says who is invited, joined or removed, and never who has an account', async () => {
  const { teacher, params, parents, childIds } = await world.classroom('김민준', '이서연');
  const [joined, removed] = parents.map(({ phone }) => phone);
  const stranger = await world.signIn();
  const [invited, unknown] = [world.newPhone(), world.newPhone()];
  await teacher.call(api.createInvitations, {
    params,
    body: { rows: [{ childName: '박하준', phones: [invited] }] },
  });
  await teacher.call(api.removeChild, { params: { ...params, childId: childIds[1]! } });

  const text = `김민준 ${joined}\n이서연 ${removed}\n박하준 ${invited}\n박하윤 ${invited}\n최지우 ${stranger.phone} ${unknown}`;
  const query = { unconfirmed: 'include' } as const;
  const { rows, standings } = await teacher.call(api.previewInvitations, { params, query, body: { text } });
  expect(standings).toEqual([['already_member'], ['removed'], ['already_invited'], ['new'], ['new', 'new']]);
  expect(await teacher.call(api.checkInvitations, { params, body: { rows } })).toEqual(standings);
});

it('gives rows that can be sent as they are, and twice to no effect', async () => {
  const { teacher, params } = await world.classroom();
  const text = withNumbers('김민준 #11 #12\n김민서 #11\n김민준 #13\n#14');
  const { rows } = await teacher.call(api.previewInvitations, { params, body: { text } });
  const send = async () =>
    (await teacher.call(api.createInvitations, { params, body: { rows } })).map(({ outcome }) => outcome);
  expect(await send()).toEqual(Array(5).fill('invited'));
  expect(await send()).toEqual(Array(5).fill('already_invited'));
});

it('refuses what is past a limit or cannot be read, naming the cause', async () => {
  const { teacher, params } = await world.classroom();
  const refusal = async (body) => {
    const { status, error } = await teacher.attempt(api.previewInvitations, { params, body });
    return [status, error?.code, error?.fields].filter(Boolean);
  };
  const crowd = withNumbers(Array.from({ length: 501 }, (_, i) => `#${i}`).join('\n'));
  const padded = (size: number) => Buffer.from(withNumbers('#1').padEnd(size));

  expect(await refusal({ text: crowd })).toEqual([413, 'list_too_many_numbers']);
  expect(await refusal(upload(Buffer.from(crowd)))).toEqual([413, 'list_too_many_numbers']);
  expect(await refusal({ text: '가'.repeat(700_000) })).toEqual([413, 'list_over_size']);
  expect(await refusal(upload(padded(limits.rosterBytes)))).toEqual([200]);
  expect(await refusal(upload(padded(limits.rosterBytes + 1)))).toEqual([413, 'list_over_size']);
  expect(await refusal(upload(Buffer.from('d0cf11e0a1b11ae1', 'hex')))).toEqual([400, 'list_old_workbook']);
  expect(await refusal(upload(padded(20), 'list'))).toEqual([400, 'invalid_input', { file: 'invalid' }]);
  expect(await refusal({})).toEqual([400, 'invalid_input', { text: 'required' }]);
});

it('gives the link that invitations carry', async () => {
  const { teacher, params } = await world.classroom();
  expect(await teacher.call(api.getInvitationLink, { params })).toEqual({
    url: 'http://school.test/app/invitations',
  });
});
