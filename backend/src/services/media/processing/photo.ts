import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal, type Task } from '../decoding/task.ts';
import { withColourProfile } from './colour-profile.ts';
import { sniffPhoto } from './sniff.ts';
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
/** Past this, a picture that is held whole needs hundreds of megabytes. */
const MANY_PIXELS = 10e6;
const MAX_EDGE = 32_768;
// Samsung cameras write harmless JPEG warnings, which sharp's default would refuse.
const DECODING = { failOn: 'error', limitInputPixels: false } as const;

// The cache would keep photos in memory after they are deleted.
sharp.cache(false);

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

function checkSize({ width, height, format, isProgressive }: Metadata, hasMuchMemory: boolean): void {
  const isHeldWhole = format !== 'jpeg' || isProgressive;
  const pixels = width * height;
  if (pixels > MAX_PIXELS[isHeldWhole ? 'whole' : 'inStrips'] || Math.max(width, height) > MAX_EDGE)
    throw new Refusal('media_dimensions');
  if (isHeldWhole && pixels > MANY_PIXELS && !hasMuchMemory) throw new Refusal('needs_much_memory');
}

function renderCommon(bytes: Buffer, { autoOrient, space }: Metadata): Promise<PreparedPhoto> {
  const image = sharp(bytes, DECODING).autoOrient();
  // Converting a phone's colour profile would double the work, and narrow its colours.
  return render(space === 'srgb' ? image.keepIccProfile() : image, autoOrient);
}

/** sharp reads a HEIC file's header but not its pixels. This decoder gives them upright. */
async function renderHeic(buffer: Buffer, { icc }: Metadata): Promise<PreparedPhoto> {
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer });
  return render(sharp(data, { raw: { width, height, channels: 4 } }), { width, height }, icc);
}

/** Makes the upright display copy and thumbnail. */
export async function preparePhoto({ source, hasMuchMemory }: Task): Promise<PreparedPhoto> {
  const format = sniffPhoto(await source.read(0, 32));
  if (!format) throw new Refusal('media_unsupported');
  if (await endsBeforeDeclaredSize(source)) throw new Refusal('media_damaged');
  const bytes = await source.read();
  const metadata = await sharp(bytes, DECODING).metadata();
  checkSize(metadata, hasMuchMemory);
  return format === 'heic' ? renderHeic(bytes, metadata) : renderCommon(bytes, metadata);
}
