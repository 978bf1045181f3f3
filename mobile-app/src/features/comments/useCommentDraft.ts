import { useEffect, useRef } from 'react';
import { confirmDiscard, useDiscardGuard } from '@/components';
import { useUnsent } from '@/features/drafts/useUnsent';
import { newKey, type IdempotencyKey } from '@/lib/idempotency';
import type { Family } from './threads';

interface Typed {
  body: string;
  /** These two are kept with the text, so that a private note does not come back addressed to the class. */
  isPrivate?: boolean;
  chosen?: Family;
}

interface CommentDraft extends Typed {
  /** Kept with the text, so that sending again after a restart cannot comment twice. */
  idempotencyKey: string;
}

/** Keeps what is typed until it is sent or discarded, and gives the key to send it with. */
export function useCommentDraft(
  postId: string,
  { body, isPrivate, chosen }: Typed,
  onRestore: (typed: Typed) => void,
): IdempotencyKey {
  const key = useRef<string>(undefined);
  const current = (): string => (key.current ??= newKey());
  const unsent = useUnsent<CommentDraft>(postId, 'comment', (draft) => {
    if (body) return;
    key.current = draft.idempotencyKey;
    onRestore(draft);
  });

  const hasText = body.trim() !== '';
  const isKept = useRef(false);
  useEffect(() => {
    if (hasText) unsent.keep({ body, isPrivate, chosen, idempotencyKey: current() });
    else if (isKept.current) unsent.drop();
    isKept.current = hasText;
  }, [unsent, hasText, body, isPrivate, chosen]);

  useDiscardGuard(hasText, () => unsent.dropIf(confirmDiscard()));
  return { current, renew: () => void (key.current = undefined) };
}
