import { api, type Comment, type Post } from '@school-family/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useChildren } from '@/features/classes/queries';
import { postChanged } from '@/features/posts/cache';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { postKey, queryClient } from '@/lib/queries';
import type { Family } from './threads';

export function useComments(postId: string): UseQueryResult<Comment[]> {
  return useQuery({
    queryKey: postKey(postId, 'comments'),
    queryFn: ({ signal }) => call(api.listComments, { params: { id: postId }, signal }),
    meta: { refreshOn: ['comment'] },
  });
}

/** Shows one's own change at once, without relying on the socket. */
export function changeComments(post: Post, change: (comments: Comment[]) => Comment[]): void {
  const queryKey = postKey(post.id, 'comments');
  queryClient.setQueryData<Comment[]>(queryKey, (comments) => comments && change(comments));
  void queryClient.invalidateQueries({ queryKey });
  void postChanged(post);
}

interface FamilyNames {
  /** False until the children's names are known. */
  ready: boolean;
  childName: (family: Family) => string | undefined;
  label: (family: Family) => string;
}

export function useFamilyNames(post: Post): FamilyNames {
  const children = useChildren(post.classId, { enabled: !post.wholeClass }).data;
  const childName = (family: Family): string | undefined => children?.find(({ id }) => id === family)?.name;
  return {
    ready: children !== undefined,
    childName,
    label(family) {
      if (family === null) return t('posts.comments.everyFamily');
      const name = childName(family);
      if (name) return t('posts.comments.family', { name });
      return t(children ? 'posts.comments.formerFamily' : 'common.loading');
    },
  };
}
