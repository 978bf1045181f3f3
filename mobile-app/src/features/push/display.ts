import * as Notifications from 'expo-notifications';
import { t } from '@/i18n';
import type { DisplayPermission, NotificationDisplay } from './display.types';

const CHANNEL = 'class';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android shows neither its permission dialog nor a banner without one. iOS ignores it.
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('inbox.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function summarise({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): DisplayPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const display: NotificationDisplay = {
  asksAtSignIn: true,
  permission: async () => summarise(await Notifications.getPermissionsAsync()),
  async ask() {
    await ensureChannel();
    return summarise(await Notifications.requestPermissionsAsync());
  },
  async show({ kind, targetId }, text) {
    if ((await display.permission()) !== 'granted') return false;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title: t('common.appName'), body: text, data: { kind, targetId } },
      trigger: { channelId: CHANNEL },
    });
    return true;
  },
  onTap(handler) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    };
    // The tap that launched the app came before anything listened.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
