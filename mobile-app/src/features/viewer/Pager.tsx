import type { MediaItem } from '@school-family/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { positionLabel } from '@/features/media/labels';
import { pageFor } from './pages';
import { usePagerGestures, type Zoom } from './usePagerGestures';
import type { Size } from './zoomMath';

interface SlideProps {
  index: number;
  active: boolean;
  width: number;
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  children: ReactNode;
}

function Slide({ index, active, width, position, zoom, children }: SlideProps): ReactElement {
  const moved = useAnimatedStyle(() => {
    const { scale, x, y } = active ? zoom.get() : { scale: 1, x: 0, y: 0 };
    return {
      transform: [{ translateX: (index - position.get()) * width + x }, { translateY: y }, { scale }],
    };
  }, [index, active, width, position, zoom]);
  return (
    <Animated.View
      aria-hidden={!active}
      testID={active ? 'viewer-slide' : undefined}
      style={[styles.slide, moved]}
    >
      {children}
    </Animated.View>
  );
}

interface PagerProps {
  items: MediaItem[];
  item: MediaItem;
  index: number;
  page: Size;
  onTurn: (index: number) => void;
}

/** Holds the current item and its two neighbours, however long the album is. */
export function Pager({ items, ...state }: PagerProps): ReactElement {
  const { gesture, position, zoom } = usePagerGestures({ ...state, count: items.length });
  const first = Math.max(0, state.index - 1);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {items.slice(first, state.index + 2).map((item, offset) => {
          const index = first + offset;
          const active = index === state.index;
          const Page = pageFor[item.type];
          return (
            <Slide
              key={item.id}
              index={index}
              active={active}
              width={state.page.width}
              position={position}
              zoom={zoom}
            >
              <Page item={item} active={active} label={positionLabel(item.type, index, items.length)} />
            </Slide>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slide: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
