export { Stage as LazyStage } from './Stage';

/** A phone's bundle holds it already. */
export function prefetchStage(): void {}
