import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { phoneNumber } from '../src/fields.ts';
import { formatPhone, formatPhoneAsTyped, parsePhone } from '../src/phone.ts';

const seeded = { seed: 4, numRuns: 500 };
const digits = (min: number, max: number) => fc.stringMatching(new RegExp(`^\\d{${min},${max}}$`));
const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));

/** A way of writing 010 and the given digits. */
const style = fc
  .record({
    prefix: fc.constantFrom('010', '(010)', '+8210', '+82 10', '+82 010', '+82 (0)10', '8210', '0082 10'),
    gap: fc.constantFrom('', '-', ' ', '.', ' - ', '–', 'ㅡ', '\u00a0', '-\u200e'),
    around: fc.constantFrom(
      ['', ''],
      [' ', '\t'],
      ['\u202d', '\u202c'],
      ["'", ''],
      ['="', '"'],
      ['엄마 ', '(모)'],
    ),
    wide: fc.boolean(),
  })
  .map(({ prefix, gap, around, wide }) => (rest: string) => {
    const number = [prefix, rest.slice(0, -4), rest.slice(-4)].join(gap);
    return around.join(wide ? fullWidth(number) : number);
  });

describe('parsePhone', () => {
  it('reads every way of writing a number as the same E.164', () => {
    fc.assert(
      fc.property(digits(8, 8), style, (rest, write) => {
        expect(parsePhone(write(rest))).toEqual({ ok: true, phone: `+8210${rest}` });
      }),
      seeded,
    );
  });

  it('refuses any other count of digits', () => {
    fc.assert(
      fc.property(fc.oneof(digits(5, 7), digits(9, 12)), style, (rest, write) => {
        const problem = rest.length < 8 ? 'number_too_short' : 'number_too_long';
        expect(parsePhone(write(rest))).toEqual({ ok: false, problem });
      }),
      seeded,
    );
  });

  it('never completes a short number with a digit that stands near it', () => {
    const tail = fc
      .tuple(fc.constantFrom('.', ' ', '/', ' (', ', '), digits(1, 1))
      .map((parts) => parts.join(''));
    fc.assert(
      fc.property(digits(7, 7), style, tail, (rest, write, tail) => {
        expect(parsePhone(write(rest) + tail).ok).toBe(false);
      }),
      seeded,
    );
  });

  it('accepts only digits that were written, in their order', () => {
    const noisy = fc.stringMatching(/^[+(]?(82|0)?[ -]?10[\d\d\d .,e-]{7,12}$/);
    fc.assert(
      fc.property(noisy, (text) => {
        const parsed = parsePhone(text);
        if (parsed.ok) expect(text.replace(/\D/g, '')).toContain(parsed.phone.slice(3));
      }),
      { ...seeded, numRuns: 3000 },
    );
  });

  it.each(['1020000001', '1020000001.0', '1,020,000,001', '1.020000001E+09', '①010-2000-0001'])(
    'reads %s, as a spreadsheet or list gives it',
    (text) => expect(parsePhone(text)).toEqual({ ok: true, phone: '+821020000001' }),
  );

  it.each([
    ['', 'no_number'],
    ['없음', 'no_number'],
    ['010-2OOO-0001', 'no_number'],
    ['102000001.0', 'number_too_short'],
    ['2000-0001', 'number_too_short'],
    ['10. 2000-0001', 'number_too_short'],
    ['011-200-0001', 'retired_prefix'],
    ['02-123-4567', 'not_mobile'],
    ['070-2000-0001', 'not_mobile'],
    ['+1 202 555 0100', 'not_korean'],
    ['1.02E+09', 'digits_lost'],
    ['8,2102E+11', 'digits_lost'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parsePhone(text)).toEqual({ ok: false, problem });
    expect(phoneNumber.safeParse(text).error?.issues[0]?.message).toBe(problem);
  });
});

describe('formatting', () => {
  it('reads back what it shows, typed key by key', () => {
    fc.assert(
      fc.property(digits(8, 8), fc.constantFrom('010', '+8210'), (rest, prefix) => {
        const typed = [...(prefix + rest)].reduce((shown, key) => formatPhoneAsTyped(shown + key), '');
        expect(typed).toBe(`010-${rest.slice(0, 4)}-${rest.slice(4)}`);
        expect(formatPhone(phoneNumber.parse(typed))).toBe(typed);
      }),
      seeded,
    );
  });

  it('adds, drops and changes no digit of a national number', () => {
    fc.assert(
      fc.property(digits(0, 13), (rest) => {
        expect(formatPhoneAsTyped(`01${rest}`).replaceAll('-', '')).toBe(`01${rest}`);
      }),
      seeded,
    );
  });

  it('leaves a number alone while its middle is corrected', () => {
    for (const text of ['010-200-0001', '01-2000-0001', '010--0001'])
      expect(formatPhoneAsTyped(text)).toBe(text);
  });

  it('lets backspace pass a dash', () => {
    expect(['010-2', '010-', '010-2000-'].map(formatPhoneAsTyped)).toEqual(['010-2', '010', '010-2000']);
  });
});
