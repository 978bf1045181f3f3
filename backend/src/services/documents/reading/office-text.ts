// Word, Excel and PowerPoint files are never shown. Their text is read only for search and the check for private numbers.
import type { DocumentFormat } from '@school-family/contract';
import JSZip from 'jszip';
import { unescapeXml } from './xml.ts';

const PARTS_WITH_TEXT =
  /^(?:word\/(?:document|header|footer|footnotes|comments)|xl\/(?:sharedStrings|worksheets\/sheet|comments)|ppt\/(?:slides|notesSlides)\/[a-zA-Z]+)\d*\.xml$/;

function textOfXml(xml: string): string {
  return unescapeXml(
    xml
      // A cell of this type holds only the position of its text in the shared strings.
      .replace(/ t="s"[^<>]*><v>\d+/g, '>')
      .replace(/<\/(?:w:p|a:p|si|c|f)>|<(?:w:tab|w:br|a:br)\b[^<>]*>/g, '\n')
      .replace(/<[^<>]*>/g, '')
      .replace(/\n+/g, '\n'),
  );
}

async function textOfPackage(bytes: Buffer): Promise<string> {
  const texts: string[] = [];
  for (const part of (await JSZip.loadAsync(bytes)).file(PARTS_WITH_TEXT))
    texts.push(textOfXml(await part.async('string')));
  return texts.join('\n');
}

/** The formats from before 2007 keep text as Latin-1 or UTF-16 among binary records. Only its numbers are picked out. */
function numbersInBinary(bytes: Buffer): string {
  const readings = [bytes.toString('latin1'), bytes.toString('utf16le'), bytes.toString('utf16le', 1)];
  return readings.flatMap((reading) => reading.match(/\d[\d .-]{8,16}\d/g) ?? []).join('\n');
}

export async function officeText(bytes: Buffer, format: DocumentFormat): Promise<string> {
  return format.endsWith('x') ? textOfPackage(bytes) : numbersInBinary(bytes);
}
