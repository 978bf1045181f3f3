import { plainDigits } from '@school-family/contract';
import { underTitles } from './classes.ts';
import { findTables } from './columns.ts';
import type { Family } from './families.ts';
import { readLines } from './free-lines.ts';
import { findHeader, namesChild, type Heading } from './headers.ts';
import { ListRefusal } from './refusal.ts';
import { reshape } from './reshape.ts';
import { MAX_CHARACTERS, MAX_ROWS, type SheetRow } from './sheet.ts';
import { readTable } from './table-rows.ts';

function tidyCell(cell: string): string {
  return plainDigits(cell)
    .replace(/(?![\t\n])\p{Cc}/gu, ' ')
    .trim();
}

export function tidy(rows: SheetRow[]): SheetRow[] {
  const filled = rows.filter((row) => row.cells.some((cell) => cell.trim() !== ''));
  const characters = filled.reduce((sum, row) => sum + row.cells.join('').trim().length, 0);
  if (filled.length > MAX_ROWS || characters > MAX_CHARACTERS) throw new ListRefusal('list_too_large');
  return filled.map((row) => ({ ...row, cells: row.cells.map(tidyCell) }));
}

/** Reads each table under its header, and whatever comes above the first header as free lines. */
export function readSheet(sheetRows: SheetRow[]): { families: Family[]; hasHeader: boolean } {
  const rows = underTitles(reshape(tidy(sheetRows)));
  const loose: SheetRow[] = [];
  const sections: { headings: Heading[]; rows: SheetRow[] }[] = [];
  let bodyStart = 0;
  for (const [at, row] of rows.entries()) {
    if (at < bodyStart) continue;
    const header = findHeader(rows, at, sections.at(-1)?.headings.some(namesChild) ?? false);
    if (header) {
      sections.push({ headings: header.headings, rows: [] });
      bodyStart = at + header.height;
    } else {
      (sections.at(-1)?.rows ?? loose).push(row);
    }
  }

  const hasHeader = sections.length > 0;
  // Above a header, a name with no number is a title or the teacher's.
  const lines = readLines(loose).filter((family) => !hasHeader || family.entries.length > 0);
  const tables = sections.flatMap((section) =>
    findTables(section.headings, section.rows).flatMap((table) => readTable(section.rows, table)),
  );
  return { families: [...lines, ...tables], hasHeader };
}
