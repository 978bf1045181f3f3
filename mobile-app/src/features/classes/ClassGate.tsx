import type { SchoolClass } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, QueryState, Screen } from '@/components';
import { t } from '@/i18n';
import { isGone } from '@/lib/apiError';
import { useClass } from './queries';

interface ClassGateProps {
  classId: string;
  title: string;
  children: (schoolClass: SchoolClass) => ReactElement;
}

/** Stands in for a class's screen while the class is loading, unreachable or lost. */
export function ClassGate({ classId, title, children }: ClassGateProps): ReactElement {
  const query = useClass(classId);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      {isGone(query.error) ? (
        <Empty icon="slash" title={t('classes.lost')}>
          <Button
            variant="secondary"
            accessibilityLabel={t('common.gone.home')}
            onPress={() => router.dismissTo('/')}
          />
        </Empty>
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
