import { parse } from 'csv-parse/sync';
import { headerScore } from './headers.ts';
import { hasPhone } from './numbers.ts';
import { ListRefusal } from './refusal.ts';
import { MAX_ROWS, type SheetRow } from './sheet.ts';

const DELIMITERS = ['\t', ',', ';', '|', '/', ':'];
const LINES_BEFORE_HEADER = 40;
const LONGEST_HEADER = 4000;

/** The separator that makes a header of one of the first lines. Without a header, any will do. */
function delimiterOf(lines: string[]): string {
  const opening = lines.filter((line) => line.length < LONGEST_HEADER).slice(0, LINES_BEFORE_HEADER);
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(0, ...opening.map((line) => headerScore({ line: 0, cells: line.split(delimiter) }))),
  );
  const best = Math.max(...scores);
  // A tab is never a part of a heading, as the slash of "부/모" is.
  if (scores[0] || (best === 0 && opening.some((line) => line.includes('\t')))) return '\t';
  return (best > 0 ? DELIMITERS[scores.indexOf(best)] : undefined) ?? ',';
}

function records(text: string, delimiter: string): string[][] | undefined {
  try {
    return parse(text, { delimiter, record_delimiter: '\n', relax_quotes: true, relax_column_count: true });
  } catch {
    return undefined;
  }
}

/** A stray quotation mark makes one cell of the lines up to the next, other children's numbers included. */
function swallowsRows(cell: string, delimiter: string): boolean {
  const [, ...laterLines] = cell.split('\n');
  return laterLines.some((line) => line.includes(delimiter) && (delimiter === '\t' || hasPhone(line)));
}

/** Cuts pasted text or a CSV file into cells. */
export function splitText(all: string[]): SheetRow[] {
  // Excel may write separators for every row that was ever formatted.
  const lines = all.slice(0, all.findLastIndex((line) => /[^\s,;]/.test(line)) + 1);
  if (lines.length > MAX_ROWS) throw new ListRefusal('list_too_large');
  const delimiter = delimiterOf(lines);
  const parsed = records(lines.join('\n'), delimiter);
  if (!parsed || parsed.some((cells) => cells.some((cell) => swallowsRows(cell, delimiter)))) {
    return lines.map((text, i) => ({
      line: i + 1,
      cells: records(text, delimiter)?.[0] ?? text.split(delimiter),
    }));
  }
  let next = 1;
  return parsed.map((cells) => {
    const line = next;
    next += cells.join('').split('\n').length;
    return { line, cells };
  });
}
