import { getLocales } from 'expo-localization';

export function deviceLanguages(): (string | null)[] {
  return getLocales().map((locale) => locale.languageCode);
}
