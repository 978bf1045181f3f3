/** Only a web page declares its language and title. */
export function declareLanguage(_language: string, _title: string): void {}
