import { api, type InviteResult } from '@school-family/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { removeRows, type Draft } from './draft/draft';
import { needsMending, outgoingRows, review } from './draft/review';
import type { EditDraft } from './draft/useDraft';
import { refreshClass } from './queries';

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
  return rest.rows.length > 0 ? rest : { ...rest, setAside: [] };
}

/** Needs no idempotency key: the server invites no number twice. */
export function useSend(classId: string, edit: EditDraft): UseMutationResult<InviteResult[], Error, Draft> {
  return useMutation({
    mutationFn(draft) {
      const rows = review([...draft.rows, draft.entry]);
      const overrideRemoved = rows.flatMap(({ numbers }) =>
        numbers.flatMap(({ phone, override }) => (phone && override ? phone : [])),
      );
      return call(api.createInvitations, {
        params: { id: classId },
        body: { rows: outgoingRows(rows), overrideRemoved },
      });
    },
    onSuccess(results, sent) {
      edit((draft) => withoutSent(draft, sent, results));
      refreshClass(classId);
    },
  });
}
