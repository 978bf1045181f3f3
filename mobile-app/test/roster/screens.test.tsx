import { api } from '@school-family/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from '@/components';
import { InvitationsScreen } from '@/features/join/InvitationsScreen';
import { RosterScreen } from '@/features/roster/RosterScreen';
import { me, renderRoutes, renderScreen } from '../support/render';
import { fakeServer, refusal } from '../support/server';

const classId = 'class-1';
const sent = {
  classId,
  phone: me.phone,
  role: 'parent',
  invitedBy: 'teacher',
  state: 'pending',
  createdAt: '2026-03-02T00:00:00.000Z',
  expiresAt: '2026-04-01T00:00:00.000Z',
  joinedAt: null,
  lockedUntil: null,
  needsResend: false,
};
const offered = { ...sent, className: 'Sunflower 5', institutionName: null, teacherName: 'Ms Kim' };

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openJoin(pending: () => object[]) {
  fakeServer.on(api.listPendingInvitations, pending);
  fakeServer.on(api.listBlockedTeachers, () => []);
  fakeServer.on(api.listClasses, () => []);
  fakeServer.on(api.listOwnChildren, () => []);
  await renderRoutes({ index: InvitationsScreen, 'classes/[id]': () => <Text>Class Home</Text> });
}

async function answer(name: string) {
  fireEvent.changeText(await screen.findByLabelText("Child's name"), name);
  await press('Join class');
}

it('asks for the named sibling first, so that a slip does not use up a number alone', async () => {
  let pending = [
    { ...offered, id: 'named', checksName: true },
    { ...offered, id: 'alone', checksName: false },
  ];
  fakeServer.on(api.joinInvitation, ({ params, body }) => {
    const { childName } = body as { childName: string };
    if (childName === 'Slip') throw refusal('wrong_name');
    pending = pending.filter(({ id }) => id !== params.id);
    return { children: [{ name: childName }] };
  });
  await openJoin(() => pending);

  await answer('Slip');
  await screen.findByText(/That name does not match/);
  await answer('Minjun');
  await screen.findByText('Minjun joined. Now the next child.');
  await answer('Seojun');
  await screen.findByText('Class Home');
  const joins = fakeServer.calls(api.joinInvitation);
  expect(joins.map(({ params }) => params.id)).toEqual(['named', 'named', 'alone']);
  expect(new Set(joins.map(({ headers }) => headers['Idempotency-Key'])).size).toBe(3);
});

it('says to ask the teacher once an invitation is locked for good', async () => {
  await openJoin(() => [{ ...offered, id: 'locked', checksName: true, needsResend: true }]);
  expect(await screen.findByRole('button', { name: 'Join class' })).toBeDisabled();
  expect(screen.getAllByText(/Ask the teacher to resend/)).not.toHaveLength(0);
});

it('marks a failed text, finds it by filter, and asks before it invites a removed guardian back', async () => {
  const family = (name: string, textState: string) => ({
    id: name,
    name,
    listedName: null,
    onRoster: true,
    maybeSameAs: null,
    members: [],
    invitations: [
      { ...sent, id: name, familyId: name, childName: name, textState, misses: 0, firstMiss: null },
    ],
  });
  fakeServer.on(api.listClasses, () => [
    { id: classId, name: 'Sunflower 5', role: 'teacher', archived: false },
  ]);
  fakeServer.on(api.getRoster, () => ({
    families: [family('Minjun', 'sent'), family('Seoa', 'failed')],
    teachers: { members: [], invitations: [] },
    joinedFamilies: 0,
    expectedFamilies: 2,
  }));
  fakeServer.on(api.createInvitations, ({ body }) => [
    'overrideRemoved' in (body as object)
      ? { outcome: 'invited' }
      : { input: '+821020000001', outcome: 'blocked', reason: 'removed' },
  ]);
  await renderScreen(<RosterScreen classId={classId} />);

  fireEvent.press(await screen.findByRole('radio', { name: 'Needs a look (1)' }));
  expect(await screen.findByText(/^The text could not be sent/)).toBeOnTheScreen();
  expect(screen.queryByText('Minjun')).toBeNull();

  await press('Manage Seoa');
  await press('Add a guardian');
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '01020000001');
  await press('Send invitation');
  await press('Invite again');
  await screen.findByText('Invited. The text is being sent');
  expect(fakeServer.calls(api.createInvitations).at(-1)?.body).toEqual({
    rows: [{ familyId: 'Seoa', phones: ['+821020000001'] }],
    overrideRemoved: ['+821020000001'],
  });
});
