import { createRequire } from 'node:module';
import type * as AppStrings from '../../mobile-app/src/i18n/strings.ts';

export type Strings = AppStrings.Strings;

// The app's files count as CommonJS, whose named exports an import cannot see.
export const { features, stringsIn }: typeof AppStrings = createRequire(import.meta.url)(
  '../../mobile-app/src/i18n/strings.ts',
);
