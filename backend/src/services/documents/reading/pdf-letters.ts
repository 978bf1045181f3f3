import { readableSymbols } from '@school-family/contract';
import { outlineOf, type Outline } from './fonts.ts';
import {
  BUILT_IN_FACES,
  bytesFrom,
  DINGBAT_FACES,
  floatsFrom,
  objectsOn,
  type Pdfium,
  type PdfPage,
} from './pdfium.ts';

export interface Letter {
  /** Its place in PDFium's list of the page's characters. */
  index: number;
  text: string;
  /** The text object that draws it. */
  object: number;
  /** True if the file lacks the letter's font, and the Korean one that takes its place may draw it wrongly or not at all. */
  isAtRisk: boolean;
}

const SAFE_IN_KOREAN_FONT = /[\p{ASCII}가-힣·‘’“”]/u;

// From fpdf_edit.h.
const INVISIBLE = 3;
const FILL_NONZERO = 2;

function describeFont(lib: Pdfium, font: number): { isDingbats: boolean; isMissing: boolean } {
  const bytes = bytesFrom(lib, 128, (at) => lib.FPDFFont_GetBaseFontName(font, at, 128));
  const [name = ''] = Buffer.from(bytes).toString('latin1').split('\0');
  // A Type 3 font has no name and no font file, yet its shapes are in the PDF.
  const isMissing = name !== '' && lib.FPDFFont_GetIsEmbedded(font) === 0 && !BUILT_IN_FACES.test(name);
  return { isDingbats: DINGBAT_FACES.test(name), isMissing };
}

export function lettersOn({ lib, characters }: PdfPage): Letter[] {
  const fonts = new Map<number, ReturnType<typeof describeFont>>();
  return Array.from({ length: lib.FPDFText_CountChars(characters) }, (_, index) => {
    const object = lib.FPDFText_GetTextObject(characters, index);
    const handle = lib.FPDFTextObj_GetFont(object);
    const font = fonts.get(handle) ?? describeFont(lib, handle);
    fonts.set(handle, font);
    const code = lib.FPDFText_GetUnicode(characters, index);
    // A dingbat font keeps its signs where other fonts have letters: its "l" is a bullet.
    const text = readableSymbols(
      String.fromCodePoint(font.isDingbats && code > 0x20 && code <= 0xff ? 0xf000 + code : code),
    );
    return { index, text, object, isAtRisk: font.isMissing && !SAFE_IN_KOREAN_FONT.test(text) };
  });
}

function pathOf(lib: Pdfium, { glyph }: Outline): number {
  const path = lib.FPDFPageObj_CreateNewPath(0, 0);
  let [x, y] = [0, 0];
  for (const { command, args } of glyph.path.commands) {
    const [toX = 0, toY = 0] = args.slice(-2);
    const [viaX = 0, viaY = 0] = args;
    if (command === 'moveTo') lib.FPDFPath_MoveTo(path, toX, toY);
    if (command === 'lineTo') lib.FPDFPath_LineTo(path, toX, toY);
    // The fonts' curves have one control point, and PDF's have two.
    if (command === 'quadraticCurveTo')
      lib.FPDFPath_BezierTo(
        path,
        (x + 2 * viaX) / 3,
        (y + 2 * viaY) / 3,
        (toX + 2 * viaX) / 3,
        (toY + 2 * viaY) / 3,
        toX,
        toY,
      );
    [x, y] = [toX, toY];
  }
  return path;
}

function shapeOf({ lib, characters }: PdfPage, { index, text }: Letter): number {
  const outline = outlineOf(text, lib.FPDFText_GetFontWeight(characters, index) >= 600);
  const scale = lib.FPDFText_GetFontSize(characters, index) / outline.unitsPerEm;
  const [a = 1, b = 0, c = 0, d = 1] = floatsFrom(lib, 6, (at) =>
    lib.FPDFText_GetMatrix(characters, index, at),
  );
  const [x = 0, y = 0] = new Float64Array(
    bytesFrom(lib, 16, (at) => lib.FPDFText_GetCharOrigin(characters, index, at, at + 8)),
  );
  const [red = 0, green = 0, blue = 0, alpha = 0] = new Uint32Array(
    bytesFrom(lib, 16, (at) => lib.FPDFText_GetFillColor(characters, index, at, at + 4, at + 8, at + 12)),
  );
  const path = pathOf(lib, outline);
  lib.FPDFPageObj_Transform(path, a * scale, b * scale, c * scale, d * scale, x, y);
  lib.FPDFPageObj_SetFillColor(path, red, green, blue, alpha);
  lib.FPDFPath_SetDrawMode(path, FILL_NONZERO, false);
  return path;
}

/** Puts shapes from our own fonts in the place of each text object with a letter at risk, under whatever covers it. */
export function redrawAtRisk(open: PdfPage, letters: Letter[]): void {
  const { lib, page } = open;
  const atRisk = new Map(
    letters.filter(({ isAtRisk }) => isAtRisk).map(({ object }): [number, Letter[]] => [object, []]),
  );
  if (atRisk.size === 0) return;
  for (const letter of letters) if (letter.text.trim()) atRisk.get(letter.object)?.push(letter);

  for (const [place, object] of [...objectsOn(open).entries()].reverse()) {
    const own = atRisk.get(object);
    if (!own || lib.FPDFTextObj_GetTextRenderMode(object) >= INVISIBLE) continue;
    lib.FPDFTextObj_SetTextRenderMode(object, INVISIBLE);
    for (const letter of own) lib.FPDFPage_InsertObjectAtIndex(page, shapeOf(open, letter), place);
  }
}
