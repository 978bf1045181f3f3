import { limits, questionType, type Question } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Checkbox, Choice, Field, FieldError, Grow, IconButton, Row, Text } from '@/components';
import { t } from '@/i18n';
import { problemText } from '@/i18n/messages';
import type { QuestionProblems } from './slipForm';

interface QuestionEditorProps {
  question: Question;
  /** Counts from 1. */
  number: number;
  problems?: QuestionProblems;
  disabled?: boolean;
  onChange: (question: Question) => void;
  onRemove: () => void;
}

function OptionFields({ question, problems, disabled, onChange }: QuestionEditorProps): ReactElement {
  const { options } = question;
  const setOptions = (next: string[]): void => onChange({ ...question, options: next });
  const problem = problems?.options === 'required' ? 'no_options' : problems?.options;
  return (
    <>
      {options.map((option, place) => (
        <Row key={place} gap="xs" style={styles.option}>
          <Grow>
            <Field
              label={t('slips.editor.option', { number: place + 1 })}
              value={option}
              editable={!disabled}
              onChangeText={(text) => setOptions(options.map((old, at) => (at === place ? text : old)))}
            />
          </Grow>
          <IconButton
            icon="x"
            color="muted"
            accessibilityLabel={t('slips.editor.removeOption', { number: place + 1 })}
            disabled={disabled || options.length === 1}
            onPress={() => setOptions(options.filter((_, at) => at !== place))}
          />
        </Row>
      ))}
      <FieldError message={problem && problemText(problem)} />
      {options.length < limits.slip.options && (
        <Button
          compact
          variant="quiet"
          icon="plus"
          accessibilityLabel={t('slips.editor.addOption')}
          disabled={disabled}
          onPress={() => setOptions([...options, ''])}
        />
      )}
    </>
  );
}

/** A question that came ready-made is folded to two lines, until it is opened or found at fault. */
export function QuestionEditor(props: QuestionEditorProps): ReactElement {
  const { question, number, problems, disabled, onChange, onRemove } = props;
  const { prompt, type, options, required } = question;
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && (prompt === '' || problems)) setIsOpen(true);
  const name = t('slips.editor.question', { number });
  return (
    <Card role="group" aria-label={name}>
      <Row gap="xxs">
        <Grow>
          <Text variant="bodyStrong">{isOpen ? name : `${number}. ${prompt}`}</Text>
          {!isOpen && (
            <Text variant="hint" color="muted">
              {type === 'text' ? t('slips.types.text') : options.join(' / ')}
            </Text>
          )}
        </Grow>
        {!isOpen && (
          <IconButton
            icon="edit-2"
            color="secondary"
            accessibilityLabel={t('slips.editor.editQuestion', { number })}
            onPress={() => setIsOpen(true)}
          />
        )}
        <IconButton
          icon="trash-2"
          color="secondary"
          accessibilityLabel={t('slips.editor.removeQuestion', { number })}
          disabled={disabled}
          onPress={onRemove}
        />
      </Row>
      {isOpen && (
        <>
          <Field
            label={t('slips.editor.prompt')}
            value={prompt}
            editable={!disabled}
            error={problems?.prompt && problemText(problems.prompt)}
            onChangeText={(text) => onChange({ ...question, prompt: text })}
          />
          <Choice
            label={t('slips.editor.type')}
            options={questionType.options.map((value) => ({ value, label: t(`slips.types.${value}`) }))}
            value={type}
            disabled={disabled}
            onChange={(next) =>
              onChange({ ...question, type: next, options: options.length ? options : ['', ''] })
            }
          />
          {type !== 'text' && <OptionFields {...props} />}
          <Checkbox
            label={t('slips.editor.required')}
            checked={required}
            disabled={disabled}
            onChange={(on) => onChange({ ...question, required: on })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ option: { alignItems: 'flex-end' } });
