import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readText } from '../../src/services/roster-import/read-text.ts';
import { outline, withNumbers } from './lists.ts';

const read = (text: string) => outline(readText(withNumbers(text)));

describe('a line with a child and numbers', () => {
  it.each([
    '김민준 #1 #2',
    '김민준 #1(엄마) / #2(아빠)',
    '김민준 010 2000 0001 010 2000 0002',
    '김민준01020000001,01020000002',
    '김민준: 엄마 #1, 아빠 #2',
    '김민준 모)#1 부)#2',
    '김민준;1020000001;+82 10-2000-0002',
    '김민준 | (010) 2000-0001 | +82 (0)10 2000 0002',
    '1. 김민준 010.2000.0001 010ㅡ2000ㅡ0002',
    '10) 김민준 #1 #2',
    '김민준 010/2000/0001 010~2000~0002',
    '김민준 #1 #2 선생님 잘 부탁드려요',
    '①김민준 #1 #2',
    '3번 김민준 #1 #2',
    '가. 김민준 #1 #2',
    '- 김 민 준 #1 #2',
    '김민준 어머니 #1 아버님 #2',
    '김민준맘 #1 #2',
    '김민준 엄마 #1 김민준 아빠 #2',
    '김민준 엄마 이영희 #1 아빠 김철수 #2',
    '김민준 (모: 이영희) #1 (부: 김철수) #2',
    '김민준(남) 2021.03.04 #1 #2',
    '김민준 남 210304-3123456 20270101 #1 #2',
    '이영희(김민준 엄마) #1 #2',
    '보호자: 이영희, 학생: 김민준, 연락처: #1 #2',
    '해바라기반 김민준 #1 #2',
    '1학년 2반 김민준 #1 #2 mom2020@example.com',
    '김민준 #1 #2 집 02-123-4567',
    '김민준 #1 (엄마 이영희) #2 (아빠 김철수)',
    '#1 #2 김민준',
    '안녕하세요 선생님~ 김민준 엄마입니다. 제 번호는 #1 이고 아빠는 #2 입니다 감사합니다',
    '[이영희] [오후 3:12] 김민준 #1 #2',
    '2027. 3. 2. 오후 3:12, 이영희 : 김민준 #1 #2',
    '2027년 3월 2일 오후 3:12, 이영희 : 김민준 #1 #2',
    '김민준\t"#1\n#2"',
    '김민준 #1 #2'.normalize('NFD'),
    '김민준 #1 #2 #1',
  ])('%s', (line) => expect(read(line)).toBe('김민준 1 2'));

  it.each([
    ['남궁민수 #1', '남궁민수 1'],
    ['이준 #1', '이준 1'],
    ['민준 #1', '민준 1'],
    ['김하늘빛 #1', '김하늘빛 1'],
    ['김건모 #1', '김건모 1'],
    ['저는 민준이 엄마예요 #1', '민준 1'],
    ['김민준A #1\n김민준(2) #2', '김민준A 1; 김민준(2) 2'],
    ['Emma Kim #1', 'Emma Kim 1'],
    ["1. Anne-Marie O'Neil (mom) #1", "Anne-Marie O'Neil 1"],
    ["Emma's mom #1", 'Emma 1'],
    ['Nguyễn Thị Lan, #1', 'Nguyễn Thị Lan 1'],
    ['알렉산더 킴 #1', '알렉산더 킴 1'],
  ])('keeps the name in %s', (line, expected) => expect(read(line)).toBe(expected));
});

describe('whose number it is', () => {
  it.each([
    ['numbers alone are separate families', '#1, #2\n#3', '? 1; ? 2; ? 3'],
    [
      'a bare number does not join the line above',
      '윤시우 #1\n\u202d+82 10-2000-0002\u202c',
      '윤시우 1; ? 2',
    ],
    ['namesakes stay apart', '김민준 #1\n김민준 #2', '김민준 1; 김민준 2'],
    ['siblings share a number', '김민준 #1\n김민서 #1', '김민준 1; 김민서 1'],
    ['a guardian is not the child', '엄마 이영희 #1', '? 1'],
    ['a chat sender is not the child', '[이영희] [오전 9:01] #1', '? 1'],
    [
      'a new message is a new family',
      '[가] [오전 9:01] 김민준 #1\n[나] [오전 9:02] 엄마 #2',
      '김민준 1; ? 2',
    ],
    ['several children on a line', '김민준 #1, 이서연 #2 #3, 박하준 #4', '김민준 1; 이서연 2 3; 박하준 4'],
    ['names after numbers', '#1 김민준, #2 이서연, #3 박하준', '김민준 1; 이서연 2; 박하준 3'],
    ['two names are marked unsure', '김민준 이영희 #1 김철수 #2', '김민준* 1 2'],
    ['a heading settles the order', '보호자 학생 연락처\n이영희 김민준 #1', '김민준 1'],
    ['a heading names home phones', '이름 휴대폰 집전화\n김민준 #1 02-123-4567', '김민준 1'],
    ['guardians on lines below', '김민준\n엄마 #1\n아빠 #2\n\n이서연 #3\n부: #4', '김민준 1 2; 이서연 3 4'],
    ['names above numbers', '해바라기반\n김민준\n#1\n#2\n이서연\n#3', '김민준 1 2; 이서연 3'],
    [
      'a form',
      '이름: 김민준\n보호자: 이영희\n연락처: #1\n\n이름: 이서연\n보호자: 박은정\n연락처: #2',
      '김민준 1; 이서연 2',
    ],
    [
      'numbers above names are not tied',
      '#1\n김민준\n#2\n이서연',
      '? 1; ? 2; ! 2 no_number 김민준; ! 4 no_number 이서연',
    ],
    [
      'nor is a block of names',
      '김민준\n이서연\n#1\n#2',
      '? 1; ? 2; ! 1 no_number 김민준; ! 2 no_number 이서연',
    ],
    [
      'titles and chatter',
      '2027학년도 해바라기반 비상연락망\n안녕하세요!\n김민준 #1\n이상입니다\n총 1명',
      '김민준 1',
    ],
    ['the teacher', '담임 최은정 #9\n교무실 02-123-4567\n김민준 #1', '김민준 1; - staff 9'],
    ['a child with no number', '1. 김민준 #1\n2. 이서연 없음\n3. #3', '김민준 1; ? 3; ! 2 no_number 이서연'],
  ])('%s', (_, text, expected) => expect(read(text)).toBe(expected));
});

describe('a bad number', () => {
  it.each([
    ['010-200-0001', 'number_too_short'],
    ['010-2000-000 1', 'number_too_short'],
    ['010-2000-001 (2)', 'number_too_short'],
    ['0102000001', 'number_too_short'],
    ['102000001.0', 'number_too_short'],
    ['010-200-0001.0', 'number_too_short'],
    ['2000-0001', 'number_too_short'],
    ['010-2000-00012', 'number_too_long'],
    ['010-2000-0001-2', 'number_too_long'],
    ['0102000000101020000002', 'number_too_long'],
    ['011-200-0001', 'retired_prefix'],
    ['02-123-4567', 'not_mobile'],
    ['031)123-4567', 'not_mobile'],
    ['070-2000-0001', 'not_mobile'],
    ['+1 202 555 0100', 'not_korean'],
    ['1.02E+09', 'digits_lost'],
    ['O10-2000-0001', 'unreadable_number'],
    ['010-****-0001', 'unreadable_number'],
    ['010-2OOO-0001', 'unreadable_number'],
  ])('%s is reported with its line and cause', (number, reason) => {
    const list = readText(withNumbers(`이서연 #2\n\n김민준 ${number}`));
    expect(outline(list)).toBe(`이서연 2; ! 3 ${reason} 김민준`);
    expect(number).toContain(list.problems[0]?.input);
  });

  it('does not take a line number for the missing 010', () => {
    expect(read('10. 2000-0001\n10 2000-0002')).toBe('! 1 number_too_short ?; ! 2 number_too_short ?');
  });

  it('points to the row of the same child', () => {
    const { problems } = readText(withNumbers('이서연 #3\n김민준 #1 / 010-200-0002'));
    expect(problems).toEqual([
      { line: 2, input: '010-200-0002', reason: 'number_too_short', childName: '김민준', row: 1 },
    ]);
  });
});

describe('limits', () => {
  const numbers = (count: number) => Array.from({ length: count }, (_, i) => `#${i}`);

  it('takes 500 numbers, on lines or on one line, and refuses 501', () => {
    expect(readText(withNumbers(numbers(500).join('\n'))).rows).toHaveLength(500);
    expect(readText(withNumbers(numbers(500).join(', '))).rows).toHaveLength(500);
    expect(() => read(numbers(501).join('\n'))).toThrow('list_too_many_numbers');
  });

  it('refuses thousands of lines', () => {
    expect(() => read('메모\n'.repeat(12_000))).toThrow('list_too_large');
  });
});

describe('properties', () => {
  const digits = (min: number, max: number) => fc.stringMatching(new RegExp(`^\\d{${min},${max}}$`));
  const syllable = fc.constantFrom(...'민준서연하윤도현우은채율');
  const name = fc
    .tuple(fc.constantFrom(...'김이박최정강'), syllable, syllable)
    .map((parts) => parts.join(''));
  const written = (eight: string, style: number) =>
    [
      `010-${eight.slice(0, 4)}-${eight.slice(4)}`,
      `010${eight}`,
      `010 ${eight.slice(0, 4)} ${eight.slice(4)}`,
      `010.${eight.slice(0, 4)}.${eight.slice(4)}`,
      `+82 10-${eight.slice(0, 4)}-${eight.slice(4)}`,
      `+8210${eight}`,
      `10${eight}`,
    ][style % 7];
  const gap = fc.constantFrom(' ', '\t', ', ', ';', ' / ', ' | ', ' : ');

  it('gives back the class that was written, in any style', () => {
    const child = fc.record({ name, phones: fc.uniqueArray(digits(8, 8), { minLength: 1, maxLength: 3 }) });
    fc.assert(
      fc.property(
        fc.array(child, { maxLength: 12 }),
        gap,
        fc.nat(),
        fc.boolean(),
        (children, gap, style, numbered) => {
          const lines = children.map(({ name, phones }, i) =>
            [
              numbered ? `${i + 1}. ${name}` : name,
              ...phones.map((phone, k) => written(phone, style + k)),
            ].join(gap),
          );
          const { rows, problems } = readText(lines.join('\n'));
          expect(problems).toEqual([]);
          expect(rows).toEqual(
            children.map(({ name, phones }) => ({
              childName: name,
              phones: phones.map((phone) => `+8210${phone}`),
            })),
          );
        },
      ),
      { seed: 4, numRuns: 500 },
    );
  });

  it('never makes a number out of a wrong one and the digits around it', () => {
    const wrong = fc.oneof(digits(6, 7), digits(9, 10));
    fc.assert(
      fc.property(wrong, fc.nat(), gap, fc.nat(99), fc.nat(99), (wrong, style, gap, before, after) => {
        const list = readText([before, '김민준', written(wrong, style), after].join(gap));
        expect(list.rows).toEqual([]);
        expect(list.problems).toHaveLength(1);
      }),
      { seed: 4, numRuns: 500 },
    );
  });

  it('reads any text without failing', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('"', '\n', ',', '이름,연락처\n', '010-2000-0001'),
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        for (const row of readText(pieces.join('')).rows)
          expect(row.phones.join()).toMatch(/^(\+8210\d{8},?)+$/);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
