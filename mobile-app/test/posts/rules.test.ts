import { newPost, type Post } from '@school-family/contract';
import fc from 'fast-check';
import { addresseeOf, familiesOpenTo } from '@/features/comments/threads';
import { blankValues, requestFrom } from '@/features/compose/postForm';
import { splitLinks } from '@/features/posts/links';
import { placeInPages, type PostPages } from '@/features/posts/pages';
import { itemsIn } from '@/lib/queries';
import { postNumber, uuid } from './fixtures';

const seeded = { seed: 20260302, numRuns: 300 };

describe('links in text', () => {
  const urls = (text: string) => splitLinks(text).flatMap(({ url }) => url ?? []);

  it.each([
    ['https://forms.gle/abc에서 신청해 주세요', ['https://forms.gle/abc']],
    ['신청(https://example.org/a?b=1&c=2).', ['https://example.org/a?b=1&c=2']],
    ['https://example.org/wiki/Sun_(star), then', ['https://example.org/wiki/Sun_(star)']],
    ['1.HTTPS://Example.org/A', ['https://Example.org/A']],
    ['www.example.org or naver.me/x1!', ['https://www.example.org', 'https://naver.me/x1']],
    ['javascript:alert(1) intent://scan file:///etc https://', []],
    ['1.5ml/day, 3/2, kim@example.org, photo.jpg', []],
    ['한글날 https://ko.example.org/wiki/훈민정음 를 읽어요', ['https://ko.example.org/wiki/훈민정음']],
    [
      'https://example.org/results?q=가을+동요&page=2에 있어요',
      ['https://example.org/results?q=가을+동요&page=2'],
    ],
    ['https://example.org/@달님반/겨울-잔치-2026.', ['https://example.org/@달님반/겨울-잔치-2026']],
    [
      'https://example.org/files/2027학년도_3월식단.pdf를 보세요',
      ['https://example.org/files/2027학년도_3월식단.pdf'],
    ],
    [
      'https://example.org/wiki/배_(과일), example.org/wiki/가을',
      ['https://example.org/wiki/배_(과일)', 'https://example.org/wiki/가을'],
    ],
    [
      '(https://example.org/wiki/제주도)와 https://example.org/wiki/제주도에서',
      ['https://example.org/wiki/제주도', 'https://example.org/wiki/제주도'],
    ],
    [
      'https://example.org/wiki/한라산(사진) https://example.org/3학년',
      ['https://example.org/wiki/한라산', 'https://example.org/3학년'],
    ],
    ['https://example.org/?검색=소풍#준비물', ['https://example.org/?검색=소풍#준비물']],
    ['https://example.org/에서 www.example.org참고', ['https://example.org/', 'https://www.example.org']],
    [
      'https://forms.gle/a1신청해 주세요 https://example.org/12에서3/2까지',
      ['https://forms.gle/a1', 'https://example.org/12'],
    ],
    ['https://example.org/a또는https://example.org/b', ['https://example.org/a', 'https://example.org/b']],
    [
      'https://example.org/2027학년도_통신문(3월).hwp를 보세요',
      ['https://example.org/2027학년도_통신문(3월).hwp'],
    ],
    [
      '(https://example.org/d?name=[안내]소풍(제3호).pdf&v=2)',
      ['https://example.org/d?name=[안내]소풍(제3호).pdf&v=2'],
    ],
    ['http://달님유치원.kr/공지 https://달님.한국에서', ['http://달님유치원.kr/공지', 'https://달님.한국']],
  ])('%s', (text, expected) => expect(urls(text)).toEqual(expected));

  it('keeps every character, and links to the web only', () => {
    const piece = fc.oneof(
      fc.constantFrom('https://', 'www.', 'a.kr/', 'javascript:', '(', ')', '.', '를', '\n'),
      fc.string(),
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const text = pieces.join('');
        expect(
          splitLinks(text)
            .map((part) => part.text)
            .join(''),
        ).toBe(text);
        for (const url of urls(text)) expect(url).toMatch(/^https?:\/\/[\w가-힣]/);
      }),
      seeded,
    );
  });
});

it('a post that arrives live, then the remaining pages, give each post once and in order', () => {
  const all = Array.from({ length: 12 }, (_, n) =>
    postNumber(12 - n, { createdAt: postNumber(Math.ceil((12 - n) / 3)).createdAt }),
  );
  const upTo = (max: number) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(fc.subarray(all, { minLength: 1 }), upTo(4), upTo(4), (known, pageSize, pageCount) => {
      const pages: PostPages['pages'] = [];
      for (let from = 0; from < known.length && pages.length < pageCount; from += pageSize) {
        const data = known.slice(from, from + pageSize);
        pages.push({ data, nextCursor: from + pageSize < known.length ? data.at(-1)!.id : null });
      }
      const list = all.reduce(placeInPages, { pages, pageParams: [] });
      const cursor = pages.at(-1)!.nextCursor;
      const rest = cursor ? all.slice(all.findIndex(({ id }) => id === cursor) + 1) : [];
      expect([...itemsIn(list), ...rest]).toEqual(all);
    }),
    seeded,
  );
});

it('a draft for chosen children goes to exactly those, or is refused', () => {
  const kinds = fc.constantFrom<Post['kind']>('news', 'notice', 'learning');
  fc.assert(
    fc.property(kinds, fc.subarray([uuid(1), uuid(2)]), fc.boolean(), (kind, audienceChildIds, urgent) => {
      const leftOver = { urgent, learningContentUrl: 'https://example.org/a' };
      const values = { ...blankValues(kind), ...leftOver, title: 'Hat', wholeClass: false, audienceChildIds };
      const sent = newPost.safeParse(requestFrom(values, false)).data;
      expect(sent?.audienceChildIds).toEqual(audienceChildIds.length > 0 ? audienceChildIds : undefined);
    }),
    seeded,
  );
});

describe('whom a comment is for', () => {
  const [a, b] = [uuid(1), uuid(2)];
  const forBoth = postNumber(1, { wholeClass: false, audienceChildIds: [a, b] });

  it('is never assumed when there are several families', () => {
    expect(addresseeOf(familiesOpenTo('teacher', forBoth), undefined)).toBeUndefined();
  });

  it('does not pass to the remaining family when the chosen one leaves', () => {
    const open = familiesOpenTo('teacher', { ...forBoth, audienceChildIds: [b] });
    expect(addresseeOf(open, a)).toBeUndefined();
  });

  it('is never everyone for a parent', () => {
    expect(familiesOpenTo('parent', forBoth)).toEqual([a, b]);
  });
});
