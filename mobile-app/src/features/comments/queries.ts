import { api, type Comment, type Post } from '@school-family/contract';
import { useQuery } from '@tanstack/react-query';
import { useChildren } from '@/features/classes/queries';
import { postChanged } from '@/features/posts/cache';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { postKey, queryClient, quietRefetch, type QueryLike } from '@/lib/queries';
import type { Family } from './threads';

export function useComments(postId: string): QueryLike<Comment[]> {
  return useQuery({
    ...quietRefetch,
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
  /** Undefined until they are known. A parent gets only their own. */
  childIds: string[] | undefined;
  childName: (family: Family) => string | undefined;
  label: (family: Family) => string;
}

export function useFamilyNames(post: Post, isNeeded: boolean): FamilyNames {
  const children = useChildren(post.classId, { enabled: isNeeded }).data;
  const childName = (family: Family): string | undefined => children?.find(({ id }) => id === family)?.name;
  return {
    childIds: children?.map(({ id }) => id),
    childName,
    label(family) {
      if (family === null)
        return t(post.wholeClass ? 'posts.compose.wholeClass' : 'posts.comments.everyFamily');
      const name = childName(family);
      if (name) return t('posts.comments.family', { name });
      return t(children ? 'posts.comments.formerFamily' : 'common.loading');
    },
  };
}
