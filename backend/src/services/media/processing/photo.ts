import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { withColourProfile } from './colour-profile.ts';
import { decodeHeic } from './heic.ts';
import { AppError } from '../../../lib/app-error.ts';
import { sniffPhoto } from './sniff.ts';
import type { Spool } from './spool.ts';
import { endsBeforeDeclaredSize } from './truncation.ts';

export interface PreparedPhoto {
  display: Buffer;
  thumb: Buffer;
  width: number;
  height: number;
}

interface Size {
  width: number;
  height: number;
}

// Sizes are areas, not edges, so that a long screenshot of a notice stays readable.
const DISPLAY = { pixels: 2560 * 1920, edge: 8192, quality: 85 };
const THUMB = { pixels: 640 * 480, edge: 1280, quality: 70 };
/** A baseline JPEG is decoded in strips, so a 200 MP camera fits. The rest are held whole in memory. */
const MAX_PIXELS = { inStrips: 210e6, whole: 65e6 };
const MAX_EDGE = 32_768;
// Samsung cameras write harmless JPEG warnings, which sharp's default would refuse.
const DECODING = { failOn: 'error', limitInputPixels: false } as const;

// The cache would keep photos in memory after they are deleted.
sharp.cache(false);
// Each photo holds one of libuv's four threads; one thread and one core stay free for other requests.
const photoTurns = pLimit(Math.max(1, Math.min(3, availableParallelism() - 1)));
const heicTurns = pLimit(1);

function shrunk({ width, height }: Size, bounds: typeof DISPLAY): Size {
  const scale = Math.min(
    1,
    Math.sqrt(bounds.pixels / (width * height)),
    bounds.edge / Math.max(width, height),
  );
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** sharp writes no metadata unless asked, so neither copy has a location. */
function encode(image: Sharp, size: Size, quality: number): Promise<Buffer> {
  return image
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();
}

async function render(image: Sharp, upright: Size, profile?: Buffer): Promise<PreparedPhoto> {
  const size = shrunk(upright, DISPLAY);
  const display = withColourProfile(await encode(image, size, DISPLAY.quality), profile);
  const thumb = await encode(sharp(display), shrunk(size, THUMB), THUMB.quality);
  return { display, thumb, ...size };
}

async function inspect(bytes: Buffer): Promise<Metadata> {
  const metadata = await sharp(bytes, DECODING).metadata();
  const { width, height, format, isProgressive } = metadata;
  const maxPixels = format === 'jpeg' && !isProgressive ? MAX_PIXELS.inStrips : MAX_PIXELS.whole;
  if (width * height > maxPixels || Math.max(width, height) > MAX_EDGE)
    throw new AppError('media_dimensions');
  return metadata;
}

async function renderCommon(bytes: Buffer): Promise<PreparedPhoto> {
  const { autoOrient, space } = await inspect(bytes);
  const image = sharp(bytes, DECODING).autoOrient();
  // Converting a phone's colour profile would double the work, and narrow its colours.
  return render(space === 'srgb' ? image.keepIccProfile() : image, autoOrient);
}

async function renderHeic(bytes: Buffer): Promise<PreparedPhoto> {
  const { icc } = await inspect(bytes);
  const { data, width, height } = await decodeHeic(bytes);
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return photoTurns(() => render(image, { width, height }, icc));
}

function refuseAsDamaged(error: unknown): never {
  throw error instanceof AppError ? error : new AppError('media_damaged');
}

/** Makes the upright display copy and thumbnail. A waiting photo stays on disk until its turn. */
export async function preparePhoto(source: Spool): Promise<PreparedPhoto> {
  const format = sniffPhoto(await source.read(0, 32));
  if (!format) throw new AppError('media_unsupported');
  if (await endsBeforeDeclaredSize(source)) throw new AppError('media_damaged');
  if (format === 'heic') return heicTurns(async () => renderHeic(await source.read()).catch(refuseAsDamaged));
  return photoTurns(async () => renderCommon(await source.read()).catch(refuseAsDamaged));
}
