import init, { HwpDocument } from '@rhwp/core';
import sharp from 'sharp';
import { Refusal } from '../../media/decoding/task.ts';
import { readPackageFile } from './fonts.ts';
import { findTextArt, withTextArt, type TextArt } from './hwp-text-art.ts';
import { hwpPageText } from './hwp-text.ts';
import { pictureSize, type PagedDocument, type Pixels } from './pages.ts';
import { withTextAsShapes } from './svg-text.ts';

const SVG_UNITS_PER_INCH = 96;
const PAGE_SIZE = / width="([\d.]+)" height="([\d.]+)"/;

let loading: Promise<unknown> | undefined;

async function draw(document: HwpDocument, index: number, arts: TextArt[]): Promise<Pixels> {
  // The print profile leaves out what only an editor shows, such as the hints in empty fields.
  const svg = withTextAsShapes(withTextArt(document.renderPageSvgWithProfile(index, 'print'), arts));
  const [, across, down] = PAGE_SIZE.exec(svg) ?? [];
  const { width, height } = pictureSize({ width: Number(across), height: Number(down) }, SVG_UNITS_PER_INCH);
  const scaled = Buffer.from(svg.replace(PAGE_SIZE, ` width="${width}" height="${height}"`));
  // A photo on the page is one attribute of many megabytes, which the XML parser refuses by default.
  const data = await sharp(scaled, { unlimited: true })
    .flatten({ background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { data, width, height };
}

function parse(bytes: Buffer): HwpDocument {
  try {
    return new HwpDocument(bytes);
  } catch (error) {
    // The library refuses a file by throwing a Korean sentence. These words mean "password" and "cipher".
    if (typeof error !== 'string') throw error;
    throw new Refusal(/비밀번호|암호|DRM/.test(error) ? 'document_locked' : 'document_damaged');
  }
}

export async function openHwp(file: Buffer): Promise<PagedDocument> {
  loading ??= init({
    module_or_path: readPackageFile('@rhwp/core/rhwp_bg.wasm'),
  });
  await loading;
  // A locked file is for the library to refuse. A scrambled copy for distribution it can read, without the text art.
  const { arts, bytes } = await findTextArt(file).catch(() => ({ arts: [], bytes: file }));
  const document = parse(bytes);
  const [toRead, toDraw] = [[...arts], [...arts]];
  return {
    pageCount: document.pageCount(),
    readPage: async (index) => ({
      text: hwpPageText(document, index, toRead),
      pixels: await draw(document, index, toDraw),
    }),
    close: () => document.free(),
  };
}
