export * from './colors';
export * from './metrics';
export * from './styleEach';
export * from './typography';
