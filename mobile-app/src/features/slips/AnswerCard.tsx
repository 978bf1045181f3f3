import type { ChildAnswer, Post, PostSlip } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Banner, Button, Card, ErrorCard, Grow, Row, Text, useDiscardGuard } from '@/components';
import { useDeadline } from '@/features/posts/useDeadline';
import { t } from '@/i18n';
import { useOnline } from '@/lib/network';
import { space } from '@/theme';
import { GivenAnswers } from './GivenAnswers';
import { useSendAnswer } from './queries';
import { useAnswerForm } from './useAnswerForm';

interface AnswerCardProps {
  post: Post;
  slip: PostSlip;
  child: ChildAnswer;
}

/** A guardian's slip for one child: the questions, or what was received. */
export function AnswerCard({ post, slip, child }: AnswerCardProps): ReactElement {
  const online = useOnline();
  const deadline = useDeadline(slip);
  const sending = useSendAnswer(post, child.childId);
  const earlier = child.given.find(({ own }) => own)?.values ?? child.values;
  const form = useAnswerForm(slip.questions, earlier, sending.isPending || !deadline.isOpen);
  const [isChanging, setIsChanging] = useState(false);
  const isAnswered = child.given.length > 0;
  // What was entered stays when the other guardian answers first, and typed text even when the slip closes.
  const showsForm = form.hasUnsentText || (deadline.isOpen && (isChanging || form.isChanged || !isAnswered));
  useDiscardGuard(form.hasUnsentText && deadline.isOpen);

  function closeForm(): void {
    form.reset();
    setIsChanging(false);
  }

  function send(): void {
    const values = form.check();
    if (values) sending.mutate(values, { onSuccess: closeForm });
  }

  const title = t('slips.card.title', { name: child.name });
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row>
        <Grow>
          <Text variant="section">{title}</Text>
          {!!deadline.label && (
            <Text variant="label" tone={deadline.isOpen && !isAnswered ? 'warning' : 'neutral'}>
              {deadline.label}
            </Text>
          )}
        </Grow>
        {child.values && !showsForm && (
          <Badge tone="success" icon="check" label={t('slips.states.answered')} />
        )}
      </Row>
      {child.disputed && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('slips.states.disputed')}
          message={t(deadline.isOpen ? 'slips.card.disputed' : 'slips.card.tellTeacher')}
        />
      )}
      {!isAnswered && !deadline.isOpen && (
        <Banner tone="neutral" title={t('slips.card.missed')} message={t('slips.card.tellTeacher')} />
      )}
      {(!showsForm || child.disputed) && <GivenAnswers child={child} questions={slip.questions} />}
      {showsForm && form.fields}
      {showsForm && <ErrorCard error={sending.error} />}
      {showsForm && deadline.isOpen && (
        <Row>
          {isAnswered && (
            <Button variant="secondary" accessibilityLabel={t('common.cancel')} onPress={closeForm} />
          )}
          <Button
            grow
            accessibilityLabel={t('slips.card.send')}
            busy={sending.isPending}
            disabled={!online}
            onPress={send}
          />
        </Row>
      )}
      {!showsForm && deadline.isOpen && (
        <Button
          compact
          variant="secondary"
          accessibilityLabel={t('slips.card.change')}
          onPress={() => setIsChanging(true)}
        />
      )}
      {showsForm && (
        <Text variant="hint" color="muted" center>
          {t(online ? 'slips.card.private' : 'slips.card.offline')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
