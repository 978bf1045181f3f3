import { api, pushToggles, type InboxItem, type NotificationKind } from '@school-family/contract';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { deviceStore } from '@/lib/deviceStore';
import { display } from './display';

/** The time of the newest inbox row that this phone has announced or shown, by the server's clock. */
const KNOWN_UNTIL = 'news-known-until';

/** Notes that the phone knows of every inbox row so far, and gives those that it did not know of, newest first. */
export async function catchUp(limit?: number): Promise<InboxItem[]> {
  const { data: rows } = await call(api.listNotifications, { query: { limit } });
  const known = await deviceStore.get<string>(KNOWN_UNTIL);
  const unknown = rows.filter(({ createdAt }) => createdAt > (known ?? ''));
  await deviceStore.set(KNOWN_UNTIL, unknown[0]?.createdAt ?? known ?? '');
  // With no note yet, there is no telling which rows came while the app was closed.
  return known === null ? [] : unknown;
}

/** Shows one notification for each kind of thing that came while the app was closed and is still unread. */
export async function announceMissedNews(): Promise<void> {
  const { mutedPushes } = await call(api.getMe);
  const silent = new Set<NotificationKind>(mutedPushes.flatMap((toggle) => pushToggles[toggle]));
  for (const { kind, targetId, readAt } of await catchUp()) {
    if (readAt || silent.has(kind)) continue;
    silent.add(kind);
    await display.show({ kind, targetId }, t(`inbox.push.${kind}`));
  }
}
