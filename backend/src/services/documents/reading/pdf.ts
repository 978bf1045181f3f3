import { Refusal } from '../../media/decoding/task.ts';
import { pictureSize, type Page, type PagedDocument, type Pixels } from './pages.ts';
import { lettersOn, redrawAtRisk } from './pdf-letters.ts';
import { pdfPageText } from './pdf-text.ts';
import { copyIn, loadPdfium, type PdfPage } from './pdfium.ts';

// From fpdfview.h.
const LOCKED_ERRORS = [4, 5];
const WITH_ANNOTATIONS = 0x01;
const AS_RGBA = 0x10;
const WHITE = 0xffffffff;
const POINTS_PER_INCH = 72;

function draw({ lib, page, form }: PdfPage): Pixels {
  const points = { width: lib.FPDF_GetPageWidthF(page), height: lib.FPDF_GetPageHeightF(page) };
  const { width, height } = pictureSize(points, POINTS_PER_INCH);
  const bitmap = lib.FPDFBitmap_Create(width, height, 0);
  lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  lib.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | AS_RGBA);
  lib.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | AS_RGBA);
  const start = lib.FPDFBitmap_GetBuffer(bitmap);
  const data = lib.pdfium.HEAPU8.slice(start, start + width * height * 4);
  lib.FPDFBitmap_Destroy(bitmap);
  return { data, width, height };
}

function contentOf(open: PdfPage): Page {
  const letters = lettersOn(open);
  const text = pdfPageText(open, letters);
  redrawAtRisk(open, letters);
  return { text, pixels: draw(open) };
}

export async function openPdf(bytes: Buffer): Promise<PagedDocument> {
  // PDFium would open what there is of a file that was cut short, and leave the rest of its pages blank.
  if (Math.max(bytes.lastIndexOf('%%EOF'), bytes.lastIndexOf('trailer')) < bytes.lastIndexOf('endobj'))
    throw new Refusal('document_damaged');
  const lib = await loadPdfium();
  const address = copyIn(lib, bytes);
  const document = lib.FPDF_LoadMemDocument(address, bytes.length, '');
  if (!document) {
    lib.pdfium.wasmExports.free(address);
    throw new Refusal(
      LOCKED_ERRORS.includes(lib.FPDF_GetLastError()) ? 'document_locked' : 'document_damaged',
    );
  }
  const formInfo = lib.PDFiumExt_OpenFormFillInfo();
  const form = lib.PDFiumExt_InitFormFillEnvironment(document, formInfo);
  return {
    pageCount: lib.FPDF_GetPageCount(document),
    async readPage(index) {
      const page = lib.FPDF_LoadPage(document, index);
      if (!page) throw new Refusal('document_damaged');
      lib.FORM_OnAfterLoadPage(page, form);
      const open = { lib, page, form, characters: lib.FPDFText_LoadPage(page) };
      const content = contentOf(open);
      lib.FPDFText_ClosePage(open.characters);
      lib.FORM_OnBeforeClosePage(page, form);
      lib.FPDF_ClosePage(page);
      return content;
    },
    close() {
      lib.PDFiumExt_ExitFormFillEnvironment(form);
      lib.PDFiumExt_CloseFormFillInfo(formInfo);
      lib.FPDF_CloseDocument(document);
      lib.pdfium.wasmExports.free(address);
    },
  };
}
