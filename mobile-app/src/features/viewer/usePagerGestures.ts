import type { MediaItem } from '@school-family/contract';
import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { mediaSize } from '@/theme/media';
import {
  clamp,
  DOUBLE_TAP_ZOOM,
  fitted,
  MAX_ZOOM,
  pagesTurned,
  shiftAround,
  withinEdges,
  type Size,
} from './zoomMath';

export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

interface PagerState {
  item: MediaItem;
  index: number;
  count: number;
  page: Size;
  onTurn: (index: number) => void;
}

interface PagerGestures {
  gesture: ComposedGesture;
  /** How far the strip of pages has moved, in pages. */
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };

/** One drag moves a zoomed photo, and otherwise turns the page. */
export function usePagerGestures({ item, index, count, page, onTurn }: PagerState): PagerGestures {
  const position = useSharedValue(index);
  const zoom = useSharedValue(UNZOOMED);
  const turning = useSharedValue(false);
  useEffect(() => position.set(withTiming(index)), [position, index]);
  useEffect(() => zoom.set(UNZOOMED), [zoom, item.id, page.width, page.height]);

  const isPhoto = item.type === 'photo';
  const picture = fitted({ width: item.width ?? 1, height: item.height ?? 1 }, page);

  const bounded = ({ scale, x, y }: Zoom): Zoom => {
    'worklet';
    return {
      scale,
      x: withinEdges(x, picture.width * scale, page.width),
      y: withinEdges(y, picture.height * scale, page.height),
    };
  };
  const zoomedTo = (wanted: number, focusX: number, focusY: number): Zoom => {
    'worklet';
    const now = zoom.get();
    const scale = clamp(wanted, 1, MAX_ZOOM);
    const x = shiftAround(focusX - page.width / 2, now.x, scale / now.scale);
    const y = shiftAround(focusY - page.height / 2, now.y, scale / now.scale);
    return bounded({ scale, x, y });
  };

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .enabled(isPhoto)
    .onChange(({ scaleChange, focalX, focalY }) => {
      turning.set(false);
      zoom.set(zoomedTo(zoom.get().scale * scaleChange, focalX, focalY));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(mediaSize.tapSlop)
    .enabled(isPhoto)
    .onEnd(({ x, y }) => zoom.set(zoomedTo(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y)));

  const drag = Gesture.Pan()
    .withTestId('viewer-drag')
    .averageTouches(true)
    .hitSlop({ bottom: item.type === 'video' ? -mediaSize.videoControls : 0 })
    .onStart(({ numberOfPointers }) => turning.set(zoom.get().scale === 1 && numberOfPointers === 1))
    .onChange(({ translationX, changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      position.set(turning.get() ? clamp(index - translationX / page.width, 0, count - 1) : index);
      if (!turning.get()) zoom.set(bounded({ scale, x: x + changeX, y: y + changeY }));
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const turned = completed && turning.get() ? pagesTurned(translationX, velocityX, page.width) : 0;
      const next = clamp(index + turned, 0, count - 1);
      position.set(withTiming(next));
      if (next !== index) scheduleOnRN(onTurn, next);
    });

  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), position, zoom };
}
