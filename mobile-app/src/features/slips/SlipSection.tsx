import type { Post, PostSlip } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Divider, QueryState, Stack, Text } from '@/components';
import { SlipBadge } from '@/features/posts/SlipBadge';
import { t } from '@/i18n';
import { AnswerCard } from './AnswerCard';
import { answerTo } from './answerTo';
import { useAnswers, type Answers } from './queries';
import { OptionCounts, Progress } from './Tally';

interface SlipProps {
  post: Post;
  slip: PostSlip;
}

function Summary({ post, slip, answers }: SlipProps & { answers: Answers }): ReactElement {
  return (
    <Card role="group" aria-label={t('slips.title')}>
      <Stack>
        <Progress slip={slip} answers={answers} />
        {answers.questions.map((question, place) => (
          <Stack key={place} gap="sm">
            <Divider />
            <Text variant="bodyStrong">{question.prompt}</Text>
            <OptionCounts answers={answers} place={place} />
          </Stack>
        ))}
        <Button
          variant="secondary"
          icon="list"
          accessibilityLabel={t('slips.tally.open')}
          onPress={() => router.navigate(`/posts/${post.id}/answers`)}
        />
      </Stack>
    </Card>
  );
}

function Slip({ post, slip }: SlipProps): ReactElement {
  const query = useAnswers(post.id);
  // Answers are not kept on the device, but the saved post says whether one was received.
  if (!query.data && query.isPaused)
    return (
      <Card>
        <Text variant="card">{t('slips.title')}</Text>
        <SlipBadge post={post} />
        <Text color="secondary">{t('slips.card.offline')}</Text>
      </Card>
    );
  return (
    <QueryState query={query}>
      {(answers) => {
        if (!slip.state) return <Summary post={post} slip={slip} answers={answers} />;
        return answers.children.map((child) => (
          <AnswerCard key={child.childId} post={post} slip={slip} child={answerTo(slip, answers, child)} />
        ));
      }}
    </QueryState>
  );
}

/** Under a notice: a guardian's slip for each child, or the teacher's counts. */
export function SlipSection({ post }: { post: Post }): ReactElement | null {
  return post.slip ? <Slip post={post} slip={post.slip} /> : null;
}
