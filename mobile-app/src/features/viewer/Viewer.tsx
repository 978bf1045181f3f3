import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Empty, IconButton, Row } from '@/components';
import { t } from '@/i18n';
import { size, space } from '@/theme';
import { LazyStage } from './LazyStage';
import type { RenderItem } from './Pager';
import type { Viewable } from './usePagerGestures';
import { ViewerFrame, ViewerMessage } from './ViewerFrame';

interface ViewerProps<Item> {
  items: Item[];
  startId: string;
  name?: string;
  renderItem: RenderItem<Item>;
  renderActions: (item: Item) => ReactNode;
  /** Given while more items can be loaded. */
  onNeedMore?: () => void;
}

const LOOK_AHEAD = 5;

export function Viewer<Item extends Viewable>(props: ViewerProps<Item>): ReactElement {
  const { items, onNeedMore } = props;
  // By id, since a new post or a deletion moves every index.
  const [currentId, setCurrentId] = useState(props.startId);
  const index = items.findIndex(({ id }) => id === currentId);
  const item = items[index];
  const needsMore = !item || index >= items.length - LOOK_AHEAD;
  useEffect(() => {
    if (needsMore) onNeedMore?.();
  }, [needsMore, onNeedMore]);

  if (!item)
    return (
      <ViewerMessage>{!onNeedMore && <Empty icon="slash" title={t('media.viewer.gone')} />}</ViewerMessage>
    );
  const turnTo = (next: number): void => setCurrentId(items[next]?.id ?? currentId);
  return (
    <ViewerFrame name={props.name} place={`${index + 1} / ${items.length}${onNeedMore ? '+' : ''}`}>
      <LazyStage items={items} item={item} index={index} renderItem={props.renderItem} onTurn={turnTo} />
      <Row between gap="xxs" style={styles.bar}>
        <IconButton
          repeatable
          icon="chevron-left"
          color="onDark"
          accessibilityLabel={t('media.viewer.previous')}
          disabled={index === 0}
          onPress={() => turnTo(index - 1)}
        />
        <View key={item.id} style={styles.actions}>
          {props.renderActions(item)}
        </View>
        <IconButton
          repeatable
          icon="chevron-right"
          color="onDark"
          accessibilityLabel={t('media.viewer.next')}
          disabled={index === items.length - 1}
          onPress={() => turnTo(index + 1)}
        />
      </Row>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: size.content, alignSelf: 'center', padding: space.sm },
  actions: { flexShrink: 1 },
});
