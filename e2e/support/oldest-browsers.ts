/** As esbuild names them. mobile-app/public/index.html tells older ones that they are too old. */
export const OLDEST_BROWSERS = ['safari15.4', 'chrome101', 'firefox107'];

const newerFeatures = {
  window: ['requestIdleCallback', 'cancelIdleCallback'],
  Array: ['fromAsync'],
  'Array.prototype': ['toReversed', 'toSorted', 'toSpliced', 'with'],
  'Iterator.prototype': [
    'every',
    'filter',
    'find',
    'flatMap',
    'forEach',
    'map',
    'reduce',
    'some',
    'take',
    'toArray',
  ],
  'Set.prototype': ['difference', 'intersection', 'isDisjointFrom', 'isSubsetOf', 'isSupersetOf', 'union'],
  'String.prototype': ['isWellFormed', 'toWellFormed'],
  AbortSignal: ['any', 'timeout'],
  Intl: ['Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  // Playwright's stand-in for WebSocket needs URL.parse.
  URL: ['canParse'],
};

/** Every browser test runs without what one of the oldest browsers lacks. */
export const WITHOUT_NEWER_FEATURES = Object.entries(newerFeatures)
  .flatMap(([owner, names]) => names.map((name) => `delete ${owner}.${name};`))
  .join('');
