import { errors, fieldProblems, languages, phoneProblems } from '@school-family/contract';
import { getLocales } from 'expo-localization';
import { deviceLanguage, i18n } from '@/i18n';
import { catalogues } from '@/i18n/catalogues';
import { formatDate, formatWait, formatWhen } from '@/i18n/dates';
import { errorText, findText, problemText } from '@/i18n/messages';
import { apiErrorFrom } from '@/lib/http';

function flatten(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const english = Object.fromEntries(flatten(catalogues.en.strings));
const korean = Object.fromEntries(flatten(catalogues.ko.strings));
const placeholders = (text = '') => [...new Set(text.match(/{{\w+}}/g))].sort().join();
const hasWords = (text: string) => /[a-z]{2}/i.test(text.replace(/{{\w+}}|https?:\S*/g, ''));

test('no Korean string is empty or was left in English', () => {
  const untranslated = Object.entries(korean).filter(
    ([, text]) => !text || (hasWords(text) && !/[가-힣]/.test(text)),
  );
  expect(untranslated).toEqual([]);
});

describe.each(languages)('in %s', (language) => {
  const strings = Object.fromEntries(flatten(catalogues[language].strings));
  beforeEach(() => i18n.changeLanguage(language));

  test('every string is there, with the placeholders that English has and each plural form', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const needed = Object.keys(english).flatMap((key) =>
      pluralCategories.map((form) => key.replace(/_other$/, `_${form}`)),
    );
    expect(Object.keys(strings).sort()).toEqual([...new Set(needed)].sort());
    // English may spell "one" out.
    const keys = Object.keys(english).filter((key) => !key.endsWith('_one'));
    expect(keys.filter((key) => placeholders(english[key]) !== placeholders(strings[key]))).toEqual([]);
  });

  test('every error code and field problem has a finished text', () => {
    const unfinished = (text?: string) => !text || text.includes('{{');
    expect(Object.keys(errors).filter((code) => unfinished(findText('errors', code, { wait: '1' })))).toEqual(
      [],
    );
    const problems = [...fieldProblems, ...phoneProblems];
    expect(problems.filter((code) => unfinished(findText('problems', code, { max: 1 })))).toEqual([]);
  });
});

test('a refusal is worded by its code, with its wait, and an unknown one plainly', () => {
  const refused = (code: string) => apiErrorFrom(429, { error: { code, message: 'x', retryAfterSec: 841 } });
  expect(errorText(refused('code_locked'))).toBe(
    'Too many wrong codes. Try again in 15 minutes, or ask for a new code.',
  );
  expect(errorText(refused('from_a_newer_server'))).toBe('Something went wrong. Try again.');
  expect(problemText('Invalid input: expected string')).toBe('This is not valid.');
});

test.each([
  [['ko', 'en'], 'ko'],
  [['vi', 'ko'], 'ko'],
  [['en', 'ko'], 'en'],
  [['fr'], 'en'],
])('a device set to %j gets %s', (codes, expected) => {
  jest.mocked(getLocales).mockReturnValueOnce(codes.map((languageCode) => ({ languageCode })) as never);
  expect(deviceLanguage()).toBe(expected);
});

test('dates and waits read naturally in both languages', async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 4, 15, 0) });
  const samples = () => [
    formatWhen(new Date(2026, 2, 4, 14, 55)),
    formatWhen(new Date(2026, 2, 3, 9, 5)),
    formatDate('2026-03-02'),
    formatDate('2025-12-31'),
    formatWait(1),
  ];
  expect(samples()).toEqual(['5 min ago', 'Yesterday, 9:05 AM', 'Mon, Mar 2', 'Dec 31, 2025', '1 second']);
  await i18n.changeLanguage('ko');
  expect(samples()).toEqual(['5분 전', '어제 오전 9:05', '3월 2일 (월)', '2025년 12월 31일', '1초']);
  jest.useRealTimers();
});
