import type { ReactElement } from 'react';
import { Banner } from '@/components';
import { t } from '@/i18n';
import { canOpenSettings, openSettings } from '@/lib/permissions';
import { askToNotify, useNotificationPermission } from './permission';

export function PermissionBanner(): ReactElement | null {
  const permission = useNotificationPermission();
  if (permission !== 'denied' && permission !== 'undetermined') return null;

  const ask = { label: t('inbox.permission.turnOn'), onPress: askToNotify };
  const settings = canOpenSettings ? { label: t('common.openSettings'), onPress: openSettings } : undefined;
  const action = permission === 'denied' ? settings : ask;
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={t('inbox.permission.title')}
      message={t(action ? 'inbox.permission.message' : 'inbox.permission.inBrowser')}
      action={action}
    />
  );
}
