import type { AnswerValue, Question } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Chip, Field, FieldError, Stack, Text, type IconName } from '@/components';
import { t } from '@/i18n';
import { problemText } from '@/i18n/messages';

interface QuestionFieldProps {
  question: Question;
  value: AnswerValue;
  problem?: string;
  disabled: boolean;
  onChange: (value: AnswerValue) => void;
}

function markOf(isSingle: boolean, selected: boolean): IconName {
  if (isSingle) return selected ? 'check-circle' : 'circle';
  return selected ? 'check-square' : 'square';
}

export function QuestionField({
  question,
  value,
  problem,
  disabled,
  onChange,
}: QuestionFieldProps): ReactElement {
  const { prompt, type, options, required } = question;
  const isSingle = type === 'one';
  const hints = [type === 'many' && t('slips.form.several'), !required && t('slips.form.optional')].filter(
    Boolean,
  );

  function toggle(chosen: number[], index: number): void {
    if (!chosen.includes(index)) onChange(isSingle ? [index] : [...chosen, index].sort((a, b) => a - b));
    else if (!isSingle || !required) onChange(chosen.filter((other) => other !== index));
  }

  return (
    <Stack gap="sm" role={isSingle ? 'radiogroup' : 'group'} aria-label={prompt}>
      <Stack gap="xxs">
        <Text variant="card">{prompt}</Text>
        {hints.length > 0 && (
          <Text variant="hint" color="muted">
            {hints.join(' · ')}
          </Text>
        )}
      </Stack>
      {typeof value === 'string' ? (
        <Field
          multiline
          label={t('slips.form.answer')}
          accessibilityLabel={prompt}
          value={value}
          editable={!disabled}
          error={problem && problemText(problem)}
          onChangeText={onChange}
        />
      ) : (
        <>
          {options.map((option, index) => (
            <Chip
              key={option}
              role={isSingle ? 'radio' : 'checkbox'}
              label={option}
              icon={markOf(isSingle, value.includes(index))}
              selected={value.includes(index)}
              disabled={disabled}
              onPress={() => toggle(value, index)}
            />
          ))}
          <FieldError message={problem && t('slips.form.choose')} />
        </>
      )}
    </Stack>
  );
}
