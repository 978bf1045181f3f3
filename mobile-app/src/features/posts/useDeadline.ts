import { isSlipOpen, type PostSlip } from '@school-family/contract';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { t } from '@/i18n';
import { formatDateTime, formatTime } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';

export function dueLabel(dueAt: string): string {
  if (isToday(dueAt)) return t('slips.deadline.dueToday', { time: formatTime(dueAt) });
  if (isTomorrow(dueAt)) return t('slips.deadline.dueTomorrow', { time: formatTime(dueAt) });
  return t('slips.deadline.due', { time: formatDateTime(dueAt) });
}

/** Renders again when the deadline passes. An open slip with no deadline has no label. */
export function useDeadline(slip: PostSlip): { isOpen: boolean; label: string | null } {
  const isOpen = isSlipOpen(slip, useNow());
  return { isOpen, label: isOpen ? slip.dueAt && dueLabel(slip.dueAt) : t('slips.deadline.closed') };
}
