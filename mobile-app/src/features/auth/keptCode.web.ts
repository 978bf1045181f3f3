import type { SentCode } from './codes';

const KEY = 'sent-code';

/** A phone's browser may reload the tab while its user reads the text. This lasts as long as the tab does. */
export const keptCode = {
  load: (): SentCode | null => JSON.parse(sessionStorage.getItem(KEY) ?? 'null'),
  save: (sent: SentCode | null): void =>
    sent ? sessionStorage.setItem(KEY, JSON.stringify(sent)) : sessionStorage.removeItem(KEY),
};
