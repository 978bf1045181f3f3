/** expo-localization would also load the browser's number formats, which delays a launch. */
export function deviceLanguages(): (string | null)[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, ''));
}
