// Draws the app's icons from the logo: `npx tsx tools/draw-icons.ts`.
import { join } from 'node:path';
import sharp from 'sharp';
import { colors } from '../src/theme/colors';
import { logo } from '../src/theme/logo';

interface Icon {
  file: string;
  pixels: number;
  /** The share of the width that the logo takes. */
  scale: number;
  ground?: string;
  silhouette?: boolean;
}

const icons: Icon[] = [
  { file: 'icon.png', pixels: 1024, scale: 0.66, ground: colors.navy },
  // Android crops an adaptive icon to its middle two thirds.
  { file: 'adaptive-icon.png', pixels: 1024, scale: 0.46 },
  { file: 'notification-icon.png', pixels: 96, scale: 1, silhouette: true },
  { file: 'favicon.png', pixels: 96, scale: 0.84, ground: colors.navy },
  // For a home screen. Android may crop these to a circle.
  { file: '../../public/icon-192.png', pixels: 192, scale: 0.66, ground: colors.navy },
  { file: '../../public/icon-512.png', pixels: 512, scale: 0.56, ground: colors.navy },
];

function draw({ pixels, scale, silhouette }: Icon): string {
  const side = logo.side / scale;
  const margin = (logo.side - side) / 2;
  const paths = logo.paths.map(
    ({ d, fill }) => `<path d="${d}" fill="${silhouette ? colors.onDark : fill}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${margin} ${margin} ${side} ${side}">${paths.join('')}</svg>`;
}

for (const icon of icons) {
  const image = sharp(Buffer.from(draw(icon)));
  void (icon.ground ? image.flatten({ background: icon.ground }) : image).toFile(
    join(__dirname, '../src/assets', icon.file),
  );
}
