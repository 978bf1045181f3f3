import { api, formatPhone } from '@school-family/contract';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { mobileNumbersIn, residentNumbersIn } from '../../src/services/documents/private-numbers.ts';
import { pdf, uploadDocument } from '../support/documents.ts';
import { hwp } from '../support/hwp.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();

it.each([
  ['200101-3234567', 1],
  ['주민번호:850315 – 2234567입니다', 1],
  ['２００１０１－４２３４５６７', 1],
  ['190101 | - | 3234567', 1],
  ['2103153234567', 1],
  ['8001011234560', 1],
  ['200101-3******', 0],
  ['201301-3234567', 0],
  ['국민은행 123456-01-234567, 농협 301-0123-4567-11', 0],
  ['바코드 8801234567893', 0],
  ['20270409-1234567', 0],
])('finds in %j %i resident registration number(s)', (text, count) => {
  expect(residentNumbersIn(text).size).toBe(count);
});

it('finds a mobile number however it is written', () => {
  const group = fc.stringMatching(/^\d{4}$/);
  const [start, gap] = [
    fc.constantFrom('010', '(010)', '+82 10', '+8210', '10'),
    fc.constantFrom('', '-', ' ', '.', '–', 'ㅡ'),
  ];
  const property = fc.property(start, gap, group, group, (prefix, between, middle, last) => {
    expect([...mobileNumbersIn(`3 | 김민준 모${[prefix, middle, last].join(between)} | 5세`)]).toEqual([
      `+8210${middle}${last}`,
    ]);
  });
  fc.assert(property, { seed: 12 });
});

describe('the check before sending', () => {
  let room: Awaited<ReturnType<typeof world.classroom>>;
  let numbers: string[];
  beforeAll(async () => {
    room = await world.classroom('민준', '서아');
    const invited = world.newPhone();
    await room.teacher.call(api.createInvitations, { params: room.params, body: { phones: [invited] } });
    numbers = [...room.parents.map(({ phone }) => phone), invited].map(formatPhone);
  });
  const check = async (body: object) =>
    (await room.teacher.call(api.checkPost, { params: room.params, body })).findings;
  const strangers = (length: number) => Array.from({ length }, (_, n) => `010-9876-${1000 + n}`).join(', ');

  it("warns of three guardians' numbers, joined or invited, and not of two or of other people's", async () => {
    expect(await check({ body: numbers.join('\n') })).toEqual([
      { kind: 'phone_numbers', count: 3, documentName: null },
    ]);
    expect(
      await check({
        body: `${numbers[0]} ${numbers[0]} ${numbers[1]} ${room.teacher.phone} ${strangers(3)}`,
      }),
    ).toEqual([]);
  });

  it('warns of a long list of numbers that it does not know', async () => {
    expect(await check({ body: strangers(10) })).toMatchObject([{ kind: 'phone_numbers', count: 10 }]);
  });

  it("does not reveal who is a guardian in someone else's class, or what their documents hold", async () => {
    const { teacher, params } = await world.classroom();
    const { id } = await uploadDocument(room.teacher, pdf([['200101-3234567']]));
    expect(
      await teacher.call(api.checkPost, { params, body: { body: numbers.join('\n'), mediaIds: [id] } }),
    ).toEqual({ findings: [] });
  });

  it('reads PDF, a table in HWP and the number cells of a workbook, and counts across them', async () => {
    const workbook = new ExcelJS.Workbook();
    workbook.addWorksheet('명단').addRow(['하준', Number(numbers[2].replaceAll('-', '')), '210315-3234567']);
    const documents = [
      await uploadDocument(room.teacher, pdf([[`민준 ${numbers[0]}`]]), '안내.pdf'),
      await uploadDocument(room.teacher, hwp([[[['서아', numbers[1]]]]]), '연락망.hwp'),
      await uploadDocument(room.teacher, Buffer.from(await workbook.xlsx.writeBuffer()), '명단.xlsx'),
    ];
    expect(await check({ mediaIds: documents.map(({ id }) => id) })).toEqual([
      { kind: 'phone_numbers', count: 1, documentName: '안내.pdf' },
      { kind: 'phone_numbers', count: 1, documentName: '연락망.hwp' },
      { kind: 'resident_number', count: 1, documentName: '명단.xlsx' },
      { kind: 'phone_numbers', count: 1, documentName: '명단.xlsx' },
    ]);
  });

  it('does not ask about a post for one family', async () => {
    const sibling = await world.enrol(room.classId, room.parents[0], '민서');
    const title = '200101-3234567';
    expect(await check({ title, audienceChildIds: [room.childIds[0]] })).toEqual([]);
    expect(await check({ title, audienceChildIds: [room.childIds[0], sibling] })).toEqual([]);
    expect(await check({ title, audienceChildIds: room.childIds })).toMatchObject([
      { kind: 'resident_number' },
    ]);
  });
});
