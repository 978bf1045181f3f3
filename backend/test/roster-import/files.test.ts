import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { readFile } from '../../src/services/roster-import/read-file.ts';
import { outline, withNumbers, workbookOf } from './lists.ts';

const read = async (file: Buffer | Promise<Buffer>, sheet?: string) =>
  outline(await readFile(await file, { sheet }));
const oneChild = [
  ['이름', '연락처'],
  ['김민준', '#1'],
];

async function rezip(file: Promise<Buffer>, change: (xml: string, name: string) => string) {
  const zip = await JSZip.loadAsync(await file);
  for (const entry of zip.file(/\.xml$/))
    zip.file(entry.name, change(await entry.async('string'), entry.name));
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

describe('text files', () => {
  it.each([
    ['cp949', false],
    ['utf8', false],
    ['utf8', true],
    ['utf16le', true],
    ['utf16be', true],
    ['utf16le', false],
  ])('reads %s (byte-order mark: %s)', async (encoding, addBOM) => {
    const text = withNumbers('이름\t연락처\r\n김똠비\t#1\r\n');
    expect(await read(iconv.encode(text, encoding, { addBOM }))).toBe('김똠비 1');
  });

  it('reads one short CP949 line, and an empty file', async () => {
    expect(await read(iconv.encode(withNumbers('이준,#1'), 'cp949'))).toBe('이준 1');
    expect(await read(Buffer.alloc(0))).toBe('');
  });
});

describe('vCards', () => {
  const card = (...lines: string[]) => withNumbers(['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n'));
  const android = card(
    'VERSION:2.1',
    'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=EB=AF=BC=EC=A4=80=20=EC=',
    '=97=84=EB=A7=88',
    'TEL;CELL:01020000001',
    'TEL;HOME:021234567',
  );
  const iphone = card(
    'VERSION:3.0',
    'N:이;서연맘;;;',
    'item1.TEL;type=CELL;type=VOICE;type=pref:+82 10-2000-',
    ' 0002',
    'TEL;type=IPHONE:#3',
    'PHOTO;ENCODING=b;TYPE=JPEG:01020000009==',
    'NOTE:#8',
  );

  it("shows a contact's name without making it the child's", async () => {
    const list = await readFile(
      Buffer.from(android + iphone + card('VERSION:4.0', 'TEL;VALUE=uri:tel:+82-10-2000-0004')),
    );
    expect(outline(list)).toBe('? 1; ? 2 3; ? 4');
    expect(list.sources.map(({ line, text }) => `${line} ${text}`)).toEqual([
      '1 민준 엄마',
      '8 이서연맘',
      '17 ',
    ]);
  });

  it('reads past a broken card, and reports a contact with no mobile', async () => {
    const text = `BEGIN:VCARD\r\nFN:x\r\n${card('VERSION:3.0', 'TEL:02-123-4567')}${android}`.replaceAll(
      '\r',
      '',
    );
    expect(await read(Buffer.from(text))).toBe('? 1; ! 1 unreadable_contact ?; ! 3 not_mobile ?');
  });
});

describe('workbooks', () => {
  it('reads a titled list with dates, numeric cells, blank rows and namesakes', async () => {
    const born = new Date('2021-03-04');
    const rows = [
      ['2027학년도 달님반 비상연락망'],
      [],
      ['번호', '이름', '생년월일', '어머니 연락처', '아버지 연락처'],
      [1, '김민준', born, 1020000001, '#2'],
      [],
      [2, '김민준', born, '01020000003', '없음'],
      [3, '이서연', born, 102000004],
    ];
    expect(await read(workbookOf({ 명렬표: rows }, (sheet) => sheet.mergeCells('A1:E1')))).toBe(
      '김민준 1 2; 김민준 3; ! 7 number_too_short 이서연',
    );
  });

  it('reads formulas, rich text, links and number formats', async () => {
    const rows = [
      ['이름', '연락처'],
      [
        { richText: [{ text: '김' }, { text: '민준', font: { bold: true } }] },
        { formula: '"0"&C2', result: '01020000001' },
      ],
      ['이서연', { formula: '"01020000002"' }],
      ['박하준', 20000003],
      ['최지우', { text: '010-2000-0004', hyperlink: 'tel:01020000009' }],
      ['정도윤', 1020000000],
      ['한소율', { error: '#REF!' as const }],
      ['윤시우', 1020000005],
    ];
    const file = workbookOf({ 명단: rows }, (sheet) => {
      sheet.getCell('B4').numFmt = '"010-"0000-0000';
      sheet.getCell('B6').numFmt = '0.00E+00';
      sheet.getCell('B8').numFmt = '000-0000-0000';
    });
    expect(await read(file)).toBe(
      '김민준 1; 이서연 2; 박하준 3; 최지우 4; 윤시우 5; ! 6 digits_lost 정도윤; ! 7 no_number 한소율',
    );
  });

  it('follows merged cells in the header, the names and the numbers', async () => {
    const rows = [
      ['번호', '성명', '보호자'],
      [null, null, '성명', '연락처'],
      [1, '김민준', '이영희', '#1'],
      [null, null, '김철수', '#2'],
      [2, '이서연', '박은정', '#3'],
      [3, '이서윤'],
    ];
    const file = workbookOf({ 명단: rows }, (sheet) => {
      for (const range of ['A1:A2', 'B1:B2', 'C1:D1', 'A3:A4', 'B3:B4', 'C5:C6', 'D5:D6'])
        sheet.mergeCells(range);
    });
    expect(await read(file)).toBe('김민준 1 2; 이서연 3; 이서윤 3');
  });

  it('leaves out hidden and struck-out rows, and says so', async () => {
    const rows = [...oneChild, ['이서연', '#2'], ['박하준', '#3'], ['최지우', '#4', '#5']];
    const file = workbookOf({ 명단: rows }, (sheet) => {
      sheet.getRow(3).hidden = true;
      for (const address of ['A4', 'B5']) sheet.getCell(address).font = { strike: true };
    });
    expect(await read(file)).toBe('김민준 1; 최지우 5; - hidden_row 2; - struck_out 3');
  });

  it('passes over a cover sheet and reads one class at a time', async () => {
    const sheets = {
      표지: [['비상연락망'], ['담임', '최은정', '#9']],
      '1반': oneChild,
      '2반': [['이서연', '#2']],
      작년: oneChild,
    };
    const file = await workbookOf(sheets, (_, workbook) => (workbook.getWorksheet('작년')!.state = 'hidden'));
    expect(await readFile(file)).toMatchObject({ sheet: '1반', sheets: ['1반', '2반'] });
    expect(await read(file)).toBe('김민준 1');
    expect(await read(file, '2반')).toBe('이서연 2');
  });

  it('reads elements with a namespace prefix', async () => {
    const prefixed = rezip(workbookOf({ 명단: oneChild }), (xml, name) =>
      /sheet1|workbook|shared/.test(name)
        ? xml.replace(/<(\/?)(?=\w+[ />])/g, '<$1x:').replace('xmlns=', 'xmlns:x=')
        : xml,
    );
    expect(await read(prefixed)).toBe('김민준 1');
  });

  it('is not held up by a filter or validation over the whole sheet', async () => {
    const name = '<definedNames><definedName name="all">명단!$A$1:$XFD$1048576</definedName></definedNames>';
    const rule = '<dataValidations><dataValidation type="list" sqref="A1:XFD1048576"/></dataValidations>';
    const file = rezip(workbookOf({ 명단: oneChild }), (xml) =>
      xml.replace('</sheets>', () => `</sheets>${name}`).replace('</sheetData>', `</sheetData>${rule}`),
    );
    expect(await read(file)).toBe('김민준 1');
  });

  it('refuses one that unpacks to too much, whatever size it states', async () => {
    const file = await rezip(workbookOf({ 명단: oneChild }), (xml) =>
      xml.replace('<sheetData>', `<sheetData>${' '.repeat(21 * 1024 * 1024)}`),
    );
    const directoryEntry = file.lastIndexOf('xl/worksheets/sheet1.xml') - 46;
    file.writeUInt32LE(1000, directoryEntry + 24);
    await expect(readFile(file)).rejects.toThrow('list_too_large');
  }, 30_000);
});

describe('other files', () => {
  const compound = (mark: Buffer) =>
    Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504), mark]);
  const zipOf = (name: string) => new JSZip().file(name, '<a/>').generateAsync({ type: 'nodebuffer' });

  it.each([
    ['.xls', () => compound(Buffer.from('Workbook', 'utf16le')), 'list_old_workbook'],
    ['a web page named .xls', () => Buffer.from('<html><table><tr><td>1</td>'), 'list_old_workbook'],
    ['.hwp', () => compound(Buffer.from('HWP Document File')), 'list_hwp'],
    ['.hwpx', () => zipOf('Contents/content.hpf'), 'list_hwp'],
    ['a locked workbook', () => compound(Buffer.from('EncryptedPackage', 'utf16le')), 'list_locked'],
    ['.docx', () => zipOf('word/document.xml'), 'list_unsupported'],
    ['.pdf', () => Buffer.from('%PDF-1.7\n1 0 obj'), 'list_unsupported'],
    ['a photo', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'list_unsupported'],
    ['half a workbook', async () => (await workbookOf({ 명단: oneChild })).subarray(0, 2000), 'list_damaged'],
  ])('says what to do about %s', async (_, make, code) => {
    await expect(readFile(await make())).rejects.toThrow(code);
  });
});
