// Hangul documents made with the editing functions of the library that also reads them.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { HwpDocument, initSync } from '@rhwp/core';
import CFB from 'cfb';
import JSZip from 'jszip';

/** A paragraph, a table as its rows, or a rectangle with its size in 1/7200 inch. */
type Block = string | string[][] | { width: number; height: number };

interface Saving {
  format?: 'hwp' | 'hwpx';
  password?: string;
}

export function hwp(pages: Block[][], { format = 'hwp', password }: Saving = {}) {
  initSync({ module: readFileSync(createRequire(import.meta.url).resolve('@rhwp/core/rhwp_bg.wasm')) });
  const document = HwpDocument.createEmpty();
  document.createBlankDocument();
  const end = () => {
    const paragraph = document.getParagraphCount(0) - 1;
    return [0, paragraph, document.getParagraphLength(0, paragraph)] as const;
  };
  function add(block: Block) {
    if (typeof block === 'string') {
      document.insertText(...end(), block);
      return void document.splitParagraph(...end());
    }
    if ('width' in block) {
      const [sectionIdx, paraIdx, charOffset] = end();
      document.createShapeControl(
        JSON.stringify({
          sectionIdx,
          paraIdx,
          charOffset,
          shapeType: 'rectangle',
          treatAsChar: true,
          ...block,
        }),
      );
      return;
    }
    const { paraIdx, controlIdx } = JSON.parse(document.createTable(...end(), block.length, block[0].length));
    for (const [cell, text] of block.flat().entries())
      document.insertTextInCell(0, paraIdx, controlIdx, cell, 0, 0, text);
  }
  for (const [page, blocks] of pages.entries()) {
    if (page > 0) document.insertPageBreak(...end());
    blocks.forEach(add);
  }
  const save = format === 'hwp' ? 'exportHwp' : 'exportHwpx';
  const bytes = Buffer.from(password ? document[`${save}WithPassword`](password) : document[save]());
  document.free();
  return bytes;
}

/** The library cannot write text art, so a rectangle is changed into it. */
export async function hwpWithTextArt(text: string, format: 'hwp' | 'hwpx') {
  const file = hwp([[{ width: 30_000, height: 6000 }]], { format });
  if (format === 'hwpx') {
    const zip = await JSZip.loadAsync(file);
    const xml = await zip.file('Contents/section0.xml')!.async('string');
    const changed = xml
      .replace('<hp:rect ', `<hp:textart text="${text}" `)
      .replace('</hp:rect>', '</hp:textart>');
    return zip.file('Contents/section0.xml', changed).generateAsync({ type: 'nodebuffer' });
  }
  const container = CFB.parse(file);
  const section = inflateRawSync(Buffer.from(CFB.find(container, '/BodyText/Section0')!.content));
  const record = Buffer.concat([Buffer.alloc(38), Buffer.from(text, 'utf16le')]);
  record.writeUInt32LE(90 + (3 << 10) + ((record.length - 4) << 20));
  record.writeUInt16LE(text.length, 36);
  const retagged = Buffer.from(section.toString('latin1').replaceAll('cer$', 'tat$'), 'latin1');
  CFB.utils.cfb_add(container, '/BodyText/Section0', deflateRawSync(Buffer.concat([retagged, record])));
  return Buffer.from(CFB.write(container, { type: 'buffer' }));
}
