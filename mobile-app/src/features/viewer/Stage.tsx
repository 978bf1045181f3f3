import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton, Row } from '@/components';
import { t } from '@/i18n';
import { colors, radius, space } from '@/theme';
import { Pager, type RenderItem } from './Pager';
import { useDeskControls } from './useDeskControls';
import { canZoom, usePagerGestures, type Viewable } from './usePagerGestures';
import { ZOOM_STEP, type Size } from './zoomMath';

interface StageProps<Item> {
  items: Item[];
  item: Item;
  index: number;
  renderItem: RenderItem<Item>;
  onTurn: (index: number) => void;
}

/** The area between the viewer's bars. Its buttons zoom for whoever has a mouse, or only one hand free. */
export function Stage<Item extends Viewable>({
  items,
  item,
  index,
  renderItem,
  onTurn,
}: StageProps<Item>): ReactElement {
  const [measured, setMeasured] = useState<Size>();
  const window = useWindowDimensions();
  const page = measured ?? window;
  const gestures = usePagerGestures({ item, index, count: items.length, page, onTurn });
  useDeskControls({ ...gestures, turnBy: (pages) => onTurn(index + pages) });
  return (
    <GestureHandlerRootView
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => setMeasured({ width: layout.width, height: layout.height })}
    >
      <Pager items={items} index={index} width={page.width} gestures={gestures} renderItem={renderItem} />
      {canZoom(item) && (
        <Row gap="xxs" style={styles.zoom}>
          <IconButton
            repeatable
            icon="minus"
            color="onDark"
            accessibilityLabel={t('media.viewer.zoomOut')}
            onPress={() => gestures.zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            repeatable
            icon="plus"
            color="onDark"
            accessibilityLabel={t('media.viewer.zoomIn')}
            onPress={() => gestures.zoomBy(ZOOM_STEP)}
          />
        </Row>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  zoom: {
    position: 'absolute',
    right: space.sm,
    bottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
});
