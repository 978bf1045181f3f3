// PDFium is a C library compiled to WebAssembly: its objects are addresses, and results come back through its memory.
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { KOREAN_FONTS, readPackageFile } from './fonts.ts';

export type Pdfium = WrappedPdfiumModule;

/** The handles of an open page. */
export interface PdfPage {
  lib: Pdfium;
  page: number;
  form: number;
  characters: number;
}

export const DINGBAT_FACES = /Wingdings|Webdings/i;
/** PDFium has faces of its own with the same widths as these. */
export const BUILT_IN_FACES = /^(?:Arial(?!.?Unicode)|Helvetica|Times|Courier|Symbol|Zapf)/i;

/** Without this, PDFium silently leaves out Hangul whose font is not in the file. See FPDF_SYSFONTINFO in fpdf_sysfontinfo.h. */
function offerFonts(lib: Pdfium): void {
  const { pdfium } = lib;
  // A font's handle is its place here. Handle 0 means "none".
  const fonts = [Buffer.alloc(0), readPackageFile(KOREAN_FONTS.regular), readPackageFile(KOREAN_FONTS.bold)];

  function mapFont(
    _self: number,
    weight: number,
    _italic: number,
    _charset: number,
    _pitch: number,
    face: number,
  ): number {
    const name = pdfium.UTF8ToString(face);
    if (DINGBAT_FACES.test(name) || BUILT_IN_FACES.test(name)) return 0;
    return weight >= 600 || /bold/i.test(name) ? 2 : 1;
  }
  function getFontData(_self: number, handle: number, table: number, buffer: number, size: number): number {
    const font = fonts[handle];
    if (!font || table !== 0) return 0;
    if (size >= font.length) pdfium.HEAPU8.set(font, buffer);
    return font.length;
  }

  const fields = {
    version: 1,
    Release: 0,
    EnumFonts: 0,
    MapFont: pdfium.addFunction(mapFont, 'iiiiiiii'),
    GetFont: 0,
    GetFontData: pdfium.addFunction(getFontData, 'iiiiii'),
    GetFaceName: 0,
    GetFontCharset: 0,
    DeleteFont: 0,
  };
  lib.FPDF_SetSystemFontInfo(copyIn(lib, new Uint8Array(Uint32Array.from(Object.values(fields)).buffer)));
}

async function load(): Promise<Pdfium> {
  const lib = await init({ wasmBinary: readPackageFile('@embedpdf/pdfium/pdfium.wasm').buffer });
  lib.PDFiumExt_Init();
  offerFonts(lib);
  return lib;
}

let loading: Promise<Pdfium> | undefined;

export function loadPdfium(): Promise<Pdfium> {
  return (loading ??= load());
}

/** Gives the address of a copy of the bytes, which the caller frees. */
export function copyIn({ pdfium }: Pdfium, bytes: Uint8Array): number {
  const address = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, address);
  return address;
}

/** For a function that writes its result to an address. */
export function bytesFrom(lib: Pdfium, size: number, fill: (address: number) => unknown): ArrayBuffer {
  const address = copyIn(lib, new Uint8Array(size));
  fill(address);
  const { buffer } = lib.pdfium.HEAPU8.slice(address, address + size);
  lib.pdfium.wasmExports.free(address);
  return buffer;
}

export function floatsFrom(lib: Pdfium, count: number, fill: (address: number) => unknown): number[] {
  return Array.from(new Float32Array(bytesFrom(lib, count * 4, fill)));
}

/** For a function that writes UTF-16 and a final zero to an address if they fit, and returns the bytes that it needs. */
export function textFrom(lib: Pdfium, fill: (address: number, size: number) => number): string {
  const size = fill(0, 0);
  return Buffer.from(bytesFrom(lib, size, (address) => fill(address, size)))
    .toString('utf16le')
    .slice(0, -1);
}

/** In the order in which they are drawn. */
export function objectsOn({ lib, page }: PdfPage): number[] {
  return Array.from({ length: lib.FPDFPage_CountObjects(page) }, (_, index) =>
    lib.FPDFPage_GetObject(page, index),
  );
}
