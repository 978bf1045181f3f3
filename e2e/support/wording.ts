import { createRequire } from 'node:module';
import type { Language } from '@school-family/contract';
import type * as App from '../../mobile-app/src/i18n/catalogues.ts';

export type { Strings } from '../../mobile-app/src/i18n/en/index.ts';

// The app's files count as CommonJS, whose named exports an import cannot see.
const { catalogues }: typeof App = createRequire(import.meta.url)('../../mobile-app/src/i18n/catalogues.ts');

export const stringsIn = (language: Language) => catalogues[language].strings;
