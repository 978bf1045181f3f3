import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** Opaque RGBA. */
export interface Pixels extends Size {
  data: Uint8Array;
}

export interface Page {
  pixels: Pixels;
  text: string;
}

/** A document that a format's library has opened. */
export interface PagedDocument {
  pageCount: number;
  readPage(index: number): Promise<Page>;
  close(): void;
}

/** 8-point print is then 22 pixels high. */
const DOTS_PER_INCH = 200;
/** A little over A3. Phones cannot draw a much longer edge. */
const LARGEST = { pixels: 8e6, edge: 8192 };
const PAGE_BUDGET_BYTES = 245_000;
const DENSE_PAGE_CHARACTERS = 1200;
const THUMB = { width: 900, height: 1800 };

/** The pixels of the picture of a page that is measured in `unitsPerInch`. */
export function pictureSize({ width, height }: Size, unitsPerInch: number): Size {
  const scale = Math.min(
    DOTS_PER_INCH / unitsPerInch,
    Math.sqrt(LARGEST.pixels / (width * height)),
    LARGEST.edge / Math.max(width, height),
  );
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

function imageOf({ data, width, height }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
}

/** At the best quality that fits the budget. Print stays sharp at qualities that would spoil a photo. */
export async function encodePage({ pixels, text }: Page): Promise<Buffer> {
  let picture: Buffer = Buffer.alloc(0);
  for (const quality of text.length > DENSE_PAGE_CHARACTERS ? [35, 12, 1] : [60, 25]) {
    picture = await imageOf(pixels).webp({ quality, effort: 2 }).toBuffer();
    if (picture.length <= PAGE_BUDGET_BYTES) break;
  }
  return picture;
}

export function encodeThumb(pixels: Pixels): Promise<Buffer> {
  return imageOf(pixels)
    .resize({ ...THUMB, fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 50, effort: 2 })
    .toBuffer();
}
