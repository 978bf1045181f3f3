import ExcelJS from 'exceljs';

const COLUMN_WIDTH = { least: 12, most: 50 };

/** A workbook whose first row is its header. Every cell is text, so nothing typed becomes a formula, number or date. */
export async function textWorkbook(sheetName: string, rows: string[][]): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet(sheetName, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = (rows[0] ?? []).map((_, place) => {
    // A Hangul syllable is as wide as two digits.
    const widest = Math.max(...rows.map((row) => (row[place]?.length ?? 0) * 2));
    return {
      width: Math.min(Math.max(widest, COLUMN_WIDTH.least), COLUMN_WIDTH.most),
      style: { numFmt: '@', alignment: { vertical: 'top', wrapText: true } },
    };
  });
  sheet.addRows(rows);
  sheet.getRow(1).font = { bold: true };
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
