// Small PDFs written by hand, so that a test says exactly what is in its file.

/** A Korean font that the file only names, as older programs write it. */
const NAMED_FONT = `<</Type/Font/Subtype/Type0/BaseFont/HYGoThic-Medium/Encoding/UniKS-UCS2-H/DescendantFonts[
  <</Type/Font/Subtype/CIDFontType0/BaseFont/HYGoThic-Medium/DW 1000/W[1 95 560]
    /CIDSystemInfo<</Registry(Adobe)/Ordering(Korea1)/Supplement 1>>
    /FontDescriptor<</Type/FontDescriptor/FontName/HYGoThic-Medium/Flags 6/FontBBox[0 -148 1001 880]
      /ItalicAngle 0/Ascent 880/Descent -120/CapHeight 880/StemV 60>>>>]>>`;

export const hex = (text: string) => Buffer.from(text, 'utf16le').swap16().toString('hex');

/** Draws a text at a point, which is measured from the page's bottom left. */
export const textAt = (x: number, y: number, text: string, size = 12) =>
  `BT/F1 ${size} Tf ${x} ${y} Td <${hex(text)}>Tj ET\n`;

export const stream = (content: string, entries = '') =>
  `<<${entries}/Length ${content.length}>>\nstream\n${content}\nendstream`;

export interface PdfPage {
  content: string;
  /** More entries for the page's dictionary. */
  entries?: string;
  size?: [width: number, height: number];
}

interface PdfExtras {
  /** Numbered from 3, so that `3 0 R` is the first. */
  objects?: string[];
  fonts?: string;
  catalog?: string;
  trailer?: string;
}

export function pdfOf(
  pages: PdfPage[],
  { objects = [], fonts = '', catalog = '', trailer = '' }: PdfExtras = {},
) {
  const numberOf = (page: number) => 3 + objects.length + page * 2;
  const all = [
    `<</Type/Catalog/Pages 2 0 R${catalog}>>`,
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, page) => `${numberOf(page)} 0 R`).join(' ')}]
      /Resources<</Font<</F1 ${NAMED_FONT}${fonts}>>>>>>`,
    ...objects,
    ...pages.flatMap(({ content, entries = '', size = [595, 842] }, page) => [
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${size.join(' ')}]/Contents ${numberOf(page) + 1} 0 R${entries}>>`,
      stream(content),
    ]),
  ];
  let file = '%PDF-1.7\n';
  let table = `xref\n0 ${all.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of all.entries()) {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(
    `${file}${table}trailer<</Size ${all.length + 1}/Root 1 0 R${trailer}>>\nstartxref\n${file.length}\n%%EOF\n`,
    'latin1',
  );
}

/** An A4 page for each list of lines. */
export function pdf(pages: string[][]) {
  return pdfOf(
    pages.map((lines) => ({ content: lines.map((line, row) => textAt(60, 770 - row * 22, line)).join('') })),
  );
}
