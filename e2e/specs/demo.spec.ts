import { seedDemo } from '../../demo/seed.ts';
import { button, expect, field, shown, signIn, test } from '../support/test.ts';

test('the example class can be joined as its instructions say', async ({ devices, server }) => {
  const instructions = (await seedDemo(server)).join('\n');
  const [, digits, childName] = /0(10-\d{4}-\d{4}) +an invited parent.* (\S+)$/m.exec(instructions)!;
  const page = await devices.signedOut();
  await signIn(page, server, `+82${digits!.replaceAll('-', '')}`, 'A visitor');
  await button(page, /^Pending invitations.*해바라기반/).click();
  await field(page, "Child's name").fill(childName!);
  await button(page, 'Join class').click();

  await expect(shown(page, '텃밭에 다녀왔어요')).toBeVisible();
  await expect(button(page, 'Photo 1 of 3').first()).toBeVisible();
});
