import type { MediaItem } from '@school-family/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Empty, IconButton, Row } from '@/components';
import { size, space } from '@/theme';
import { SaveButton } from '@/features/media/SaveButton';
import { Pager } from './Pager';
import { ViewerFrame, ViewerMessage } from './ViewerFrame';
import type { Size } from './zoomMath';

interface ViewerProps {
  items: MediaItem[];
  startId: string;
  /** Given while more items can be loaded. */
  onNeedMore?: () => void;
}

const LOOK_AHEAD = 5;

export function Viewer({ items, startId, onNeedMore }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  // By id, since a new post or a deletion moves every index.
  const [currentId, setCurrentId] = useState(startId);
  const [measured, setMeasured] = useState<Size>();
  const window = useWindowDimensions();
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
    <ViewerFrame title={`${index + 1} / ${items.length}${onNeedMore ? '+' : ''}`}>
      <GestureHandlerRootView
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setMeasured({ width: layout.width, height: layout.height })
        }
      >
        <Pager items={items} item={item} index={index} page={measured ?? window} onTurn={turnTo} />
      </GestureHandlerRootView>
      <Row between style={styles.bar}>
        <IconButton
          icon="chevron-left"
          color="onDark"
          accessibilityLabel={t('media.viewer.previous')}
          disabled={index === 0}
          onPress={() => turnTo(index - 1)}
        />
        <View style={styles.save}>
          <SaveButton key={item.id} item={item} variant="secondary" />
        </View>
        <IconButton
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
  stage: { flex: 1, overflow: 'hidden' },
  bar: { width: '100%', maxWidth: size.content, alignSelf: 'center', padding: space.sm },
  save: { flexShrink: 1 },
});
