import type { FamilyRequest, Role } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Banner } from '@/components';
import { t } from '@/i18n';

/** What must be read before the dose itself. */
export function DoseWarning({ request, role }: { request: FamilyRequest; role: Role }): ReactElement | null {
  const { withdrawnAt, cancelReason, awaitsConfirmation, sameDoses } = request;
  if (withdrawnAt) {
    const why = t(`requests.stopped.${cancelReason ?? 'withdrawn'}`);
    if (role === 'teacher')
      return <Banner tone="danger" icon="slash" title={t('requests.stopped.doNotGive')} message={why} />;
    if (awaitsConfirmation && !cancelReason)
      return <Banner tone="warning" icon="clock" message={t('requests.stopped.unconfirmed')} />;
    return (
      cancelReason && (
        <Banner tone="danger" icon="slash" title={t('requests.stopped.notGiven')} message={why} />
      )
    );
  }
  if (sameDoses.length === 0) return null;
  const wasGiven = sameDoses.some(({ state }) => state === 'completed');
  return (
    <Banner
      tone={wasGiven ? 'danger' : 'warning'}
      icon="copy"
      title={t(wasGiven ? 'requests.twice.given' : 'requests.twice.title')}
      message={t(`requests.twice.${role}`)}
    />
  );
}
