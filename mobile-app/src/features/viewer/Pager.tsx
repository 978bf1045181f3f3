import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { PagerGestures, Viewable } from './usePagerGestures';

interface SlideProps extends Pick<PagerGestures, 'position' | 'zoom'> {
  index: number;
  active: boolean;
  width: number;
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

export type RenderItem<Item> = (item: Item, place: { index: number; active: boolean }) => ReactNode;

interface PagerProps<Item> {
  items: Item[];
  index: number;
  width: number;
  gestures: PagerGestures;
  renderItem: RenderItem<Item>;
}

/** Holds the current item and its two neighbours, however long the album is. */
export function Pager<Item extends Viewable>(props: PagerProps<Item>): ReactElement {
  const { gesture, position, zoom } = props.gestures;
  const first = Math.max(0, props.index - 1);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {props.items.slice(first, props.index + 2).map((item, offset) => {
          const place = { index: first + offset, active: first + offset === props.index };
          return (
            <Slide key={item.id} {...place} width={props.width} position={position} zoom={zoom}>
              {props.renderItem(item, place)}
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
