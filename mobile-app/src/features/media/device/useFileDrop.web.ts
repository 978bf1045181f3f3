import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { describeFiles } from './pick.web';
import type { LocalFile } from './types';

const DRAG_EVENTS = ['dragenter', 'dragover', 'dragleave', 'drop'] as const;

export function canDropFiles(): boolean {
  return matchMedia('(pointer: fine)').matches;
}

/** Takes a drop anywhere in the window, since a miss would make the browser leave the form for the file. */
export function useFileDrop(
  target: RefObject<HTMLElement | null>,
  onDrop?: (files: LocalFile[]) => unknown,
): boolean {
  // A drag enters each element before it leaves the last one.
  const [entered, setEntered] = useState(0);
  const focused = useIsFocused();

  const follow = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'dragenter') setEntered((count) => count + 1);
    if (event.type === 'dragleave') setEntered((count) => Math.max(0, count - 1));
    if (event.type !== 'drop') return;
    setEntered(0);
    if (onDrop) void describeFiles([...event.dataTransfer.files], 'document').then(onDrop);
  });
  useEffect(() => {
    if (!focused) return undefined;
    const listener = (event: DragEvent): void => follow(event);
    for (const name of DRAG_EVENTS) addEventListener(name, listener);
    return () => DRAG_EVENTS.forEach((name) => removeEventListener(name, listener));
  }, [focused]);

  const dragging = entered > 0 && !!onDrop;
  useEffect(() => {
    if (dragging) target.current?.scrollIntoView({ block: 'nearest', behavior: 'smooth' });
  }, [dragging, target]);
  return dragging;
}
