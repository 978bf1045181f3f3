import type { MediaType } from '@school-family/contract';
import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { mediaSize } from '@/theme/media';
import {
  clamp,
  DOUBLE_TAP_ZOOM,
  fitted,
  FLICK_SECONDS,
  LEAST_ZOOM,
  MAX_ZOOM,
  pagesTurned,
  shiftAround,
  withinEdges,
  type Size,
} from './zoomMath';

export interface Viewable {
  id: string;
  type: MediaType | 'page';
  width: number | null;
  height: number | null;
}

export function canZoom({ type }: Viewable): boolean {
  return type === 'photo' || type === 'page';
}

type Zoom = Record<'scale' | 'x' | 'y', number>;

interface PagerState {
  item: Viewable;
  index: number;
  count: number;
  page: Size;
  onTurn: (index: number) => void;
}

export interface PagerGestures {
  gesture: ComposedGesture;
  /** How far the strip of pages has moved, in pages. */
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  zoomBy: (factor: number) => void;
  moveBy: (x: number, y: number) => void;
}

const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
const GLIDE = { easing: Easing.out(Easing.quad) };

/** One drag moves a zoomed picture, and otherwise turns the page. */
export function usePagerGestures({ item, index, count, page, onTurn }: PagerState): PagerGestures {
  const position = useSharedValue(index);
  const zoom = useSharedValue(UNZOOMED);
  const turning = useSharedValue(false);
  const gliding = useSharedValue(false);
  useEffect(() => position.set(withTiming(index)), [position, index]);
  useEffect(() => zoom.set(UNZOOMED), [zoom, item.id, page.width, page.height]);

  const zooms = canZoom(item);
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
    const scale = wanted < LEAST_ZOOM && wanted < now.scale ? 1 : clamp(wanted, 1, MAX_ZOOM);
    const x = shiftAround(focusX - page.width / 2, now.x, scale / now.scale);
    const y = shiftAround(focusY - page.height / 2, now.y, scale / now.scale);
    return bounded({ scale, x, y });
  };
  const movedBy = (changeX: number, changeY: number): Zoom => {
    'worklet';
    const { scale, x, y } = zoom.get();
    return bounded({ scale, x: x + changeX, y: y + changeY });
  };

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .enabled(zooms)
    .onChange(({ scaleChange, focalX, focalY }) => {
      turning.set(false);
      gliding.set(false);
      zoom.set(zoomedTo(zoom.get().scale * scaleChange, focalX, focalY));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(mediaSize.tapSlop)
    .enabled(zooms)
    .onEnd(({ x, y }) => zoom.set(withTiming(zoomedTo(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y))));

  const drag = Gesture.Pan()
    .withTestId('viewer-drag')
    .averageTouches(true)
    .hitSlop({ bottom: zooms ? 0 : -mediaSize.playerControls })
    .onStart(({ numberOfPointers }) => {
      turning.set(zoom.get().scale === 1 && numberOfPointers === 1);
      gliding.set(zoom.get().scale > 1 && numberOfPointers === 1);
    })
    .onChange(({ translationX, changeX, changeY }) => {
      position.set(turning.get() ? clamp(index - translationX / page.width, 0, count - 1) : index);
      if (!turning.get()) zoom.set(movedBy(changeX, changeY));
    })
    .onEnd(({ translationX, velocityX, velocityY }, completed) => {
      if (completed && gliding.get())
        zoom.set(withTiming(movedBy(velocityX * FLICK_SECONDS, velocityY * FLICK_SECONDS), GLIDE));
      const turned = completed && turning.get() ? pagesTurned(translationX, velocityX, page.width) : 0;
      const next = clamp(index + turned, 0, count - 1);
      position.set(withTiming(next));
      if (next !== index) scheduleOnRN(onTurn, next);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    position,
    zoom,
    // A document is read from its top.
    zoomBy: (factor) =>
      zoom.set(
        zoomedTo(zoom.get().scale * factor, page.width / 2, item.type === 'page' ? 0 : page.height / 2),
      ),
    moveBy: (x, y) => zoom.set(movedBy(x, y)),
  };
}
