import { limits } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Button, ErrorCard, Text } from '@/components';
import { t } from '@/i18n';
import type { Tally } from './draft/review';

interface SendBarProps {
  tally: Tally;
  /** Rows of the list that need mending; the one being typed is not among them. */
  heldBack: number;
  /** Ticked changes other than invitations. */
  corrections: number;
  sending: boolean;
  error: unknown;
  onSend: () => void;
}

export function SendBar({
  tally: { numbers, toInvite, unanswered },
  corrections,
  heldBack,
  sending,
  error,
  onSend,
}: SendBarProps): ReactElement {
  const tooMany = numbers > limits.rosterNumbers;
  // With no new number, sending still gives names to earlier invitations and links their guardians.
  const onlyUpdates = numbers > 0 && toInvite === 0;
  const note =
    (tooMany && t('invite.send.tooMany', { max: limits.rosterNumbers })) ||
    (unanswered > 0 && t('invite.send.unanswered', { count: unanswered })) ||
    (numbers > 0 && heldBack > 0 && t('invite.send.heldBack', { count: heldBack })) ||
    (onlyUpdates && t('invite.send.nothingNew'));
  const idle = t(onlyUpdates ? 'invite.send.update' : 'invite.send.nothing');
  const inviting = toInvite > 0 ? t('invite.send.action', { count: toInvite }) : idle;
  return (
    <>
      <ErrorCard error={error} />
      {!!note && (
        <Text variant="hint" color={tooMany || unanswered > 0 ? 'destructive' : 'secondary'} center>
          {note}
        </Text>
      )}
      <Button
        icon="send"
        variant={onlyUpdates && corrections === 0 ? 'secondary' : 'primary'}
        accessibilityLabel={
          corrections > 0 ? t('invite.send.apply', { count: corrections + toInvite }) : inviting
        }
        disabled={numbers === 0 || tooMany}
        busy={sending}
        onPress={onSend}
      />
    </>
  );
}
