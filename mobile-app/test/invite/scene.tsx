import { api, type SchoolClass } from '@school-family/contract';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { InviteScreen } from '@/features/invite/InviteScreen';
import { renderScreen } from '../support/render';
import { fakeServer } from '../support/server';

export const sunflower: SchoolClass = {
  id: '00000000-0000-4000-8000-0000000000c1',
  name: 'Sunflower 5',
  institutionName: null,
  createdBy: null,
  createdAt: '2026-03-02T00:00:00.000Z',
  archived: false,
  role: 'teacher',
  membershipId: '00000000-0000-4000-8000-0000000000d1',
  unreadCount: 0,
};

type Rows = { rows: { phones: string[] }[] };

export async function openInvite({ role = 'parent', schoolClass = sunflower, removed = '' } = {}) {
  fakeServer.on(api.listClasses, () => [schoolClass]);
  fakeServer.on(api.getRoster, () => ({
    families: [],
    teachers: { members: [], invitations: [] },
    joinedFamilies: 0,
    expectedFamilies: 0,
  }));
  fakeServer.on(api.listInvitations, () => []);
  fakeServer.on(api.compareRoster, ({ body }) => ({
    rows: (body as Rows).rows.map(({ phones }) => ({
      kind: 'new',
      numbers: phones.map((phone) => ({ phone, status: phone === removed ? 'removed' : 'new' })),
      child: null,
      candidates: [],
    })),
    missing: [],
  }));
  for (const endpoint of [api.createInvitations, api.changeRoster])
    fakeServer.on(endpoint, ({ body }) =>
      (body as Rows).rows.flatMap(({ phones }) => phones.map((input) => ({ input, outcome: 'invited' }))),
    );
  return renderScreen(<InviteScreen classId={schoolClass.id} role={role} />);
}

export async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

export const card = async (name: string) => within(await screen.findByLabelText(name));
export const lastSent = () =>
  [...fakeServer.calls(api.createInvitations), ...fakeServer.calls(api.changeRoster)].at(-1)?.body;
