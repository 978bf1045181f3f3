import ExcelJS from 'exceljs';
import iconv from 'iconv-lite';

const TABLE = [
  ['번호', '이름', '보호자 연락처'],
  ...Array.from({ length: 200 }, (_, i) => [`${i + 1}`, '김민준', `010-2000-${1000 + i}`]),
];

/** A list long enough to have the reader's loops compiled, as a workbook and as Korean Excel's CSV. */
export async function sampleFiles(): Promise<Uint8Array[]> {
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet().addRows(TABLE);
  return [new Uint8Array(await workbook.xlsx.writeBuffer()), iconv.encode(TABLE.join('\n'), 'cp949')];
}
