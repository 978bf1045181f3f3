import { api } from '@school-family/contract';
import { enrol } from '../../demo/actors.ts';
import { leaveUnused } from '../support/dormancy.ts';
import type { WebKitDevice } from './device.ts';
import { expect, test } from './test.ts';

async function confirmAndFindNoTraces(device: WebKitDevice) {
  await device.type('Type DELETE to confirm', 'DELETE');
  await device.tap('Delete for good');
  await device.sees('The data is erased');
  const traces =
    'return caches.keys().then((names) => [...names, ...Object.keys(localStorage), ...Object.keys(sessionStorage)])';
  await expect.poll(() => device.run(traces)).toEqual([]);
}

test('a parent deletes their account from Settings, and nothing stays in the browser', async ({
  device,
  scenes,
}) => {
  const { teacher, parents, params, post } = await scenes.classroom('Minjun');
  await post();
  await device.openAs(parents[0]!, '');
  await expect.poll(() => device.run('return Object.values(localStorage).join()')).toContain('Picnic');
  await device.tap('Settings');
  await device.tap('Delete my account and data');
  await confirmAndFindNoTraces(device);
  expect(await teacher.call(api.listChildren, { params })).toEqual([]);
});

test('the public page deletes an account with only its number and a code', async ({
  device,
  scenes,
  server,
}) => {
  const { teacher, parents, params } = await scenes.classroom('Minjun');
  const { phone } = parents[0]!;
  await leaveUnused(server, parents[0]!, 0);
  await device.open('/delete-account?lang=en');
  await device.tap('Continue with my phone number');
  await device.type('Phone number', phone.replace('+82', '0'));
  await device.tap('Send code');
  await device.type('6-digit code', await server.codeFor(phone));
  await confirmAndFindNoTraces(device);
  expect(await teacher.call(api.listChildren, { params })).toEqual([]);
});

test("a parent deletes one child's data, and keeps the sibling's", async ({ device, scenes }) => {
  const { teacher, parents, classId, params } = await scenes.classroom('Minjun');
  await enrol(teacher, classId, 'Jiho', [parents[0]!]);
  await device.openAs(parents[0]!, 'children');
  await device.tap("Delete Minjun's data");
  await device.type('Type DELETE to confirm', 'DELETE');
  await device.tap('Delete for good');
  await device.sees('The data is erased');
  expect(await teacher.call(api.listChildren, { params })).toMatchObject([{ name: 'Jiho' }]);
});
