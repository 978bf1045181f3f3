import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/test/**', 'e2e/**', '**/*.test.*'];

/** Forbids each layer to import from the layers above it, listed first. */
function downwardsOnly(root, layers) {
  const folders = (names) => names.flat().map((name) => `${root}/${name}`);
  return layers.slice(1).map((layer, above) => ({
    target: folders([layer]),
    from: folders(layers.slice(0, above + 1)),
    message: 'Imports run downwards only.',
  }));
}

/** The app's features. Each may import only from those after it. */
const featureOrder = [
  'navigation',
  'home',
  'classHome',
  'settings',
  'inbox',
  'viewer',
  'postDetail',
  'learning',
  'compose',
  'search',
  'slips',
  'reads',
  'comments',
  'invite',
  'join',
  'roster',
  'requests',
  'deletion',
  'moderation',
  'auth',
  'posts',
  'documents',
  'media',
  'push',
  'offline',
  'drafts',
  'realtime',
  'classes',
];
const unplaced = readdirSync(`${import.meta.dirname}/mobile-app/src/features`).filter(
  (name) => !featureOrder.includes(name) && !name.startsWith('.'),
);
if (unplaced.length > 0) throw new Error(`Give these a place in featureOrder: ${unplaced.join(', ')}`);

const zones = [
  ...downwardsOnly('backend/src', [
    'cli',
    'http',
    'routes',
    ['controllers', 'jobs', 'realtime'],
    'middleware',
    'services',
    ['db', 'gateways'],
    ['lib', 'config', 'i18n'],
  ]),
  ...downwardsOnly('mobile-app', [
    'app',
    'src/providers',
    'src/features',
    ['src/components', 'src/lib'],
    'src/theme',
  ]),
  ...downwardsOnly('mobile-app/src/features', featureOrder),
  { target: 'contract', from: ['backend', 'mobile-app'] },
  { target: 'backend/src', from: 'mobile-app' },
  { target: 'mobile-app/src', from: 'backend' },
];

const NOT_TEXT = 'JSXElement[openingElement.name.name!=/Text$/]';

export default defineConfig(
  { ignores: ['**/dist*/', '**/.expo/', '**/generated/', 'data*/', '**/test-results/', '**/expo-env.d.ts'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      eqeqeq: 'error',
    },
  },
  {
    files: ['{contract,backend,mobile-app}/{src,app}/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: `${import.meta.dirname}/mobile-app/tsconfig.json` }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['backend/src/services/**'],
    // These work on whichever tables the schema has, so their SQL cannot be declared beforehand.
    ignores: ['backend/src/services/operations/{backup/**,scrub*}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^[$](query|execute)Raw/], CallExpression[callee.property.name="query"]',
          message: 'Declare it with `sql` from db/sql.ts, so that a test checks it against the schema.',
        },
      ],
    },
  },
  {
    files: ['mobile-app/src/features/**'],
    ignores: [
      '**/{queries,cache}.ts',
      '**/*{Queries,Cache}.ts',
      '**/offline/{persistence,eviction}.ts',
      '**/realtime/refresh.ts',
    ],
    rules: {
      'no-restricted-imports': [
        'error',
        ...[
          { name: '@/lib/queries', importNames: ['queryClient', 'classKey', 'postKey', 'classListKey'] },
          { name: '@tanstack/react-query', importNames: ['useQuery', 'useInfiniteQuery', 'useQueryClient'] },
        ].map((banned) => ({
          ...banned,
          message: "A query's key, and what changes it, belong in one queries.ts.",
        })),
      ],
    },
  },
  {
    files: ['mobile-app/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.serviceworker, ...globals.jest } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `${NOT_TEXT} > JSXText[value=/\\S/], ${NOT_TEXT} > JSXExpressionContainer > Literal[raw=/^['"]/]`,
          message: 'A browser shows a string outside <Text>, and a phone fails on it.',
        },
        {
          selector: 'ImportSpecifier[imported.name=/^(Flat|Section|Virtualized)List$/]',
          message: 'Use FlashList. metro.config.js leaves the other lists out of the web app.',
        },
      ],
      // Metro takes assets, and Jest its mocks, through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);
