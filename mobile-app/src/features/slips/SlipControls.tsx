import { isSlipOpen, type Post, type PostSlip } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { Button, confirm, ErrorCard, Row, Sheet, toast } from '@/components';
import { useDeadline } from '@/features/posts/useDeadline';
import { t } from '@/i18n';
import { useOnline } from '@/lib/network';
import { DeadlineField, suggestedDeadline } from './DeadlineField';
import { useUpdateSlip } from './queries';

interface SlipControlsProps {
  post: Post;
  slip: PostSlip;
}

const isAhead = (dueAt: string | null): boolean => isSlipOpen({ closed: false, dueAt }, new Date());

/** Saving also opens a slip that was closed. */
function DeadlineSheet({
  post,
  slip,
  title,
  onClose,
}: SlipControlsProps & { title: string; onClose: () => void }): ReactElement {
  const update = useUpdateSlip(post);
  const [dueAt, setDueAt] = useState(() => (isAhead(slip.dueAt) ? slip.dueAt : suggestedDeadline()));
  const save = (): void => update.mutate({ dueAt, closed: false }, { onSuccess: onClose });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          accessibilityLabel={t('common.save')}
          busy={update.isPending}
          disabled={!isAhead(dueAt)}
          onPress={save}
        />
      }
    >
      <DeadlineField value={dueAt} onChange={setDueAt} />
      <ErrorCard error={update.error} />
    </Sheet>
  );
}

export function SlipControls({ post, slip }: SlipControlsProps): ReactElement {
  const offline = !useOnline();
  const { isOpen } = useDeadline(slip);
  const closing = useUpdateSlip(post);
  const [isMoving, setIsMoving] = useState(false);
  const moveLabel = t(isOpen ? 'slips.deadline.move' : 'slips.deadline.reopen');

  async function askToClose(): Promise<void> {
    const agreed = await confirm({
      icon: 'lock',
      title: t('slips.close.title'),
      message: t('slips.close.message'),
      confirmLabel: t('slips.close.confirm'),
    });
    if (agreed) closing.mutate({ closed: true }, { onError: (error) => toast.error(error) });
  }

  const look = { compact: true, grow: true, variant: 'secondary', disabled: offline } as const;
  return (
    <Row>
      <Button {...look} accessibilityLabel={moveLabel} onPress={() => setIsMoving(true)} />
      {isOpen && (
        <Button
          {...look}
          accessibilityLabel={t('slips.close.action')}
          busy={closing.isPending}
          onPress={askToClose}
        />
      )}
      {isMoving && (
        <DeadlineSheet post={post} slip={slip} title={moveLabel} onClose={() => setIsMoving(false)} />
      )}
    </Row>
  );
}
