// Titles are often text art (글맵시). The library does not read its words: it draws a filled rectangle in its place in
// an HWP, and nothing in an HWPX. So the words are read here, and each rectangle of a text art's size gets them.
import { inflateRawSync } from 'node:zlib';
import CFB from 'cfb';
import escapeHtml from 'escape-html';
import JSZip from 'jszip';
import type { Size } from './pages.ts';
import { attributesOf, unescapeXml } from './xml.ts';

/** Its size is in the units of the page's SVG. */
export interface TextArt extends Size {
  lines: string[];
}

const HWP_UNITS_PER_PIXEL = 75;
const RECORD = { controlHeader: 71, textArt: 90 };

function textArt(text: string, width: number, height: number): TextArt {
  return {
    lines: text.split(/[\r\n␍␊]+/),
    width: width / HWP_UNITS_PER_PIXEL,
    height: height / HWP_UNITS_PER_PIXEL,
  };
}

/** A section is a run of records. An object's header, with its size, comes before the record of its kind. */
function* textArtInRecords(section: Buffer): Generator<TextArt> {
  let header = section;
  for (let at = 0; at + 4 <= section.length;) {
    const word = section.readUInt32LE(at);
    const isLong = word >>> 20 === 0xfff;
    const start = at + (isLong ? 8 : 4);
    at = start + (isLong ? section.readUInt32LE(at + 4) : word >>> 20);
    const [tag, record] = [word & 0x3ff, section.subarray(start, at)];
    if (tag === RECORD.controlHeader) header = record;
    if (tag !== RECORD.textArt) continue;
    // Four corners, then the number of characters, then the characters.
    const text = record.toString('utf16le', 34, 34 + record.readUInt16LE(32) * 2);
    yield textArt(text, header.readUInt32LE(16), header.readUInt32LE(20));
  }
}

function textArtInHwp(bytes: Buffer): TextArt[] {
  const container = CFB.parse(bytes);
  const isCompressed = (CFB.find(container, '/FileHeader')?.content[36] ?? 0) & 1;
  return container.FileIndex.filter((_, index) =>
    /\/BodyText\/Section\d+$/.test(container.FullPaths[index] ?? ''),
  )
    .map(({ content }) => Buffer.from(content))
    .flatMap((section) => [...textArtInRecords(isCompressed ? inflateRawSync(section) : section)]);
}

async function textArtInHwpx(bytes: Buffer): Promise<{ bytes: Buffer; arts: TextArt[] }> {
  const zip = await JSZip.loadAsync(bytes);
  const arts: TextArt[] = [];
  for (const section of zip.file(/^Contents\/section\d+\.xml$/)) {
    const xml = await section.async('string');
    for (const [, own = '', size = ''] of xml.matchAll(/<hp:textart\b([^>]*)>.*?<hp:sz\b([^>]*)>/gs)) {
      const { width, height } = attributesOf(size);
      arts.push(textArt(unescapeXml(attributesOf(own).text ?? ''), Number(width), Number(height)));
    }
    zip.file(section.name, xml.replace(/(?<=<\/?)hp:textart\b/g, 'hp:rect'));
  }
  return { arts, bytes: arts.length > 0 ? await zip.generateAsync({ type: 'nodebuffer' }) : bytes };
}

/** Gives a file's text art, and the file with a rectangle for each. */
export async function findTextArt(bytes: Buffer): Promise<{ bytes: Buffer; arts: TextArt[] }> {
  const mark = bytes.toString('latin1', 0, 2);
  if (mark === 'PK') return textArtInHwpx(bytes);
  return { bytes, arts: mark === '\xd0\xcf' ? textArtInHwp(bytes) : [] };
}

/** Takes the art out of the list, so that several of one size go to their rectangles in order. */
export function takeTextArt(arts: TextArt[], width: number, height: number): TextArt | undefined {
  const alike = arts.filter(
    (art) => Math.abs(art.width - width) < 0.1 && Math.abs(art.height - height) < 0.1,
  );
  const [first] = alike;
  // The last one stays, since a header shows it on every page.
  if (first && alike.length > 1) arts.splice(arts.indexOf(first), 1);
  return first;
}

/** Writes the words straight, in the art's colour and as large as fits. */
export function withTextArt(svg: string, arts: TextArt[]): string {
  return svg.replace(/<rect\b([^<>]*)\/>/g, (rectangle, written: string) => {
    const { x, y, width, height, fill } = attributesOf(written);
    const art = fill && takeTextArt(arts, Number(width), Number(height));
    if (!art) return rectangle;
    // Art in white, or with no fill, is seen only by its outline.
    const colour = /^(?:none|#ffffff)$/i.test(fill) ? 'black' : fill;
    const lineHeight = art.height / art.lines.length;
    const texts = art.lines.map((line, row) => {
      const size = Math.min(lineHeight, art.width / line.length);
      const middle = `x="${Number(x) + art.width / 2}" y="${Number(y) + lineHeight * (row + 0.5)}"`;
      const style = `font-size="${size}" font-weight="bold" fill="${colour}"`;
      return `<text ${middle} ${style} text-anchor="middle" dominant-baseline="central">${escapeHtml(line)}</text>`;
    });
    return texts.join('');
  });
}
