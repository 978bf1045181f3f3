import { api } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Banner, Button, Sheet, Text, toast } from '@/components';
import { membersChanged, useClasses, useIsFetchingClasses } from '@/features/classes/queries';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { hasCode, isRetryable } from '@/lib/apiError';
import { newKey } from '@/lib/idempotency';
import { AnswerForm, type Answer } from './AnswerForm';
import { offersIn, type Offer } from './offers';
import { usePendingInvitations } from './queries';

interface Attempt {
  id: string;
  body: Answer;
  key: string;
}

/** Asks for one child after another, until the class has no invitation left for this number. */
export function JoinSheet({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactElement {
  const [{ classId, className, institutionName, teacherName }] = offer;
  const pending = usePendingInvitations();
  const [joinedNames, setJoinedNames] = useState<string[]>([]);
  const [answered, setAnswered] = useState(0);

  function enterClass(): void {
    onClose();
    router.replace(`/classes/${classId}`);
    toast.success(t('roster.join.joined', { className }));
  }

  const joining = useMutation({
    mutationFn: ({ id, body, key }: Attempt) =>
      call(api.joinInvitation, { params: { id }, body, idempotencyKey: key }),
    async onSuccess({ children }) {
      membersChanged();
      // Only the server knows which sibling's invitation the name has joined.
      const left = await call(api.listPendingInvitations).catch(() => []);
      if (!left.some((invitation) => invitation.classId === classId)) return enterClass();
      setJoinedNames(children.map(({ name }) => name));
      setAnswered((count) => count + 1);
    },
    onError: () => void pending.refetch(),
  });

  const live = offersIn(pending.data ?? []).find(([first]) => first.classId === classId);
  const [invitation] = live ?? offer;
  const gotNoAnswer = joining.isError && isRetryable(joining.error);

  function answer(body: Answer): void {
    const last = joining.variables;
    // If only the reply was lost, the same key brings it back; a new one would count a miss twice.
    const isRetry = last && gotNoAnswer && JSON.stringify(last.body) === JSON.stringify(body);
    joining.mutate(isRetry ? last : { id: invitation.id, body, key: newKey() });
  }

  // A teacher can accept a refused answer while the sheet is open.
  const classes = useClasses();
  const isAccepted =
    !live && hasCode(joining.error, 'wrong_name') && !!classes.data?.some(({ id }) => id === classId);
  const onAccepted = useEffectEvent(enterClass);
  useEffect(() => {
    if (isAccepted) onAccepted();
  }, [isAccepted]);

  const mayYetBeAccepted = useIsFetchingClasses();
  const hasEnded = !live && !joining.isPending && !gotNoAnswer && !mayYetBeAccepted;
  const from = [institutionName, teacherName && t('roster.join.from', { name: teacherName })].filter(Boolean);
  const whyEnded = hasCode(joining.error, 'removed_from_class') ? 'removed_from_class' : 'invitation_ended';
  return (
    <Sheet visible title={className} onClose={onClose}>
      {from.length > 0 && <Text color="secondary">{from.join(' · ')}</Text>}
      {hasEnded ? (
        <Banner tone="warning" icon="slash" message={t(`roster.errors.${whyEnded}`)} />
      ) : (
        <>
          {answered > 0 && (
            <Banner
              tone="success"
              icon="check"
              message={t('roster.join.next', { names: joinedNames.join(', ') })}
            />
          )}
          {offer.length > 1 && answered === 0 && (
            <Text color="secondary">{t('roster.join.siblings', { total: offer.length })}</Text>
          )}
          <AnswerForm
            key={answered}
            invitation={invitation}
            busy={joining.isPending}
            error={joining.error}
            onAnswer={answer}
          />
        </>
      )}
      {answered > 0 && (
        <Button variant="secondary" accessibilityLabel={t('roster.join.later')} onPress={enterClass} />
      )}
    </Sheet>
  );
}
