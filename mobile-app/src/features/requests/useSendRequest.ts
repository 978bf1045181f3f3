import { api, type FamilyRequest, type ReplyOf } from '@school-family/contract';
import { useRef } from 'react';
import { confirm } from '@/components';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { useIdempotencyKey } from '@/lib/idempotency';
import { doseSummary, dosingTimesLabel } from './dosing';
import type { RequestBody } from './draft';

async function isMeant({ pastTimes, sameDoses }: ReplyOf<typeof api.checkRequest>): Promise<boolean> {
  const ask = (title: string, ...lines: string[]): Promise<boolean> =>
    confirm({
      title,
      message: lines.join('\n'),
      icon: 'alert-circle',
      confirmLabel: t('requests.doubt.send'),
      cancelLabel: t('requests.doubt.back'),
    });
  const times = dosingTimesLabel(pastTimes);
  if (times && !(await ask(t('requests.doubt.pastTitle'), t('requests.doubt.past', { times })))) return false;
  const others = sameDoses.map(
    (other) => `${other.parentName}: ${doseSummary(other)} (${t(`requests.state.${other.state}`)})`,
  );
  return others.length === 0 || ask(t('requests.doubt.twiceTitle'), ...others, t('requests.doubt.twice'));
}

/**
 * Sends a form's request, or resolves to null if the sender thinks again. The same request sent again is a retry.
 * A changed one is a new revision, for which the server withdraws any earlier one whose reply was lost.
 */
export function useSendRequest(classId: string): (body: RequestBody) => Promise<FamilyRequest | null> {
  const draftId = useIdempotencyKey();
  const last = useRef({ content: '', revision: -1 });
  return async (fields) => {
    const content = JSON.stringify(fields);
    const isRetry = content === last.current.content;
    const draft = { id: draftId.current(), revision: last.current.revision + (isRetry ? 0 : 1) };
    const request = { params: { id: classId }, body: { ...fields, draft } };
    if (!isRetry && fields.type === 'medication' && !(await isMeant(await call(api.checkRequest, request))))
      return null;
    last.current = { content, revision: draft.revision };
    return call(api.createRequest, { ...request, idempotencyKey: `${draft.id}-${draft.revision}` });
  };
}
