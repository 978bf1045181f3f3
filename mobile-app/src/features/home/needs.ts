import {
  isOverdue,
  limits,
  type ChildToday,
  type ClassToday,
  type RequestOutline,
} from '@school-family/contract';
import type { Href } from 'expo-router';
import type { IconName } from '@/components';
import { dueLabel } from '@/features/posts/useDeadline';
import { dosingTimesLabel } from '@/features/requests/dosing';
import { t } from '@/i18n';
import { formatWhen } from '@/i18n/dates';
import type { Tone } from '@/theme';

/** One row of the first screen. */
export interface Need {
  key: string;
  icon: IconName;
  tone: Tone;
  /** What kind of thing it is, in a word. */
  label: string;
  title: string;
  detail: string;
  href: Href;
}

export interface NeedGroup {
  key: string;
  /** A parent's child, or a teacher's class. */
  title: string;
  subtitle?: string;
  needs: Need[];
}

const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');
const unbrokenDue = (dueAt: string): string => dueLabel(dueAt).replaceAll(' ', '\u00a0');

function doseNeed({ id }: RequestOutline, tone: Tone, title: string, detail: string): Need {
  return {
    key: id,
    icon: 'thermometer',
    tone,
    label: t('home.kinds.dose'),
    title,
    detail,
    href: `/requests/${id}`,
  };
}

function slipNeed(
  { id, title }: { id: string; title: string },
  tone: Tone,
  detail: string,
  href: Href,
): Need {
  return { key: id, icon: 'edit-3', tone, label: t('home.kinds.slip'), title, detail, href };
}

function parentsDose(dose: RequestOutline): Need {
  const state = dose.cancelReason ? 'cancelled' : dose.state;
  const tones = { cancelled: 'danger', sent: 'warning', acknowledged: 'info', completed: 'success' } as const;
  return doseNeed(
    dose,
    tones[state],
    dosingTimesLabel(dose.times) || t('home.todaysDose'),
    t(`home.doseForParent.${state}`),
  );
}

function teachersRequest(request: RequestOutline, now: Date): Need {
  const name = request.childName ?? t('home.formerChild');
  if (request.type === 'home') {
    const need = doseNeed(request, 'info', name, joined(t('home.unanswered'), formatWhen(request.createdAt)));
    return { ...need, icon: 'message-circle', label: t('home.kinds.message') };
  }
  const title = joined(dosingTimesLabel(request.times), name);
  if (request.awaitsConfirmation)
    return doseNeed(request, 'danger', title, t('home.doseForTeacher.withdrawn'));
  if (isOverdue(request, now)) return doseNeed(request, 'danger', title, t('home.doseForTeacher.overdue'));
  return request.state === 'sent'
    ? doseNeed(request, 'warning', title, t('home.unanswered'))
    : doseNeed(request, 'info', title, t('home.doseForTeacher.acknowledged'));
}

function unreadNeeds({ unreadNotices }: ChildToday, classId: string): Need[] {
  const look = { icon: 'file-text', tone: 'info', label: t('home.kinds.notice') } as const;
  const needs = unreadNotices.map(({ id, title, urgent, createdAt }): Need => ({
    ...look,
    key: id,
    tone: urgent ? 'danger' : 'info',
    title,
    detail: joined(urgent && t('posts.urgent'), t('home.unread'), formatWhen(createdAt)),
    href: `/posts/${id}`,
  }));
  // A full list may have more behind it, so its last place leads to them all.
  if (needs.length < limits.todayNotices) return needs;
  return [
    ...needs.slice(0, -1),
    { ...look, key: 'more', title: t('home.moreUnread'), detail: '', href: `/classes/${classId}/notices` },
  ];
}

function childsNeeds(child: ChildToday, classId: string): Need[] {
  const slips = child.slips.map((slip) => {
    const detail = joined(
      t(slip.disputed ? 'slips.states.disputed' : 'slips.states.unanswered'),
      slip.dueAt && unbrokenDue(slip.dueAt),
    );
    return slipNeed(slip, slip.disputed ? 'danger' : 'warning', detail, `/posts/${slip.id}`);
  });
  return [...slips, ...unreadNeeds(child, classId), ...child.doses.map(parentsDose)];
}

function teachersNeeds({ requests, closingSlips }: ClassToday, now: Date): Need[] {
  const slips = closingSlips.map((slip) => {
    const { answeredCount, childCount, dueAt } = slip;
    const detail = joined(
      t('slips.answeredCount', { answeredCount, childCount }),
      dueAt && unbrokenDue(dueAt),
    );
    return slipNeed(slip, 'warning', detail, `/posts/${slip.id}/answers`);
  });
  return [...requests.map((request) => teachersRequest(request, now)), ...slips];
}

export function needGroups(classes: ClassToday[], now: Date): NeedGroup[] {
  return classes
    .flatMap((own): NeedGroup[] => [
      { key: own.id, title: own.name, needs: teachersNeeds(own, now) },
      ...own.children.map((child) => ({
        key: child.id,
        title: child.name,
        subtitle: own.name,
        needs: childsNeeds(child, own.id),
      })),
    ])
    .filter(({ needs }) => needs.length > 0);
}
