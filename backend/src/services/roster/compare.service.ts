import {
  acceptedAnswers,
  foldName,
  type ComparedChild,
  type ComparedRow,
  type InvitationRow,
  type ListedChild,
  type NumberStatus,
  type RosterComparison,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import { found } from '../../lib/app-error.ts';
import { groupBy } from '../../lib/group.ts';
import type { Member } from '../access/callers.ts';
import { validRows } from '../invitations/invite.service.ts';
import { isCalled, type Match, type Row } from '../invitations/match.ts';
import { planInvitations, type Verdict } from '../invitations/plan.ts';
import { isLive, loadTies, type ClassTies, type Entry, type Tie } from '../invitations/ties.ts';

/** Each number's latest tie. */
function latestOf(ties: Tie[]): Tie[] {
  return [...groupBy(ties, ({ phone }) => phone).values()].flatMap(
    (own) => own.find(isLive) ?? own.slice(0, 1),
  );
}

/** The children of a class by id, each with the numbers that a teacher has not taken off them. */
function listedChildren({ children, ties }: ClassTies): Map<string, ListedChild> {
  const tiesByChild = groupBy(ties, ({ child }) => child);
  return new Map(
    children.map((child) => {
      const numbers = latestOf(tiesByChild.get(child) ?? [])
        .filter(({ kind }) => kind !== 'revoked' && kind !== 'removed')
        .map(({ phone, kind }) => ({ phone, joined: kind === 'member' }));
      return [child.id, { id: child.id, name: child.shownAs, onRoster: child.onRoster, numbers }];
    }),
  );
}

/** A shorter form of the name, or one that the teacher has since replaced, is no correction. */
function isRespelt({ shownAs, names }: Entry, name: string | null): boolean {
  if (name === null || names.length === 0 || names.includes(name)) return false;
  return ![shownAs, ...names].flatMap(acceptedAnswers).includes(foldName(name));
}

/** What sending these rows would find. That a number has blocked the teacher shows only once they are sent. */
export async function compareRoster(
  ctx: Context,
  teacher: Member,
  given: InvitationRow[],
): Promise<RosterComparison> {
  const known = await loadTies(ctx.prisma, teacher, ctx.clock.now());
  const listed = listedChildren(known);
  const tiesByPhone = groupBy(known.ties, ({ phone }) => phone);
  const plan = planInvitations(known, { rows: validRows(given), role: 'parent' });
  const unsent = new Set<string | undefined>(plan.created.map(({ id }) => id));
  const moved = new Set<string | undefined>(plan.changed.map(({ id }) => id));
  const matchesByChild = groupBy(plan.matches, ({ child }) => child?.id);

  /** Whether the list has this tie's number on its child's own row. */
  function isKept({ child, phone }: Tie): boolean {
    return !!child && !!matchesByChild.get(child.id)?.some(({ row }) => row.phones.includes(phone));
  }

  function statusOf(
    phone: string,
    { outcome, reason, invitationId }: Verdict,
    { row, child, candidates }: Match,
  ): NumberStatus {
    if (reason === 'removed') return 'removed';
    if (outcome === 'already_member' || (outcome === 'already_invited' && !unsent.has(invitationId)))
      return outcome;
    const ties = tiesByPhone.get(phone) ?? [];
    const isOfListedChild = child ?? candidates.some((one) => one.onRoster && isCalled(one, row.childName));
    if (isOfListedChild && ties.some(isLive) && !ties.some(isKept)) return 'other_family';
    const own = ties.filter((tie) => child && tie.child === child);
    const kind = latestOf(own.length > 0 ? own : ties)[0]?.kind ?? 'new';
    return kind === 'member' || kind === 'pending' ? 'new' : kind;
  }

  function beside(row: Row, child: Entry, mayDrop: boolean): ComparedChild {
    const { numbers, ...rest } = found(listed.get(child.id));
    const rows = [row, ...(matchesByChild.get(child.id) ?? []).map((match) => match.row)];
    const dropped = numbers.filter(
      ({ phone }) => mayDrop && !rows.some(({ phones }) => phones.includes(phone)),
    );
    return { ...rest, numbers, renames: isRespelt(child, row.childName), dropped };
  }

  function compare(match: Match, verdicts: Verdict[]): ComparedRow {
    const { row } = match;
    const numbers = row.phones.map((phone, i) => ({
      phone,
      status: statusOf(phone, found(verdicts[i]), match),
    }));
    const child = match.child ? beside(row, match.child, plan.isWholeClass || !!row.familyId) : null;
    const adds = numbers.some(({ status }) =>
      child?.onRoster ? status === 'new' || status === 'other_family' : !status.startsWith('already'),
    );
    const candidates = adds ? match.candidates.map((candidate) => beside(row, candidate, true)) : [];

    const moves = verdicts.some(({ invitationId }) => moved.has(invitationId));
    const differs = adds || moves || child?.renames || child?.dropped.length;
    const isKnown = child?.onRoster || !adds || (plan.isWholeClass && candidates.length > 0);
    const kind = isKnown ? 'changed' : 'new';
    return { childName: row.childName, kind: differs ? kind : 'unchanged', numbers, child, candidates };
  }

  const mentioned = new Set(
    plan.matches.flatMap(({ child, candidates }) => [child, ...candidates].map((one) => one?.id)),
  );
  const isMissing = ({ id, onRoster }: ListedChild): boolean =>
    plan.isWholeClass && onRoster && !mentioned.has(id);
  return {
    rows: plan.matches.map((match, i) => compare(match, plan.verdicts[i] ?? [])),
    missing: [...listed.values()].filter(isMissing),
  };
}

export function statusesIn(rows: ComparedRow[]): NumberStatus[][] {
  return rows.map(({ numbers }) => numbers.map(({ status }) => status));
}
