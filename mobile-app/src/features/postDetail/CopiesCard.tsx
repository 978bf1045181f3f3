import type { Post, PostCopy } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, ListRow, QueryState, Text } from '@/components';
import { usePostCopies } from '@/features/posts/queries';
import { t } from '@/i18n';

/** For a teacher: each class that a post was sent to, with how many there have read and answered it. */
export function CopiesCard({ post }: { post: Post }): ReactElement {
  const query = usePostCopies(post);
  const isCounted = post.kind === 'notice' && !post.publishAt;

  function row({ id, className, readCount, audienceCount, slip }: PostCopy): ReactElement {
    if (!isCounted) return <ListRow key={id} title={className} />;
    const read = t('posts.readCount', { readCount, audienceCount });
    const answered =
      slip && t('posts.copies.answered', { answered: slip.answeredCount, of: slip.childCount });
    return (
      <ListRow
        key={id}
        title={className}
        subtitle={answered ? `${read} · ${answered}` : read}
        onPress={() => router.navigate(slip ? `/posts/${id}/answers` : `/posts/${id}/reads`)}
      />
    );
  }

  return (
    <QueryState query={query}>
      {(copies) =>
        copies.length > 1 && (
          <Card role="group" aria-label={t('posts.copies.title', { number: copies.length })}>
            <Text variant="card">{t('posts.copies.title', { number: copies.length })}</Text>
            {copies.map(row)}
          </Card>
        )
      }
    </QueryState>
  );
}
