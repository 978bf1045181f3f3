import type { Language } from '@school-family/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguages } from './deviceLanguages';
import { stringsIn, type Strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  return deviceLanguages().find((code) => code === 'ko' || code === 'en') ?? 'en';
}

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: { en: { translation: stringsIn('en') }, ko: { translation: stringsIn('ko') } },
  initAsync: false,
  // React renders text as text.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;

export function currentLanguage(): Language {
  return i18n.language === 'ko' ? 'ko' : 'en';
}
