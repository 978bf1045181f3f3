import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Checkbox, Empty, OfflineBanner, Screen, Text } from '@/components';
import { PostGate, useCanEdit, type PostInClass } from '@/features/posts/PostGate';
import { PostAudience } from '@/features/posts/PostParts';
import { t } from '@/i18n';
import { ContentFields } from './ContentFields';
import { attachmentsFor, editSlot, type EditDraft } from './editDraft';
import { MoreOptions } from './MoreOptions';
import { valuesOf } from './postForm';
import { SubmitBar } from './SubmitBar';
import { usePostForm } from './usePostForm';
import { useSaveEdit } from './useSaveEdit';

function Editor({ post, schoolClass, restored }: PostInClass & { restored: EditDraft }): ReactElement {
  const [attached] = useState(() => attachmentsFor(post, restored));
  const { form, attachments } = usePostForm({ ...valuesOf(post), ...restored }, attached);
  const [askToReread, setAskToReread] = useState(!!restored.askToReread);
  const saver = useSaveEdit({ post, restored, form, attachments, askToReread });
  const fields = { form, locked: saver.busy };
  const goesOut = !useWatch({ control: form.control, name: 'publishAt' }) && !!post.publishAt;

  return (
    <Screen
      title={t('posts.detail.edit')}
      subtitle={schoolClass.name}
      footer={
        <SubmitBar
          label={t(goesOut ? 'posts.scheduled.sendNow' : 'common.save')}
          icon={goesOut ? 'send' : 'check'}
          form={form}
          attachments={attachments}
          error={saver.error}
          busy={saver.busy}
          onSubmit={saver.save}
        />
      }
    >
      <OfflineBanner />
      {Object.keys(restored).length > 0 && <Text color="secondary">{t('posts.compose.restored')}</Text>}
      <PostAudience post={post} full />
      <ContentFields
        {...fields}
        attachments={attachments}
        lostCount={(restored.media ?? attached).length - attached.length + (restored.lostCount ?? 0)}
      />
      {post.kind === 'notice' && !post.publishAt && (
        <Card>
          <Checkbox
            label={t('posts.edit.askToReread')}
            hint={t('posts.edit.askToRereadHint')}
            checked={askToReread}
            onChange={setAskToReread}
            disabled={saver.busy}
          />
        </Card>
      )}
      <MoreOptions {...fields} canSchedule={!!(post.publishAt ?? form.formState.defaultValues?.publishAt)} />
      {saver.sheet}
    </Screen>
  );
}

function EditorIfAllowed(subject: PostInClass): ReactElement {
  const postId = subject.post.id;
  const canEdit = useCanEdit(subject);
  const [restored, setRestored] = useState<EditDraft>();
  useEffect(
    () =>
      void editSlot(postId)
        .load()
        .then((draft) => setRestored(draft ?? {})),
    [postId],
  );

  if (canEdit && restored) return <Editor {...subject} restored={restored} />;
  return (
    <Screen title={t('posts.detail.edit')}>
      {!canEdit && <Empty icon="lock" title={t('posts.edit.notAllowed')} />}
    </Screen>
  );
}

export function EditPostScreen({ postId }: { postId: string }): ReactElement {
  return (
    <PostGate postId={postId} title={t('posts.detail.edit')}>
      {(subject) => <EditorIfAllowed key={postId} {...subject} />}
    </PostGate>
  );
}
