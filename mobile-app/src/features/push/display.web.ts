import { t } from '@/i18n';
import type { DisplayPermission, NotificationDisplay } from './display.types';

// Safari on an iPhone has notifications only for pages added to the home screen.
const supported = 'serviceWorker' in navigator && 'Notification' in window;

function permission(): DisplayPermission {
  if (!supported) return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const display: NotificationDisplay = {
  asksAtSignIn: false,
  permission: async () => permission(),
  async ask() {
    await Notification.requestPermission();
    return permission();
  },
  async show(push, text) {
    if (permission() !== 'granted' || !document.hidden) return false;
    const worker = await navigator.serviceWorker.getRegistration();
    // Each open tab gets the push; the tag makes them one notification.
    await worker?.showNotification(t('common.appName'), {
      body: text,
      data: push,
      tag: `${push.kind}:${push.targetId}`,
    });
    return !!worker;
  },
  onTap(handler) {
    if (!supported) return () => {};
    const open = (event: MessageEvent): void => handler(event.data.tapped);
    navigator.serviceWorker.addEventListener('message', open);
    return () => navigator.serviceWorker.removeEventListener('message', open);
  },
};
