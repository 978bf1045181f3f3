import type { Config } from '../../config/config.ts';
import { FileJournal } from './file.journal.ts';
import type { Journal } from './journal.gateway.ts';

export function createJournal(config: Config): Journal {
  return new FileJournal(config.journalDir);
}
