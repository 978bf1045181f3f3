import type { Language } from '@school-family/contract';
import { en, type Catalogue } from './en';
import { ko } from './ko';

export const catalogues: Record<Language, Catalogue> = { en, ko };
