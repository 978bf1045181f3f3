import { api, type Post } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { confirmDiscard, goBack, toast, useDiscardGuard } from '@/components';
import type { Attachments } from '@/features/media/useAttachments';
import { storePost } from '@/features/posts/cache';
import { useWhichClasses } from '@/features/posts/useWhichClasses';
import { confirmSlipEdit } from '@/features/slips/slipForm';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { showFieldErrors } from '@/lib/forms';
import { confirmNoLeak } from './confirmNoLeak';
import { countLost } from './drafts';
import { changedFields, editSlot, type EditDraft } from './editDraft';
import { valuesOf, type NewPost, type PostForm, type PostValues } from './postForm';

interface EditParts {
  post: Post;
  restored: EditDraft;
  form: PostForm;
  attachments: Attachments;
  askToReread: boolean;
}

interface EditSaver {
  save: () => Promise<void>;
  busy: boolean;
  error: unknown;
  /** The question about other classes, while it is being asked. */
  sheet: ReactElement | null;
}

/** The post with the answers of all the classes that an edit reaches, since new questions drop them in each. */
function withAnswersOf(post: Post, copies: Pick<Post, 'slip'>[]): Post {
  const total = (count: 'answeredCount' | 'disputedCount'): number =>
    copies.reduce((sum, { slip }) => sum + (slip?.[count] ?? 0), 0);
  const counts = { answeredCount: total('answeredCount'), disputedCount: total('disputedCount') };
  return { ...post, slip: post.slip && { ...post.slip, ...counts } };
}

/** Keeps an edit on the device as it is made, and until the server has it. */
export function useSaveEdit({ post, restored, form, attachments, askToReread }: EditParts): EditSaver {
  const slot = useMemo(() => editSlot(post.id), [post.id]);
  const whichClasses = useWhichClasses(post);
  const [before] = useState(() => valuesOf(post));
  const [version, setVersion] = useState(restored.version);
  const values = useWatch({ control: form.control }) as PostValues;
  const typed = useMemo(() => changedFields(before, values, values), [before, values]);
  const hasOtherFiles = attachments.changed || !!restored.media;
  const isChanged = hasOtherFiles || Object.keys(typed).length > 0;
  const media = hasOtherFiles ? attachments.uploaded : undefined;
  const lostCount = countLost(attachments, restored.lostCount);

  const isOver = useRef(false);
  useEffect(() => {
    if (isOver.current) return;
    const kept =
      isChanged || askToReread
        ? slot.save({ ...typed, media, lostCount, askToReread, version })
        : slot.clear();
    // A full device keeps nothing. The screen still holds the edit, and asks before it is left.
    kept.catch(() => {});
  }, [slot, isChanged, typed, media, lostCount, askToReread, version]);

  function dropDraft(): Promise<void> {
    isOver.current = true;
    return slot.clear();
  }

  const allowLeaving = useDiscardGuard(isChanged || askToReread, async () => {
    const agreed = await confirmDiscard();
    if (agreed) await dropDraft();
    return agreed;
  });

  /** Tells whether it was saved: the teacher can back out at each question. */
  async function send(request: NewPost): Promise<boolean> {
    if (!(await attachments.confirmRefusals())) return false;
    const mediaIds = await attachments.finish();
    // Only what was changed, since the form may have started from an older copy on the device.
    const edit = { ...changedFields(before, values, request), ...(hasOtherFiles && { mediaIds }) };
    const reach = await whichClasses.ask({
      title: t('posts.copies.editTitle'),
      confirmLabel: t('common.save'),
    });
    if (!reach || ('slip' in edit && !(await confirmSlipEdit(withAnswersOf(post, reach.posts), values.slip))))
      return false;
    const content = {
      title: request.title,
      body: request.body,
      mediaIds,
      audienceChildIds: post.audienceChildIds,
    };
    const hasNewContent = hasOtherFiles || 'title' in edit || 'body' in edit;
    if (hasNewContent && !(await confirmNoLeak(post.classId, content))) return false;

    const body = { ...edit, allClasses: reach.allClasses, askToReread, version: version ?? post.version };
    setVersion(body.version);
    storePost(await call(api.editPost, { params: { id: post.id }, body }));
    await dropDraft();
    toast.success(t('common.saved'));
    return true;
  }

  const saving = useMutation({ mutationFn: send, onError: (error) => showFieldErrors(form, error) });
  const leave = (): void => {
    allowLeaving();
    goBack();
  };
  return {
    save: form.handleSubmit((request) =>
      isChanged || askToReread
        ? saving.mutate(request, { onSuccess: (isSaved) => isSaved && leave() })
        : leave(),
    ),
    busy: saving.isPending || !!saving.data,
    error: saving.error,
    sheet: whichClasses.sheet,
  };
}
