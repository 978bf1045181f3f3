export { ViewerScreen as LazyViewer } from '@/features/media/viewer/ViewerScreen';

/** A phone's bundle holds the viewer already. */
export function prefetchViewer(): void {}
