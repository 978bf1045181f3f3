// PDFium is a C library compiled to WebAssembly: its objects are addresses, and results come back through its memory.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { fontFiles } from './fonts.ts';

export type Pdfium = WrappedPdfiumModule;

const SYMBOL_CHARSET = 2;
/** PDFium has faces of its own with the same widths as these. */
const BUILT_IN_FACES = /^(?:Arial(?!.?Unicode)|Helvetica|Times|Courier|Symbol|Zapf)/i;

/** Without this, PDFium silently leaves out Hangul whose font is not in the file. See FPDF_SYSFONTINFO in fpdf_sysfontinfo.h. */
function offerFonts(lib: Pdfium): void {
  const { pdfium } = lib;
  // A font's handle is its place here. Handle 0 means "none".
  const fonts = [Buffer.alloc(0), readFileSync(fontFiles.regular), readFileSync(fontFiles.bold)];

  function mapFont(
    _self: number,
    weight: number,
    _italic: number,
    charset: number,
    _pitch: number,
    face: number,
  ): number {
    const name = pdfium.UTF8ToString(face);
    if (charset === SYMBOL_CHARSET || BUILT_IN_FACES.test(name)) return 0;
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
  const wasmBinary = readFileSync(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'));
  const lib = await init({ wasmBinary: wasmBinary.buffer });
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
