export { Stage as LazyStage } from './Stage';

/** Does nothing on a phone, whose bundle holds the stage already. */
export function prefetchStage(): void {}
