import { api } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Checkbox,
  confirmDiscard,
  Empty,
  goBack,
  OfflineBanner,
  Screen,
  Text,
  toast,
  useDiscardGuard,
} from '@/components';
import { useAttachments } from '@/features/media/useAttachments';
import { storePost } from '@/features/posts/cache';
import { useCanEdit } from '@/features/posts/PostActions';
import { PostGate, type PostInClass } from '@/features/posts/PostGate';
import { PostAudience } from '@/features/posts/PostParts';
import { call } from '@/lib/api';
import { showFieldErrors } from '@/lib/forms';
import { ContentFields } from './ContentFields';
import { usePostForm, valuesOf, type NewPost } from './postForm';
import { SubmitBar } from './SubmitBar';
import { useEditDraft } from './useEditDraft';

function Editor({ post, schoolClass }: PostInClass): ReactElement {
  const { t } = useTranslation();
  const attachments = useAttachments(post.media);
  const form = usePostForm(valuesOf(post), attachments.count > 0);
  const [askToReread, setAskToReread] = useState(false);
  const { isDirty, dirtyFields } = form.formState;
  const changed = isDirty || attachments.changed;
  const draft = useEditDraft(post.id, form);
  const allowLeaving = useDiscardGuard(changed, () => draft.dropIf(confirmDiscard()));

  const saving = useMutation({
    async mutationFn({ title, body, learningContentUrl }: NewPost) {
      // Only what was changed, since the form may have started from an older copy on the device.
      const edit = {
        ...(dirtyFields.title && { title }),
        ...(dirtyFields.body && { body }),
        ...(dirtyFields.learningContentUrl && { learningContentUrl }),
        ...(attachments.changed && { mediaIds: await attachments.finish() }),
        askToReread,
      };
      return call(api.editPost, { params: { id: post.id }, body: edit });
    },
    onSuccess(saved) {
      draft.drop();
      storePost(saved);
      toast.success(t('common.saved'));
    },
    onError: (error) => showFieldErrors(form, error),
  });
  const leave = (): void => {
    allowLeaving();
    goBack();
  };
  const save = form.handleSubmit((request) =>
    changed || askToReread ? saving.mutate(request, { onSuccess: leave }) : leave(),
  );
  const busy = saving.isPending || saving.isSuccess;

  return (
    <Screen
      title={t('posts.detail.edit')}
      subtitle={schoolClass.name}
      footer={
        <SubmitBar
          label={t('common.save')}
          icon="check"
          form={form}
          attachments={attachments}
          error={saving.error}
          busy={busy}
          onSubmit={save}
        />
      }
    >
      <OfflineBanner />
      {draft.restored && <Text color="secondary">{t('posts.compose.restored')}</Text>}
      <PostAudience post={post} full />
      <ContentFields form={form} attachments={attachments} locked={busy} />
      {post.kind === 'notice' && (
        <Card>
          <Checkbox
            label={t('posts.edit.askToReread')}
            hint={t('posts.edit.askToRereadHint')}
            checked={askToReread}
            onChange={setAskToReread}
            disabled={busy}
          />
        </Card>
      )}
    </Screen>
  );
}

function EditorIfAllowed(subject: PostInClass): ReactElement {
  const { t } = useTranslation();
  if (useCanEdit(subject)) return <Editor {...subject} />;
  return (
    <Screen title={t('posts.detail.edit')}>
      <Empty icon="lock" title={t('posts.edit.notAllowed')} />
    </Screen>
  );
}

export function EditPostScreen({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PostGate postId={postId} title={t('posts.detail.edit')}>
      {(subject) => <EditorIfAllowed key={postId} {...subject} />}
    </PostGate>
  );
}
