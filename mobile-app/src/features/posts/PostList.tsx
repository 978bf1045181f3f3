import type { Post, PostKind } from '@school-family/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ErrorCard, QueryState, useContentStyle, useRowsInViewFirst } from '@/components';
import { useMe } from '@/lib/session';
import { useLoadMore } from '@/lib/useLoadMore';
import { colors, size, space } from '@/theme';
import { refreshFirstPage } from './cache';
import { PostCard } from './PostCard';
import { usePosts } from './queries';
import { usePullToRefresh } from '@/lib/usePullToRefresh';

interface PostListProps {
  classId: string;
  kind?: PostKind;
  empty: ReactElement;
}

// A new post comes into view for a reader who is at the top, and moves nothing for one further down.
const STAY_IN_PLACE = { autoscrollToTopThreshold: size.header };

function renderPost({ item }: { item: Post }): ReactElement {
  return (
    <View style={styles.item}>
      <PostCard post={item} />
    </View>
  );
}

export function PostList({ classId, kind, empty }: PostListProps): ReactElement {
  const { t } = useTranslation();
  const query = usePosts(classId, { kind });
  const { data: posts = [], hasNextPage, isFetchNextPageError, error, fetchNextPage } = query;
  const loadMore = useLoadMore(query);
  const pull = usePullToRefresh(() => refreshFirstPage(classId, { kind }));
  const list = useRef<FlashListRef<Post>>(null);

  const myId = useMe().id;
  const newestOwn = posts[0]?.authorId === myId ? posts[0].createdAt : '';
  const latestShown = useRef(newestOwn);
  useEffect(() => {
    if (newestOwn <= latestShown.current) return;
    latestShown.current = newestOwn;
    list.current?.scrollToOffset({ offset: 0 });
  }, [newestOwn]);

  return (
    <FlashList
      ref={list}
      data={posts}
      renderItem={renderPost}
      keyExtractor={(post) => post.id}
      getItemType={(post) => (post.media.length > 0 ? 'media' : 'text')}
      contentContainerStyle={useContentStyle()}
      maintainVisibleContentPosition={STAY_IN_PLACE}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      {...useRowsInViewFirst()}
      {...pull}
      ListHeaderComponent={
        <View style={[styles.header, !!error && !isFetchNextPageError && styles.item]}>
          <QueryState query={{ ...query, error: isFetchNextPageError ? null : error }}>
            {({ length }) => length === 0 && !hasNextPage && empty}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage ? (
            <ActivityIndicator color={colors.action} aria-label={t('posts.loadOlder')} />
          ) : (
            isFetchNextPageError && <ErrorCard error={error} onRetry={fetchNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: space.md },
  header: { gap: space.md },
  footer: { paddingBottom: size.fab },
});
