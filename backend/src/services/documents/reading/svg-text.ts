// Turns an SVG's text into shapes. sharp's renderer would look for fonts on the machine, ignore the width that the
// layout gave each letter, and draw a box for a character that it cannot find.
import { readableSymbols } from '@school-family/contract';
import type { Glyph } from 'fontkit';
import { outlineOf } from './fonts.ts';
import { attributesOf, unescapeXml, type Attributes } from './xml.ts';

/** Also captures where the next text starts, if one follows at once. */
const TEXT = /<text\b([^<>]*)>([^<>]*)<\/text>(?=\s*<text x="([^"]*)" y="([^"]*)"|)/g;
const NESTED_SVG = /(?<=data:image\/svg\+xml;base64,)[^"]+/g;
const PAINT = /^(?:fill|stroke|opacity|style)/;
const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
const SHARE_BEFORE_ANCHOR: Record<string, number> = { middle: 0.5, end: 1 };
/** How far the middle of a Hangul syllable lies above its baseline. */
const MIDDLE_EMS = 0.38;
/** A letter has blank sides, so it may be this much wider than the step to the next without touching it. */
const HARMLESS_OVERLAP = 1.1;

function shapesFor(
  attributes: Attributes,
  text: string,
  step: number,
  idOf: (glyph: Glyph) => string,
): string {
  const number = (name: string): number => Number.parseFloat(attributes[name] ?? '') || 0;
  const isBold = attributes['font-weight'] === 'bold' || number('font-weight') >= 600;
  let ems = 0;
  let shapes = '';
  for (const character of readableSymbols(text).normalize('NFC').replace(INVISIBLE, '')) {
    const { glyph, unitsPerEm } = outlineOf(character, isBold);
    shapes += `<use href="#${idOf(glyph)}" transform="translate(${ems}) scale(${1 / unitsPerEm})"/>`;
    ems += glyph.advanceWidth / unitsPerEm;
  }

  const size = number('font-size') || 16;
  const room =
    number('textLength') || Math.min(ems * size, step > size / 4 ? step * HARMLESS_OVERLAP : Infinity);
  // A letter is squeezed into the room that the document's own font took, or centred in it, but never stretched.
  const width = Math.min(room, ems * size);
  const x =
    number('x') - room * (SHARE_BEFORE_ANCHOR[attributes['text-anchor'] ?? ''] ?? 0) + (room - width) / 2;
  const y =
    number('y') + (/central|middle/.test(attributes['dominant-baseline'] ?? '') ? size * MIDDLE_EMS : 0);
  const slant = attributes['font-style'] === 'italic' ? 'skewX(-12)' : '';
  const placement = `translate(${x} ${y}) ${slant} scale(${width / ems || size} ${-size})`;
  const paint = Object.entries(attributes).flatMap(([name, value]) =>
    PAINT.test(name) ? `${name}="${value}"` : [],
  );
  return `<g transform="${attributes.transform ?? ''} ${placement}" ${paint.join(' ')}>${shapes}</g>`;
}

export function withTextAsShapes(svg: string): string {
  const ids = new Map<Glyph, string>();
  function idOf(glyph: Glyph): string {
    const id = ids.get(glyph) ?? `glyph-${ids.size}`;
    ids.set(glyph, id);
    return id;
  }
  const drawn = svg
    .replace(TEXT, (_, written: string, text: string, nextX?: string, nextY?: string) => {
      const attributes = attributesOf(written);
      const step = nextY === attributes.y ? Number(nextX) - Number(attributes.x) : Infinity;
      return shapesFor(attributes, unescapeXml(text), step, idOf);
    })
    .replace(NESTED_SVG, (nested) =>
      Buffer.from(withTextAsShapes(Buffer.from(nested, 'base64').toString())).toString('base64'),
    );
  const outlines = [...ids].map(([glyph, id]) => `<path id="${id}" d="${glyph.path.toSVG()}"/>`);
  return `${drawn.slice(0, drawn.lastIndexOf('</svg>'))}<defs>${outlines.join('')}</defs></svg>`;
}
