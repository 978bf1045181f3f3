import { describe, expect, it } from 'vitest';
import { readText } from '../../src/services/roster-import/read-text.ts';
import { outline, withNumbers } from './lists.ts';

const read = (...lines: string[]) => outline(readText(withNumbers(lines.join('\n'))));

describe('headers', () => {
  it.each([
    ['학생명,보호자 성명,보호자 휴대폰,집전화', '김민준,이영희,#1 / #2,02-123-4567'],
    ['보호자명,연락처1,연락처2,원아명', '이영희,#1,#2,김민준'],
    ['보호자,이름,연락처,추가 연락처', '이영희,김민준,#1,#2'],
    ['성명,자녀 이름,전화번호,추가 번호', '이영희,김민준,#1,#2'],
    ['번 호,성 명,모,부', '1,김 민 준,#1,#2'],
    ['No.,이름,엄마,아빠', '1,김민준,이영희 #1,김철수(#2)'],
    ['이름,모 성명,모 연락처,부 성명,부 연락처', '김민준,이영희,#1,김철수,#2'],
    ['성명(모),연락처(모),성명(부),연락처(부),성명', '이영희,#1,김철수,#2,김민준'],
    ['학번,이름,생년월일,엄마번호,아빠번호', '1020270001,김민준,20210304,1020000001,1020000002.0'],
    [
      '학년,반,번호,성명,성별,주민등록번호,주소,부모 H.P',
      '1,2,3,김민준,남,210304-3123456,"서울 101-1203, 2층","#1\n#2"',
    ],
    ['이름,전화번호,휴대폰', '김민준,02-123-4567,#1 #2'],
    ['이름,번호', '김민준,#1 #2'],
    ['이름,1순위,2순위,연락처', '김민준,#1,#2,-'],
    ['성,이름,연락처', '김,민준,#1 #2'],
    ['반 이름,아이 이름,영어 이름,연락처', '해바라기,김민준,Max,#1 #2'],
    ['Parent name,Mobile,Mobile 2,Home phone,Student', 'Young Lee,#1,#2,02-123-4567,김민준'],
    ["Mother's phone,Father's phone,Guardian,Child's Name", '#1,#2,Young Lee,김민준'],
    ['parent_name,parent_phone,child_name', 'Young Lee,#1 #2,김민준'],
    ['ParentName,ParentPhone,ChildName', 'Young Lee,#1 #2,김민준'],
    ['Contact name,Contact,Name', 'Young Lee,#1 #2,김민준'],
    ['이름,연락처,연락처', `김민준,"=""01020000001""",'01020000002`],
    ['이름,연락처,연락처', '김민준,="01020000001","1,020,000,002"'],
    ['이름,연락처,연락처', '김민준,1.020000001E+09,821020000002'],
    [
      '타임스탬프,보호자 성함을 적어 주세요,자녀의 이름을 적어 주세요,연락처 (예: 010-0000-0000)',
      '2027/03/02 3:12:00,이영희,김민준,#1 #2',
    ],
    ['번호,학생,,보호자,,\n,성명,생년월일,성명,연락처,연락처', '1,김민준,2021-03-04,이영희,#1,#2'],
    [',,보호자,,\n번호,성명,성명,휴대폰,휴대폰', '1,김민준,이영희,#1,#2'],
    ['번호,성명,연락처,\n,,모,부', '1,김민준,#1,#2'],
    ['번호,성명,보호자,,,\n,,모,,부,\n,,성명,연락처,성명,연락처', '1,김민준,이영희,#1,김철수,#2'],
    ['학부모 연락처,,\n번호,이름,연락처', '1,김민준,#1 #2'],
    [',학부모 연락처,\n번호,이름,연락처', '1,김민준,#1 #2'],
    ['2027 명렬표\n담임: 최은정,,학생 수: 1\n\n번호,이름,연락처', '1,김민준,#1 #2'],
    ['sep=;\n이름;연락처', '김민준;#1, #2'],
  ])('%s', (header, row) => expect(read(header, row)).toBe('김민준 1 2'));

  it.each(['\t', ',', ';', '|', ' | ', '/', ', '])('takes %j as the separator', (separator) => {
    const lines = [
      ['보호자', '이름', '연락처'],
      ['이영희', '김민준', '#1'],
    ];
    expect(read(...lines.map((cells) => cells.join(separator)))).toBe('김민준 1');
  });

  it('joins first and last names', () => {
    expect(read('Last name,First name,Phone', 'Kim,Emma,#1')).toBe('Emma Kim 1');
  });

  it("takes no guardian's or contact's name for the child's", () => {
    expect(read('보호자 성명,연락처', '이영희,#1')).toBe('? 1');
    expect(read('First Name,Last Name,Phone 1 - Label,Phone 1 - Value', '영희,이,Mobile,#1')).toBe('? 1');
    expect(read('성명,관계,연락처', '이영희,모,#1')).toBe('이영희* 1');
  });
});

describe('rows', () => {
  it('ignores fillers, footers, blank rows and a repeated header', () => {
    const header = '번호,이름,모,부';
    const rows = [
      '1,김민준,#1,없음',
      ',,,',
      header,
      '2,이서연,-,#2',
      '3,박하준,#3,X',
      '4,,,',
      '5,결번,,',
      ',합계,3명,',
    ];
    expect(read(header, ...rows, '※ 변경되면 알려 주세요')).toBe('김민준 1; 이서연 2; 박하준 3');
  });

  it('makes a problem, not a row, of a child with no valid number', () => {
    expect(
      read('이름,연락처', '김민준,없음', '이서연,1.02E+09', '박하준,02-123-4567', '최지우,1234', '정도윤,#1'),
    ).toBe(
      '정도윤 1; ! 2 no_number 김민준; ! 3 digits_lost 이서연; ! 4 not_mobile 박하준; ! 5 number_too_short 최지우',
    );
  });

  it('reports a second number written by its last digits', () => {
    expect(read('이름,연락처', '김민준,#1/0002')).toBe('김민준 1; ! 2 number_too_short 김민준');
  });

  it('counts the lines of a cell that has several', () => {
    expect(read('이름,연락처', '김민준,"#1', '#2"', '이서연,010-1')).toBe(
      '김민준 1 2; ! 4 number_too_short 이서연',
    );
  });

  it('keeps a stray quotation mark from joining children', () => {
    expect(read('이름,연락처', '김민준,"#1', '이서연,#2', '박하준,#3"')).toBe('김민준 1; 이서연 2; 박하준 3');
    expect(read('이름,연락처', '"김민준,#1', '이서연,#2')).toBe('김민준 1; 이서연 2');
  });

  it('ties a further guardian to the child above only on evidence', () => {
    expect(read('이름,관계,보호자,연락처', '김민준,모,이영희,#1', ',부,김철수,#2')).toBe('김민준* 1 2');
    expect(read('번호,이름,연락처', '1,김민준,#1', ',,#2', '2,,#3')).toBe('김민준 1 2; ? 3');
    expect(read('이름,연락처', '김민준,#1', '〃,#2', ',#3')).toBe('김민준 1 2; ? 3');
    expect(read('이름,보호자,연락처', '김민준,이영희,#1', ',박은정,#2')).toBe('김민준* 1 2');
  });

  it('keeps families apart when the names are left blank', () => {
    expect(read('이름,보호자,연락처', ',이영희,#1', ',박은정,#2', ',최수진,#3')).toBe('? 1; ? 2; ? 3');
    expect(read('번호,이름,연락처', '1,,#1', ',,#2')).toBe('? 1; ? 2');
    expect(read('번호,이름,연락처', '1,,#1', '〃,,#2')).toBe('? 1 2');
  });

  it('repeats a number under a ditto mark', () => {
    expect(read('이름,연락처', '김민준,#1', '김민서,상동')).toBe('김민준 1; 김민서 1');
  });

  it('reads tables that stand side by side', () => {
    expect(read('번호,이름,연락처,,번호,이름,연락처', '1,김민준,#1,,3,박하준,#3', '2,이서연,#2,,,,')).toBe(
      '김민준 1; 이서연 2; 박하준 3',
    );
    expect(read('연락처,이름,연락처,이름', '#1,김민준,#2,이서연')).toBe('김민준 1; 이서연 2');
    expect(read('보호자,이름,연락처,보호자,이름,연락처', '이영희 #3,김민준,#1,박은정 #4,이서연,#2')).toBe(
      '김민준 3 1; 이서연 4 2',
    );
    expect(read('이름,이름,연락처,이름,연락처', '김민준,이영희,#1,김철수,#2')).toBe('김민준 1 2');
  });

  it('follows a second table with other columns', () => {
    expect(read('이름,연락처', '김민준,#1', '', '보호자,휴대폰,학생', '박은정,#2,이서연')).toBe(
      '김민준 1; 이서연 2',
    );
  });

  it("lists numbers that are not guardians' as left out", () => {
    expect(read('이름,학생 휴대폰,보호자 휴대폰,비고', '김민준,#7,#1,태권도 #8', '담임,,#9,')).toBe(
      '김민준 1; - other_column 7; - other_column 8; - staff 9',
    );
    expect(read('이름,학생 연락처', '김민준,#1')).toBe('! 2 no_number 김민준; - other_column 1');
  });

  it('reads a line added below the table', () => {
    expect(read('번호\t이름\t연락처', '1\t김민준\t#1', '이서연 엄마 #2')).toBe('김민준 1; 이서연 2');
  });

  it('does not mistake names for headings or fillers', () => {
    expect(
      read('담임,이름,보호자,연락처', '최은정 선생님,현재,엄마,#1', ',유아린,엄마,', ',쯔엉민부,아빠,#2'),
    ).toBe('현재 1; 쯔엉민부 2; ! 3 no_number 유아린');
  });

  it('cleans the name cell', () => {
    expect(
      read('이름,연락처', '1. 김민준(남),#1', '★이서연,#2', '박하준 엄마,#3', '김민준(B),#4', '정미정,#5'),
    ).toBe('김민준 1; 이서연 2; 박하준 3; 김민준(B) 4; 정미정 5');
  });

  it('marks a name that is too long to keep', () => {
    expect(read('이름,연락처', `${'가'.repeat(31)},#1`)).toBe('?* 1');
  });
});
