import { limits, mediaLimitProblem, type MediaType } from '@school-family/contract';
import { t } from '@/i18n';
import type { LocalFile } from './device/types';

const MB = 1024 * 1024;

export const mediaIcons = { photo: 'image', video: 'film', audio: 'music' } as const;

export function positionLabel(type: MediaType, index: number, total: number): string {
  return t('media.position', { type: t(`media.type.${type}`), position: index + 1, total });
}

export function clockTime(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** Why a file is refused before any of it is sent, or null when it is within the limits. */
export function limitMessage(file: LocalFile): string | null {
  const problem = mediaLimitProblem(file);
  if (problem === 'media_too_large')
    return t(`media.tooLarge.${file.type}`, { max: limits.mediaBytes[file.type] / MB });
  return problem && t(`media.errors.${problem}`);
}
