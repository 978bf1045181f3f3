import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { useWorld } from '../support/world.ts';

const world = useWorld({ env: { OPERATOR_CONTACT: 'Office <office@school.test>' } });
const languagesOf = ({ text }) => [...text.matchAll(/<section id="(\w+)"/g)].map(([, language]) => language);

it.each([api.privacyPage, api.deleteAccountPage])(
  "$path has both languages, the reader's first, and the contact",
  async (page) => {
    const read = (options) => world.nobody().attempt(page, options);
    const korean = await read({ headers: { 'Accept-Language': 'ko-KR,ko;q=0.9,en;q=0.8' } });
    expect(languagesOf(korean)).toEqual(['ko', 'en']);
    expect(languagesOf(await read({ headers: { 'Accept-Language': 'vi' } }))).toEqual(['en', 'ko']);
    expect(languagesOf(await read({ headers: { 'Accept-Language': 'ko' }, query: { lang: 'en' } }))).toEqual([
      'en',
      'ko',
    ]);
    expect(korean.text.split('Office &lt;office@school.test&gt;')).toHaveLength(3);
    expect(korean.headers.get('content-type')).toBe('text/html; charset=utf-8');
  },
);
