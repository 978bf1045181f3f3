import { describe, expect, it } from 'vitest';
import { readText } from '../../src/services/roster-import/read-text.ts';
import { outline, withNumbers } from './lists.ts';

const read = (text: string) => outline(readText(withNumbers(text)));

describe('a line that speaks of a guardian', () => {
  it.each([
    '민준맘',
    '민준이맘',
    '민준이 엄마',
    '민준의 엄마',
    '민준파파',
    '민준 대디',
    '민준이모',
    '민준 이모님',
    '이수진 민준맘',
    '민준맘(이수진)',
    '해바라기 민준맘',
    '안녕하세요 민준이 엄마 이수진입니다.',
  ])('names the child in %s', (words) => expect(read(`${words} #1`)).toBe('민준 1'));

  it.each([
    '어머니 이수진',
    '엄마이수진',
    '(모)이수진',
    '모) 이수진',
    '[엄마] 이수진',
    '이수진님',
    '이수진 씨',
    '쌍둥이맘',
    'Mrs. Kim',
    'Mom: Sarah Lee',
  ])('names no child in %s', (words) => expect(read(`${words} #1`)).toBe('? 1'));

  it.each([
    ['김송이 엄마 #1', '김송이 1'],
    ['조이 엄마 #1', '조이 1'],
    ['정원이 엄마 #1', '정원* 1'],
    ['민준,서준맘 #1', '민준* 1; 서준* 1'],
    ["Sarah Lee (Emma's mom) #1", 'Emma 1'],
    ['Mother of Emma Kim #1', 'Emma Kim 1'],
    ['이수진(모) #1', '이수진* 1'],
    ['김민준 #1\n어머니 이수진 #2', '김민준* 1 2'],
    ['민준맘 #1\n어머니 박은정 #2', '민준 1; ? 2'],
    ['민준맘 #1\n아빠 #2', '민준 1 2'],
    ['보호자 명단\n이수진 #1', '이수진* 1'],
    ['김민준\n이수진(모) #1\n김철수(부) #2\n이서연\n박은정(모) #3', '김민준 1 2; 이서연 3'],
    ['번호 이름 보호자 연락처\n1 김민준 이수진 #1', '김민준 1'],
    ['[이름] 민준맘\n[휴대전화] #1', '민준 1'],
    ['이름,전화번호\n박철수(박하준 아빠),#1', '박하준 1'],
    ["Your name,What is your child's full name?,Phone\nSarah Lee,Emma Kim,#1", 'Emma Kim 1'],
    ['타임스탬프,작성자 성함,원아 이름,작성자 연락처\n2027. 3. 2 오후 3:12:01,이수진,김민준,#1', '김민준 1'],
  ])('reads %j', (text, expected) => expect(read(text)).toBe(expected));
});

describe('a KakaoTalk conversation', () => {
  it('is read message by message, whatever the teacher asked for', () => {
    const chat = [
      '--------------- 2027년 3월 2일 화요일 ---------------',
      '최은정님이 민준맘님, 서연맘님을 초대하였습니다.',
      '[최은정 선생님] [오후 3:10] 아이 이름과 연락처 남겨주세요~',
      '[민준맘] [오후 3:12] 김민준 #1 입니다',
      '[서연맘] [오후 3:13] 이서연\n#2',
      '[하준파파] [오후 3:14] 박하준',
      '[하준파파] [오후 3:15] #3\n엄마 #4',
      '[시우맘] [오후 3:16] 네네',
      '[시우맘] [오후 3:17] #5 윤시우요',
    ];
    expect(read(chat.join('\n'))).toBe('김민준 1; 이서연 2; 박하준 3 4; 윤시우 5');
  });

  it("never ties one sender's number to another's child", () => {
    expect(read('[가] [오후 3:13] 박하준\n[나] [오후 3:13] #3')).toBe('? 3; ! 1 no_number 박하준');
  });

  it('is known as a Mac exports it', () => {
    expect(read('Date,User,Message\n2027-03-02 15:12:01,"이수진","김민준 #1"')).toBe('김민준 1');
  });
});

describe('a table that has lost its shape', () => {
  const cellLines = (cells: string) => cells.replaceAll(' ', '\n');
  it.each([
    [
      'one cell to a line',
      cellLines('번호 보호자명 원아명 연락처 비고 1 이수진 김민준 #1 2 박은정 이서연 #2 땅콩'),
      '김민준 1; 이서연 2',
    ],
    [
      'the same with empty cells',
      cellLines('번호 유아명 부 모 1 김민준 #1 #2 2 이서연 3 박하준 #3'),
      '김민준 1 2; 박하준 3; ! 9 no_number 이서연',
    ],
    [
      'the same with ages',
      cellLines('번호 이름 나이 연락처 1 김민준 2 #1 2 이서연 3 #2'),
      '김민준 1; 이서연 2',
    ],
    ['the same with no index', cellLines('이름 엄마 아빠 김민준 #1 이서연 #2 #3'), '김민준 1; 이서연 2 3'],
    [
      'an unquoted cell of two lines',
      '순\t유아명\t연락처\t비고\n1\t김민준\t(모) #1\n(부) #2\t알레르기',
      '김민준 1 2',
    ],
    [
      'names across the top',
      '이름\t김민준\t이서연\t박하준\n연락처\t#1\t#2\t#3',
      '김민준 1; 이서연 2; 박하준 3',
    ],
    [
      'a seating plan',
      '김민준\t이서연\t박하준\n#1\t없음\t#3\n#2\t\t',
      '김민준 1 2; 박하준 3; ! 1 no_number 이서연',
    ],
    ["numbers under guardians' names", '김민준\t이수진\t김철수\n\t#1\t#2', '김민준* 1 2'],
  ])('%s', (_, text, expected) => expect(read(text)).toBe(expected));
});
