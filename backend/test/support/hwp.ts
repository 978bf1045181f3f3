// Hangul documents made with the editing functions of the library that also reads them.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { HwpDocument, initSync } from '@rhwp/core';

/** A paragraph, or a table as its rows. */
type Block = string | string[][];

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
