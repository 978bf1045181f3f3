import { describe, expect, it } from 'vitest';
import type { Wanted } from '../../src/services/roster-import/families.ts';
import { readFile } from '../../src/services/roster-import/read-file.ts';
import { readText } from '../../src/services/roster-import/read-text.ts';
import { outline, withNumbers, workbookOf } from './lists.ts';

const listOf = (text: string, wanted?: Wanted) => readText(withNumbers(text.replaceAll('|', '\n')), wanted);
const reads = (text: string, expected: string) => expect(outline(listOf(text))).toBe(expected);

describe('a row that is not a child of the class', () => {
  it.each([
    '전출',
    '3/15 전학',
    '퇴소함',
    '5월전출',
    '전학 감',
    '자퇴',
    '졸업',
    '입학 취소',
    'Transferred',
    'left',
    'withdrawn 3/2',
  ])('is known by %j', (note) =>
    reads(`이름,연락처,비고|김민준,#1,|이서연,#2,${note}`, '김민준 1; - left 2'),
  );

  it.each([
    '3월 전입',
    '전학생',
    '전학 옴',
    '한빛초에서 전학',
    '7월 전출 예정',
    '병원 퇴원',
    'left-handed',
    '예',
    'transferred in',
  ])('is not known by %j', (note) => reads(`이름,연락처,비고|이서연,#2,${note}`, '이서연 2'));

  it.each([
    ['이름,보호자,연락처|전학수,전출희,#1|이서연(퇴소),,#2|박하준(전출),,', '전학수 1; - left 2'],
    ['이름,연락처,전출일|김민준,#1,|이서연,#2,2027-04-01|박하준,#3,-', '김민준 1; 박하준 3; - left 2'],
    ['이름,연락처,재원 여부|김민준,#1,O|이서연,#2,X', '김민준 1; - left 2'],
    ['이름,연락처|김민준,#1|<전출생>|이서연,#2', '김민준 1; - left 2'],
    ['이름,연락처|김민준,#1|이서연(전출)|박하준,#3', '김민준 1; 박하준 3'],
    ['번호,이름,연락처|1,김민준,#1|2,전출,|3,박하준,#3', '김민준 1; 박하준 3'],
    ['※ 전출 시 알려 주세요|이름,연락처|김민준,#1', '김민준 1'],
    ['김민준 #1|이서연 #2 (전학)|박하준 전출', '김민준 1; - left 2'],
    ['번호,이름,연락처|예시,홍길동,#9|1,김민준,#1', '김민준 1; - example 9'],
    ['이름,연락처|(예) 홍길동,#9|예시은,#1', '예시은 1; - example 9'],
    ['예) 홍길동 #9|김민준 #1', '김민준 1; - example 9'],
  ])('reads %j', reads);

  it('has a filler for its number', () => {
    expect(listOf('김민준 010-0000-0000')).toMatchObject({ rows: [], leftOut: [{ reason: 'example' }] });
  });
});

describe('a number that must not be contacted', () => {
  it.each([
    ['부 연락 금지', '김민준 1; - do_not_contact 2'],
    ['아빠에게 연락하지 말 것', '김민준 1; - do_not_contact 2'],
    ['친부 접근금지 / 모에게 연락', '김민준 1; - do_not_contact 2'],
    ['연락금지(부)', '김민준 1; - do_not_contact 2'],
    ['어머니께만 연락', '김민준 1; - do_not_contact 2'],
    ['Do not contact mother', '김민준 2; - do_not_contact 1'],
    ['문자 수신 거부', '- do_not_contact 1; - do_not_contact 2'],
    ['문자 보내지 마세요', '- do_not_contact 1; - do_not_contact 2'],
    ['할아버지 연락 금지', '김민준 1 2'],
    ['우유 금지', '김민준 1 2'],
    ['아플 때 부 연락', '김민준 1 2'],
  ])('is named by the note %j', (note, expected) =>
    reads(`이름,모 연락처,부 연락처,비고|김민준,#1,#2,${note}`, expected),
  );

  it.each([
    ['이름,연락처|김민준,#1 / #2(연락X)', '김민준 1; - do_not_contact 2'],
    ['이름,모,부|김민준,#1,#2 (X)', '김민준 1; - do_not_contact 2'],
    ['이름,모,부|김민준,#1,연락 금지', '김민준 1'],
    ['이름,연락처,비고|김민준,#1,부 연락 금지', '김민준 1'],
    ['이름,연락처1,연락처2,비고|김민준,#1,#2,부 연락 금지', '- do_not_contact 1; - do_not_contact 2'],
    ['이름,연락처1,연락처2,비고|김민준,#1,#2,#2 연락 금지', '김민준 1; - do_not_contact 2'],
    ['원아명,관계,연락처,비고|김민준,부,#1,부 연락 금지', '- do_not_contact 1'],
    ['이름,연락처,문자 수신 동의,사진 동의|김민준,#1,O,X|이서연,#2,X,O', '김민준 1; - do_not_contact 2'],
    ['김민준 엄마 #1 아빠 #2 연락금지', '김민준 1; - do_not_contact 2'],
    ['김민준 #1(부) #2(모) 부 연락 금지', '김민준 2; - do_not_contact 1'],
  ])('reads %j', reads);
});

it.each([
  ['이름,휴대폰,보호자 연락처,비상연락처|김민준,#7,#1,#8', '김민준 1; - other_column 7; - other_column 8'],
  ['이름,보호자 연락처,핸드폰|김민준,#1,#7', '김민준 1; - other_column 7'],
  ['이름,연락처,모,부|김민준,#7,#1,#2', '김민준 1 2; - other_column 7'],
  ['이름,연락처,모,부|김민준,#1,이영희,김철수', '김민준 1'],
  ['이름,연락처,보호자,연락처|김민준,#7,이영희,#1', '김민준 1; - other_column 7'],
  ['이름,연락처,태권도 전화,하원 도우미|김민준,#1,#7,#8', '김민준 1; - other_column 7; - other_column 8'],
  ['이름,보호자 연락처,하원 보호자 연락처|김민준,#1,#7', '김민준 1; - other_column 7'],
  ['이름,보호자 연락처,비상연락처|김민준,,#7', '! 2 no_number 김민준; - other_column 7'],
  ['Name,Parent phone,Emergency contact,Nanny|Emma,#1,#7,#8', 'Emma 1; - other_column 7; - other_column 8'],
  ['이름,비상연락처|김민준,#1', '김민준 1'],
  ['이름,비상연락처(모),비상연락처(부)|김민준,#1,#2', '김민준 1 2'],
  ['김민준 엄마 #1 학생 #7 하원도우미 #8', '김민준 1; - other_column 7; - other_column 8'],
  ['김민준 학생 #1 #7(학원)', '김민준 1; - other_column 7'],
  ['이름,휴대폰,그룹,회사,부서|이영희,#1,학부모,,', '? 1'],
  ['Name,E-mail,Mobile,Company|Sarah Lee,,#1,', '? 1'],
  ['학번,학생명,관계,연락처|1,김민준,모,#1|1,김민준,하원 도우미,#7', '김민준 1; - other_column 7'],
  ['성명,모 휴대폰,태권도|김민준,#1,#7', '김민준 1; - other_column 7'],
  ['4. 김민준 #1 학원차량 #7', '김민준 1; - other_column 7'],
  ['이름,별명,그룹,보호자 연락처|김민준,준이,A,#1', '김민준 1'],
])("takes only guardians' numbers, and only children's names, from %j", reads);

it.each([
  [
    '민준 엄마 #1|기준 아빠 #2|수정맘 #3|현재 아빠 #4|재원이 엄마 #5',
    '민준 1; 기준 2; 수정 3; 현재 4; 재원 5',
  ],
  ['이슬반|박이반 #1|이슬반 김민준 #2', '박이반 1; 김민준 2'],
  ['민준 엄마 #1|신입 아빠 #2', '민준 1; ? 2'],
  ['3월 기준 명단|수정: 김민준 #1', '김민준 1'],
])('tells a name from a word like it in %j', reads);

describe('one child, or several', () => {
  it.each([
    ['학번,학생명,관계,연락처|101,김민준,모,#1|101,김민준,부,#2|102,김민준,모,#3', '김민준 1 2; 김민준 3'],
    ['번호,이름,연락처|1,김민준,#1|1,김민준,#2|2,김민준,#3', '김민준 1 2; 김민준 3'],
    ['원아명,관계,연락처|김민준,모,#1|김민준,부,#2|김민준,모,#3', '김민준* 1 2; 김민준 3'],
    [
      '순번,원아명,관계,연락처|1,김민준,모,#1|2,김민준,부,#2|3,이서연,모,#3|4,이서연,부,#4',
      '김민준* 1 2; 이서연* 3 4',
    ],
    ['번호,원아명,관계,연락처|1,김민준,모,#1|2,김민준,부,#2|3,이서연,모,#3', '김민준 1; 김민준 2; 이서연 3'],
    ['원아명,생년월일,관계,연락처|김민준,210304,모,#1|김민준,210711,부,#2', '김민준 1; 김민준 2'],
    ['이름,연락처|"김민준, 김민서",#1', '김민준 1; 김민서 1'],
    ['이름,연락처|김민준·서연(쌍둥이),#1 #2', '김민준 1 2; 김서연 1 2'],
    ['이름,연락처|"김민준|김민서",#1', '김민준 1; 김민서 1'],
    ['Name,Phone|Liam & Noah Kim,#1|"Evans, Ruby",#2', 'Liam Kim 1; Noah Kim 1; Evans, Ruby* 2'],
    [
      '학생명,보호자명,연락처|김민준,이영희,#1|김민준,김철수,#2|이서연,박은정,#3|이서연,이상철,#4',
      '김민준* 1 2; 이서연* 3 4',
    ],
    ['이름,연락처|김민준과 김민서,#1|"Liam Kim, Noah Kim",#2', '김민준 1; 김민서 1; Liam Kim 2; Noah Kim 2'],
    ['이름,연락처|김민준/이영희,#1', '김민준/이영희* 1'],
    ['김민준, 김민서 #1', '김민준* 1; 김민서* 1'],
    [
      '이름,연락처|김민준(남),#1|김민준(여),#2|이서연(여),#3|최지우(Chloe),#4',
      '김민준(남) 1; 김민준(여) 2; 이서연 3; 최지우(Chloe) 4',
    ],
    ['김민준(남) #1|김민준 여 #2', '김민준(남) 1; 김민준(여) 2'],
  ])('reads %j', reads);

  it.each([
    ['번호,이름,성별,연락처|3,김민준,남,#1|4,김민준,여,#2|5,이서연,여,#3', ['남', '여', undefined]],
    ['번호,이름,성별,연락처|3,김민준,남,#1|4,김민준,남,#2', ['3', '4']],
    ['3. 김민준 #1|4. 김민준 #2', ['3', '4']],
  ])('finds what tells the namesakes of %j apart', (text, tags) => {
    expect(listOf(text).sources.map(({ listTag }) => listTag)).toEqual(tags);
  });
});

describe('a list of the whole school', () => {
  it.each([
    ['반,이름,연락처|햇살반,김민준,#1|달님반,이서연,#2', '한빛유치원 만5세 햇살반'],
    ['학급,이름,연락처|달님,이서연,#2|햇살,박하준,|,김민준,#1', '햇살반'],
    ['학년,반,이름,연락처|1,2,김민준,#1|2,1,이서연,#2', '2027학년도 1학년 2반'],
    ['소속,이름,연락처|햇살 반,박하준,|햇살반,김민준,#1|달님반,이서연,#2', '햇살반'],
    ['반,이름,연락처|5세반,김민준,#1|6세반,이서연,#2', '5세반'],
    ['반,이름,연락처|2반,김민준,#1|1반,이서연,#2', '1학년 2반'],
    ['Class,Name,Phone|Sunflower,김민준,#1|Sun,이서연,#2', 'Sunflower 5'],
    ['햇살반 (담임: 최은정)|이름,연락처|김민준,#1|달님반 명단|이름,연락처|이서연,#2', '햇살반'],
    ['[1학년 2반]|김민준 #1|[1학년 3반]|이서연 #2', '1-2'],
    ['햇살반 김민준 #1|달님반 이서연 #2', '햇살'],
  ])('%j gives the children of %j', (text, className) => {
    const list = listOf(text, { className });
    expect(outline({ ...list, problems: [] })).toBe('김민준 1; - other_class 2');
  });

  it('takes nobody until one of its classes, or all of them, are chosen', () => {
    const text = '반,이름,연락처|햇살반,김민준,#1|달님반,이서연,#2|달님반,박하준,010-1';
    expect(listOf(text, { className: '별님반' })).toMatchObject({
      rows: [],
      problems: [],
      classes: ['햇살반', '달님반'],
    });
    expect(outline(listOf(text, { className: '달님반', class: '햇살반' }))).toBe('김민준 1; - other_class 2');
    expect(listOf(text, { class: '*' }).rows).toHaveLength(2);
  });

  it('may be far longer than one class', () => {
    const rows = Array.from({ length: 1500 }, (_, i) => `${(i % 50) + 1}반,김민준,#${i}`);
    expect(listOf(`반,이름,연락처|${rows.join('|')}`, { className: '7반' }).rows).toHaveLength(30);
  });

  it("is read from the sheet with the class's name", async () => {
    const file = await workbookOf({ 달님반: [['이서연', '#2']], 햇살반: [['김민준', '#1']] });
    expect(outline(await readFile(file, { className: '햇살반' }))).toBe('김민준 1');
  });
});
