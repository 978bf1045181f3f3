// Documents are drawn with these and never with the machine's fonts, so every server makes the same pages.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type Glyph } from 'fontkit';

export interface Outline {
  glyph: Glyph;
  unitsPerEm: number;
}

export const KOREAN_FONTS = {
  regular: '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf',
};

/** For what the Korean font lacks, in order. The last is coarse, but has every living script. */
const FALLBACK_FONTS = [
  '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf',
  '@expo-google-fonts/noto-sans-symbols/400Regular/NotoSansSymbols_400Regular.ttf',
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  '@fontsource/unifont/files/unifont-latin-400-normal.woff',
];

const opened = new Map<string, Font>();

export function readPackageFile(name: string): Buffer<ArrayBuffer> {
  return readFileSync(createRequire(import.meta.url).resolve(name));
}

/** From the first font that has the character. One that none has becomes a bullet, never an empty box. */
export function outlineOf(character: string, isBold: boolean): Outline {
  const codePoint = character.codePointAt(0) ?? 0;
  // At a private-use code point, a font has a sign of its own or a placeholder.
  const names = /\p{Co}/u.test(character)
    ? []
    : [KOREAN_FONTS[isBold ? 'bold' : 'regular'], ...FALLBACK_FONTS];
  for (const name of names) {
    const font = opened.get(name) ?? (create(readPackageFile(name)) as Font);
    opened.set(name, font);
    if (font.hasGlyphForCodePoint(codePoint))
      return { glyph: font.glyphForCodePoint(codePoint), unitsPerEm: font.unitsPerEm };
  }
  return outlineOf('•', isBold);
}
