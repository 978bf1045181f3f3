import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { LocalFile } from './types';

export function canDropFiles(): boolean {
  return false;
}

/** Whether files are being dragged over the screen, which happens only in a browser. */
export function useFileDrop(
  _target: RefObject<View | null>,
  _onDrop?: (files: LocalFile[]) => unknown,
): boolean {
  return false;
}
