export { ViewerScreen as LazyViewer } from './ViewerScreen';

/** A phone's bundle holds the viewer already. */
export function prefetchViewer(): void {}
