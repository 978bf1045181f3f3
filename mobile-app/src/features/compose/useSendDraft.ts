import { api, type Post } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { goBack, toast, useDiscardGuard } from '@/components';
import { refreshChildren, refreshClasses } from '@/features/classes/queries';
import type { Attachments } from '@/features/media/useAttachments';
import { storePost } from '@/features/posts/cache';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { showFieldErrors } from '@/lib/forms';
import { newKey } from '@/lib/idempotency';
import { confirmNoLeak } from './confirmNoLeak';
import { countLost, draftsBeingSent, removeDraft, saveDraft, type Draft } from './drafts';
import type { NewPost, PostForm } from './postForm';

interface DraftSender {
  send: () => Promise<void>;
  sendAsNew: () => Promise<void>;
  busy: boolean;
  error: unknown;
  /** An earlier try got through although its answer did not, and the draft has changed since. */
  alreadySent: boolean;
  /** Whether closing the form would lose something: the device is full, or files are still on their way. */
  isAtRisk: boolean;
}

/** Keeps the draft on the device as it is written, and until the server has the post. */
export function useSendDraft(draft: Draft, form: PostForm, attachments: Attachments): DraftSender {
  const { classId } = draft;
  const [idempotencyKey, setKey] = useState(draft.idempotencyKey);
  const isSent = useRef(false);
  const isOpen = useRef(true);
  const media = attachments.uploaded;
  const lostCount = countLost(attachments, draft.lostCount);
  const [isKept, setKept] = useState(true);
  const isAtRisk = !isKept || attachments.count > media.length;
  const allowLeaving = useDiscardGuard(isAtRisk);

  useEffect(() => {
    const keep = (): void => {
      if (isSent.current) return;
      saveDraft({ ...draft, idempotencyKey, values: form.getValues(), media, lostCount }).then(
        () => setKept(true),
        () => setKept(false),
      );
    };
    keep();
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [draft, form, idempotencyKey, media, lostCount]);

  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function finish(post: Post): Promise<void> {
    isSent.current = true;
    await removeDraft(draft);
    storePost(post);
    toast.success(t(post.publishAt ? 'posts.scheduled.done' : 'posts.compose.sent'));
    allowLeaving();
    if (isOpen.current) goBack();
  }

  const sending = useMutation({
    async mutationFn({ request, key }: { request: NewPost; key: string }) {
      if (!(await attachments.confirmRefusals())) return;
      const body = { ...request, mediaIds: await attachments.finish() };
      if (!(await confirmNoLeak(classId, body))) return;
      await finish(await call(api.createPost, { params: { id: classId }, body, idempotencyKey: key }));
    },
    onError(error) {
      if (!isOpen.current) return void toast.error(t('posts.compose.keptAsDraft'));
      // A chosen child or class may be gone.
      if (showFieldErrors(form, error)) void Promise.all([refreshChildren(classId), refreshClasses()]);
    },
    onSettled: () => draftsBeingSent.set(draftsBeingSent.get().filter((other) => other !== draft)),
  });

  const sendWith = (key: string): Promise<void> =>
    form.handleSubmit((request) => {
      // A second tap can come before the screen shows that it is busy.
      if (isSent.current || draftsBeingSent.get().includes(draft)) return;
      draftsBeingSent.set([...draftsBeingSent.get(), draft]);
      setKey(key);
      sending.mutate({ request, key });
    })();
  // A repeat of a post that has been deleted since is answered with not_found.
  const alreadySent = hasCode(sending.error, 'already_sent', 'not_found');
  return {
    send: () => sendWith(idempotencyKey),
    sendAsNew: () => sendWith(newKey()),
    busy: sending.isPending,
    error: alreadySent ? null : sending.error,
    alreadySent,
    isAtRisk,
  };
}
