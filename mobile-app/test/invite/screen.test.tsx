import { api, limits } from '@school-family/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { fakeServer, noReply, refusal } from '../support/server';
import { listOf, phone } from './lists';
import { card, lastSent, openInvite, press, sunflower } from './scene';

async function type(label: string, text: string) {
  fireEvent.changeText((await card('Type a number')).getByLabelText(label), text);
}

async function paste(list: ReturnType<typeof listOf>) {
  fakeServer.on(api.previewInvitations, () => list);
  await press('Paste a list');
  fireEvent.changeText(screen.getByLabelText('Names and numbers'), 'a list');
  await press('Read the list');
}

function chooseFile(size: number) {
  const copy = new File(Paths.cache, 'list.xlsx');
  copy.write('cells');
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: copy.uri, name: '1반.xlsx', size, lastModified: 0 }],
  });
  return copy;
}

test('a typed number is formatted, and sent without being added first', async () => {
  await openInvite();
  await type('Phone number', '0102000');
  expect(screen.getByDisplayValue('010-2000')).toBeTruthy();
  await press('Add to list');
  expect(screen.getByText(/A digit is missing/)).toBeTruthy();

  await type('Phone number', '01020000001');
  await press('Send 1 invitation');
  await screen.findByText('1 invitation sent');
  expect(lastSent()).toMatchObject({ rows: [{ childName: null, phones: [phone(1)] }] });
  expect(screen.queryByDisplayValue('010-2000-0001')).toBeNull();
});

test('what was typed outlives a failed send and a restart', async () => {
  const view = await openInvite();
  fakeServer.on(api.changeRoster, () => Promise.reject(noReply()));
  await type("Child's name", '김민준');
  await type('Phone number', '01020000001');
  await press('Add to list');
  await type("Child's name", '이서');
  await press('Send 1 invitation');
  await screen.findByText(/Could not reach the server/);

  view.unmount();
  await openInvite();
  await press('Send 1 invitation');
  await screen.findByText('1 invitation sent');
  expect(lastSent()).toMatchObject({ rows: [{ childName: '김민준', phones: [phone(1)] }] });
  expect(screen.getByDisplayValue('이서')).toBeTruthy();
});

test('a row that is typed while the list is being sent stays', async () => {
  await openInvite();
  let answer = () => {};
  fakeServer.on(
    api.changeRoster,
    () => new Promise((resolve) => (answer = () => resolve([{ input: phone(1), outcome: 'invited' }]))),
  );
  await type('Phone number', '01020000001');
  await press('Send 1 invitation');
  await waitFor(() => expect(lastSent()).toBeDefined());
  await type('Phone number', '01020000002');
  await act(async () => answer());
  await screen.findByText('1 invitation sent');
  expect(screen.getByDisplayValue('010-2000-0002')).toBeTruthy();
});

test('a removed guardian is skipped until the teacher overrides it', async () => {
  await openInvite({ removed: phone(2) });
  await paste(
    listOf([
      ['김민준', 1],
      ['이서연', 2],
    ]),
  );
  const override = await screen.findByRole('checkbox', { name: 'Invite 010-2000-0002 again anyway' });
  expect(screen.getByRole('button', { name: 'Send 1 invitation' })).toBeTruthy();
  fireEvent.press(override);
  await press('Send 2 invitations');
  await screen.findByText('2 invitations sent');
  expect(lastSent()).toMatchObject({ overrideRemoved: [phone(2)] });
});

test('the filter shows the marked rows, and keeps one in view as it is mended', async () => {
  await openInvite();
  await paste(
    listOf([
      ['김민준', 1],
      [null, 2],
    ]),
  );
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Show only these' }));
  fireEvent.changeText((await card('010-2000-0002')).getByLabelText("Child's name"), '이서연');
  expect(screen.getByDisplayValue('이서연')).toBeTruthy();
  expect(screen.queryByText('김민준')).toBeNull();
  await press('Send 2 invitations');
  await screen.findByText('2 invitations sent');
});

test('a refused number is named, and its row stays', async () => {
  await openInvite();
  fakeServer.on(api.changeRoster, () => [
    { input: phone(1), outcome: 'invited' },
    { input: phone(2), outcome: 'blocked', reason: 'blocked_by_invitee' },
  ]);
  await paste(
    listOf([
      ['김민준', 1],
      ['이서연', 2],
    ]),
  );
  await press('Send 2 invitations');
  await screen.findByText(/010-2000-0002 was not invited. Its owner has blocked/);
  expect([screen.queryByText('김민준'), screen.queryByText('이서연')].map(Boolean)).toEqual([false, true]);
});

test('pasted text stays when it is refused or holds no number', async () => {
  await openInvite();
  await paste(listOf([]));
  await screen.findByText(/No phone numbers were found/);
  fakeServer.on(api.previewInvitations, () => Promise.reject(refusal('list_too_many_numbers')));
  await press('Read the list');
  await screen.findByText(/at most 500 numbers/);
  expect(screen.getByDisplayValue('a list')).toBeTruthy();
});

test("a workbook with several lists asks which, and the picker's copy is then deleted", async () => {
  await openInvite();
  const copy = chooseFile(5);
  fakeServer.on(api.previewInvitations, ({ query }) =>
    listOf([query.sheet === '2반' ? ['이서연', 2] : ['김민준', 1]], { sheets: ['1반', '2반'] }),
  );
  await press('Open a file');
  await press('2반');
  await screen.findByText('이서연');
  expect(screen.queryByText('김민준')).toBeNull();
  const form = fakeServer.calls(api.previewInvitations)[0]!.body as { getParts(): object[] };
  expect(form.getParts()).toMatchObject([{ fieldName: 'file', uri: copy.uri, name: 'list' }]);
  expect(copy.exists).toBe(false);
});

test('a pasted list of the whole school asks which class', async () => {
  await openInvite();
  const classes = ['햇살반', '달님반'];
  await paste(listOf([], { classes, leftOut: [{ line: 2, phone: phone(1), reason: 'other_class' }] }));
  await screen.findByText('Which one is this class?');
  fakeServer.on(api.previewInvitations, ({ query }) =>
    listOf([['이서연', 2]], { classes, class: String(query.class) }),
  );
  await press('달님반');
  await screen.findByText('이서연');
  expect(fakeServer.calls(api.previewInvitations).at(-1)).toMatchObject({
    query: { class: '달님반' },
    body: { text: 'a list' },
  });
});

test('a known name that is typed and sent at once is asked about first', async () => {
  await openInvite();
  const numbers = [{ phone: phone(1), joined: true }];
  const minjun = { id: 'minjun', name: '김민준', onRoster: true, numbers, renames: false, dropped: numbers };
  fakeServer.on(api.compareRoster, () => ({
    rows: [{ kind: 'new', numbers: [{ phone: phone(2), status: 'new' }], child: null, candidates: [minjun] }],
    missing: [],
  }));
  await type("Child's name", '김민준');
  await type('Phone number', '01020000002');
  await press('Send 1 invitation');
  const same = await screen.findByRole('radio', { name: 'Same child' });
  expect(lastSent()).toBeUndefined();

  fireEvent.press(same);
  await press('Send 1 invitation');
  await screen.findByText('1 invitation sent');
  expect(lastSent()).toMatchObject({ rows: [{ familyId: 'minjun', phones: [phone(2)] }], dropped: [] });
});

test.each([
  ['failed', /The text could not be sent/],
  ['capped', /The text is waiting/],
])('a text that is %s is not reported as sent', async (textState, message) => {
  await openInvite();
  const invitation = { id: 'one', state: 'pending', textState: 'queued' };
  fakeServer.on(api.changeRoster, () => [{ input: phone(1), outcome: 'invited', invitation }]);
  fakeServer.on(api.listInvitations, () => [{ ...invitation, textState }]);
  await type('Phone number', '01020000001');
  await press('Send 1 invitation');
  await screen.findByText(message);
  expect(screen.queryByText('1 invitation sent')).toBeNull();
});

test('a file over 2 MB is refused before it is sent', async () => {
  await openInvite();
  chooseFile(limits.rosterBytes + 1);
  await press('Open a file');
  await screen.findByText(/at most 2 MB/);
  expect(fakeServer.calls(api.previewInvitations)).toEqual([]);
});

test("the QR code shows the server's link", async () => {
  await openInvite();
  fakeServer.on(api.getInvitationLink, () => ({ url: 'https://school.test/app/invitations' }));
  await press('QR code');
  await screen.findByText('https://school.test/app/invitations');
  expect(screen.getByLabelText('QR code of the link to the app')).toBeTruthy();
});

test('a co-teacher needs a name', async () => {
  await openInvite({ role: 'teacher' });
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '01020000001');
  await press('Send invitation');
  await screen.findByText('This is required.');
  fireEvent.changeText(screen.getByLabelText("Co-teacher's name"), '최은정');
  await press('Send invitation');
  await screen.findByText('The invitation was sent.');
  expect(lastSent()).toMatchObject({ role: 'teacher', rows: [{ childName: '최은정', phones: [phone(1)] }] });
});

test.each([
  [{ archived: true }, /archived/],
  [{ role: 'parent' as const }, /Your role/],
])('%j has no form', async (change, message) => {
  await openInvite({ schoolClass: { ...sunflower, ...change } });
  await screen.findByText(message);
  expect(screen.queryByLabelText('Phone number')).toBeNull();
});
