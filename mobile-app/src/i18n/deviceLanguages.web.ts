// A public page passes on the language in which it was being read.
const linkedLanguage = new URLSearchParams(location.search).get('lang');

/** expo-localization would also load the browser's number formats, which delays a launch. */
export function deviceLanguages(): (string | null)[] {
  return [linkedLanguage, ...navigator.languages.map((tag) => tag.replace(/-.*/, ''))];
}
