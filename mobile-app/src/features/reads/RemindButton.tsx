import { api } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorCard, Text, toast } from '@/components';
import { formatWhen } from '@/i18n/dates';
import { call } from '@/lib/api';
import { useOnline } from '@/lib/network';
import { postKey, queryClient } from '@/lib/queries';

interface RemindButtonProps {
  postId: string;
  unreadCount: number;
  remindedAt: string | null;
}

export function RemindButton({ postId, unreadCount, remindedAt }: RemindButtonProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const reminder = useMutation({
    mutationFn: () => call(api.remindUnread, { params: { id: postId } }),
    onSuccess: () => toast.success(t('posts.reads.reminded')),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: postKey(postId, 'reads') }),
  });

  async function askToRemind(): Promise<void> {
    const agreed = await confirm({
      icon: 'bell',
      title: t('posts.reads.remindTitle', { count: unreadCount }),
      message: t('posts.reads.remindMessage'),
      confirmLabel: t('posts.reads.remindConfirm'),
    });
    if (agreed) reminder.mutate();
  }

  return (
    <>
      <ErrorCard error={reminder.error} onRetry={reminder.mutate} />
      {!!remindedAt && (
        <Text variant="hint" color="muted" center>
          {t('posts.reads.remindedAt', { time: formatWhen(remindedAt) })}
        </Text>
      )}
      <Button
        icon="bell"
        accessibilityLabel={t('posts.reads.remind')}
        busy={reminder.isPending}
        disabled={!online}
        onPress={askToRemind}
      />
    </>
  );
}
