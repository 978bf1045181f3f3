import type { AlbumItem } from '@school-family/contract';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Empty, Loading, QueryState, Row, Text, useContentStyle, useRowsInViewFirst } from '@/components';
import { t } from '@/i18n';
import { formatDate, formatMonth } from '@/i18n/dates';
import { useLoadMore } from '@/lib/useLoadMore';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { size, space } from '@/theme';
import { mediaSize } from '@/theme/media';
import { albumRows, type AlbumRow } from './albumRows';
import { MediaTile } from './MediaTile';
import { useAlbum } from './queries';

const FEWEST_COLUMNS = 3;
const NO_ITEMS: AlbumItem[] = [];

interface TileRowProps {
  classId: string;
  items: AlbumItem[];
  columns: number;
}

// Keyed by column, so that a recycled row keeps its views.
const TileRow = memo(function TileRow({ classId, items, columns }: TileRowProps): ReactElement {
  return (
    <Row gap="xs" style={styles.tiles}>
      {Array.from({ length: columns }, (_, column) => {
        const item = items[column];
        if (!item) return <View key={column} style={styles.tile} />;
        const label = t('media.album.tile', {
          type: t(`media.type.${item.type}`),
          date: formatDate(item.postedAt),
        });
        return <MediaTile key={column} item={item} label={label} among={{ classId }} style={styles.tile} />;
      })}
    </Row>
  );
});

export function AlbumScreen({ classId }: { classId: string }): ReactElement {
  const album = useAlbum(classId);
  const loadMore = useLoadMore(album);
  const pull = usePullToRefresh(album.refetch);
  const width = Math.min(useWindowDimensions().width, size.content);
  const columns = Math.max(FEWEST_COLUMNS, Math.floor(width / mediaSize.albumTile));
  const items = album.data ?? NO_ITEMS;
  const rows = useMemo(() => albumRows(items, columns), [items, columns]);

  const renderRow = ({ item: row }: { item: AlbumRow }): ReactElement =>
    row.kind === 'tiles' ? (
      <TileRow classId={classId} items={row.items} columns={columns} />
    ) : (
      <Text variant="section" style={styles.month}>
        {formatMonth(row.postedAt)}
      </Text>
    );

  const state = (
    <QueryState query={album}>
      {(loaded) =>
        loaded.length === 0 && (
          <Empty icon="image" title={t('media.album.empty')} hint={t('media.album.emptyHint')} />
        )
      }
    </QueryState>
  );
  return (
    <FlashList
      testID="album"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      contentContainerStyle={useContentStyle()}
      ListHeaderComponent={album.isFetchNextPageError ? null : state}
      ListFooterComponent={album.isFetchNextPageError ? state : album.isFetchingNextPage ? <Loading /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      {...useRowsInViewFirst()}
      {...pull}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: space.sm },
  tiles: { paddingBottom: space.xs },
  tile: { flex: 1, aspectRatio: 1 },
});
