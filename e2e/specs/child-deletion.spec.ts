import { api } from '@school-family/contract';
import { leave } from '../../backend/test/deletion/steps.ts';
import { enrol } from '../../demo/actors.ts';
import { confirmDeletion, erased } from '../support/deletion.ts';
import { button, expect, shown, test, viewports } from '../support/test.ts';

test("a parent deletes one child's data, and only unlinks from a child who has another guardian", async ({
  devices,
  scenes,
}) => {
  const { teacher, parents, classId, params } = await scenes.classroom('Minjun');
  await enrol(teacher, classId, 'Jiho', [parents[0]!, await scenes.account('Partner')]);
  const page = await devices.signedIn(parents[0]!, 'children');

  await button(page, "Delete Minjun's data").click();
  await confirmDeletion(page);
  await expect(shown(page, 'The data is erased')).toBeVisible({ timeout: 60_000 });
  await button(page, 'Done').click();
  await button(page, "Delete Jiho's data").click();
  await expect(shown(page, /^You also leave Sunflower 5/)).toBeVisible();
  await button(page, 'Unlink me').click();
  await expect(shown(page, 'You are no longer linked to Jiho.')).toBeVisible();
  await expect(button(page, /^Delete .* data$/)).toHaveCount(0);
  expect(await teacher.call(api.listChildren, { params })).toMatchObject([{ name: 'Jiho' }]);
});

test('unlinking erases nothing if the other guardian has left meanwhile', async ({ devices, scenes }) => {
  const { teacher, classId, params } = await scenes.classroom();
  const [mother, father] = [await scenes.account('엄마'), await scenes.account('아빠')];
  await enrol(teacher, classId, '김지호', [mother, father]);
  const page = await devices.signedIn(mother, 'children', { language: 'ko' });
  // With no socket, the sheet cannot learn of the change by itself.
  await page.routeWebSocket(/\/ws$/, () => {});
  await page.reload();
  await button(page, '김지호 데이터 삭제').click();
  await expect(button(page, '연결 해제')).toBeVisible();
  await leave(father, classId);
  await button(page, '연결 해제').click();
  await expect(shown(page, /^그사이 삭제될 내용이 달라져/)).toBeInViewport();
  await expect(button(page, '영구 삭제')).toBeDisabled();
  expect(await teacher.call(api.listChildren, { params })).toMatchObject([{ parentUserId: mother.id }]);
});

test('a child who has left is listed with a date, and a lost reply still ends in a receipt', async ({
  devices,
  scenes,
}) => {
  const { teacher, parents, childIds, params } = await scenes.classroom('김민준');
  await teacher.call(api.removeChild, { params: { ...params, childId: childIds[0]! } });
  const page = await devices.signedIn(parents[0]!, 'children', {
    language: 'ko',
    viewport: viewports.small,
    serviceWorkers: 'block',
  });
  await expect(page.getByRole('group', { name: '반을 떠난 아이' })).toContainText(
    /김민준.*\d+월 \d+일.*자동으로 삭제/,
  );
  await button(page, '김민준 데이터 삭제').click();
  await page.route('**/me/children/*', (route) => route.fetch().then(() => route.abort()));
  await confirmDeletion(page);
  await expect(erased(page)).toBeVisible({ timeout: 60_000 });
});
