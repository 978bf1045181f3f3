import type { Language } from '@school-family/contract';
import { en, type Catalogue } from './en/index.ts';
import { ko } from './ko/index.ts';

export type { Catalogue };

export const catalogues: Record<Language, Catalogue> = { en, ko };
