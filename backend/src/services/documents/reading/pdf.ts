import { Refusal } from '../../media/decoding/task.ts';
import { pictureSize, type PagedDocument, type Pixels } from './pages.ts';
import { copyIn, loadPdfium, type Pdfium } from './pdfium.ts';

// From fpdfview.h.
const LOCKED_ERRORS = [4, 5];
const WITH_ANNOTATIONS = 0x01;
const AS_RGBA = 0x10;
const WHITE = 0xffffffff;
const POINTS_PER_INCH = 72;

function draw(lib: Pdfium, page: number): Pixels {
  const points = { width: lib.FPDF_GetPageWidthF(page), height: lib.FPDF_GetPageHeightF(page) };
  const { width, height } = pictureSize(points, POINTS_PER_INCH);
  const bitmap = lib.FPDFBitmap_Create(width, height, 0);
  lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  lib.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | AS_RGBA);
  const start = lib.FPDFBitmap_GetBuffer(bitmap);
  const data = lib.pdfium.HEAPU8.slice(start, start + width * height * 4);
  lib.FPDFBitmap_Destroy(bitmap);
  return { data, width, height };
}

function textOf(lib: Pdfium, page: number): string {
  const characters = lib.FPDFText_LoadPage(page);
  const text = Array.from({ length: lib.FPDFText_CountChars(characters) }, (_, index) =>
    String.fromCodePoint(lib.FPDFText_GetUnicode(characters, index)),
  );
  lib.FPDFText_ClosePage(characters);
  return text.join('');
}

export async function openPdf(bytes: Buffer): Promise<PagedDocument> {
  const lib = await loadPdfium();
  const address = copyIn(lib, bytes);
  const document = lib.FPDF_LoadMemDocument(address, bytes.length, '');
  if (!document) {
    lib.pdfium.wasmExports.free(address);
    throw new Refusal(
      LOCKED_ERRORS.includes(lib.FPDF_GetLastError()) ? 'document_locked' : 'document_damaged',
    );
  }
  return {
    pageCount: lib.FPDF_GetPageCount(document),
    async readPage(index) {
      const page = lib.FPDF_LoadPage(document, index);
      if (!page) throw new Refusal('document_damaged');
      const content = { pixels: draw(lib, page), text: textOf(lib, page) };
      lib.FPDF_ClosePage(page);
      return content;
    },
    close() {
      lib.FPDF_CloseDocument(document);
      lib.pdfium.wasmExports.free(address);
    },
  };
}
