import type { ClassList } from '@school-family/contract';
import { readText } from './read-text.ts';
import { ListRefusal, type RefusalCode } from './refusal.ts';

export type ListInput = { text: string } | { file: Uint8Array; sheet?: string };
export type Reading = { list: ClassList } | { refusal: RefusalCode };

/** Where the thread finds this module. Imported only with `import()`, it is a file of its own in the bundle too. */
export const filename = import.meta.url;

/** An error loses its class on the way out of a thread, so a refusal travels as a value. */
export default async function read(input: ListInput): Promise<Reading> {
  try {
    if ('text' in input) return { list: readText(input.text) };
    // The workbook and encoding libraries are large, and only the thread needs them.
    const { readFile } = await import('./read-file.ts');
    return { list: await readFile(Buffer.from(input.file), input.sheet) };
  } catch (error) {
    if (error instanceof ListRefusal) return { refusal: error.code };
    throw error;
  }
}

/** Reads a list of each kind, so that the libraries are loaded and compiled before a teacher waits on them. */
export async function rehearse(): Promise<void> {
  const { sampleFiles } = await import('./sample-files.ts');
  for (const file of await sampleFiles()) await read({ file });
}
