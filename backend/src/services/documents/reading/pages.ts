import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** Opaque RGBA. */
export interface Pixels extends Size {
  data: Uint8Array;
}

/** A document that a format's library has opened. */
export interface PagedDocument {
  pageCount: number;
  readPage(index: number): Promise<{ pixels: Pixels; text: string }>;
  close(): void;
}

/** 8-point print is then 22 pixels high. */
const DOTS_PER_INCH = 200;
/** A little over A3. Phones cannot draw a much longer edge. */
const LARGEST = { pixels: 8e6, edge: 8192 };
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

export function encodePage(pixels: Pixels): Promise<Buffer> {
  return imageOf(pixels).webp({ quality: 70, effort: 1 }).toBuffer();
}

export function encodeThumb(pixels: Pixels): Promise<Buffer> {
  return imageOf(pixels)
    .resize({ ...THUMB, fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 60, effort: 1 })
    .toBuffer();
}
