/** The ditto mark. A cell that is merged with the one above it is read as this too. */
export const DITTO = '〃';

// Far above a list of 500 numbers; they keep the work small whatever the input.
export const MAX_ROWS = 10_000;
export const MAX_CHARACTERS = 500_000;

// iPhones end a vCard's lines with two carriage returns.
export const LINE_BREAK = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/;

export interface SheetRow {
  /** Counted from 1, as the teacher's editor or spreadsheet shows it. */
  line: number;
  cells: string[];
  leftOut?: 'hidden_row' | 'struck_out' | 'left';
  /** The class that the title above the row names. */
  className?: string;
}

export function isDitto(cell: string): boolean {
  return /^(?:〃|["”“]|''|상동|위와 ?같음)$/.test(cell);
}

export function filledCells(row: SheetRow): string[] {
  return row.cells.filter((cell) => cell !== '');
}

export function cellAt(row: SheetRow, column: number | undefined): string {
  return row.cells[column ?? -1] ?? '';
}
