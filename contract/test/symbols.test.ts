import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countCodePoints, line, paragraph, readableSymbols } from '../src/index.ts';

const seeded = { seed: 20270109, numRuns: 300 };

it.each([
  ['\uf06c 준비물\n\uf0b7 모자\n\uf0a7 물통', '● 준비물\n• 모자\n▪ 물통'],
  ['\uf081\uf08a\uf08c\uf095', '①⑩❶❿'],
  ['\uf0fc 확인 \uf0e8 제출 \uf0f0 \uf0d8 \uf028 \uf06f', '✓ 확인 → 제출 ⇨ ▶ ☎ □'],
  ['\u{f02b1} 일시 \u{f02b9} \u{f02c4} \u{f02cf}', '① 일시 ⑨ ⑳ ❷'],
])('stores pasted bullets and numbers as characters that every font has: %j', (pasted, stored) => {
  expect(paragraph(100).parse(pasted)).toBe(stored);
  expect(line(100).parse(pasted)).toBe(stored.replaceAll('\n', ' '));
});

it("gives one readable character for each of a word processor's own", () => {
  const symbol = fc.oneof(
    fc.integer({ min: 0xf020, max: 0xf0ff }),
    fc.integer({ min: 0xf0000, max: 0xf0fff }),
  );
  fc.assert(
    fc.property(fc.array(symbol), (codePoints) => {
      const shown = readableSymbols(String.fromCodePoint(...codePoints));
      expect(shown).not.toMatch(/\p{Co}/u);
      expect(countCodePoints(shown)).toBe(codePoints.length);
    }),
    seeded,
  );
});

it('leaves all other text alone', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => void expect(readableSymbols(text)).toBe(text)),
    seeded,
  );
});
