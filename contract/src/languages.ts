/** Every language that the product speaks, by its own name. Add one here, and the type checker lists the rest. */
export const languageNames = { ko: '한국어', en: 'English' };

export type Language = keyof typeof languageNames;
export const languages = Object.keys(languageNames) as Language[];

/** The first of a person's preferred language codes that the product speaks, or else English. */
export function firstSpoken(preferred: unknown[]): Language {
  return preferred.find((code): code is Language => languages.some((spoken) => spoken === code)) ?? 'en';
}
