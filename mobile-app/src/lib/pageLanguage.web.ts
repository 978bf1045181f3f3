export function declareLanguage(language: string, title: string): void {
  document.documentElement.lang = language;
  document.title = title;
}
