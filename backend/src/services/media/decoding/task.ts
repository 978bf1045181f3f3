// What the code that runs inside a decoder process is given, and how it refuses a file.
import type { ErrorCode } from '@school-family/contract';

export interface Source {
  readonly sizeBytes: number;
  /** From `start` up to but not including `end`; shorter where the file ends first. */
  read(start?: number, end?: number): Promise<Buffer>;
}

export interface Target {
  write(bytes: Uint8Array, position: number): Promise<void>;
}

export interface Task {
  source: Source;
  /** For output that is too large to return. */
  target: Target;
  /** Whether this run has the larger bound on memory, which only one task has at a time. */
  hasMuchMemory: boolean;
}

/** `needs_much_memory` is for the pool, which then runs the task again with the larger bound. */
export type RefusalCode = ErrorCode | 'needs_much_memory';

export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode) {
    super(code);
    this.code = code;
  }
}
