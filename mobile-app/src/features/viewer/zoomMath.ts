/** Zooming out past this ends the zoom, so that a picture that looks whole also swipes. */
export const LEAST_ZOOM = 1.05;
export const MAX_ZOOM = 8;
export const DOUBLE_TAP_ZOOM = 2.5;
export const ZOOM_STEP = 1.6;
const TURN_SHARE = 0.25;
/** A released drag counts as going on for this long. */
export const FLICK_SECONDS = 0.15;

export interface Size {
  width: number;
  height: number;
}

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

/** A picture's size once it is fitted whole into the page. */
export function fitted(picture: Size, page: Size): Size {
  const scale = Math.min(page.width / picture.width, page.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Keeps a zoomed picture's edge from coming inside the page, along one axis. */
export function withinEdges(shift: number, zoomedLength: number, pageLength: number): number {
  'worklet';
  const slack = Math.max(0, (zoomedLength - pageLength) / 2);
  return clamp(shift, -slack, slack);
}

/** The shift that leaves the point under the fingers, measured from the page's centre, where it is. */
export function shiftAround(focus: number, shift: number, zoomChange: number): number {
  'worklet';
  return focus - (focus - shift) * zoomChange;
}

/** How many pages a released swipe moves: -1, 0 or 1. */
export function pagesTurned(dragged: number, velocity: number, pageWidth: number): number {
  'worklet';
  const reach = dragged + velocity * FLICK_SECONDS;
  return Math.abs(reach) < pageWidth * TURN_SHARE ? 0 : -Math.sign(reach);
}
