import type { ServerMessage } from '@school-family/contract';
import { useEffect, useEffectEvent } from 'react';

type Listener = (message: ServerMessage) => void;

const listeners = new Set<Listener>();

export function onServerMessage(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useServerMessage(listener: Listener): void {
  const latest = useEffectEvent(listener);
  useEffect(() => onServerMessage((message) => latest(message)), []);
}

export function publishServerMessage(message: ServerMessage): void {
  for (const listener of [...listeners]) listener(message);
}
