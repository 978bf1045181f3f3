import { useEffect, useRef } from 'react';
import { confirmDiscard, useDiscardGuard } from '@/components';
import { useUnsent } from '@/features/drafts/useUnsent';
import { newKey, type IdempotencyKey } from '@/lib/idempotency';

interface CommentDraft {
  body: string;
  /** Kept with the text, so that sending again after a restart cannot comment twice. */
  idempotencyKey: string;
}

/** Keeps what is typed until it is sent or discarded, and gives the key to send it with. */
export function useCommentDraft(
  postId: string,
  typed: string,
  onRestore: (body: string) => void,
): IdempotencyKey {
  const key = useRef<string>(undefined);
  const current = (): string => (key.current ??= newKey());
  const unsent = useUnsent<CommentDraft>(postId, 'comment', (draft) => {
    if (typed) return;
    key.current = draft.idempotencyKey;
    onRestore(draft.body);
  });

  const hasText = typed.trim() !== '';
  const isKept = useRef(false);
  useEffect(() => {
    if (hasText) unsent.keep({ body: typed, idempotencyKey: current() });
    else if (isKept.current) unsent.drop();
    isKept.current = hasText;
  }, [unsent, hasText, typed]);

  useDiscardGuard(hasText, () => unsent.dropIf(confirmDiscard()));
  return { current, renew: () => void (key.current = undefined) };
}
