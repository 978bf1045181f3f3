import type { Post, PostSlip } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Badge, Row, Text } from '@/components';
import { t } from '@/i18n';
import { useDeadline } from './useDeadline';

function SlipState({ slip }: { slip: PostSlip }): ReactElement {
  const { isOpen, label } = useDeadline(slip);
  const { state, answeredCount, childCount, disputedCount } = slip;
  const isDone = state ? state === 'answered' : !!childCount && answeredCount === childCount;
  const waitingTone = state === 'disputed' ? 'danger' : isOpen ? 'warning' : 'neutral';
  const shownState = state === 'unanswered' && !isOpen ? 'missed' : state;
  return (
    <Row wrap>
      <Badge
        tone={isDone ? 'success' : waitingTone}
        icon={isDone ? 'check' : 'edit-3'}
        label={
          shownState
            ? t(`slips.states.${shownState}`)
            : t('slips.answeredCount', { answeredCount, childCount })
        }
      />
      {!!disputedCount && <Badge tone="danger" label={t('slips.disputedCount', { number: disputedCount })} />}
      {!!label && !isDone && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
    </Row>
  );
}

/** Where a notice's slip stands: for a parent their own answer, for a teacher the count. */
export function SlipBadge({ post }: { post: Post }): ReactElement | null {
  return post.slip ? <SlipState slip={post.slip} /> : null;
}
