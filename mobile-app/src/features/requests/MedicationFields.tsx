import { readTimeOfDay, requestLimits } from '@school-family/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Choice, Field, FieldError, Grow, IconButton, Row, Stack, Text } from '@/components';
import { FormField } from '@/components/FormField';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { problemText } from '@/i18n/messages';
import { space } from '@/theme';
import { dosingDays, dosingTimeLabel, nearDayName } from './dosing';
import type { RequestForm } from './draft';

/** Keeps a browser from saving what is typed, and a keyboard from "correcting" a medicine's name. */
export const privateText = { autoComplete: 'off', autoCorrect: false } as const;

const USUAL_TIMES = ['beforeLunch', 'afterLunch', 'beforeNap', 'afterSnack', 'asNeeded'] as const;

/** A chip fills the first empty time field with its words, or takes them out again. */
function UsualTimes({
  times,
  onChange,
}: {
  times: string[];
  onChange: (times: string[]) => void;
}): ReactElement {
  function toggle(words: string): void {
    const others = times.filter((time) => time.trim() && time !== words);
    const next = times.includes(words) ? others : [...others, words];
    onChange(next.length > 0 ? next : ['']);
  }
  return (
    <Stack gap="xs">
      <Text variant="label" color="secondary">
        {t('requests.form.usualTimes')}
      </Text>
      <Row wrap>
        {USUAL_TIMES.map((key) => t(`requests.usualTime.${key}`)).map((words) => (
          <Chip key={words} label={words} selected={times.includes(words)} onPress={() => toggle(words)} />
        ))}
      </Row>
    </Stack>
  );
}

function DosingTimes({ control }: Pick<RequestForm, 'control'>): ReactElement {
  const { field, formState } = useController({ control, name: 'times' });
  const { ref, value: times, onChange } = field;
  const errors = formState.errors.times;
  return (
    <Stack gap="sm">
      <UsualTimes times={times} onChange={onChange} />
      {times.map((typed, index) => {
        const number = index + 1;
        const reading = readTimeOfDay(typed);
        const cause = (errors?.[index] ?? (index === 0 ? (errors?.root ?? errors) : undefined))?.message;
        return (
          <Row key={index} gap="xs" style={styles.time}>
            <Grow>
              <Field
                {...privateText}
                ref={index === 0 ? ref : undefined}
                icon="clock"
                label={t('requests.field.time', { number })}
                placeholder={t('requests.form.timeExample')}
                autoCapitalize="none"
                value={typed}
                onChangeText={(text) => onChange(times.map((other, at) => (at === index ? text : other)))}
                hint={'time' in reading ? dosingTimeLabel(reading.time) : undefined}
                error={cause && problemText(cause)}
              />
            </Grow>
            {times.length > 1 && (
              <View style={styles.remove}>
                <IconButton
                  icon="x"
                  color="secondary"
                  accessibilityLabel={t('requests.form.removeTime', { number })}
                  onPress={() => onChange(times.filter((_, at) => at !== index))}
                />
              </View>
            )}
          </Row>
        );
      })}
      {times.length < requestLimits.times && (
        <Row>
          <Button
            compact
            variant="quiet"
            icon="plus"
            accessibilityLabel={t('requests.form.addTime')}
            onPress={() => onChange([...times, ''])}
          />
        </Row>
      )}
    </Stack>
  );
}

export function MedicationFields({ control }: Pick<RequestForm, 'control'>): ReactElement {
  const { field: date, fieldState } = useController({ control, name: 'date' });
  return (
    <>
      <FormField
        {...privateText}
        control={control}
        name="medicineName"
        label={t('requests.field.medicineName')}
        placeholder={t('requests.form.medicineExample')}
      />
      <FormField
        {...privateText}
        control={control}
        name="dose"
        label={t('requests.field.dose')}
        placeholder={t('requests.form.doseExample')}
        autoCapitalize="none"
      />
      <Choice
        label={t('requests.field.date')}
        options={dosingDays().map((day) => ({ value: day, label: nearDayName(day) ?? formatDate(day) }))}
        value={date.value}
        onChange={date.onChange}
      />
      <FieldError message={fieldState.error?.message && problemText(fieldState.error.message)} />
      <DosingTimes control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'flex-start' },
  // Level with the box, below its label.
  remove: { marginTop: space.xl },
});
