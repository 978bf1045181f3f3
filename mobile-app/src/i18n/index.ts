import { firstSpoken, languages, type Language } from '@school-family/contract/languages';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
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
void i18n.init({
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

function onLanguageChanged(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Only Settings changes the language, so only what is mounted beside it needs this. */
export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChanged, currentLanguage);
}
