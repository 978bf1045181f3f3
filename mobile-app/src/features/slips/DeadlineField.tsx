import { addDays } from 'date-fns/addDays';
import { isPast } from 'date-fns/isPast';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import type { ReactElement } from 'react';
import { Checkbox, FieldError, Stack } from '@/components';
import { DayTimeField } from '@/features/posts/DayTimeField';
import { t } from '@/i18n';
import { problemText } from '@/i18n/messages';

const SUGGESTED = { daysAhead: 3, hour: 18 };

export function suggestedDeadline(): string {
  return setHours(addDays(startOfToday(), SUGGESTED.daysAhead), SUGGESTED.hour).toISOString();
}

interface DeadlineFieldProps {
  value: string | null;
  onChange: (value: string | null) => void;
  problem?: string;
  disabled?: boolean;
}

export function DeadlineField({ value, onChange, problem, disabled }: DeadlineFieldProps): ReactElement {
  const cause = value && isPast(value) ? 'deadline_passed' : problem;
  return (
    <Stack gap="xs">
      <Checkbox
        label={t('slips.deadline.set')}
        hint={t('slips.deadline.setHint')}
        checked={value !== null}
        disabled={disabled}
        onChange={(on) => onChange(on ? suggestedDeadline() : null)}
      />
      {value !== null && (
        <>
          <DayTimeField label={t('slips.deadline.label')} value={value} onChange={onChange} />
          <FieldError message={cause && problemText(cause)} />
        </>
      )}
    </Stack>
  );
}
