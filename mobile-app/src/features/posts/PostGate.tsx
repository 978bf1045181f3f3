import type { Post, SchoolClass } from '@school-family/contract';
import type { ReactElement } from 'react';
import { QueryState, Screen } from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { canPostIn } from '@/features/classes/queries';
import { t } from '@/i18n';
import { useMe } from '@/lib/session';
import { usePost } from './queries';

export interface PostInClass {
  post: Post;
  schoolClass: SchoolClass;
}

export function useCanEdit({ post, schoolClass }: PostInClass): boolean {
  return useMe().id === post.authorId && canPostIn(schoolClass);
}

interface PostGateProps {
  postId: string;
  title: string;
  children: (subject: PostInClass) => ReactElement;
}

/** Shows a post's screen once the post is there, and until then that it is loading, unreachable or gone. */
export function PostGate({ postId, title, children }: PostGateProps): ReactElement {
  const query = usePost(postId);
  const post = query.data;
  if (post)
    return (
      <ClassGate classId={post.classId} title={title}>
        {(schoolClass) => children({ post, schoolClass })}
      </ClassGate>
    );
  return (
    <Screen title={title}>
      <QueryState query={query} gone={t('posts.gone')}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
