import type { SentCode } from './codes';

/** An app is not reloaded while its user reads a text, so a phone keeps nothing. */
export const keptCode = {
  load: (): SentCode | null => null,
  save: (_sent: SentCode | null): void => {},
};
