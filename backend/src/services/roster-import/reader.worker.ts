import type { ClassList } from '@school-family/contract';
import type { Wanted } from './families.ts';
import { readText } from './read-text.ts';
import { ListRefusal, type RefusalCode } from './refusal.ts';

export type ListSource = { text: string } | { file: Uint8Array };
export type ListInput = ListSource & { wanted: Wanted };
export type Reading = { list: ClassList } | { refusal: RefusalCode };

/** Where the thread finds this module. Imported only with `import()`, it is a file of its own in the bundle too. */
export const filename = import.meta.url;

/** An error loses its class on the way out of a thread, so a refusal travels as a value. */
export default async function read(input: ListInput): Promise<Reading> {
  try {
    if ('text' in input) return { list: readText(input.text, input.wanted) };
    // The workbook and encoding libraries are large, and only the thread needs them.
    const { readFile } = await import('./read-file.ts');
    return { list: await readFile(Buffer.from(input.file), input.wanted) };
  } catch (error) {
    if (error instanceof ListRefusal) return { refusal: error.code };
    throw error;
  }
}
