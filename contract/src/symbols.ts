// Word and Hangul draw their bullets and numbers from fonts of their own, and copy them as private-use characters,
// which every other font shows as a box.

/** Each text holds the Unicode characters for consecutive code points, from the one given. */
const RUNS: [first: number, characters: string][] = [
  // Wingdings, where the Symbol font has no common sign at the same place.
  [0xf020, ' ✎✂'],
  [0xf028, '☎☎✉✉'],
  [0xf045, '☜☞☝☟'],
  [0xf04a, '☺'],
  [0xf06c, '●○■□□□□◆◆◆❖◆'],
  [0xf07b, '❀✿“”'],
  [0xf080, '⓪①②③④⑤⑥⑦⑧⑨⑩⓿❶❷❸❹❺❻❼❽❾❿'],
  [0xf09e, '·•▪○○○◉◎○▪□'],
  [0xf0aa, '✦★✶'],
  [0xf0d7, '◀▶▲▼'],
  [0xf0df, '←→↑↓↖↗↙↘←→↑↓↖↗↙↘⇦⇨⇧⇩'],
  [0xf0fb, '✗✓☒☑'],
  // Symbol.
  [0xf02d, '-'],
  [0xf0ae, '→'],
  [0xf0b0, '°±'],
  [0xf0b4, '×'],
  [0xf0b7, '•÷'],
  [0xf0de, '⇒'],
  // Hangul's own: numbers in a frame, light and dark, then bullets and brackets.
  [0xf02b0, '⓪①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳'],
  [0xf02ce, '❶❷❸❹❺❻❼❽❾❿⓫⓬⓭⓮⓯⓰⓱⓲⓳⓴'],
  [0xf003b, '↓'],
  [0xf02ef, '·'],
  [0xf02fb, '▶▶'],
  [0xf03c5, '□'],
  [0xf080f, '━'],
  [0xf0827, '■'],
  [0xf0854, '『』'],
];

const known = new Map(
  RUNS.flatMap(([first, characters]) =>
    Array.from(characters, (character, index) => [String.fromCodePoint(first + index), character] as const),
  ),
);

const FONT_SYMBOL = /[\uf020-\uf0ff\u{f0000}-\u{f0fff}]/gu;

/** Replaces each such character with one that any font has. One that is not listed is an ornament, so a bullet. */
export function readableSymbols(text: string): string {
  return text.replace(FONT_SYMBOL, (symbol) => known.get(symbol) ?? '•');
}
