import { api, limits } from '@school-family/contract';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Client } from '../support/client.ts';
import { uploadDocument } from '../support/documents.ts';
import { hwp, hwpWithTextArt } from '../support/hwp.ts';
import { download } from '../support/media.ts';
import { hex, pdf, pdfOf, stream, textAt } from '../support/pdf.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
let teacher: Client;
beforeAll(async () => void ({ teacher } = await world.classroom()));

/** A small page, 400 pixels square. */
const size: [number, number] = [144, 144];

async function pagesOf(bytes: Buffer, name?: string) {
  const { id } = await uploadDocument(teacher, bytes, name);
  const { pages } = await teacher.call(api.getDocument, { params: { id } });
  return Promise.all(
    pages.map(async (page) => ({ ...page, picture: (await download(world, page.url)).bytes })),
  );
}

async function darkPixels({ picture }: { picture: Buffer }) {
  return Array.from(await sharp(picture).greyscale().raw().toBuffer(), (grey) => grey < 128);
}

const inkOf = async (page: { picture: Buffer }) => (await darkPixels(page)).filter(Boolean).length;

/** The share of the two pages' ink that they have in common. */
async function likeness(one: { picture: Buffer }, other: { picture: Buffer }) {
  const [first, second] = [await darkPixels(one), await darkPixels(other)];
  return (
    first.filter((dark, at) => dark && second[at]).length /
    first.filter((dark, at) => dark || second[at]).length
  );
}

describe('a PDF', () => {
  it('gives each page its own picture and text, at 200 dots an inch', async () => {
    const pages = await pagesOf(pdf([['현장체험학습 안내', '장소: 시립 식물원'], [], ['참가 동의서']]));
    expect(pages.map(({ text }) => text)).toEqual([
      '현장체험학습 안내\n장소: 시립 식물원',
      '',
      '참가 동의서',
    ]);
    for (const { picture, width, height } of pages)
      expect([await sharp(picture).metadata(), width, height]).toMatchObject([
        { format: 'webp', width, height },
        1653,
        2339,
      ]);
    const [most, none, some] = await Promise.all(pages.map(inkOf));
    expect([most > some, some > 1000, none]).toEqual([true, true, 0]);
  });

  it('that is stored on its side comes out upright', async () => {
    const content = textAt(10, 100, '급식 안내') + textAt(10, 70, '된장국');
    const [upright, turned] = await pagesOf(
      pdfOf([
        { size: [216, 144], content },
        { size: [144, 216], entries: '/Rotate 90', content: `0 1 -1 0 144 0 cm ${content}` },
      ]),
    );
    expect(turned).toMatchObject({ width: 600, height: 400, text: '급식 안내\n된장국' });
    expect(await likeness(upright, turned)).toBeGreaterThan(0.8);
  });

  it('shows Hanja, circled numbers and signs whose font it does not hold', async () => {
    const signs = ['金', '这', '①', '⑳', '☎', '☑', '➔'];
    const pages = await pagesOf(
      pdfOf([...signs, '⑮'].map((sign) => ({ size, content: textAt(20, 30, sign, 100) }))),
    );
    expect(pages.map(({ text }) => text)).toEqual([...signs, '⑮']);
    const inks = await Promise.all(pages.map(inkOf));
    expect([Math.min(...inks) > 3000, new Set(inks).size]).toEqual([true, pages.length]);
    // PDFium by itself draws ⑳ as "16.", with no circle.
    expect(await likeness(pages[3], pages[7])).toBeGreaterThan(0.4);
  });

  it('shows a Wingdings bullet as one, and not as a letter', async () => {
    const fonts = '/W<</Type/Font/Subtype/TrueType/BaseFont/Wingdings>>';
    const contents = ['BT/W 100 Tf 20 30 Td(l)Tj ET', textAt(20, 30, '●', 100)];
    const [dingbat, bullet] = await pagesOf(
      pdfOf(
        contents.map((content) => ({ size, content })),
        { fonts },
      ),
    );
    expect(dingbat.text).toBe('●');
    expect(await likeness(dingbat, bullet)).toBeGreaterThan(0.95);
  });

  it('keeps the shapes of a font that it draws itself', async () => {
    const fonts = `/T<</Type/Font/Subtype/Type3/FontBBox[0 0 1000 1000]/FontMatrix[0.001 0 0 0.001 0 0]
      /CharProcs<</bullet 3 0 R>>/Encoding<</Differences[65/bullet]>>/FirstChar 65/LastChar 65/Widths[1000]>>`;
    const objects = [stream('1000 0 d0 0 0 1000 1000 re f')];
    const [page] = await pagesOf(
      pdfOf([{ size, content: 'BT/T 72 Tf 36 36 Td(A)Tj ET' }], { fonts, objects }),
    );
    expect((await inkOf(page)) / 200 ** 2).toBeCloseTo(1, 1);
  });

  it('shows what was filled in, and reads it beside its label', async () => {
    const field = (name: string, place: string, rest: string) =>
      `<</Subtype/Widget/F 4/T(${name})/Rect[${place}]${rest}>>`;
    const content = textAt(5, 100, '이름:') + textAt(110, 100, '(인)') + textAt(30, 60, '참가');
    const [filled, blank] = await pagesOf(
      pdfOf(
        [
          { size, content, entries: '/Annots[3 0 R 4 0 R]' },
          { size, content },
        ],
        {
          objects: [
            field('name', '40 95 105 115', `/FT/Tx/DA(/Helv 14 Tf 0 g)/V<feff${hex('김민준')}>`),
            field('joins', '5 58 20 72', '/FT/Btn/V/Yes/AS/Yes'),
          ],
          catalog: '/AcroForm<</Fields[3 0 R 4 0 R]/NeedAppearances true>>',
        },
      ),
    );
    expect(filled.text).toBe('이름: 김민준 (인)\n☑ 참가');
    expect((await inkOf(filled)) - (await inkOf(blank))).toBeGreaterThan(900);
  });

  it('is read row by row and from the top, whatever order it was drawn in', async () => {
    const table = [
      ['요일', '월', '화'],
      ['1교시', '', '수학'],
      ['2교시', '미술', '체육'],
    ];
    const cells = [2, 1, 0].flatMap((column) =>
      table.map((row, line) => textAt(45 + column * 100, 180 - line * 30, row[column])),
    );
    const rules = [0, 1, 2, 3].map(
      (n) => `40 ${200 - n * 30} m 340 ${200 - n * 30} l ${40 + n * 100} 200 m ${40 + n * 100} 110 l S\n`,
    );
    const around = [
      textAt(180, 20, '- 1 -'),
      textAt(40, 240, '시간표'),
      textAt(40, 70, '준비물을 챙겨 주세요.'),
      textAt(40, 400, '잘린 글'),
    ];
    const [{ text }] = await pagesOf(
      pdfOf([{ size: [420, 300], content: [...around, ...rules, ...cells].join('') }]),
    );
    expect(text.split('\n')).toEqual([
      '시간표',
      '요일 | 월 | 화',
      '1교시 | | 수학',
      '2교시 | 미술 | 체육',
      '준비물을 챙겨 주세요.',
      '- 1 -',
    ]);
  });

  it('in two columns is read one column after the other', async () => {
    const column = (x: number, lines: string[]) =>
      lines.map((line, row) => textAt(x, 120 - row * 20, line)).join('');
    const [{ text }] = await pagesOf(
      pdfOf([{ size, content: column(10, ['', '하나', '둘']) + column(80, ['셋', '넷', '다섯']) }]),
    );
    expect(text).toBe('하나\n둘\n셋\n넷\n다섯');
  });

  it('full of small print stays under 250 kB a page', async () => {
    const line =
      '학부모님 안녕하십니까 봄을 맞아 현장체험학습을 아래와 같이 실시하오니 읽어 보시기 바랍니다. 감사합니다.';
    const content = Array.from({ length: 60 }, (_, row) => textAt(50, 790 - row * 12.5, line, 9)).join('');
    expect((await pagesOf(pdfOf([{ content }])))[0].picture.length).toBeLessThan(250_000);
  });

  it('may have a hundred pages', async () => {
    const numbers = Array.from({ length: limits.documentPages }, (_, page) => String(page + 1));
    const pages = await pagesOf(
      pdfOf(numbers.map((number) => ({ size: [36, 36], content: textAt(5, 10, number) }))),
    );
    expect(pages.map(({ text }) => text)).toEqual(numbers);
  });
});

describe('a Hangul document', () => {
  it.each(['hwp', 'hwpx'] as const)(
    'in %s gives its paragraphs whole and its tables by row',
    async (format) => {
      const paragraph =
        '학부모님 안녕하십니까? 봄을 맞아 상담 주간을 아래와 같이 운영하오니 희망하시는 칸에 표시하여 보내 주시기 바랍니다.';
      const table = [
        ['이름', '전화 상담', '방문 상담'],
        ['김민준', '', '○'],
      ];
      const pages = await pagesOf(
        hwp([[paragraph, '\u{f02b1} 기간: 12일(月)', '\uf06c 물통', table], ['신청서']], { format }),
        `상담.${format}`,
      );
      expect(pages).toMatchObject([
        {
          width: 1654,
          height: 2339,
          text: `${paragraph}\n① 기간: 12일(月)\n● 물통\n이름 | 전화 상담 | 방문 상담\n김민준 | | ○`,
        },
        { text: '신청서' },
      ]);
    },
  );

  it.each(['hwp', 'hwpx'] as const)('in %s shows and reads a title that is text art', async (format) => {
    const pageOf = async (title: string) =>
      (await pagesOf(await hwpWithTextArt(title, format), `제목.${format}`))[0];
    const [spring, autumn] = [await pageOf('봄 소풍'), await pageOf('가을 운동회')];
    expect([spring.text, autumn.text]).toEqual(['봄 소풍', '가을 운동회']);
    expect(await likeness(spring, autumn)).toBeLessThan(0.5);
  });

  it('draws each unusual character as itself, and none as the same empty box', async () => {
    const signs = ['金', '这', '☎', '☑', '🌸', '\uf06c', 'ก'];
    const inks = await Promise.all((await pagesOf(hwp(signs.map((sign) => [sign])), '기호.hwp')).map(inkOf));
    expect([Math.min(...inks) > 30, new Set(inks).size]).toEqual([true, signs.length]);
  });
});
