import { Readable } from 'node:stream';
import { readableSymbols, type DocumentFormat } from '@school-family/contract';
import { limits } from '@school-family/contract/limits';
import { Refusal, type Target, type Task } from '../../media/decoding/task.ts';
import { PAGE_BREAK, type StoredPage } from '../stored-pages.ts';
import { openHwp } from './hwp.ts';
import { identify } from './identify.ts';
import { officeText } from './office-text.ts';
import { encodePage, encodeThumb, type PagedDocument, type Size } from './pages.ts';
import { openPdf } from './pdf.ts';

export interface PreparedDocument {
  format: DocumentFormat;
  text: string;
  pages: StoredPage[];
  thumb: Buffer | null;
}

interface MadePage extends Size {
  picture: Buffer;
  thumb: Buffer | null;
  text: string;
}

const OPENERS: Partial<Record<DocumentFormat, (bytes: Buffer) => Promise<PagedDocument>>> = {
  pdf: openPdf,
  hwp: openHwp,
  hwpx: openHwp,
};

/** Several times what the smallest print fits on a page. */
const MAX_PAGE_CHARACTERS = 20_000;
const MAX_OFFICE_CHARACTERS = 500_000;
const SHORT_NOTICE_PAGES = 4;

function cleanText(text: string, maxCharacters: number): string {
  return readableSymbols(text.slice(0, maxCharacters))
    .replace(/(?!\n)[\p{Cc}\p{Cs}\p{Co}\p{Noncharacter_Code_Point}]/gu, '')
    .normalize('NFC')
    .trim();
}

/** Hangul saves and opens each of its two formats under either extension. */
function isSameProgram(one: DocumentFormat, other: DocumentFormat): boolean {
  return one === other || (one.startsWith('hwp') && other.startsWith('hwp'));
}

async function makePage(document: PagedDocument, index: number): Promise<MadePage> {
  const page = await document.readPage(index);
  const [picture, thumb] = await Promise.all([
    encodePage(page),
    index === 0 ? encodeThumb(page.pixels) : null,
  ]);
  const { width, height } = page.pixels;
  return { width, height, picture, thumb, text: cleanText(page.text, MAX_PAGE_CHARACTERS) };
}

async function writePages(
  document: PagedDocument,
  target: Target,
): Promise<Omit<PreparedDocument, 'format'>> {
  if (document.pageCount < 1) throw new Refusal('document_damaged');
  if (document.pageCount > limits.documentPages) throw new Refusal('document_too_many_pages');
  // A short notice has its next page drawn while sharp compresses the last. A long document keeps to one core.
  const made: AsyncIterable<MadePage> = Readable.from(Array(document.pageCount).keys()).map(
    (index: number) => makePage(document, index),
    { concurrency: document.pageCount <= SHORT_NOTICE_PAGES ? 2 : 1 },
  );
  const pages: StoredPage[] = [];
  const texts: string[] = [];
  let thumb: Buffer | null = null;
  for await (const { picture, width, height, ...page } of made) {
    const start = (pages.at(-1)?.end ?? -1) + 1;
    await target.write(picture, start);
    pages.push({ width, height, start, end: start + picture.length - 1 });
    texts.push(page.text);
    thumb ??= page.thumb;
    // A page's pixels take 15 MB, and many would pile up before the collector came by itself.
    globalThis.gc?.();
  }
  return { pages, thumb, text: texts.join(PAGE_BREAK) };
}

/** Reads a document's text, and writes the pictures of its pages one after another. */
export async function prepareDocument(
  { source, target }: Task,
  claimed?: DocumentFormat,
): Promise<PreparedDocument> {
  const bytes = await source.read();
  const format = await identify(bytes);
  if (claimed && !(format && isSameProgram(claimed, format))) throw new Refusal('document_mislabelled');
  if (!format) throw new Refusal('document_unsupported');

  const open = OPENERS[format];
  if (!open)
    return {
      format,
      text: cleanText(await officeText(bytes, format), MAX_OFFICE_CHARACTERS),
      pages: [],
      thumb: null,
    };
  const document = await open(bytes);
  try {
    return { format, ...(await writePages(document, target)) };
  } finally {
    document.close();
  }
}
