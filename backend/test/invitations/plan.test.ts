import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planInvitations } from '../../src/services/invitations/plan.ts';
import type { Tie } from '../../src/services/invitations/ties.ts';

// Few names and numbers, so that namesakes, siblings and repeats are the rule.
const childName = fc.constantFrom('김민준', '김서준', '이서연', null);
const phones = fc.uniqueArray(fc.constantFrom(...'abcdefg'), { minLength: 1, maxLength: 3 });
const list = fc.array(fc.record({ childName, phones }), { minLength: 1, maxLength: 6 });
const history = fc.array(fc.record({ rows: list, joins: fc.array(fc.nat(20), { maxLength: 3 }) }), {
  maxLength: 3,
});
const settings = { seed: 4, numRuns: 2000 };

function classAfter(steps) {
  const known = { ties: [] as Tie[], childIds: new Set<string>(), blockers: new Set<string>() };
  const send = (rows) => {
    const plan = planInvitations(known, { rows, role: 'parent' });
    known.ties.push(...plan.created);
    return plan;
  };
  for (const { rows, joins } of steps) {
    send(rows);
    for (const tie of joins.map((index) => known.ties[index]).filter((tie) => tie?.names[0])) {
      tie.kind = 'member';
      known.childIds.add(tie.familyId);
    }
  }
  return { ties: known.ties, send };
}

it('creates nothing when a list is sent a second time, whatever came before', () => {
  fc.assert(
    fc.property(history, list, (steps, rows) => {
      const { send } = classAfter(steps);
      send(rows);
      expect(send(rows).created).toEqual([]);
    }),
    settings,
  );
});

it('never puts two names in one family, moves a member, or invites a number twice for one name', () => {
  fc.assert(
    fc.property(history, list, (steps, rows) => {
      const { ties, send } = classAfter(steps);
      expect(send(rows).changed.filter(({ kind }) => kind === 'member')).toEqual([]);
      const named = ties.filter(({ names }) => names[0]);
      const distinct = (keyOf) => new Set(named.map(keyOf)).size;
      expect(distinct((tie) => tie.familyId + tie.names[0])).toBe(distinct((tie) => tie.familyId));
      expect(distinct((tie) => tie.phone + tie.names[0])).toBe(named.length);
    }),
    settings,
  );
});

it('gives rows that share no number a child each, whatever their names', () => {
  fc.assert(
    fc.property(list, (overlapping) => {
      const rows = overlapping.map((row, index) => ({
        ...row,
        phones: row.phones.map((phone) => index + phone),
      }));
      const { created } = classAfter([]).send(rows);
      expect(new Set(created.map(({ familyId }) => familyId)).size).toBe(rows.length);
      expect(new Set(created.map(({ familyId, phone }) => familyId + phone[0])).size).toBe(rows.length);
    }),
    settings,
  );
});

it('stops at ten children for one number', () => {
  const rows = Array.from({ length: 11 }, (_, index) => ({ childName: `Child ${index}`, phones: ['a'] }));
  const { created, verdicts } = classAfter([]).send(rows);
  expect(created).toHaveLength(10);
  expect(verdicts[10]).toEqual([{ outcome: 'invalid', reason: 'too_many_children' }]);
});
