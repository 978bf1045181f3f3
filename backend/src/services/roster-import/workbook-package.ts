import { Readable } from 'node:stream';
import JSZip from 'jszip';
import { ListRefusal } from './refusal.ts';

const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
// Drawings, comments and the like hold no list, and the workbook library fails on some of them.
const CELL_PARTS =
  /^xl\/(?:workbook\.xml|_rels\/workbook\.xml\.rels|sharedStrings\.xml|styles\.xml|worksheets\/sheet\d+\.xml)$/;

/** Counts the bytes that really come out, since the sizes that an archive states may be false. */
async function unpack(entry: JSZip.JSZipObject, allowance: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of new Readable().wrap(entry.nodeStream()) as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > allowance) throw new ListRefusal('list_too_large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function forLibrary(xml: string): string {
  return (
    xml
      // Hancom's Cell writes <x:row>, and the library knows elements only without a prefix.
      .replace(/<(\/?)x:/g, '<$1')
      // The library builds every cell of a named range, and a filter's range may be the whole sheet.
      .replace(/<definedNames>.*<\/definedNames>/s, '')
  );
}

/** A copy of an .xlsx file with only the parts that hold cells. Other archives are refused by name. */
export async function cellPartsOf(bytes: Uint8Array): Promise<ArrayBuffer> {
  const archive = await JSZip.loadAsync(bytes);
  if (!archive.file('xl/workbook.xml')) {
    throw new ListRefusal(archive.file('Contents/content.hpf') ? 'list_hwp' : 'list_unsupported');
  }
  const copy = new JSZip();
  let allowance = MAX_UNPACKED_BYTES;
  for (const entry of archive.file(CELL_PARTS)) {
    const part = await unpack(entry, allowance);
    allowance -= part.length;
    copy.file(entry.name, Buffer.from(forLibrary(part.toString())));
  }
  return copy.generateAsync({ type: 'arraybuffer', compression: 'STORE' });
}
