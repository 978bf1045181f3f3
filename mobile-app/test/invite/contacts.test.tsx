import { fireEvent, screen } from '@testing-library/react-native';
import * as Contacts from 'expo-contacts';
import { phone } from './lists';
import { card, lastSent, openInvite, press } from './scene';

const contact = (fullName: string | null, ...numbers: string[]) => ({
  id: `${fullName}`,
  fullName,
  phones: numbers.map((number, id) => ({ id: `${id}`, label: 'mobile', number })),
});
const book = [
  contact('민준 엄마', '010 2000 0001', '+82 10-2000-0001', '02-123-4567'),
  contact('서연이네', '01020000002', '01020000003'),
  contact('치킨집', '02-765-4321'),
  contact(null, '01020000004'),
];
const { getAllDetails, presentAccessPicker } = jest.mocked(Contacts.Contact);

async function openContacts(accessPrivileges: 'all' | 'limited' | 'none', contacts = book) {
  const granted = accessPrivileges !== 'none';
  const answer = {
    granted,
    status: granted ? 'granted' : 'denied',
    canAskAgain: false,
    expires: 'never',
    accessPrivileges,
  };
  jest.mocked(Contacts.requestPermissionsAsync).mockResolvedValue(answer as never);
  jest.mocked(Contacts.getPermissionsAsync).mockResolvedValue(answer as never);
  getAllDetails.mockReset().mockResolvedValue(contacts as never);
  await openInvite();
  await press('Contacts');
}

const tick = async (name: string) => fireEvent.press(await screen.findByRole('checkbox', { name }));
const search = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Search by name or number'), text);

test("many are picked across searches, and each asks for the child's name", async () => {
  await openContacts('all');
  await tick('민준 엄마');
  expect(screen.queryByText('치킨집')).toBeNull();
  search('2000-0003');
  await tick('010-2000-0003');
  expect(screen.queryByText('민준 엄마')).toBeNull();
  search('치킨');
  await screen.findByText('Has no 010 number');
  await press('Add 2 numbers');

  const row = await card('010-2000-0001');
  expect(row.getByText('민준 엄마')).toBeTruthy();
  fireEvent.changeText(row.getByLabelText("Child's name"), '김민준');
  await press('Send 2 invitations');
  await screen.findByText('2 invitations sent');
  expect(lastSent()).toMatchObject({
    rows: [
      { childName: '김민준', phones: [phone(1)] },
      { childName: null, phones: [phone(3)] },
    ],
  });
});

test('refused access is explained, and nothing is read', async () => {
  await openContacts('none');
  await screen.findByRole('button', { name: 'Open settings' });
  expect(getAllDetails).not.toHaveBeenCalled();
});

test('limited access is explained, and more can be shared', async () => {
  await openContacts('limited', []);
  await screen.findByText(/only some of your contacts/);
  presentAccessPicker.mockImplementation(async () => {
    getAllDetails.mockResolvedValue(book as never);
    return [];
  });
  await press('Share more contacts');
  await screen.findByText('민준 엄마');
});
