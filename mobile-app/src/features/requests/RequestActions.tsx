import {
  api,
  countCodePoints,
  requestLimits,
  seoulDate,
  type FamilyRequest,
  type SchoolClass,
} from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Button, confirm, ErrorCard, Field, toast } from '@/components';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { problemText } from '@/i18n/messages';
import { call } from '@/lib/api';
import { isRetryable } from '@/lib/apiError';
import { useMe } from '@/lib/session';
import { createStore, useStore } from '@/lib/store';
import { useNow } from '@/lib/useNow';
import { onWipe } from '@/lib/wipe';
import { doseSummary } from './dosing';
import { refreshRequest } from './queries';

export interface ActionProps {
  request: FamilyRequest;
  schoolClass: SchoolClass;
  /** The card has only just come to this place in its list, so it takes no taps yet. */
  isMoving?: boolean;
}

// By request, and outside the card, which the list unmounts when it scrolls out of view.
const typedReplies = createStore<Record<string, string>>({});
onWipe(() => typedReplies.set({}));

interface StepProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'disabled'> {
  request: FamilyRequest;
  label: string;
  question?: Omit<Parameters<typeof confirm>[0], 'confirmLabel'>;
  take: (params: { id: string }) => Promise<unknown>;
}

function Step({ request, label, question, take, ...look }: StepProps): ReactElement {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => take({ id: request.id }),
    onSuccess: () => refreshRequest(request),
    onError(refusal) {
      if (isRetryable(refusal)) return;
      // Someone else got there first, and the refreshed card may have no button left to show this beside.
      toast.error(refusal);
      void refreshRequest(request);
    },
  });
  async function press(): Promise<void> {
    if (!question || (await confirm({ ...question, confirmLabel: label }))) mutate();
  }
  return (
    <>
      {isRetryable(error) && <ErrorCard error={error} onRetry={mutate} />}
      <Button
        compact
        variant="secondary"
        {...look}
        accessibilityLabel={label}
        busy={isPending}
        onPress={press}
      />
    </>
  );
}

function Acknowledge({ request, isMoving }: ActionProps): ReactElement {
  const reply = useStore(typedReplies)[request.id] ?? '';
  const setReply = (text: string): void => typedReplies.set({ ...typedReplies.get(), [request.id]: text });
  const isTooLong = countCodePoints(reply) > requestLimits.reply;
  return (
    <>
      {request.type === 'home' && (
        <Field
          label={t('requests.reply.label')}
          placeholder={t('requests.reply.example')}
          autoComplete="off"
          value={reply}
          onChangeText={setReply}
          error={isTooLong ? problemText(`too_long:${requestLimits.reply}`) : null}
        />
      )}
      <Step
        request={request}
        variant="primary"
        label={t(reply.trim() ? 'requests.reply.send' : 'requests.acknowledge')}
        disabled={isMoving || isTooLong}
        take={async (params) => {
          await call(api.moveRequest, { params, body: { state: 'acknowledged', reply } });
          setReply('');
        }}
      />
    </>
  );
}

export function TeacherActions(props: ActionProps): ReactElement | null {
  const { request, isMoving } = props;
  const isTyping = !!useStore(typedReplies)[request.id];
  const isForLaterDay = request.date > seoulDate(useNow()) && request.type === 'medication';
  if (request.awaitsConfirmation)
    return (
      <Step
        key="confirm"
        request={request}
        variant="danger"
        label={t('requests.stopped.confirm')}
        disabled={isMoving}
        take={(params) => call(api.confirmWithdrawal, { params })}
      />
    );
  if (request.withdrawnAt || request.state === 'completed') return null;
  if (request.state === 'sent' || isTyping) return <Acknowledge {...props} />;
  const date = formatDate(request.date);
  return (
    <Step
      key="complete"
      request={request}
      label={isForLaterDay ? t('requests.completeLater', { date }) : t('requests.complete')}
      disabled={isMoving || isForLaterDay}
      question={{
        icon: 'check',
        title: t('requests.completeTitle', { child: request.childName }),
        message:
          request.type === 'medication'
            ? `${doseSummary(request)}\n${t('requests.completeMessage', { date })}`
            : undefined,
      }}
      take={(params) => call(api.moveRequest, { params, body: { state: 'completed' } })}
    />
  );
}

export function ParentActions({ request, schoolClass, isMoving }: ActionProps): ReactElement {
  const isOpen = !request.withdrawnAt && request.state !== 'completed';
  const isMine = useMe().id === request.parentId;
  const canRepeat =
    !!request.medicineName && (!isOpen || request.group === 'earlier') && !schoolClass.archived;
  return (
    <>
      {canRepeat && (
        <Button
          compact
          variant="secondary"
          icon="repeat"
          accessibilityLabel={t('requests.repeat.action')}
          onPress={() => router.navigate(`/classes/${schoolClass.id}/request-new?repeat=${request.id}`)}
        />
      )}
      {isOpen && isMine && (
        <Step
          request={request}
          label={t('requests.withdraw')}
          disabled={isMoving}
          question={{
            icon: 'rotate-ccw',
            title: t('requests.withdrawTitle'),
            message: t('requests.withdrawMessage'),
            destructive: true,
          }}
          take={(params) => call(api.withdrawRequest, { params })}
        />
      )}
    </>
  );
}
