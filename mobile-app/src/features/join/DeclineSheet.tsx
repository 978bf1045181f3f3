import { api } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { Button, Checkbox, ErrorCard, Sheet, Text } from '@/components';
import { ReportButton } from '@/features/moderation/ReportButton';
import { useAction } from '@/features/roster/useAction';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import type { Offer } from './offers';

export function DeclineSheet({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactElement {
  const [{ className, teacherName, invitedBy }] = offer;
  const [block, setBlock] = useState(false);
  const { run, busy, error } = useAction(onClose);

  async function declineAll(): Promise<void> {
    for (const invitation of offer) {
      const body = { block: block && invitation.invitedBy === invitedBy };
      await call(api.declineInvitation, { params: { id: invitation.id }, body });
    }
  }

  const decline = (): Promise<void> => run({ send: declineAll, done: t('roster.join.declined') });

  return (
    <Sheet visible title={t('roster.join.declineClass', { className })} onClose={onClose}>
      <Text color="secondary">{t('roster.join.declineMessage')}</Text>
      {!!invitedBy && (
        <Checkbox
          label={t('roster.join.block', { name: teacherName ?? t('common.teacher') })}
          hint={t('roster.join.blockHint')}
          checked={block}
          onChange={setBlock}
        />
      )}
      <ReportButton classId={offer[0].classId} />
      <ErrorCard error={error} onRetry={decline} />
      <Button variant="danger" accessibilityLabel={t('roster.join.decline')} busy={busy} onPress={decline} />
    </Sheet>
  );
}
