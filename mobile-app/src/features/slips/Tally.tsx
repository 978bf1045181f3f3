import type { ChildAnswer, PostSlip } from '@school-family/contract';
import type { ReactElement, ReactNode } from 'react';
import { Badge, Grow, ProgressBar, Row, Stack, Text } from '@/components';
import { useDeadline } from '@/features/posts/useDeadline';
import { t } from '@/i18n';
import type { Answers } from './queries';

export function Progress({ slip, answers }: { slip: PostSlip; answers: Answers }): ReactElement {
  const deadline = useDeadline(slip);
  const childCount = answers.children.length;
  const answeredCount = answers.children.filter(({ values }) => values).length;
  const disputed = answers.children.filter((child) => child.disputed).length;
  const label = t('slips.answeredCount', { answeredCount, childCount });
  return (
    <Stack gap="sm">
      <Text variant="headline" color="navy" aria-level={2}>
        {label}
      </Text>
      <ProgressBar value={answeredCount / childCount} label={label} />
      <Row wrap gap="xs">
        <Badge
          icon="clock"
          tone={deadline.isOpen ? 'info' : 'neutral'}
          label={deadline.label ?? t('slips.deadline.none')}
        />
        {disputed > 0 && (
          <Badge tone="danger" icon="alert-circle" label={t('slips.disputedCount', { number: disputed })} />
        )}
      </Row>
    </Stack>
  );
}

interface OptionCountsProps {
  answers: Answers;
  /** The question's place on the slip. */
  place: number;
  /** Drawn under each option's bar. */
  renderChoosers?: (children: ChildAnswer[]) => ReactNode;
}

export function OptionCounts({ answers, place, renderChoosers }: OptionCountsProps): ReactNode {
  return answers.questions[place]?.options.map((option, index) => {
    const choosers = answers.children.filter(({ values }) => {
      const value = values?.[place];
      return Array.isArray(value) && value.includes(index);
    });
    return (
      <Stack key={option} gap="xs" role="group" aria-label={option}>
        <Row>
          <Grow>
            <Text>{option}</Text>
          </Grow>
          <Text variant="bodyStrong">{t('slips.tally.children', { count: choosers.length })}</Text>
        </Row>
        <ProgressBar value={choosers.length / answers.children.length} label={option} />
        {choosers.length > 0 && renderChoosers?.(choosers)}
      </Stack>
    );
  });
}
