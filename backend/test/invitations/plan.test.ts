import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planInvitations } from '../../src/services/invitations/plan.ts';
import type { ClassTies } from '../../src/services/invitations/ties.ts';

// Few names and numbers, so that namesakes, siblings and repeats are the rule.
const childName = fc.constantFrom('김민준', '김서준', '이서연', null);
const phones = fc.uniqueArray(fc.constantFrom(...'abcdefg'), { minLength: 1, maxLength: 3 });
const list = fc.array(fc.record({ childName, phones }), { minLength: 1, maxLength: 6 });
const history = fc.array(fc.record({ rows: list, joins: fc.array(fc.nat(20), { maxLength: 3 }) }), {
  maxLength: 3,
});
const settings = { seed: 4, numRuns: 2000 };

function classAfter(steps) {
  const known: ClassTies = { children: [], ties: [], blockers: new Set() };
  /** The name that each invitation asks for. */
  const asked = new Map<string | undefined, string | null>();
  const send = (rows) => {
    const plan = planInvitations(known, { rows, role: 'parent' });
    const childOf = (id?: string) => known.children.find((child) => child.id === id);
    for (const { id, name } of plan.children)
      if (!childOf(id)) known.children.push({ id, shownAs: '', names: name ? [name] : [], onRoster: true });
    for (const { id, phone, childId, childName } of plan.created) {
      const pending = { role: 'parent', kind: 'pending', identifies: true } as const;
      known.ties.push({ ...pending, phone, child: childOf(childId), invitationId: id, nameless: !childName });
    }
    for (const { id, childName } of [...plan.created, ...plan.changed]) asked.set(id, childName);
    return plan;
  };
  for (const { rows, joins } of steps) {
    send(rows);
    for (const tie of joins.map((index) => known.ties[index]))
      if (asked.get(tie?.invitationId)) tie.kind = 'member';
  }
  return { ties: known.ties, asked, send };
}

it('creates nothing when a list is sent a second time, whatever came before', () => {
  fc.assert(
    fc.property(history, list, (steps, rows) => {
      const { send } = classAfter(steps);
      send(rows);
      expect(send(rows)).toMatchObject({ created: [], children: [] });
    }),
    settings,
  );
});

it('never puts two names in one family, moves a member, or invites a number twice for one name', () => {
  fc.assert(
    fc.property(history, list, (steps, rows) => {
      const { ties, asked, send } = classAfter(steps);
      const joined = ties.filter(({ kind }) => kind === 'member').map(({ invitationId }) => invitationId);
      expect(send(rows).changed.filter(({ id }) => joined.includes(id))).toEqual([]);
      const named = ties.filter(({ invitationId }) => asked.get(invitationId));
      for (const { child, invitationId } of named) expect(child?.names).toEqual([asked.get(invitationId)]);
      expect(new Set(named.map((tie) => tie.phone + tie.child?.names[0])).size).toBe(named.length);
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
      expect(new Set(created.map(({ childId }) => childId)).size).toBe(rows.length);
      expect(new Set(created.map(({ childId, phone }) => childId + phone[0])).size).toBe(rows.length);
    }),
    settings,
  );
});

it('stops at ten children for one number', () => {
  const rows = Array.from({ length: 11 }, (_, index) => ({ childName: `Child ${index}`, phones: ['a'] }));
  const { children, created, verdicts } = classAfter([]).send(rows);
  expect([children.length, created.length]).toEqual([10, 10]);
  expect(verdicts[10]).toEqual([{ outcome: 'invalid', reason: 'too_many_children' }]);
});
