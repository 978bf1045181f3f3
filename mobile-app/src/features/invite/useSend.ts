import { api, formatPhone, type InviteResult } from '@school-family/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { confirm } from '@/components';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { changesOf, countCorrections, type Changes } from './draft/changes';
import { removeRows, type Draft } from './draft/draft';
import { isUnanswered, needsMending, review, type Comparison, type ReviewedRow } from './draft/review';
import type { EditDraft } from './draft/useDraft';
import { fetchComparison, rosterChanged } from './queries';

export function wasRefused({ outcome, reason }: InviteResult): boolean {
  return outcome === 'invalid' || outcome === 'blocked' || reason === 'other_role';
}

/** Takes off the list the rows that are settled. One that is broken, refused or was edited meanwhile stays. */
function withoutSent(draft: Draft, sent: Draft, results: InviteResult[]): Draft {
  const refused = new Set(results.filter(wasRefused).map(({ input }) => input));
  const unchanged = new Set([draft.entry, ...draft.rows]);
  const settled = review([sent.entry, ...sent.rows].filter((row) => unchanged.has(row))).filter(
    (row) => !needsMending(row) && !row.numbers.some(({ phone }) => phone && refused.has(phone)),
  );
  const rest = removeRows(
    draft,
    settled.map(({ key }) => key),
  );
  return { ...rest, remove: [], setAside: rest.rows.length > 0 ? rest.setAside : [] };
}

export interface Sent {
  results: InviteResult[];
  corrections: number;
}

function confirmRemovals(
  rows: ReviewedRow[],
  { missing }: Comparison,
  changes: Changes,
): Promise<boolean> | true {
  const children = missing.filter(({ id }) => changes.removedChildIds.includes(id)).map(({ name }) => name);
  const guardians = rows
    .flatMap(
      ({ child, drop }) =>
        child?.dropped.filter(({ phone, joined }) => joined && drop?.includes(phone)) ?? [],
    )
    .map(({ phone }) => formatPhone(phone));
  if (children.length + guardians.length === 0) return true;
  return confirm({
    title: t('invite.changes.removeTitle'),
    message: t('invite.changes.removeMessage', { names: [...children, ...guardians].join(', ') }),
    confirmLabel: t('roster.member.confirm'),
    destructive: true,
  });
}

/**
 * Gives null, having sent nothing, if the list turns out to have a question or the teacher backs out. It needs no
 * idempotency key, since the server makes no change twice.
 */
export function useSend(classId: string, edit: EditDraft): UseMutationResult<Sent | null, Error, Draft> {
  return useMutation({
    async mutationFn(draft) {
      const all = [...draft.rows, draft.entry];
      const comparison = await fetchComparison(classId, all);
      const rows = review(all, comparison);
      const body = changesOf(rows, comparison, draft.remove);
      if (rows.some(isUnanswered) || !(await confirmRemovals(rows, comparison, body))) return null;
      const results = await call(api.changeRoster, { params: { id: classId }, body });
      return { results, corrections: countCorrections(body) };
    },
    onSuccess(sent, draftAsSent) {
      if (sent) edit((draft) => withoutSent(draft, draftAsSent, sent.results));
      rosterChanged(classId);
    },
  });
}
