import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  answersMeant,
  acceptedAnswers,
  canBeName,
  isTypoOf,
  nameAtHome,
  nameMatches,
  sameName,
} from '../src/names.ts';

describe('nameMatches', () => {
  it.each([
    ['민준', '김민준'],
    [' 김 민준 ', '김민준'],
    ['민수', '남궁민수'],
    ['하늘빛', '김하늘빛'],
    ['준', '이준'],
    ['김민준', '민준'],
    ['김민준', '김민준B'],
    ['민준', '김민준(2)'],
    ['EMMA kim', 'Emma Kim'],
    ['Ｅｍｍａ Kim', 'Emma Kim'],
  ])('takes %j for %j', (answer, name) => expect(nameMatches(answer, name)).toBe(true));

  it.each([
    ['김', '김민준'],
    ['준', '김민준'],
    ['이민준', '김민준'],
    ['김서준', '민준'],
    ['궁민수', '남궁민수'],
    ['', '김민준'],
    ['Kim', 'Emma Kim'],
  ])('refuses %j for %j', (answer, name) => expect(nameMatches(answer, name)).toBe(false));

  const inOwnWords: [listed: string, taken: string, refused: string][] = [
    [
      '박도윤',
      '도윤이|도윤이요|도윤맘|도윤이 엄마예요^^|박도윤.|박도윤입니다|저희 아이는 박도윤이에요',
      '최도윤|박도연|윤|윤이|엄마',
    ],
    [
      '박도윤',
      '햇살반 박도윤|박도윤(7세)|3번 박도윤|박도윤 군|도윤이요ㅎㅎ',
      '도윤 서준|서준(도윤)|도윤, 하준|박도윤수',
    ],
    ['박도윤', "Park Doyun|Do-yoon Park|Doyun's mom", 'Park|Kim Doyun|서준 Doyun'],
    ['도윤', '박도윤|남궁도윤|도윤이|Park Doyun', '윤|도|서준도윤'],
    ['박도윤(여)', '박도윤|도윤', '여|박도윤(남)'],
    ['박도윤(정미경)', '도윤', '정미경'],
    ['박도윤', '박도윤 엄마 김수진|도윤맘 김수진입니다', '서준 엄마 도윤|서준 엄마 도윤 엄마'],
    ['안경 도윤', '박도윤|도윤이', '윤'],
    ['큰 박도윤', '박도윤|도윤', '큰'],
    ['박도윤 쌍둥이', '박도윤|도윤', '쌍둥이'],
    ['한지은 선생님', '한지은|지은', '선생님'],
    ['Ms. Park', 'Park', 'Ms'],
    ['Trần Văn Đức', 'Tran Van Duc|Duc', 'Tran|Van'],
    ['응우옌 티 란아', '란아', '응우옌|티'],
    ["Noah D'Arcy", 'Noah D’Arcy|noah darcy|Noah', 'Darcy|Noah Smith'],
    ['Noah', 'Noah Smith|my son is Noah', 'Liam Noah|Noah Liam Emma Olivia'],
    ['Seo-yeon Lee', 'Seoyeon Lee|Lee Seo Yeon|이서연|서연이', 'Lee|Seo|김서연'],
    ['Evans, Ruby', 'Ruby Evans|Ruby', 'Rudy Evans|Evans'],
    ['최지우(Chloe)', 'Chloe|최지우|지우', 'Chloé Smithers Jones Brown|Zoe'],
    ['Child 1', 'child1', 'Child 2'],
  ];
  it.each(inOwnWords)('takes %j in a parent’s own words, and no other name', (listed, taken, refused) => {
    const answers = `${taken}|${refused}`.split('|');
    expect(answers.filter((answer) => nameMatches(answer, listed))).toEqual(taken.split('|'));
  });

  it('never takes two names in one answer', () => {
    const name = fc.constantFrom('민준', '서준', '도윤', '하은', '지우', '김민준', '이서연');
    fc.assert(
      fc.property(name, name, fc.constantFrom(' ', ', ', '/', '이 '), (one, other, between) => {
        expect([one, other].filter((listed) => nameMatches(one + between + other, listed))).toEqual([]);
      }),
      { seed: 4 },
    );
  });

  it('takes any text for itself, and means only what the name accepts', () => {
    const text = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 30 }),
      fc.stringMatching(/^[김민준이 (),a-c1']{0,9}$/),
    );
    fc.assert(
      fc.property(text, text, (name, answer) => {
        expect(nameMatches(name, name)).toBe(true);
        expect(acceptedAnswers(name)).toEqual(expect.arrayContaining(answersMeant(answer, name)));
      }),
      { seed: 4, numRuns: 1000 },
    );
  });

  it('ignores spaces and Unicode form, and nothing else', () => {
    const name = fc.stringMatching(/^[가-힣]{3}$/);
    fc.assert(
      fc.property(name, name, (name, other) => {
        expect(nameMatches([...name].join(' ').normalize('NFD'), name)).toBe(true);
        expect(nameMatches(name.slice(1), name.normalize('NFD'))).toBe(true);
        expect(nameMatches(other, name)).toBe(other === name);
      }),
      { seed: 4 },
    );
  });
});

it('tells text that cannot be a name', () => {
  const texts = ['123456', '...', 'ㅁㅈ', '엄마', '선생님입니다', 'mom', '😀', '김', '민준', 'Noah'];
  expect(texts.filter(canBeName)).toEqual(['김', '민준', 'Noah']);
});

it('tells one child from two in a list, and a typo from another name', () => {
  expect([sameName('민준', '김민준(남)'), sameName('쌍둥이(첫째)', '쌍둥이(둘째)')]).toEqual([true, false]);
  const others = ['김민쥰', '긴민준', '김민', '김서준', '김민서', '박민준', '김민준'];
  expect(others.filter((other) => isTypoOf('김민준', other))).toEqual(['김민쥰', '긴민준']);
});

it.each([
  ['민준이', '김민준(땅콩 알레르기)', '김민준'],
  ['민준', '김민준B', '김민준'],
  ['김민준 엄마', '민준', '김민준'],
  ['민준', '김민준 한부모', '민준'],
  ['ZOËKIM', 'Zoë Kim', 'Zoë Kim'],
])("after %j for %j, the family sees %j and none of the teacher's notes", (answer, listed, name) => {
  expect(nameAtHome(answer, listed)).toBe(name);
});
