import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nameMatches } from '../src/names.ts';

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
    ['Emma', 'Emma Kim'],
  ])('refuses %j for %j', (answer, name) => expect(nameMatches(answer, name)).toBe(false));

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
