import { mediaExtensions, type ServedMimeType } from '@school-family/contract';
import { seoulDateTime } from './seoul-time.ts';

const LONGEST_NAME = 30;

/**
 * A folder name that Windows, macOS and Linux all take. The leading number keeps it from being a device name
 * such as CON, a dot name, or another class's name in different case.
 */
export function classFolder(place: number, className: string): string {
  const plain = className.replace(/[<>:"/\\|?*\p{C}]/gu, '_');
  const name = Array.from(plain).slice(0, LONGEST_NAME).join('');
  return `classes/${place + 1} ${name}`.replace(/[\s.]+$/, '');
}

/** Sorts by time, then by place in the post, and holds nothing that anyone typed. */
export function datedName(time: Date, media: { id: string; mimeType: string }, place = 0): string {
  const stamp = seoulDateTime(time).replace(' ', '_').replace(':', '');
  const extension = mediaExtensions[media.mimeType as ServedMimeType];
  return `${stamp}_${String(place + 1).padStart(2, '0')}_${media.id.slice(0, 8)}.${extension}`;
}

export function linkTo(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}
