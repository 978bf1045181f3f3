import type { Post } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Grow, Icon, Row } from '@/components';
import { SlipBadge } from '@/features/posts/SlipBadge';

/** Under a notice's title, since the slip itself comes after all the pages. For a teacher it opens the tally. */
export function SlipHeadline({ post }: { post: Post }): ReactElement {
  if (post.slip?.childCount === undefined) return <SlipBadge post={post} />;
  return (
    <Card onPress={() => router.navigate(`/posts/${post.id}/answers`)}>
      <Row>
        <Grow>
          <SlipBadge post={post} />
        </Grow>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}
