import { api, type DeletionPreview } from '@school-family/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';
import { DeleteAccountScreen } from '@/features/deletion/DeleteAccountScreen';
import { ReceiptScreen } from '@/features/deletion/ReceiptScreen';
import { isConfirmation } from '@/features/deletion/TypedConfirmation';
import { endSession } from '@/lib/session';
import { phone } from './support/device';
import { renderRoutes } from './support/render';
import { fakeServer, refusal } from './support/server';

const receiptId = '00000000-0000-4000-8000-0000000000aa';
const ticket = { receiptId, purgeBy: '2026-04-01T00:00:00.000Z' };
const requestedAt = '2026-03-02T00:00:00.000Z';
const preview: DeletionPreview = {
  receiptId,
  fingerprint: 'as-shown',
  posts: 0,
  scheduledPosts: 0,
  childPosts: 0,
  documents: 0,
  answers: 0,
  photos: 0,
  clips: 0,
  comments: 2,
  requests: 0,
  recordings: 0,
  children: [],
  classes: [],
  openMedicationRequests: 0,
  unattendedMedicationRequests: 0,
  recordingsKept: 0,
};

const button = (name: string) => screen.findByRole('button', { name });
const press = async (name: string) => fireEventAsync.press(await button(name));
const cached = () => Paths.cache.list().map(({ name }) => name);

async function openAndType() {
  fakeServer.on(api.previewDeletion, () => preview);
  fakeServer.on(api.createDownload, () => ({
    id: receiptId,
    url: '/downloads/link',
    name: 'school-family-2026-03-02.zip',
  }));
  await renderRoutes({ 'delete-account': DeleteAccountScreen, receipt: ReceiptScreen }, '/delete-account');
  await fireEventAsync.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
}

function pickFolder() {
  const folder = new Directory(Paths.document, `picked-${Math.random()}`);
  folder.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  return folder;
}

afterEach(() => jest.restoreAllMocks());

test('the word counts in either language, however it is typed, and nothing else does', () => {
  expect([' delete ', 'ＤＥＬＥＴＥ', '삭제'.normalize('NFD')].map(isConfirmation)).toEqual([
    true,
    true,
    true,
  ]);
  expect(['', 'delet', '삭제 안 함'].map(isConfirmation)).toEqual([false, false, false]);
});

test('deleting wipes the phone, and the receipt follows the purge to its end', async () => {
  await openAndType();
  new File(Paths.cache, 'photo.jpg').create();
  fakeServer.on(api.deleteMe, () => ticket);
  fakeServer.on(api.getDeletionReceipt, () => ({ ...ticket, requestedAt, state: 'pending', purgedAt: null }));
  await press('Delete for good');
  await screen.findByText('Erasing the data');
  expect([await AsyncStorage.getAllKeys(), await SecureStore.getItemAsync('tokens'), cached()]).toEqual([
    [],
    null,
    [],
  ]);

  fakeServer.on(api.getDeletionReceipt, () => ({
    ...ticket,
    requestedAt,
    state: 'purged',
    purgedAt: requestedAt,
  }));
  await screen.findByText('The data is erased', {}, { timeout: 15_000 });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Save or share the link');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/app/receipt?id=${receiptId}`) });
});

test('with no reply and no network, the receipt comes once the app learns that the sign-in has ended', async () => {
  await openAndType();
  await press('Delete for good');
  await screen.findByText(/^We could not confirm/);
  expect(await SecureStore.getItemAsync('tokens')).not.toBeNull();
  await act(endSession);
  await screen.findByText(/^Could not reach the server/, {}, { timeout: 15_000 });
  expect(screen.getByText(receiptId)).toBeVisible();
});

test('a second try after a lost reply ends on the receipt', async () => {
  await openAndType();
  for (const endpoint of [api.deleteMe, api.refreshTokens])
    fakeServer.on(endpoint, () => {
      throw refusal('unauthenticated');
    });
  fakeServer.on(api.getDeletionReceipt, () => ({
    ...ticket,
    requestedAt,
    state: 'purged',
    purgedAt: requestedAt,
  }));
  await press('Delete for good');
  expect(await screen.findByText('The data is erased')).toBeVisible();
});

test('the download holds the deletion back, and ends in the picked folder alone', async () => {
  await openAndType();
  const folder = pickFolder();
  let finish = () => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  phone.answerDownload = () => finished.then(() => ({ status: 200, body: 'zip' }));

  void press('Download my data');
  await screen.findByText('Downloading… 0 MB');
  expect(await button('Delete for good')).toBeDisabled();
  await act(async () => finish());
  await screen.findByText(/^Your data is downloaded/);
  expect(await button('Delete for good')).toBeEnabled();
  expect(phone.downloads).toEqual([{ url: expect.stringContaining('/downloads/link'), headers: {} }]);
  expect([folder.list().map(({ name }) => name), cached()]).toEqual([
    [expect.stringMatching(/^school-family-.*\.zip$/)],
    [],
  ]);
});

test('a download that breaks off says so and leaves no part behind; a cancelled picker says nothing', async () => {
  await openAndType();
  const folder = pickFolder();
  phone.answerDownload = () => Promise.reject(new Error('unexpected end of stream'));
  await press('Download my data');
  await screen.findByText(/^The download did not finish/);
  expect([folder.list(), cached()]).toEqual([[], []]);

  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(new Error('File picking was cancelled by the user'));
  await press('Download my data');
  await button('Download my data');
  expect(screen.queryByText(/^The download did not finish|^Your data is downloaded/)).toBeNull();
});
