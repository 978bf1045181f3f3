import { confirm } from '@/components';
import { t } from '@/i18n';
import { canOpenSettings, openSettings, requests } from './system';
import type { Permission } from './types';

export { canOpenSettings, openSettings, type Permission };

const icons = { camera: 'camera', microphone: 'mic', saveMedia: 'image', contacts: 'users' } as const;

/** Asks the system. On refusal, explains what the permission is for and offers the way to allow it. */
export async function ensurePermission(permission: Permission): Promise<boolean> {
  if ((await requests[permission]()).granted) return true;

  const reason = t(`media.permission.${permission}.reason`);
  const wantsToAllow = await confirm({
    icon: icons[permission],
    title: t(`media.permission.${permission}.title`),
    message: `${reason} ${t(canOpenSettings ? 'media.permission.inSettings' : 'media.permission.inBrowser')}`,
    confirmLabel: t(canOpenSettings ? 'media.permission.openSettings' : 'media.permission.askAgain'),
  });
  if (!wantsToAllow) return false;
  if (!canOpenSettings) return ensurePermission(permission);
  await openSettings();
  return false;
}
