import { api, nextRequestState, type FamilyRequest, type Role } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorCard, toast } from '@/components';
import { formatDate } from '@/i18n/dates';
import { call } from '@/lib/api';
import { isRetryable } from '@/lib/apiError';
import { useMe } from '@/lib/session';
import { refreshRequest } from './queries';

type Step = 'acknowledged' | 'completed' | 'withdrawn';

/** The one step that the viewer may take next, if any. */
export function RequestActions({
  request,
  role,
}: {
  request: FamilyRequest;
  role: Role;
}): ReactElement | null {
  const { t } = useTranslation();
  const isMine = useMe().id === request.parentId;
  const params = { id: request.id };
  const { mutate, isPending, error, variables } = useMutation({
    async mutationFn(step: Step) {
      if (step === 'withdrawn') await call(api.withdrawRequest, { params });
      else await call(api.moveRequest, { params, body: { state: step } });
    },
    onSuccess: () => refreshRequest(request),
    onError(refusal) {
      if (isRetryable(refusal)) return;
      // Someone else got there first, and the refreshed card may have no button left to show this beside.
      toast.error(refusal);
      void refreshRequest(request);
    },
  });

  const next = nextRequestState[request.state];
  if (!next || request.withdrawnAt || (role === 'parent' && !isMine)) return null;
  const step = role === 'teacher' ? next : 'withdrawn';
  const labels = {
    acknowledged: t('requests.acknowledge'),
    completed: t('requests.complete'),
    withdrawn: t('requests.withdraw'),
  };

  function isSure(): Promise<boolean> {
    const confirmLabel = labels[step];
    if (step === 'withdrawn') {
      const [title, message] = [t('requests.withdrawTitle'), t('requests.withdrawMessage')];
      return confirm({ title, message, confirmLabel, destructive: true, icon: 'rotate-ccw' });
    }
    const title = t('requests.completeTitle', { child: request.childName });
    const message = t('requests.completeMessage', { date: formatDate(request.date) });
    return confirm({
      title,
      message: request.type === 'medication' ? message : undefined,
      confirmLabel,
      icon: 'check',
    });
  }

  return (
    <>
      {isRetryable(error) && variables === step && <ErrorCard error={error} onRetry={() => mutate(step)} />}
      <Button
        compact
        variant={step === 'acknowledged' ? 'primary' : 'secondary'}
        accessibilityLabel={labels[step]}
        busy={isPending}
        onPress={async () => (step === 'acknowledged' || (await isSure())) && mutate(step)}
      />
    </>
  );
}
