import type { ClassList } from '@school-family/contract';
import ExcelJS from 'exceljs';

/** `#7` in a list stands for 010-2000-0007. */
export function withNumbers(text: string) {
  return text.replace(/#(\d+)/g, (_, n) => `010-2000-${n.padStart(4, '0')}`);
}

const short = (phone: string) => Number(phone.replace('+82102000', ''));

/** A result in one line each: "김민준 1 2", "? 3" with no name, "! reason", "- reason 4" when left out. */
export function outline(list: ClassList) {
  return [
    ...list.rows.map((row, i) =>
      [(row.childName ?? '?') + (list.sources[i]?.unsure ? '*' : ''), ...row.phones.map(short)].join(' '),
    ),
    ...list.problems.map((problem) => `! ${problem.line} ${problem.reason} ${problem.childName ?? '?'}`),
    ...list.leftOut.map((number) => `- ${number.reason} ${short(number.phone)}`),
  ].join('; ');
}

export async function workbookOf(
  sheets: Record<string, ExcelJS.CellValue[][]>,
  adjust: (first: ExcelJS.Worksheet, workbook: ExcelJS.Workbook) => void = () => {},
) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) {
    const filled = rows.map((row) =>
      row.map((cell) => (typeof cell === 'string' ? withNumbers(cell) : cell)),
    );
    workbook.addWorksheet(name).addRows(filled);
  }
  adjust(workbook.worksheets[0]!, workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
