import { api, type Post } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { confirm, IconButton, toast } from '@/components';
import { postChanged, postRemoved } from '@/features/posts/cache';
import { useWhichClasses } from '@/features/posts/useWhichClasses';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { useOnline } from '@/lib/network';

/** In the post and its copies. Teachers cannot play a recording once its post is gone. */
async function countRecordings(post: Post): Promise<number> {
  if (post.kind !== 'learning') return 0;
  const posts = post.batchId ? await call(api.listPostCopies, { params: { id: post.id } }) : [post];
  const recordings = await Promise.all(posts.map(({ id }) => call(api.listSubmissions, { params: { id } })));
  return recordings.flat().length;
}

export function DeletePostButton({ post, onDeleted }: { post: Post; onDeleted: () => void }): ReactElement {
  const online = useOnline();
  const whichClasses = useWhichClasses(post);
  const wording = post.publishAt ? 'scheduled' : 'detail';

  const deletion = useMutation({
    async mutationFn() {
      const count = await countRecordings(post);
      const losses = [
        t(`posts.${wording}.deleteMessage`),
        !!post.slip?.answeredCount && t('posts.detail.answersGo'),
        count > 0 && t('posts.detail.recordingsGo', { count }),
      ];
      const reach = await whichClasses.ask(
        {
          title: t(`posts.${wording}.deleteTitle`),
          message: losses.filter(Boolean).join('\n'),
          confirmLabel: t('common.delete'),
          destructive: true,
        },
        confirm,
      );
      if (!reach) return;
      await call(api.deletePost, {
        params: { id: post.id },
        query: { allClasses: String(reach.allClasses) },
      });
      onDeleted();
      postRemoved(post);
      toast.success(t('posts.detail.deleted'));
    },
    onError(error) {
      toast.error(error);
      if (isGone(error)) void postChanged(post);
    },
  });

  return (
    <>
      <IconButton
        icon="trash-2"
        accessibilityLabel={t('posts.detail.delete')}
        disabled={!online || deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      {whichClasses.sheet}
    </>
  );
}
