import type { Post } from '@school-family/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ErrorCard, QueryState, useContentStyle, useRowsInViewFirst } from '@/components';
import { t } from '@/i18n';
import { useLoadMore } from '@/lib/useLoadMore';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { colors, size, space } from '@/theme';
import { refreshFirstPage, type PostFilter } from './cache';
import { NewPostMarker } from './NewPostMarker';
import { PostCard } from './PostCard';
import { usePosts } from './queries';

interface PostListProps extends PostFilter {
  classId: string;
  /** Shown above the posts, if there are any. */
  header?: ReactNode;
  empty: ReactElement;
}

/**
 * FlashList holds its first visible row still when rows are added. So the top of the list is a row too: a reader who
 * is there sees a new post arrive under it, and nothing moves for one further down.
 */
type ListRow = Post | { id: 'top'; top: ReactElement };

function renderRow({ item }: { item: ListRow }): ReactElement {
  if ('top' in item) return item.top;
  return (
    <View style={styles.item}>
      <PostCard post={item} />
    </View>
  );
}

function typeOf(row: ListRow): string {
  if ('top' in row) return 'top';
  return row.media.length + row.documents.length > 0 ? 'media' : 'text';
}

export function PostList({ classId, header, empty, ...filter }: PostListProps): ReactElement {
  const query = usePosts(classId, filter);
  const { data: posts = [], hasNextPage, isFetchNextPageError, error, fetchNextPage } = query;
  const loadMore = useLoadMore(query);
  const pull = usePullToRefresh(() => refreshFirstPage(classId, filter));
  const content = useContentStyle();
  const list = useRef<FlashListRef<ListRow>>(null);
  const [newest] = posts;
  // The time of the newest post when the top of the list went out of view. Unset while the top is in view.
  const [seenUpTo, setSeenUpTo] = useState<string>();

  function onScroll(): void {
    const isAtTop = (list.current?.getFirstVisibleIndex() ?? 0) <= 0;
    setSeenUpTo(isAtTop ? undefined : (seenUpTo ?? newest?.createdAt));
  }

  const firstPageError = isFetchNextPageError ? null : error;
  const top = (
    <View style={[styles.top, !!(header || firstPageError) && styles.item]}>
      <QueryState query={{ ...query, error: firstPageError }}>
        {({ length }) => (length > 0 ? header : !hasNextPage && empty)}
      </QueryState>
    </View>
  );
  return (
    <View style={styles.fill}>
      <FlashList<ListRow>
        ref={list}
        data={[{ id: 'top', top }, ...posts]}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        getItemType={typeOf}
        contentContainerStyle={{ ...content, paddingTop: 0 }}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        onEndReached={loadMore}
        onEndReachedThreshold={1.5}
        {...useRowsInViewFirst()}
        {...pull}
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
      {newest && !!seenUpTo && newest.createdAt > seenUpTo && (
        <NewPostMarker post={newest} onShow={() => void list.current?.scrollToIndex({ index: 0 })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { gap: space.md, paddingTop: space.md },
  item: { paddingBottom: space.md },
  footer: { paddingBottom: size.fab },
});
