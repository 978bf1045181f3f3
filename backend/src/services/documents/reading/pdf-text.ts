import type { Letter } from './pdf-letters.ts';
import { boxBetween, cellFinder, edgesOn, transform, type Matrix } from './pdf-tables.ts';
import { floatsFrom, textFrom, type Pdfium, type PdfPage } from './pdfium.ts';
import { around, isLevel, readingText, runsOf, type Box, type Piece } from './reading-order.ts';

// From fpdf_annot.h and fpdf_formfill.h.
const FREE_TEXT = 3;
const WIDGET = 20;
const TICK_FIELDS = [2, 3];

const STARTS_AN_ITEM = /^(?:[^\p{L}\p{Nd}("'‘“「『]|(?:\d{1,2}|\p{L})[.)](?!\d)|\(\w\)|\S+ ?: )/u;
const ENDS_A_SENTENCE = /[.!?:]\s*$/;
/** Korean wraps between any two syllables. These are the particles and endings with which most words end. */
const MAY_END_INSIDE_A_WORD = /(?![은는이가을를에의로고며서다와과도게여한할및등])[가-힣]$/;

const heightOf = ({ top, bottom }: Box): number => bottom - top;

/** Maps the page so that most of its text runs from left to right, and down. */
function uprightOf({ lib, characters }: PdfPage, letters: Letter[]): Matrix {
  let [across, up] = [0, 0];
  for (const { index } of letters.filter(({ text }, place) => place % 8 === 0 && text.trim())) {
    const [a = 1, b = 0] = floatsFrom(lib, 6, (at) => lib.FPDFText_GetMatrix(characters, index, at));
    if (Math.abs(a) >= Math.abs(b)) across += Math.sign(a);
    else up += Math.sign(b);
  }
  const [cos, sin] = Math.abs(up) > Math.abs(across) ? [0, Math.sign(up)] : [Math.sign(across) || 1, 0];
  return [cos, sin, sin, -cos, 0, 0];
}

function rectangleFrom(lib: Pdfium, upright: Matrix, fill: (address: number) => unknown): Box {
  const [left = 0, top = 0, right = 0, bottom = 0] = floatsFrom(lib, 4, fill);
  return boxBetween(transform([left, top], upright), transform([right, bottom], upright));
}

function joined(parts: Piece[], separator: string): Piece {
  return parts.reduce((whole, part) => ({
    ...whole,
    ...around(whole, part),
    text: whole.text + separator + part.text,
  }));
}

/** Leaves out what was cropped away. */
function wordsOn({ lib, page, characters }: PdfPage, letters: Letter[], upright: Matrix): Piece[] {
  const paper = rectangleFrom(lib, upright, (at) => lib.FPDF_GetPageBoundingBox(page, at));
  const pieces: Piece[] = [];
  for (const { index, text } of letters) {
    const last = pieces.at(-1);
    if (last && /[^\S\r\n]/.test(text)) last.text += ' ';
    if (!text.trim()) continue;
    const box = rectangleFrom(lib, upright, (at) => lib.FPDFText_GetLooseCharBox(characters, index, at));
    if (isLevel(box, paper) && box.right > paper.left && box.left < paper.right)
      pieces.push({ ...box, text });
  }
  const touches = (last: Piece, next: Piece): boolean =>
    !last.text.endsWith(' ') &&
    isLevel(last, next) &&
    next.left >= last.left &&
    next.left - last.right < heightOf(last) / 4;
  return runsOf(pieces, touches).map((word) => joined(word, ''));
}

function valueOf({ lib, form }: PdfPage, annotation: number): string {
  const subtype = lib.FPDFAnnot_GetSubtype(annotation);
  if (subtype === FREE_TEXT)
    return textFrom(lib, (at, size) => lib.FPDFAnnot_GetStringValue(annotation, 'Contents', at, size));
  if (subtype !== WIDGET) return '';
  if (TICK_FIELDS.includes(lib.FPDFAnnot_GetFormFieldType(form, annotation)))
    return lib.FPDFAnnot_IsChecked(form, annotation) ? '☑' : '☐';
  return textFrom(lib, (at, size) => lib.FPDFAnnot_GetFormFieldValue(form, annotation, at, size));
}

/** What was filled in or typed over the page is no part of its text. Each value goes in beside its label. */
function addFilledIn(open: PdfPage, upright: Matrix, words: Piece[]): void {
  const { lib, page } = open;
  for (let index = 0; index < lib.FPDFPage_GetAnnotCount(page); index++) {
    const annotation = lib.FPDFPage_GetAnnot(page, index);
    const box = rectangleFrom(lib, upright, (at) => lib.FPDFAnnot_GetRect(annotation, at));
    const text = valueOf(open, annotation).replace(/\r\n?/g, '\n');
    lib.FPDFPage_CloseAnnot(annotation);
    const before = words.findLastIndex((word) => isLevel(word, box) && word.left < box.left);
    const place = before >= 0 ? before + 1 : words.findIndex((word) => isLevel(word, box));
    if (text) words.splice(place >= 0 ? place : words.length, 0, { ...box, text });
  }
}

/** A PDF has no paragraphs, so a line is taken to wrap when it reaches the margin in the middle of a sentence. */
function markWraps(lines: Piece[], pageWidth: number): Piece[] {
  const margin = Math.max(...lines.map(({ right }) => right));
  return lines.map((line, index) => {
    const next = lines[index + 1];
    const height = heightOf(line);
    const isFull =
      line.right > margin - height * 2.5 && line.right - line.left > pageWidth * 0.6 && line.text.length > 25;
    if (!isFull || !next || next.cell !== line.cell || Math.abs(next.top - line.bottom) > height * 1.2)
      return line;
    if (ENDS_A_SENTENCE.test(line.text) || STARTS_AN_ITEM.test(next.text)) return line;
    const splitsAWord = MAY_END_INSIDE_A_WORD.test(line.text) && /^[가-힣]/.test(next.text);
    return { ...line, text: splitsAWord ? line.text : `${line.text} `, wraps: true };
  });
}

export function pdfPageText(open: PdfPage, letters: Letter[]): string {
  const upright = uprightOf(open, letters);
  const words = wordsOn(open, letters, upright);
  addFilledIn(open, upright, words);
  const cellAround = cellFinder(edgesOn(open, upright));
  for (const word of words)
    word.cell = cellAround([(word.left + word.right) / 2, (word.top + word.bottom) / 2]);
  const lines = runsOf(
    words,
    (last, next) => last.cell === next.cell && isLevel(last, next) && next.left >= last.left,
  );
  return readingText(
    markWraps(
      lines.map((line) => joined(line, ' ')),
      open.lib.FPDF_GetPageWidthF(open.page),
    ),
  );
}
