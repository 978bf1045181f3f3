import type { GuardianRead } from '@school-family/contract';
import type { IconName } from '@/components';
import { t } from '@/i18n';
import { formatDateTime, formatTime } from '@/i18n/dates';
import type { Tone } from '@/theme';

export interface Status {
  icon: IconName;
  tone: Tone;
  label: string;
}

/** No text has reached them and none is sure to, so the teacher may want to call. */
export function isOutOfReach({ textProblem, textedAt, textDueAt }: GuardianRead): boolean {
  return !!textProblem && (!textedAt || !!textDueAt);
}

export function statusOf(guardian: GuardianRead): Status {
  const { readAt, textedAt, textDueAt, textProblem } = guardian;
  if (readAt)
    return { icon: 'check', tone: 'success', label: t('reads.readAt', { time: formatDateTime(readAt) }) };
  if (textProblem && isOutOfReach(guardian))
    return { icon: 'alert-circle', tone: 'danger', label: t(`reads.problems.${textProblem}`) };
  if (textDueAt)
    return { icon: 'clock', tone: 'neutral', label: t('reads.textDueAt', { time: formatTime(textDueAt) }) };
  if (textedAt)
    return {
      icon: 'message-square',
      tone: 'warning',
      label: t('reads.textedAt', { time: formatDateTime(textedAt) }),
    };
  return { icon: 'minus', tone: 'neutral', label: t('reads.notRead') };
}
