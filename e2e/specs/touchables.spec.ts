import { card } from '../support/posts.ts';
import { button, expect, tab, test } from '../support/test.ts';

test('the keyboard works a tab, a choice and a link', async ({ devices, scenes }) => {
  const { teacher } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(teacher);
  await tab(page, 'Settings').press('Space');

  const english = page.getByRole('radio', { name: 'English' });
  await english.press('Space');
  await expect(english).toBeChecked();

  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy notice' }).press('Enter');
  await expect(await opened).toHaveURL(/privacy/);
});

test('only the innermost thing under a finger looks pressed', async ({ devices, scenes }) => {
  const { classId, teacher, post } = await scenes.classroom('Minjun');
  await post({ title: 'Picnic', body: 'Bring a hat' });
  const page = await devices.signedIn(teacher, `classes/${classId}`);

  await button(page, 'Picnic').hover();
  await page.mouse.down();
  await expect(button(page, 'Picnic')).toHaveCSS('opacity', '0.7');
  await expect(card(page, 'Picnic')).toHaveCSS('opacity', '1');
  await page.mouse.move(0, 0);
  await page.mouse.up();

  await page.getByText('Bring a hat').hover();
  await page.mouse.down();
  await expect(card(page, 'Picnic')).toHaveCSS('opacity', '0.7');
  await page.mouse.up();
  await expect(page).toHaveURL(/posts\//);
});

test('selecting words on a card does not open its post', async ({ devices, scenes }) => {
  const { classId, teacher, post } = await scenes.classroom('Minjun');
  await post({ title: 'Picnic', body: 'Bring a hat' });
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  const words = page.getByText('Bring a hat');

  await words.hover({ position: { x: 1, y: 8 } });
  await page.mouse.down();
  await words.hover({ position: { x: 200, y: 8 } });
  await page.mouse.up();

  expect(await page.evaluate('String(getSelection())')).toBe('Bring a hat');
  expect(await page.evaluate('location.pathname')).toContain(classId);
});
