import type { ReminderPlan } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, confirm, ErrorCard, Text, toast } from '@/components';
import { childNames } from '@/features/posts/childNames';
import { t } from '@/i18n';
import { formatTime, formatWait } from '@/i18n/dates';
import { useOnline } from '@/lib/network';
import { useCountdown } from '@/lib/useCountdown';
import { useFormatWhen } from '@/lib/useFormatWhen';
import { sendReminder, useReminderPlan } from './queries';

const NAMES_SHOWN = 8;

function namesOf(children: ReminderPlan['children']): string {
  return childNames(
    children.map(({ name }) => name),
    NAMES_SHOWN,
  );
}

/** Who will be texted and when, and who gets only a push. */
function describe({ children, textsHeldUntil }: ReminderPlan): string {
  const [texted, pushed] = [true, false].map((isTexted) =>
    namesOf(children.filter((child) => child.texted === isTexted)),
  );
  const texts = textsHeldUntil
    ? t('reads.remind.textedLater', { names: texted, time: formatTime(textsHeldUntil) })
    : t('reads.remind.textedNow', { names: texted });
  return [texted && texts, pushed && t('reads.remind.pushedOnly', { names: pushed })]
    .filter(Boolean)
    .join('\n\n');
}

/** Shows nothing while there is nobody to remind. */
export function RemindButton({ postId }: { postId: string }): ReactElement | null {
  const formatWhen = useFormatWhen();
  const online = useOnline();
  const { data: plan, dataUpdatedAt, error, refetch } = useReminderPlan(postId);
  const wait = useCountdown(plan?.waitSec ? dataUpdatedAt + plan.waitSec * 1000 : 0);
  const reminding = useMutation({
    async mutationFn() {
      // The night may have begun since the screen was opened.
      const { data: latest } = await refetch({ throwOnError: true });
      if (!latest?.familyCount || latest.waitSec > 0) return;
      const agreed = await confirm({
        icon: 'bell',
        title: t('reads.remind.title', { count: latest.familyCount }),
        message: describe(latest),
        confirmLabel: t('reads.remind.confirm'),
      });
      if (agreed)
        toast.success(t('reads.remind.sent', { count: (await sendReminder(postId)).remindedCount }));
    },
  });
  if (!plan) return online ? <ErrorCard inBackground error={error} onRetry={refetch} /> : null;
  if (plan.familyCount === 0) return null;

  const notes = [
    plan.remindedAt && t('reads.remind.last', { time: formatWhen(plan.remindedAt) }),
    wait > 0 && t('reads.remind.wait', { wait: formatWait(wait) }),
  ].filter(Boolean);
  return (
    <>
      {wait === 0 && <ErrorCard error={reminding.error} />}
      {plan.textsAreDelayed && (
        <Text variant="hint" tone="warning" center>
          {t('reads.remind.delayed')}
        </Text>
      )}
      {notes.length > 0 && (
        <Text variant="hint" color="muted" center>
          {notes.join(' · ')}
        </Text>
      )}
      <Button
        icon="bell"
        accessibilityLabel={t(plan.hasOpenSlip ? 'reads.remind.unanswered' : 'reads.remind.unread')}
        busy={reminding.isPending}
        disabled={!online || wait > 0}
        onPress={reminding.mutate}
      />
    </>
  );
}
