import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  inDosingOrder,
  isOverdue,
  mayBeSameDose,
  nextDoseAt,
  pastTimes,
  readDosingTime,
} from '../src/index.ts';

const date = '2027-03-02';
const at = (time: string) => new Date(`${date}T${time}+09:00`);

it.each(['점심 식후', '낮잠 전', '필요시', '식후 30분', '4시간마다', '38도 넘으면', '오후', 'after lunch'])(
  'takes %j as it is',
  (time) => expect(readDosingTime(time)).toEqual({ time }),
);

it.each(['25:00', '25시쯤', '9:60', '오전 13시', '9:00, 13:00', '9시 1시', '5ml', '５ＭＬ', '...'])(
  'refuses %j, which is no time and no words',
  (typed) => expect(readDosingTime(typed)).toEqual({ problem: 'not_a_time' }),
);

it('still reads a clock time, and asks which half of the day it is in', () => {
  expect(['오후 1시', '1시'].map(readDosingTime)).toEqual([{ time: '13:00' }, { problem: 'am_or_pm' }]);
});

it('puts words among clock times, whatever order they were typed in', () => {
  const day = [
    '등원 후',
    '10:30',
    '점심 식전',
    '점심 식후',
    '낮잠 전',
    '13시 30분 식후',
    '14:00',
    '낮잠 후',
    '필요시',
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(day), (typed) => {
      expect(inDosingOrder([...typed, '', ...typed])).toEqual(day.filter((time) => typed.includes(time)));
    }),
    { seed: 3 },
  );
});

it('calls a request overdue only once its last time has passed, and words only with their day', () => {
  const twice = { date, times: ['09:00', '13:00'] };
  expect([pastTimes(twice, at('10:00')), isOverdue(twice, at('10:00'))]).toEqual([['09:00'], false]);
  expect(isOverdue(twice, at('13:01'))).toBe(true);
  expect(isOverdue({ date, times: ['오후 1시 식후'] }, at('13:01'))).toBe(true);
  const inWords = { date, times: ['점심 식후'] };
  expect([isOverdue(inWords, at('17:00')), isOverdue(inWords, at('24:00'))]).toEqual([false, true]);
});

it('finds the next dose, or the last when all are past', () => {
  const twice = { date, times: ['09:00', '23:00'] };
  expect(['08:00', '22:00', '23:30'].map((now) => nextDoseAt(twice, at(now)))).toEqual(
    ['09:00', '23:00', '23:00'].map(at),
  );
  expect(nextDoseAt({ date, times: [] }, at('08:00'))).toBeNull();
});

it.each([
  [{}, true],
  [{ parentId: 'father', medicineName: '콧물약', times: ['점심 식후'] }, true],
  [{ parentId: 'father', medicineName: '어린이 감기시럽', times: ['16:00'] }, true],
  [{ parentId: 'father', medicineName: '안약', times: ['16:00'] }, false],
  [{ medicineName: '안약' }, false],
  [{ times: ['09:00'] }, false],
  [{ parentId: 'father', date: '2027-03-03' }, false],
])('beside cold syrup at 13:00 from the mother, %j may be the same dose: %s', (differences, expected) => {
  const one = { parentId: 'mother', medicineName: '감기 시럽', date, times: ['13:00'] };
  const other = { ...one, ...differences };
  expect([mayBeSameDose(one, other), mayBeSameDose(other, one)]).toEqual([expected, expected]);
});
