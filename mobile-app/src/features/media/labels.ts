import { documentFormatOf, limits, mediaLimitProblem, type UploadType } from '@school-family/contract';
import { t } from '@/i18n';
import type { LocalFile } from './device/types';

const KB = 1024;
const MB = KB * KB;

export const mediaIcons = { photo: 'image', video: 'film', audio: 'music' } as const;

export function positionLabel(type: UploadType, index: number, total: number): string {
  return t('media.position', { type: t(`media.type.${type}`), position: index + 1, total });
}

export function clockTime(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function fileSize(bytes: number): string {
  return bytes < MB ? `${Math.ceil(bytes / KB)} KB` : `${(bytes / MB).toFixed(1)} MB`;
}

/** Why a file is refused before any of it is sent, or null when it is within the limits. */
export function limitMessage(file: LocalFile): string | null {
  if (file.type === 'document' && !documentFormatOf(file.name ?? ''))
    return t('media.errors.document_unsupported');
  const problem = mediaLimitProblem(file);
  if (problem === 'media_too_large')
    return t(`media.tooLarge.${file.type}`, { max: limits.mediaBytes[file.type] / MB });
  return problem && t(`media.errors.${problem}`);
}
