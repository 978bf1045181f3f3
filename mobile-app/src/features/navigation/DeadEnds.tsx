import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Screen } from '@/components';
import { t } from '@/i18n';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title={t('common.appName')} back={false}>
      <Empty icon="compass" title={t('common.noSuchPage')}>
        <Button accessibilityLabel={t('common.gone.home')} onPress={() => router.replace('/')} />
      </Empty>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title={t('common.appName')} back={false}>
      <Empty icon="alert-circle" title={t('common.unexpected')}>
        <Button accessibilityLabel={t('common.retry')} onPress={retry} />
      </Empty>
    </Screen>
  );
}
