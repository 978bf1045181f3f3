import type { DocumentFormat } from '@school-family/contract';
import { limits } from '@school-family/contract/limits';
import { Refusal, type Target, type Task } from '../../media/decoding/task.ts';
import { PAGE_BREAK, type StoredPage } from '../stored-pages.ts';
import { identify } from './identify.ts';
import { officeText } from './office-text.ts';
import { encodePage, encodeThumb, type PagedDocument } from './pages.ts';
import { openPdf } from './pdf.ts';

export interface PreparedDocument {
  format: DocumentFormat;
  text: string;
  pages: StoredPage[];
  thumb: Buffer | null;
}

/** Several times what the smallest print fits on a page. */
const MAX_PAGE_CHARACTERS = 20_000;
const MAX_OFFICE_CHARACTERS = 500_000;

function cleanText(text: string, maxCharacters: number): string {
  return text
    .slice(0, maxCharacters)
    .replace(/(?!\n)[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/gu, '')
    .normalize('NFC')
    .trim();
}

/** Hangul saves and opens each of its two formats under either extension. */
function isSameProgram(one: DocumentFormat, other: DocumentFormat): boolean {
  return one === other || (one.startsWith('hwp') && other.startsWith('hwp'));
}

async function writePages(
  document: PagedDocument,
  target: Target,
): Promise<Omit<PreparedDocument, 'format'>> {
  if (document.pageCount < 1) throw new Refusal('document_damaged');
  if (document.pageCount > limits.documentPages) throw new Refusal('document_too_many_pages');
  const pages: StoredPage[] = [];
  const texts: string[] = [];
  let thumb: Buffer | null = null;
  for (let index = 0, start = 0; index < document.pageCount; index++) {
    const { pixels, text } = await document.readPage(index);
    const picture = await encodePage(pixels);
    thumb ??= await encodeThumb(pixels);
    await target.write(picture, start);
    pages.push({ width: pixels.width, height: pixels.height, start, end: start + picture.length - 1 });
    texts.push(cleanText(text, MAX_PAGE_CHARACTERS));
    start += picture.length;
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

  const open = { pdf: openPdf }[format as string];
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
