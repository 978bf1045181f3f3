import { api, formatPhone, type BodyInput, type InviteResult } from '@school-family/contract';
import { confirm } from '@/components';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { ApiError } from '@/lib/apiError';

type Row = NonNullable<BodyInput<typeof api.createInvitations>['rows']>[number];

function refusalFor(result?: InviteResult): ApiError {
  if (result?.reason === 'too_many_children') return new ApiError('too_many_children', 409);
  return new ApiError(result?.outcome === 'blocked' ? 'invitation_blocked' : 'number_in_class', 409);
}

export function inviteBackQuestion(phones: string[]): Parameters<typeof confirm>[0] {
  return {
    title: t('roster.invitation.inviteRemovedTitle', { phone: phones.map(formatPhone).join(', ') }),
    message: t('roster.invitation.inviteRemovedMessage'),
    confirmLabel: t('roster.invitation.inviteAgain'),
  };
}

/** Invites one child's numbers, asking before it brings back a removed one. False if nothing was sent by choice. */
export async function inviteRow(classId: string, row: Row): Promise<boolean> {
  const send = (overrideRemoved?: string[]): Promise<InviteResult[]> =>
    call(api.createInvitations, { params: { id: classId }, body: { rows: [row], overrideRemoved } });
  const results = await send();
  const removed = results.filter(({ reason }) => reason === 'removed').map(({ input }) => input);
  const overrides = removed.length > 0 && (await confirm(inviteBackQuestion(removed)));
  if (overrides) results.push(...(await send(removed)));
  if (results.some(({ outcome }) => outcome === 'invited')) return true;
  if (removed.length > 0 && !overrides) return false;
  throw refusalFor(results.at(-1));
}
