import { useEffect, useEffectEvent, useMemo } from 'react';
import { draftSlot, type DraftKind } from './draftStore';

export interface Unsent<Value> {
  /** A full device keeps nothing. The screen still holds it then, and asks before it is left. */
  keep: (value: Value) => void;
  drop: () => void;
  /** Drops it if the person agrees, and passes their answer on. */
  dropIf: (answer: Promise<boolean>) => Promise<boolean>;
}

/** Keeps unsent work through a restart, and hands it back when its screen opens again. */
export function useUnsent<Value>(
  subjectId: string,
  kind: DraftKind,
  onRestore: (value: Value) => unknown,
): Unsent<Value> {
  const slot = useMemo(() => draftSlot<Value>(subjectId, kind), [subjectId, kind]);
  const restore = useEffectEvent(onRestore);
  useEffect(() => {
    let isOpen = true;
    void slot.load().then((value) => isOpen && value && restore(value));
    return () => void (isOpen = false);
  }, [slot]);

  return useMemo(
    () => ({
      keep: (value) => void slot.save(value).catch(() => {}),
      drop: () => void slot.clear(),
      async dropIf(answer) {
        const agreed = await answer;
        if (agreed) await slot.clear();
        return agreed;
      },
    }),
    [slot],
  );
}
