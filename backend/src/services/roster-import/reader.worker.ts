import type { ClassList } from '@school-family/contract';
import { readFile } from './read-file.ts';
import { readText } from './read-text.ts';
import { ListRefusal, type RefusalCode } from './refusal.ts';

export type ListInput = { text: string } | { file: Uint8Array; sheet?: string };
export type Reading = { list: ClassList } | { refusal: RefusalCode };

/** An error loses its class on the way out of a thread, so a refusal travels as a value. */
export default async function read(input: ListInput): Promise<Reading> {
  try {
    if ('text' in input) return { list: readText(input.text) };
    return { list: await readFile(Buffer.from(input.file), input.sheet) };
  } catch (error) {
    if (error instanceof ListRefusal) return { refusal: error.code };
    throw error;
  }
}
