import { api, type Invitation } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { Badge, Banner, Checkbox, confirm, Divider, ErrorCard, ListRow, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { inviteBackQuestion } from '../inviteRow';
import { OneFieldForm } from '../OneFieldForm';
import { badgeFor, familyLabel, shownPhone, shownState, troublesOf } from '../states';
import { useAction } from '../useAction';
import type { PanelProps } from './panel';

type Props = PanelProps & { invitation: Invitation };

function paramsOf({ classId, id }: Invitation): { id: string; invitationId: string } {
  return { id: classId, invitationId: id };
}

function Summary({ invitation }: Pick<Props, 'invitation'>): ReactElement {
  const { state, childName, expiresAt, firstMiss } = invitation;
  const troubles = troublesOf(invitation);
  return (
    <Stack gap="sm">
      <Badge {...badgeFor(shownState(invitation))} />
      {state === 'pending' && (
        <Text color="secondary">
          {childName
            ? t('roster.invitation.checks', { name: childName })
            : t('roster.invitation.checksNothing')}{' '}
          {t('roster.invitation.expires', { date: formatDate(expiresAt) })}
        </Text>
      )}
      {troubles.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          message={[...troubles, ...(firstMiss ? [t('roster.invitation.missHint')] : [])].join('\n')}
        />
      )}
    </Stack>
  );
}

export function InvitationPanel({ invitation, schoolClass, open, close }: Props): ReactElement {
  const { run, retry, busy, error } = useAction(close);
  const { id: invitationId, state, childName, role, joinedAt } = invitation;
  const params = paramsOf(invitation);
  const phone = shownPhone(invitation.phone);
  const isPending = state === 'pending';
  if (schoolClass.archived) return <Summary invitation={invitation} />;

  const resend = (): Promise<void> =>
    run({
      question: state === 'revoked' ? inviteBackQuestion([phone]) : undefined,
      send: (idempotencyKey) => call(api.resendInvitation, { params, idempotencyKey }),
      done: t('roster.invitation.sent'),
      texts: true,
    });
  const clearName = (): Promise<void> =>
    run({
      question: {
        title: t('roster.invitation.clearTitle'),
        message: t('roster.invitation.clearMessage', { phone }),
        confirmLabel: t('roster.invitation.clear'),
        destructive: true,
      },
      send: () => call(api.correctInvitationName, { params, body: { childName: null } }),
      done: t('common.saved'),
    });
  const revoke = (): Promise<void> =>
    run({
      question: {
        title: t('roster.invitation.revokeTitle'),
        message: t('roster.invitation.revokeMessage', { phone }),
        confirmLabel: t('roster.invitation.revoke'),
        cancelLabel: t('common.close'),
        destructive: true,
      },
      send: () => call(api.revokeInvitation, { params }),
      done: t('roster.invitation.revoked'),
    });

  return (
    <>
      <Summary invitation={invitation} />
      <ErrorCard error={error} onRetry={retry} />
      <Divider />
      <ListRow
        icon="send"
        title={t(isPending ? 'roster.invitation.resend' : 'roster.invitation.inviteAgain')}
        subtitle={isPending ? t('roster.invitation.resendHint') : null}
        disabled={busy}
        onPress={resend}
      />
      {!joinedAt && (
        <ListRow
          icon="phone"
          title={t('roster.invitation.correctNumber')}
          onPress={() => open({ view: 'correctNumber', invitationId })}
        />
      )}
      {isPending && (
        <ListRow
          icon="edit-2"
          title={t(childName ? 'roster.invitation.correctName' : 'roster.invitation.addName')}
          onPress={() => open({ view: 'correctName', invitationId })}
        />
      )}
      {isPending && role === 'parent' && !!childName && (
        <ListRow icon="unlock" title={t('roster.invitation.clearName')} disabled={busy} onPress={clearName} />
      )}
      {state !== 'revoked' && !joinedAt && (
        <ListRow
          icon="x-circle"
          tone="danger"
          title={t('roster.invitation.revoke')}
          disabled={busy}
          onPress={revoke}
        />
      )}
    </>
  );
}

export function CorrectNumberPanel({ invitation, roster, close }: Props): ReactElement {
  const [forAll, setForAll] = useState(true);
  const siblings = roster.families.filter(
    ({ id, invitations }) =>
      id !== invitation.familyId &&
      invitations.some(
        ({ phone, state, joinedAt }) => phone === invitation.phone && state !== 'revoked' && !joinedAt,
      ),
  );

  async function correct(phone: string, overrideRemoved = false): Promise<unknown> {
    const body = { phone, onlyThisChild: !forAll, overrideRemoved };
    try {
      return await call(api.correctInvitationNumber, { params: paramsOf(invitation), body });
    } catch (error) {
      if (!hasCode(error, 'number_removed')) throw error;
      return (await confirm(inviteBackQuestion([phone]))) && correct(phone, true);
    }
  }

  return (
    <OneFieldForm
      kind="phone"
      hint={t('roster.invitation.correctNumberHint')}
      initial={invitation.phone && shownPhone(invitation.phone)}
      submitLabel={t('roster.family.send')}
      onDone={close}
      actionFor={(phone) => ({
        send: () => correct(phone),
        done: t(phone === invitation.phone ? 'common.saved' : 'roster.invitation.sent'),
        texts: true,
      })}
    >
      {siblings.length > 0 && (
        <Checkbox
          label={t('roster.invitation.correctSiblings', { names: siblings.map(familyLabel).join(', ') })}
          checked={forAll}
          onChange={setForAll}
        />
      )}
    </OneFieldForm>
  );
}

export function CorrectNamePanel({ invitation, close }: Props): ReactElement {
  return (
    <OneFieldForm
      kind="name"
      label={invitation.role === 'teacher' ? t('roster.fields.teacherName') : undefined}
      hint={t('roster.invitation.nameHint')}
      initial={invitation.childName}
      submitLabel={t('common.save')}
      onDone={close}
      actionFor={(childName) => ({
        send: () => call(api.correctInvitationName, { params: paramsOf(invitation), body: { childName } }),
        done: t('common.saved'),
      })}
    />
  );
}
