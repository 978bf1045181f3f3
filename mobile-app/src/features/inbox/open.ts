import { api, notificationTargets, type InboxItem } from '@school-family/contract';
import { router, type Href } from 'expo-router';
import { offerToSignOutOthers } from '@/features/auth/signOut';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { markRead } from './queries';

type Subject = Pick<InboxItem, 'kind' | 'targetId'> & Partial<Pick<InboxItem, 'classId' | 'accepted'>>;

export function screenOf({ kind, targetId, classId, accepted }: Subject): Href {
  if (accepted) return `/classes/${classId}`;
  if (kind === 'learning' || kind === 'submission') return `/learning/${targetId}`;
  if (kind === 'report') return `/classes/${targetId}/reports`;
  if (kind === 'invitation_missed') return classId ? `/classes/${classId}/roster` : '/inbox';
  // A row with no class is for a family that has left it, whose only screen for the class is the download.
  if (kind === 'teacher_erased' && !classId) return classId === null ? '/download' : '/inbox';
  const screens = {
    post: `/posts/${targetId}`,
    request: `/requests/${targetId}`,
    invitation: '/invitations',
    class: `/classes/${targetId}`,
    account: '/inbox',
    download: '/download',
  } as const;
  return screens[notificationTargets[kind]];
}

function show(subject: Subject): void {
  const screen = screenOf(subject);
  // The inbox is one of the tabs, which must not be opened a second time on top of other screens.
  if (screen === '/inbox' && router.canDismiss()) router.dismissTo(screen);
  else router.navigate(screen);
  if (subject.kind === 'new_sign_in') void offerToSignOutOthers(t('inbox.wasItYou'));
}

function markOpened(rows: InboxItem[]): void {
  const ids = rows.filter((row) => !row.readAt).map((row) => row.id);
  // A row that could not be marked simply stays unread.
  if (ids.length > 0) markRead(ids).catch(() => {});
}

export function openRow(row: InboxItem): void {
  show(row);
  markOpened([row]);
}

export async function openPush(push: Subject): Promise<void> {
  // The roster's address needs the class, which only the inbox row names.
  const needsRow = push.kind === 'invitation_missed';
  if (!needsRow) show(push);
  const inbox = await call(api.listNotifications).catch(() => undefined);
  const rows = inbox?.data.filter((row) => row.kind === push.kind && row.targetId === push.targetId) ?? [];
  if (needsRow) show(rows[0] ?? push);
  markOpened(rows);
}
