import { randomUUID } from 'node:crypto';
import { languages } from '@school-family/contract';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { catalogues } from '../../src/i18n/index.ts';
import { nameForSms } from '../../src/lib/sms-name.ts';
import { shortenName } from '../../src/lib/sms-size.ts';
import { followUps, type FollowUpKind } from '../../src/services/follow-up/kinds.ts';
import { composeText } from '../../src/services/follow-up/wording.ts';

const PUBLIC_URL = 'https://alrim.school.test';

function expectShortMessage(text: string) {
  const bytes = iconv.encode(text, 'euc-kr');
  expect(bytes.length, text).toBeLessThanOrEqual(90);
  expect(iconv.decode(bytes, 'euc-kr')).toBe(text);
}

it('fits every follow-up into 90 bytes of EUC-KR with a 25-character PUBLIC_URL', () => {
  expect(PUBLIC_URL).toHaveLength(25);
  const letter = fc.oneof(
    fc.constantFrom(...'해바라기반 ()3Aëﷺ🌻'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const row = fc.record({
    kind: fc.constantFrom(...(Object.keys(followUps) as FollowUpKind[])),
    language: fc.constantFrom(...languages),
    className: fc.string({ unit: letter, maxLength: 38, size: 'max' }).map((name) => `${name}장미`),
    postId: fc.option(fc.uuid()),
    hasOpenSlip: fc.boolean(),
  });
  const more = fc.oneof(fc.constant([]), fc.array(row, { maxLength: 120, size: 'max' }));
  fc.assert(
    fc.property(row, more, (first, others) => {
      const [head, ...rest] = [first, ...others].map((each) => ({
        ...each,
        targetId: randomUUID(),
        subjectId: randomUUID(),
      }));
      const text = composeText(PUBLIC_URL, [head, ...rest]);
      expectShortMessage(text);
      expect(text).toMatch(/\nhttps:\S+$/);
    }),
    { seed: 16, numRuns: 300 },
  );
});

it.each(languages)('fits a sign-in code in %s', (language) => {
  expectShortMessage(catalogues[language].texts.code('123456'));
});

it.each([
  ['해바라기반', '해바라기반'],
  ['한빛초등학교 3학년 2반', '3학년 2반'],
  ['2027학년도 해바라기반', '해바라기반'],
  ['햇살반 (만 5세 종일)', '햇살반'],
  ['푸른숲속의작은친구들반', '푸른숲속의…'],
  ['Zoë 🌻', 'Zoe'],
])('shortens %s to %s', (name, short) => {
  expect(shortenName(nameForSms(name), 12)).toBe(short);
});

it('lets no name swell when it is normalised', () => {
  expect(nameForSms('ﷺ'.repeat(60)).length).toBeLessThanOrEqual(60);
});
