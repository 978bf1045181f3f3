import { firstSpoken, languages, type Language } from '@school-family/contract/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogues } from './catalogues';
import { deviceLanguages } from './deviceLanguages';
import type { Strings } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

export function deviceLanguage(): Language {
  return firstSpoken(deviceLanguages());
}

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: Object.fromEntries(languages.map((code) => [code, { translation: catalogues[code].strings }])),
  initAsync: false,
  // React renders text as text.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;

export function currentLanguage(): Language {
  return firstSpoken([i18n.language]);
}
