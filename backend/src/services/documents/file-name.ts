import { documentFormatOf, type DocumentFormat } from '@school-family/contract';

/** File systems take 255 bytes, and a download may add a number. */
const MAX_STEM_BYTES = 220;

/** The name that a document is shown and saved under: one that any system can store, with its real extension. */
export function safeFileName(given: string, format: DocumentFormat): string {
  const stem = (documentFormatOf(given) ? given.slice(0, given.lastIndexOf('.')) : given)
    // Marks that turn the text around can make one extension look like another.
    .replace(/\p{Cf}/gu, '')
    .replace(/[\\/:*?"<>|]/g, '_')
    .replace(/^[.\s]+/, '');
  const { read } = new TextEncoder().encodeInto(stem, new Uint8Array(MAX_STEM_BYTES));
  return `${stem.slice(0, read).trim() || format}.${format}`;
}
