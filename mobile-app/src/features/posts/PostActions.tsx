import { api } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, goBack, IconButton, toast } from '@/components';
import { canPostIn } from '@/features/classes/queries';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { useOnline } from '@/lib/network';
import { useMe } from '@/lib/session';
import { postChanged, postRemoved } from './cache';
import type { PostInClass } from './PostGate';

export function useCanEdit({ post, schoolClass }: PostInClass): boolean {
  return useMe().id === post.authorId && canPostIn(schoolClass);
}

export function PostActions({ post, schoolClass }: PostInClass): ReactElement {
  const { t } = useTranslation();
  const offline = !useOnline();
  const canEdit = useCanEdit({ post, schoolClass });
  const deletion = useMutation({
    mutationFn: () => call(api.deletePost, { params: { id: post.id } }),
    onSuccess() {
      postRemoved(post);
      toast.success(t('posts.detail.deleted'));
    },
    onError(error) {
      toast.error(error);
      if (isGone(error)) void postChanged(post);
    },
  });

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: t('posts.detail.deleteTitle'),
      message: t('posts.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) deletion.mutate(undefined, { onSuccess: goBack });
  }

  return (
    <>
      {canEdit && (
        <IconButton
          icon="edit-2"
          accessibilityLabel={t('posts.detail.edit')}
          disabled={offline}
          onPress={() => router.navigate(`/posts/${post.id}/edit`)}
        />
      )}
      {post.deletable && (
        <IconButton
          icon="trash-2"
          accessibilityLabel={t('posts.detail.delete')}
          disabled={offline || deletion.isPending}
          onPress={askToDelete}
        />
      )}
    </>
  );
}
