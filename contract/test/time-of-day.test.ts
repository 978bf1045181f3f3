import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readTimeOfDay } from '../src/index.ts';

it.each([
  ['09:00', ['9:00', '09:00', '0900', '900', '9', '9시', '9.00', '9;00', '９：００', ' 9 : 00 ', '09:00:00']],
  ['09:00', ['오전 9시', '아침 아홉시', '9am', '9:00 A.M.', '9시에', '오전 9시'.normalize('NFD')]],
  [
    '13:00',
    ['오후 1시', '오후1시', '오후 한 시', '낮 1시', '점심 1시쯤', '13시', '1300', '1 PM', '오후 13:00'],
  ],
  ['13:30', ['오후 1시 반', '오후 1시 30분', '오후 1:30', '1:30pm', '13시30', '13 30', '오후 130']],
  ['12:00', ['12', '정오', 'noon', '오후 12시', '낮 열두시', '12 pm']],
  ['11:05', ['11시 5분', '낮 열한시 5분', '1105']],
  ['18:00', ['저녁 6시', '6pm']],
  ['01:00', ['01:00', '0100', '오전 1시']],
  ['00:00', ['00:00', '12 am']],
])('reads %s however it is typed', (time, spellings) => {
  for (const typed of spellings) expect(readTimeOfDay(typed), typed).toEqual({ time });
});

it.each(['1:00', '1시', '2', '3시 반', '130', '한시'])('asks which half of the day %s is in', (typed) => {
  expect(readTimeOfDay(typed)).toEqual({ problem: 'am_or_pm' });
});

it.each([
  '',
  '24:00',
  '9:60',
  '9:5',
  '9.5',
  '점심 식후',
  '오전 13시',
  '오전 9 pm',
  '9:00, 13:00',
  '9-10',
  '5ml',
  '-1',
  '4시간',
])('refuses %j', (typed) => expect(readTimeOfDay(typed)).toEqual({ problem: 'not_a_time' }));

it('reads every minute of the day back from the ways that a clock shows it', () => {
  const two = (value: number) => String(value).padStart(2, '0');
  for (let hour = 0; hour < 24; hour++)
    for (let minute = 0; minute < 60; minute++) {
      const time = `${two(hour)}:${two(minute)}`;
      const onDial = hour % 12 || 12;
      const spellings = [
        time,
        time.replace(':', ''),
        `${hour < 12 ? '오전' : '오후'} ${onDial}시 ${minute}분`,
        `${onDial}:${two(minute)} ${hour < 12 ? 'AM' : 'PM'}`,
      ];
      expect(spellings.map(readTimeOfDay)).toEqual(spellings.map(() => ({ time })));
    }
});

it('gives a real time or a problem for anything', () => {
  const piece = fc.constantFrom(...'0123456789: .시분반', '오전', '오후', '낮', 'pm', '열한');
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 6 }), (typed) => {
      const reading = readTimeOfDay(typed);
      return 'problem' in reading || /^([01]\d|2[0-3]):[0-5]\d$/.test(reading.time);
    }),
    { seed: 7, numRuns: 3000 },
  );
});
