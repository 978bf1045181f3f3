import type { PagerGestures } from './usePagerGestures';

export interface DeskControls extends Pick<PagerGestures, 'zoomBy' | 'moveBy'> {
  turnBy: (pages: number) => void;
}

/** Only a browser has a mouse wheel and arrow keys. */
export function useDeskControls(_controls: DeskControls): void {}
