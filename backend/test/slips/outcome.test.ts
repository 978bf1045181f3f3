import { api } from '@school-family/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useWorld } from '../support/world.ts';
import { answer, answersSeenBy, classWithSlip, consent, slipSeenBy } from './support.ts';

const world = useWorld();

const step = fc.record({ by: fc.constantFrom('mother', 'father', 'teacher', 'undo'), choice: fc.nat(1) });

/** The rule as the manual states it. */
function outcomeOf(steps: { by: string; choice: number }[]): number | 'disputed' | undefined {
  const latestOfGuardians = (from: number) =>
    ['mother', 'father'].flatMap((who) => steps.slice(from).findLast(({ by }) => by === who)?.choice ?? []);
  const place = steps.findLastIndex(({ by }) => by === 'teacher' || by === 'undo');
  const record = steps[place];
  if (record?.by === 'teacher' && latestOfGuardians(place).every((choice) => choice === record.choice))
    return record.choice;
  const choices = [...new Set(latestOfGuardians(0))];
  return choices.length > 1 ? 'disputed' : choices[0];
}

it('gives the teacher, both guardians and the card one outcome, in whatever order answers come', async () => {
  const scene = await classWithSlip(world);
  const { teacher, mother, father, minjun, post } = scene;
  const play = async (steps) => {
    const { id } = await post({ slip: { questions: [consent] } });
    for (const { by, choice } of steps) {
      if (by === 'undo') await teacher.call(api.removeRecordedAnswer, { params: { id, childId: minjun } });
      else await answer(scene[by], id, minjun, [choice]);
    }
    const outcome = outcomeOf(steps);
    const expected = {
      values: typeof outcome === 'number' ? [[outcome]] : null,
      disputed: outcome === 'disputed',
    };
    for (const person of [teacher, mother, father])
      expect((await answersSeenBy(person, id))[0]).toMatchObject(expected);
    expect(await slipSeenBy(teacher, id)).toMatchObject({
      answeredCount: Number(!!expected.values),
      disputedCount: Number(expected.disputed),
    });
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 7 }), play), {
    seed: 12,
    numRuns: 40,
  });
});
