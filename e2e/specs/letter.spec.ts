import { api, limits } from '@school-family/contract';
import { uploadDocument } from '../../backend/test/support/documents.ts';
import { button, expect, test } from '../support/test.ts';
import { stringsIn } from '../support/wording.ts';

for (const language of ['ko', 'en'] as const)
  test(`the letter vouches for the text, and fits one page with the longest names, in ${language}`, async ({
    scenes,
    devices,
    server,
  }) => {
    const { invite, letter } = stringsIn(language);
    const teacher = await scenes.account('김'.repeat(limits.displayName), undefined, language);
    const name = '<img src=x> & '.padEnd(limits.className, '해');
    const { id } = await teacher.call(api.createClass, {
      body: { name, institutionName: '원'.repeat(limits.institutionName) },
    });
    const page = await devices.signedIn(teacher, `classes/${id}/invite`, { language });
    await button(page, invite.qr.title).click();
    await button(page, letter.print).click();

    const printed = page.frameLocator('#printed').locator('body');
    for (const text of [letter.genuineTitle, name, `${server.url}/`])
      await expect(printed).toContainText(text);
    const paper = await page.context().newPage();
    await paper.setContent((await page.locator('#printed').getAttribute('srcdoc'))!);
    const { pageCount } = await uploadDocument(teacher, await paper.pdf({ preferCSSPageSize: true }));
    expect(pageCount).toBe(1);
  });
