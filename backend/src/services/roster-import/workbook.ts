import ExcelJS from 'exceljs';
import { ListRefusal } from './refusal.ts';
import { DITTO, type SheetRow } from './sheet.ts';
import { cellPartsOf } from './workbook-package.ts';

export interface NamedSheet {
  name: string;
  rows: SheetRow[];
}

const IGNORED_NODES = [
  'cols',
  'conditionalFormatting',
  'dataValidations',
  'drawing',
  'extLst',
  'hyperlinks',
  'picture',
  'tableParts',
];

function numberText(value: number, format = ''): string {
  // A format such as "010-"0000-0000 shows a prefix that the cell does not hold.
  if (/^(?:"010|\\0\\1\\0|0\\?10)/.test(format) && value < 1e8) return `010${String(value).padStart(8, '0')}`;
  // A CSV's 1.02E+09 that was saved as a workbook has become 1020000000, and kept the format.
  if (/E\+/i.test(format) && value % 10_000 === 0) return value.toExponential().toUpperCase();
  return String(value);
}

function valueText(value: ExcelJS.CellValue, format?: string): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return numberText(value, format);
  if (!value || typeof value !== 'object') return '';
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if ('richText' in value) return value.richText.map((run) => (run.font?.strike ? '' : run.text)).join('');
  if ('result' in value) return valueText(value.result, format);
  // With no stored result, ="010…" still says what it shows.
  return 'formula' in value ? (/^"([^"]*)"$/.exec(value.formula ?? '')?.[1] ?? '') : '';
}

function cellText(cell: ExcelJS.Cell): string {
  if (cell.master === cell) return valueText(cell.value, cell.numFmt);
  return cell.master.col === cell.col && cell.master.value !== null ? DITTO : '';
}

function readRow(row: ExcelJS.Row, line: number): SheetRow {
  const filled: { column: number; text: string; struck: boolean }[] = [];
  row.eachCell((cell, column) => {
    const text = cellText(cell);
    if (text !== '') filled.push({ column, text, struck: cell.font?.strike === true });
  });
  // A struck-out name is a child who has left; a struck-out number alone is one that has changed.
  const gone =
    filled.some(({ text, struck }) => struck && /^\D+$/.test(text)) || filled.every(({ struck }) => struck);
  const cells = new Array<string>(filled.at(-1)?.column ?? 0).fill('');
  for (const { column, text, struck } of filled) cells[column - 1] = struck && !gone ? '' : text;
  return { line, cells, leftOut: row.hidden ? 'hidden_row' : gone ? 'struck_out' : undefined };
}

/** The visible sheets of an .xlsx file, as text. */
export async function readWorkbook(bytes: Uint8Array): Promise<NamedSheet[]> {
  const workbook = new ExcelJS.Workbook();
  try {
    await workbook.xlsx.load(await cellPartsOf(bytes), { ignoreNodes: IGNORED_NODES });
  } catch (error) {
    throw error instanceof ListRefusal ? error : new ListRefusal('list_damaged');
  }
  const visible = workbook.worksheets.filter((sheet) => !/hidden/i.test(sheet.state));
  return visible.map((sheet) => {
    const rows: SheetRow[] = [];
    sheet.eachRow((row, line) => rows.push(readRow(row, line)));
    return { name: sheet.name.normalize('NFC').replace(/\s+/g, ' ').trim(), rows };
  });
}
