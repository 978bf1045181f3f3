import type { rosterImportErrors } from '@school-family/contract';

export type RefusalCode = keyof typeof rosterImportErrors;

/** The whole list cannot be read. A bad line is a problem in the result, never a refusal. */
export class ListRefusal extends Error {
  constructor(readonly code: RefusalCode) {
    super(code);
  }
}
