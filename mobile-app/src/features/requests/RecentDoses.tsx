import { seoulDate, type FamilyRequest } from '@school-family/contract';
import { subDays } from 'date-fns/subDays';
import type { ReactElement } from 'react';
import { Card, ListRow, Text } from '@/components';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { doseSummary } from './dosing';

/** Long enough to reach over a holiday. */
const DAYS_BACK = 7;

interface RecentDosesProps {
  requests: FamilyRequest[];
  onPick: (request: FamilyRequest) => void;
}

/** The doses of the last day that had any, since a course of medicine runs for several days. */
export function RecentDoses({ requests, onPick }: RecentDosesProps): ReactElement | null {
  const since = seoulDate(subDays(useNow(), DAYS_BACK));
  const past = requests.filter(
    ({ type, state, group, date }) =>
      type === 'medication' && date >= since && (state === 'completed' || group === 'earlier'),
  );
  const lastDay = past
    .map(({ date }) => date)
    .sort()
    .pop();
  if (!lastDay) return null;
  return (
    <Card>
      <Text variant="label" color="secondary">
        {t('requests.repeat.title', { date: formatDate(lastDay) })}
      </Text>
      {past
        .filter(({ date }) => date === lastDay)
        .map((request) => (
          <ListRow
            key={request.id}
            icon="repeat"
            title={request.childName ?? ''}
            subtitle={doseSummary(request)}
            onPress={() => onPick(request)}
          />
        ))}
    </Card>
  );
}
