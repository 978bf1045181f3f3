// Puts a page's text into the order in which a person reads it. Files list it in the order in which it is drawn,
// which is mostly the same, but not for headers, footers, text boxes and floating tables.

/** Measured from the page's top left. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Cell extends Box {
  /** All the cells of its table's row, from left to right, the empty ones too. */
  row: Cell[];
}

export interface Piece extends Box {
  text: string;
  cell?: Cell;
  /** True if the next line goes on with the same paragraph. The text then ends in a space, unless a word was split. */
  wraps?: boolean;
}

/** A cell with more lines than this holds paragraphs or a list, not a value that had to be folded. */
const FOLDED_LINES = 3;

const middleOf = ({ top, bottom }: Box): number => (top + bottom) / 2;

export function isLevel(one: Box, other: Box): boolean {
  const spans = (box: Box, y: number): boolean => box.top <= y && y <= box.bottom;
  return spans(one, middleOf(other)) || spans(other, middleOf(one));
}

export function around(one: Box, other: Box): Box {
  return {
    left: Math.min(one.left, other.left),
    top: Math.min(one.top, other.top),
    right: Math.max(one.right, other.right),
    bottom: Math.max(one.bottom, other.bottom),
  };
}

/** Splits a list wherever an item does not go on from the one before it. */
export function runsOf<Item>(items: Item[], goesOn: (last: Item, next: Item) => boolean): Item[][] {
  const runs: Item[][] = [];
  for (const [index, item] of items.entries()) {
    const last = items[index - 1];
    if (last && goesOn(last, item)) runs.at(-1)?.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Makes one piece of each table row. A cell that is alone in its row is only a frame, so its lines stay as they are. */
function joinRows(pieces: Piece[]): Piece[] {
  const contents = new Map<Cell, Piece[]>();
  for (const { cell, ...piece } of pieces)
    if (cell) contents.set(cell, [...(contents.get(cell) ?? []), piece]);

  const joined = new Set<Cell[]>();
  return pieces.flatMap((piece): Piece[] => {
    const row = piece.cell?.row ?? [];
    const filled = row.filter((cell) => contents.has(cell));
    if (filled.length < 2) return [piece];
    if (joined.has(row)) return [];
    joined.add(row);
    const texts = row.slice(0, row.findLastIndex((cell) => contents.has(cell)) + 1).map((cell) => {
      const lines = linesOf(contents.get(cell) ?? []);
      return lines.join(lines.length > FOLDED_LINES ? '\n' : ' ');
    });
    // A cell that spans several rows is read with the first of them.
    const bottom = Math.min(...row.map((cell) => cell.bottom));
    return [{ ...filled.reduce<Box>(around, piece), bottom, text: texts.join(' | ') }];
  });
}

/** Adds lines that were drawn one below the other to those that are already in order. */
function addRun(placed: Piece[], run: Piece[]): Piece[] {
  // Lines that are level with others are a column of their own. It stays together, from its first line that is clear of them.
  const beside = placed.filter((other) => run.some((line) => isLevel(line, other)));
  const first = run.findIndex((line) =>
    beside.some(({ left, right }) => line.left >= right || line.right <= left),
  );
  const last = run.findLastIndex((line) => beside.some((other) => isLevel(line, other)));
  const column = new Set(run.slice(first + 1, last + 1));
  for (const block of runsOf(run, (_, next) => column.has(next))) {
    const bottom = Math.max(...block.map((line) => line.bottom));
    placed.splice(placed.findLastIndex((line) => middleOf(line) < bottom) + 1, 0, ...block);
  }
  return placed;
}

function linesOf(pieces: Piece[]): string[] {
  const ordered = runsOf(pieces, (last, next) => next.bottom > middleOf(last)).reduce(addRun, []);
  const isSameLine = (last: Piece, next: Piece): boolean => isLevel(last, next) && next.left >= last.right;
  return runsOf(ordered, (last, next) => last.wraps || isSameLine(last, next)).map((parts) =>
    parts
      .map(({ text, wraps }) => (wraps ? text : `${text} `))
      .join('')
      .replace(/[^\S\n]+/g, ' ')
      .trim(),
  );
}

/** Takes a page's lines as they were drawn. Gives a line for each paragraph or table row, so that it can be reflowed. */
export function readingText(pieces: Piece[]): string {
  return linesOf(joinRows(pieces.filter(({ text }) => text.trim()))).join('\n');
}
