// Tables that do not come as one row for each child.

import { isFullName, readNaming } from './child-name.ts';
import { mayHoldPhones } from './columns.ts';
import { headerScore, readHeading } from './headers.ts';
import { cutAtNumbers, hasPhone } from './numbers.ts';
import { filledCells, type SheetRow } from './sheet.ts';

const WIDEST_TABLE = 20;
const NAMES_IN_A_GRID = 3;
const WIDEST_GRID = 100;

function textOf(row: SheetRow): string {
  return filledCells(row).join(' ');
}

function asOneRow(rows: SheetRow[]): SheetRow {
  return { line: rows[0]?.line ?? 0, cells: rows.map(textOf) };
}

/** Cuts before each running index: 1, 2, 4. A column of ages or grades does not run. */
function cutAtIndexes(cells: SheetRow[]): SheetRow[][] {
  const records: SheetRow[][] = [];
  let index = 0;
  for (const [at, cell] of cells.entries()) {
    const step = /^\d{1,3}$/.test(textOf(cell)) ? Number(textOf(cell)) - index : 0;
    const open = records.at(-1);
    const isComplete =
      step > 0 && open?.slice(-WIDEST_TABLE).some((other) => /\d{4}|없음/.test(textOf(other)));
    const beforeName = isFullName(cells[at + 1]?.cells[0] ?? '');
    if (
      !open ||
      (step === 1 && (isComplete || beforeName)) ||
      (step > 1 && step <= 3 && isComplete && beforeName)
    ) {
      records.push([]);
      index += step;
    }
    records.at(-1)?.push(cell);
  }
  return records;
}

function cutEvery(cells: SheetRow[], width: number): SheetRow[][] {
  return Array.from({ length: Math.ceil(cells.length / width) }, (_, i) =>
    cells.slice(i * width, (i + 1) * width),
  );
}

function isValue(row: SheetRow): boolean {
  const text = textOf(row);
  const { kind, owner } = readHeading(text);
  return /^\d|\d{4}/.test(text) || (isFullName(text) && !kind && !owner);
}

/** The lines that make a header when they are put side by side. "이름: 김민준" is a form's line, and none of them. */
function findHeadingLines(rows: SheetRow[]): { start: number; width: number } | undefined {
  const opening = rows.slice(0, 2 * WIDEST_TABLE);
  const start = opening.findIndex((row) => /^(?:index|name)$/.test(readHeading(textOf(row)).kind ?? ''));
  const width = opening.slice(start).findIndex(isValue);
  if (start < 0 || width < 0) return undefined;
  const lines = opening.slice(start, start + width);
  const areCells = lines.every((row) => filledCells(row).length === 1 && !textOf(row).includes(':'));
  return areCells && headerScore(asOneRow(lines)) > 0 ? { start, width } : undefined;
}

/** A table copied from Hangul as plain text has one cell on each line, and nothing for an empty one. */
function fromCellLines(rows: SheetRow[]): SheetRow[] | undefined {
  const found = findHeadingLines(rows);
  if (!found) return undefined;
  const { start, width } = found;
  const header = asOneRow(rows.slice(start, start + width));
  const cells = rows.slice(start + width);
  const indexed = readHeading(header.cells[0] ?? '').kind === 'index';
  const records = (indexed ? cutAtIndexes(cells) : cutEvery(cells, width)).map(asOneRow);
  const phoneColumns = (row: SheetRow): string => row.cells.map(hasPhone).join();
  // With no index, one empty cell would shift every later child's number.
  if (!indexed && new Set(records.map(phoneColumns)).size > 1) return undefined;
  // A row whose empty cells are not its last is read as free text.
  const fits = ({ cells }: SheetRow): boolean =>
    !cells.some(hasPhone) || mayHoldPhones(readHeading(header.cells[cells.findIndex(hasPhone)] ?? ''));
  return [
    ...rows.slice(0, start),
    header,
    ...records.map((row) => (fits(row) ? row : { ...row, cells: [row.cells.join('\t')] })),
  ];
}

function nameColumns(row: SheetRow): number[] {
  const columns = row.cells.flatMap((cell, column) => (isFullName(cell) ? column : []));
  return columns.length >= NAMES_IN_A_GRID && row.cells.length <= WIDEST_GRID && !row.cells.some(hasPhone)
    ? columns
    : [];
}

function holdsNumbersOnly(row: SheetRow | undefined): boolean {
  return (
    !!row &&
    row.cells.length <= WIDEST_GRID &&
    row.cells.some(hasPhone) &&
    readNaming(cutAtNumbers(textOf(row)).words.join(' ')).nameCount === 0
  );
}

/** A seating plan or a phone tree has names side by side, each above its numbers. */
function fromGrid(rows: SheetRow[]): SheetRow[] {
  const reshaped: SheetRow[] = [];
  let next = 0;
  for (const [at, row] of rows.entries()) {
    if (at < next) continue;
    next = at + 1;
    const names = nameColumns(row);
    // With nothing under the first name, the others are more likely that child's guardians.
    const isGrid = names.length > 0 && !!rows[next]?.cells[names[0] ?? 0];
    while (isGrid && holdsNumbersOnly(rows[next])) next += 1;
    const block = rows.slice(at, next);
    if (block.length === 1) reshaped.push(row);
    else {
      const columns = Array.from(
        { length: Math.max(...block.map(({ cells }) => cells.length)) },
        (_, column) => block.map(({ cells }) => cells[column] ?? ''),
      );
      const children = columns.filter((cells, column) => names.includes(column) || cells.some(hasPhone));
      reshaped.push(...children.map((cells) => ({ ...row, cells: [cells.join('\t')] })));
    }
  }
  return reshaped;
}

export function reshape(rows: SheetRow[]): SheetRow[] {
  if (rows.slice(0, 2 * WIDEST_TABLE).some((row) => headerScore(row) > 0)) return rows;
  return fromCellLines(rows) ?? fromGrid(rows);
}
