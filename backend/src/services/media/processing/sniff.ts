export type PhotoFormat = 'jpeg' | 'png' | 'gif' | 'webp' | 'avif' | 'heic';

const HEIC_BRANDS = /^(?:heic|heix|hevc|hevx|mif1|msf1)/;

/** By content alone. Only what passes here reaches an image decoder, so SVG and PDF never do. */
export function sniffPhoto(bytes: Buffer): PhotoFormat | null {
  const head = bytes.toString('latin1', 0, 32);
  if (head.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (head.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (/^GIF8[79]a/.test(head)) return 'gif';
  if (head.startsWith('RIFF') && head.startsWith('WEBP', 8)) return 'webp';
  if (!head.startsWith('ftyp', 4)) return null;
  const brands = head.slice(8);
  if (/avi[fs]/.test(brands)) return 'avif';
  return HEIC_BRANDS.test(brands) ? 'heic' : null;
}
