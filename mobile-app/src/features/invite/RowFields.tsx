import { formatPhoneAsTyped } from '@school-family/contract';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Button, Field, Grow, IconButton, Row, Stack } from '@/components';
import { t } from '@/i18n';
import { problemText } from '@/i18n/messages';
import { space, typography } from '@/theme';
import { changeNumber, withAnotherNumber, type ChangeRow } from './draft/draft';
import type { ReviewedRow } from './draft/review';
import { NumberBadges } from './NumberBadges';
import { RowChanges } from './RowChanges';

interface RowFieldsProps {
  row: ReviewedRow;
  onChange: ChangeRow;
  /** Show what is unfinished too, not only what is wrong. */
  strict: boolean;
  nameHint?: string;
  nameRef?: Ref<TextInput>;
  submitLabel: string;
  canSubmit: boolean;
  onSubmit: () => void;
}

export function RowFields({
  row,
  onChange,
  strict,
  nameHint,
  nameRef,
  submitLabel,
  canSubmit,
  onSubmit,
}: RowFieldsProps): ReactElement {
  const firstNumber = useRef<TextInput>(null);
  const [typingIn, setTypingIn] = useState<string>();
  return (
    <Stack gap="sm">
      <Field
        ref={nameRef}
        label={t('invite.row.childName')}
        hint={nameHint}
        error={row.nameProblem && problemText(row.nameProblem)}
        value={row.childName}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => firstNumber.current?.focus()}
        onChangeText={(childName) => onChange((before) => ({ ...before, childName, unsure: false }))}
      />
      {row.numbers.map((number, i) => {
        const { key, text, problem } = number;
        const unfinished =
          text === '' || (key === typingIn && /^(?:number_too_short|no_number)$/.test(problem ?? ''));
        const label = i === 0 ? t('invite.row.phone') : t('invite.row.furtherPhone', { position: i + 1 });
        return (
          <Stack key={key} gap="xs">
            <Row gap="xxs" style={styles.number}>
              <Grow>
                <Field
                  ref={i === 0 ? firstNumber : undefined}
                  label={label}
                  error={problem && (strict || !unfinished) ? problemText(problem) : undefined}
                  value={text}
                  placeholder="010-0000-0000"
                  inputMode="tel"
                  autoComplete="off"
                  returnKeyType="done"
                  onFocus={() => setTypingIn(key)}
                  onBlur={() => setTypingIn(undefined)}
                  onSubmitEditing={onSubmit}
                  onChangeText={(typed) =>
                    onChange((before) =>
                      changeNumber(before, key, {
                        text: formatPhoneAsTyped(typed),
                        problem: undefined,
                        override: undefined,
                      }),
                    )
                  }
                />
              </Grow>
              {row.numbers.length > 1 && (
                <Stack style={styles.remove}>
                  <IconButton
                    icon="x"
                    color="muted"
                    accessibilityLabel={t('invite.row.removeNumber', { number: text || label })}
                    onPress={() =>
                      onChange((before) => ({
                        ...before,
                        numbers: before.numbers.filter((other) => other.key !== key),
                      }))
                    }
                  />
                </Stack>
              )}
            </Row>
            <Row wrap gap="xs">
              <NumberBadges number={number} />
            </Row>
          </Stack>
        );
      })}
      <RowChanges row={row} onChange={onChange} />
      <Row wrap between>
        <Button
          compact
          variant="quiet"
          icon="plus"
          label={t('invite.row.addNumber')}
          accessibilityLabel={t('invite.row.addNumberLabel')}
          onPress={() => onChange(withAnotherNumber)}
        />
        <Button
          compact
          variant="secondary"
          accessibilityLabel={submitLabel}
          disabled={!canSubmit}
          onPress={onSubmit}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  number: { alignItems: 'flex-start' },
  // Level with the field, below its label.
  remove: { marginTop: typography.label.lineHeight + space.xs + space.xxs, marginRight: -space.sm },
});
