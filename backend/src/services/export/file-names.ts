import { mediaExtensions, type ServedMimeType } from '@school-family/contract';
import type { StoredFile } from './posts.ts';
import { seoulDateTime } from './seoul-time.ts';

const LONGEST_NAME = 30;

/** A class's name without what Windows, macOS or Linux refuses in a file's. */
export function plainName(className: string): string {
  const plain = className.replace(/[<>:"/\\|?*\p{C}]/gu, '_');
  return Array.from(plain).slice(0, LONGEST_NAME).join('');
}

/** The leading number keeps it from being a device name such as CON, a dot name, or another class's name. */
export function classFolder(place: number, className: string): string {
  return `classes/${place + 1} ${plainName(className)}`.replace(/[\s.]+$/, '');
}

/** Sorts by time, then by place in the post. A document keeps its own name, inside a folder named that way. */
export function datedName(time: Date, { id, mimeType, name }: StoredFile, place = 0): string {
  const stamp = seoulDateTime(time).replace(' ', '_').replace(':', '');
  const stem = `${stamp}_${String(place + 1).padStart(2, '0')}_${id.slice(0, 8)}`;
  return name ? `${stem}/${name}` : `${stem}.${mediaExtensions[mimeType as ServedMimeType]}`;
}

export function linkTo(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}
