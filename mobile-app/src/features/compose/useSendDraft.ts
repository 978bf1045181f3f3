import { api } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { goBack, toast, useDiscardGuard } from '@/components';
import type { DraftSlot } from '@/features/drafts/draftStore';
import type { Attachments } from '@/features/media/useAttachments';
import { storePost } from '@/features/posts/cache';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { showFieldErrors } from '@/lib/forms';
import { classKey, queryClient } from '@/lib/queries';
import type { Draft } from './drafts';
import type { NewPost, PostForm } from './postForm';

interface DraftParts {
  classId: string;
  slot: DraftSlot<Draft>;
  firstKey: string;
  form: PostForm;
  attachments: Attachments;
}

interface DraftSender {
  send: () => Promise<void>;
  sendAsNew: () => Promise<void>;
  busy: boolean;
  error: unknown;
  /** An earlier try got through although its answer did not, and the draft has changed since. */
  alreadySent: boolean;
}

/** Keeps the draft on the device as it is written, and until the server has the post. */
export function useSendDraft({ classId, slot, firstKey, form, attachments }: DraftParts): DraftSender {
  const [idempotencyKey, setKey] = useState(firstKey);
  const isSent = useRef(false);
  const isOpen = useRef(true);
  const media = attachments.uploaded;
  const [isKept, setKept] = useState(true);
  // Leaving loses nothing, unless the device is full or files are still on their way.
  const allowLeaving = useDiscardGuard(!isKept || attachments.count > media.length);

  useEffect(() => {
    const keep = (): void => {
      if (isSent.current) return;
      slot.save({ idempotencyKey, values: form.getValues(), media }).then(
        () => setKept(true),
        () => setKept(false),
      );
    };
    keep();
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [slot, form, idempotencyKey, media]);

  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const sending = useMutation({
    async mutationFn({ request, key }: { request: NewPost; key: string }) {
      const body = { ...request, mediaIds: await attachments.finish() };
      return call(api.createPost, { params: { id: classId }, body, idempotencyKey: key });
    },
    async onSuccess(post) {
      if (isSent.current) return;
      isSent.current = true;
      await slot.clear();
      storePost(post);
      toast.success(t('posts.compose.sent'));
      allowLeaving();
      if (isOpen.current) goBack();
    },
    onError(error) {
      if (!isOpen.current) return void toast.error(t('posts.compose.keptAsDraft'));
      if (showFieldErrors(form, error))
        void queryClient.invalidateQueries({ queryKey: classKey(classId, 'children') });
    },
  });

  const sendWith = (key: string): Promise<void> =>
    form.handleSubmit((request) => sending.mutate({ request, key }))();
  // A repeat of a post that has been deleted since is answered with not_found.
  const alreadySent = hasCode(sending.error, 'already_sent', 'not_found');
  return {
    send: () => sendWith(idempotencyKey),
    sendAsNew() {
      // Derived from the old key, so that a double tap here posts once too.
      const [base, round = 0] = idempotencyKey.split('-');
      const next = `${base}-${Number(round) + 1}`;
      setKey(next);
      return sendWith(next);
    },
    busy: sending.isPending || sending.isSuccess,
    error: alreadySent ? null : sending.error,
    alreadySent,
  };
}
