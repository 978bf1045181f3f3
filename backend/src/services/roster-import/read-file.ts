import type { ClassList } from '@school-family/contract';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { matchingClass } from './classes.ts';
import { toClassList, withinLimits, type Wanted } from './families.ts';
import { readSheet } from './read-sheet.ts';
import { readText } from './read-text.ts';
import { ListRefusal, type RefusalCode } from './refusal.ts';
import { readWorkbook, type NamedSheet } from './workbook.ts';

const ZIP = Buffer.from('PK\x03\x04');
const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp949', 'cp1252'];

function startsWith(bytes: Buffer, signature: Buffer): boolean {
  return bytes.subarray(0, signature.length).equals(signature);
}

/** Old workbooks, Hangul documents and locked workbooks share one container format. */
function compoundFileRefusal(bytes: Buffer): RefusalCode {
  if (bytes.includes('HWP Document File')) return 'list_hwp';
  return bytes.includes('EncryptedPackage', 0, 'utf16le') ? 'list_locked' : 'list_old_workbook';
}

function decode(bytes: Buffer): string {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (!encoding) throw new ListRefusal('list_unsupported');
  // The detector names two encodings by their byte-order mark, in words that the decoder lacks.
  const byteOrder = bytes[0] === 0xfe ? 'utf-16be' : 'utf-16le';
  const text = iconv.decode(bytes, encoding === 'UTF-16' ? byteOrder : encoding.replace('-SIG', ''));
  if (text.startsWith('HWP Document File')) throw new ListRefusal('list_hwp');
  if (/^(?:%PDF|\{\\rtf)/.test(text)) throw new ListRefusal('list_unsupported');
  // Many school systems export a web page under the name .xls.
  if (/^\s*<(?:!doctype|html|table|meta|\?xml)/i.test(text)) throw new ListRefusal('list_old_workbook');
  return text;
}

/** Reads one sheet only, since the others may be other classes. A table beats a cover sheet. */
function chooseSheet(sheets: NamedSheet[], wanted: Wanted): ClassList {
  const lists = sheets
    .map(({ name, rows }) => {
      const { families, hasHeader } = readSheet(rows);
      return { name, hasHeader, list: toClassList(families, wanted) };
    })
    .filter(
      ({ list, hasHeader }) =>
        list.rows.length > 0 || list.classes || (hasHeader && list.problems.length > 0),
    );
  const names = lists.map(({ name }) => name);
  const sheet = wanted.sheet ?? matchingClass(names, wanted.className ?? '');
  const chosen =
    lists.find(({ name }) => name === sheet) ??
    lists.find(({ list, hasHeader }) => hasHeader && (list.rows.length > 0 || list.classes)) ??
    lists.toSorted((a, b) => b.list.rows.length - a.list.rows.length)[0];
  if (!chosen)
    return toClassList(
      sheets.flatMap(({ rows }) => readSheet(rows).families),
      wanted,
    );
  return { ...chosen.list, sheet: chosen.name, sheets: names, sheetMatches: chosen.name === sheet };
}

/** Goes by a file's content, never its name. */
export async function readFile(bytes: Buffer, wanted: Wanted = {}): Promise<ClassList> {
  if (startsWith(bytes, COMPOUND_FILE)) throw new ListRefusal(compoundFileRefusal(bytes));
  if (startsWith(bytes, ZIP)) return withinLimits(chooseSheet(await readWorkbook(bytes), wanted));
  return readText(decode(bytes), wanted);
}
