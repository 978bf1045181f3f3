import { valueText, type ChildAnswer, type GivenAnswer, type Question } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Card, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';

function Byline({ answeredBy, answeredAt, byTeacher }: GivenAnswer): ReactElement {
  const words = { name: answeredBy ?? t('common.teacher'), time: formatDateTime(answeredAt) };
  return (
    <Text variant="hint" color="secondary">
      {t(byTeacher ? 'slips.given.recorded' : 'slips.given.sent', words)}
    </Text>
  );
}

/** What each person answered for a child, and when. */
export function GivenAnswers({
  child,
  questions,
}: {
  child: ChildAnswer;
  questions: Question[];
}): ReactElement[] {
  return child.given.map((answer, index) => (
    <Card key={index} tone={child.disputed ? 'neutral' : 'success'}>
      {questions.map((question, place) => {
        const text = valueText(question, answer.values[place]);
        return (
          text !== '' && (
            <Stack key={place} gap="xxs">
              <Text color="secondary">{question.prompt}</Text>
              <Text variant={question.type === 'text' ? 'post' : 'card'} selectable>
                {text}
              </Text>
            </Stack>
          )
        );
      })}
      <Byline {...answer} />
    </Card>
  ));
}
