import { limits, type Question } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Button, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { DeadlineField } from './DeadlineField';
import { QuestionEditor } from './QuestionEditor';
import { slipProblems, type SlipForm } from './slipForm';

interface SlipEditorProps {
  value: SlipForm | null;
  onChange: (value: SlipForm | null) => void;
  /** Set once sending has been tried. */
  showProblems?: boolean;
  /** The server's cause for `slip.dueAt`. */
  deadlineProblem?: string;
  disabled?: boolean;
}

export function SlipEditor({
  value,
  onChange,
  showProblems,
  deadlineProblem,
  disabled,
}: SlipEditorProps): ReactElement {
  const { questions = [], dueAt = null } = value ?? {};
  const problems = value && showProblems ? slipProblems(value) : [];
  const setQuestions = (next: Question[]): void =>
    onChange(next.length > 0 ? { questions: next, dueAt } : null);

  const starters = (['consent', 'attendance'] as const).map((kind) => {
    const options: string[] = [t(`slips.${kind}.yes`), t(`slips.${kind}.no`)];
    return { label: options.join(' / '), prompt: t(`slips.${kind}.prompt`) as string, options };
  });
  starters.push({ label: t('slips.editor.ownQuestion'), prompt: '', options: ['', ''] });

  return (
    <Stack gap="sm" role="group" aria-label={t('slips.title')}>
      <Text variant="label" color="secondary">
        {t('slips.editor.label')}
      </Text>
      {questions.map((question, place) => (
        <QuestionEditor
          key={place}
          question={question}
          number={place + 1}
          problems={problems[place]}
          disabled={disabled}
          onChange={(next) => setQuestions(questions.map((old, at) => (at === place ? next : old)))}
          onRemove={() => setQuestions(questions.filter((_, at) => at !== place))}
        />
      ))}
      {questions.length < limits.slip.questions && (
        <Row wrap>
          {starters.map(({ label, prompt, options }) => (
            <Button
              key={label}
              compact
              variant="secondary"
              icon="plus"
              accessibilityLabel={label}
              disabled={disabled}
              onPress={() => setQuestions([...questions, { prompt, type: 'one', options, required: true }])}
            />
          ))}
        </Row>
      )}
      {value && (
        <DeadlineField
          value={dueAt}
          problem={deadlineProblem}
          disabled={disabled}
          onChange={(next) => onChange({ questions, dueAt: next })}
        />
      )}
    </Stack>
  );
}
