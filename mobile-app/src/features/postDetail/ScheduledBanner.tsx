import { api } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { Banner, confirm, toast } from '@/components';
import { storePost } from '@/features/posts/cache';
import { useCanEdit, type PostInClass } from '@/features/posts/PostGate';
import { useWhichClasses } from '@/features/posts/useWhichClasses';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { useOnline } from '@/lib/network';

const OVERDUE_MINUTES = 5;

export function ScheduledBanner({
  publishAt,
  ...subject
}: PostInClass & { publishAt: string }): ReactElement {
  const { post } = subject;
  const online = useOnline();
  const whichClasses = useWhichClasses(post);
  const sending = useMutation({
    async mutationFn() {
      const act = { title: t('posts.scheduled.sendNowTitle'), confirmLabel: t('common.send') };
      const reach = await whichClasses.ask(act, confirm);
      if (!reach) return;
      const body = { publishAt: null, allClasses: reach.allClasses };
      storePost(await call(api.editPost, { params: { id: post.id }, body }));
      toast.success(t('posts.compose.sent'));
    },
    onError: (error) => toast.error(error),
  });

  const canSend = useCanEdit(subject) && online && !sending.isPending;
  // The server holds a post back if its class was archived, or its author has left.
  const isHeldBack = online && differenceInMinutes(new Date(), publishAt) > OVERDUE_MINUTES;
  return (
    <>
      <Banner
        tone="warning"
        icon="clock"
        message={t(isHeldBack ? 'posts.scheduled.heldBack' : 'posts.scheduled.onlyTeachers')}
        action={
          canSend ? { label: t('posts.scheduled.sendNow'), onPress: () => sending.mutate() } : undefined
        }
      />
      {whichClasses.sheet}
    </>
  );
}
