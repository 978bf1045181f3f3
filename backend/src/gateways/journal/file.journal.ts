import { hash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, open, readdir } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import pTimeout from 'p-timeout';
import { OperatorError } from '../../config/operator-error.ts';
import type { Journal, JournalEntry } from './journal.gateway.ts';

/** Release 0.1.0 wrote no sequence numbers. */
export type JournalLine = JournalEntry & { at: string; sequence?: number };

/** A change waits this long at most for a copy, which may be on a network disk that hangs. */
const COPY_PATIENCE = { milliseconds: 3000 };
/** Release 0.1.0 left an empty file of this name for each backup. */
const BACKUP_MARK = /^(.+T\d\d)-(\d\d)-(.+)\.backup\.jsonl$/;

/** Lines of JSON, in a file for each day and process, so that machines can share the folder. */
export class FileJournal implements Journal {
  private readonly writerId = randomUUID();

  constructor(private readonly folder: string) {}

  async append(entries: JournalEntry[], sequence: number, copies: string[]): Promise<string[]> {
    const at = new Date().toISOString();
    const name = `${at.slice(0, 10)}.${this.writerId}.jsonl`;
    const lines = entries.map((entry) => JSON.stringify({ at, sequence, ...entry }));
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    await appendLines(this.folder, name, lines);
    // A copy's folder is not made here: if its disk is not mounted, the copy would land on this one.
    const results = await Promise.allSettled(
      copies.map((copy) => pTimeout(appendLines(copy, name, lines), COPY_PATIENCE)),
    );
    return copies.filter((_copy, index) => results[index]?.status === 'rejected');
  }
}

async function appendLines(
  folder: string,
  name: string,
  lines: string[] | AsyncIterable<string>,
): Promise<void> {
  const file = await open(path.join(folder, name), 'a', 0o600);
  try {
    // One at a time, since Node splits a long write and another change's could land in the middle of a line.
    // The leading line break keeps a line apart from a write that was cut short.
    for await (const line of lines) await file.appendFile(`\n${line}`);
    await file.sync();
  } finally {
    await file.close();
  }
  const directory = await open(folder);
  await directory.sync().finally(() => directory.close());
}

async function journalFiles(folder: string): Promise<string[]> {
  return existsSync(folder) ? (await readdir(folder)).filter((name) => name.endsWith('.jsonl')) : [];
}

/** Streams a file, which can be longer than any string. A line that was cut short is left out: its change never committed. */
async function* wholeLines(file: string): AsyncGenerator<string> {
  if (!existsSync(file)) return;
  const input = createReadStream(file);
  try {
    for await (const line of createInterface({ input })) if (line.endsWith('}')) yield line;
  } finally {
    input.destroy();
  }
}

const digestOf = (line: string): string => hash('sha256', line, 'base64');

async function* linesMissing(from: string, to: string): AsyncGenerator<string> {
  const present = new Set<string>();
  for await (const line of wholeLines(to)) present.add(digestOf(line));
  for await (const line of wholeLines(from)) if (!present.has(digestOf(line))) yield line;
}

/** Adds to one journal's folder whatever only the other has. Both may be written to meanwhile. */
export async function copyJournal(from: string, to: string): Promise<void> {
  for (const name of await journalFiles(from))
    await appendLines(to, name, linesMissing(path.join(from, name), path.join(to, name)));
}

function parseLine(line: string, file: string): JournalLine {
  try {
    return JSON.parse(line) as JournalLine;
  } catch {
    throw new OperatorError(`${file} has a damaged line. Repair or remove it: ${line}`);
  }
}

/** The wanted lines that any of these copies of a journal has, each once, in the order of their changes. */
export async function readJournal(
  folders: string[],
  isWanted: (line: JournalLine) => boolean,
): Promise<JournalLine[]> {
  const lines = new Map<string, JournalLine>();
  for (const folder of folders) {
    for (const name of await journalFiles(folder)) {
      const file = path.join(folder, name);
      for await (const text of wholeLines(file)) {
        const line = parseLine(text, file);
        if (isWanted(line)) lines.set(digestOf(text), line);
      }
    }
  }
  return [...lines.values()].sort(
    (a, b) => (a.sequence ?? 0) - (b.sequence ?? 0) || a.at.localeCompare(b.at),
  );
}

/** When release 0.1.0 took its backups, oldest first. */
export async function unnumberedBackups(folder: string): Promise<string[]> {
  const marks = (await journalFiles(folder)).filter((name) => BACKUP_MARK.test(name));
  return marks.map((name) => name.replace(BACKUP_MARK, '$1:$2:$3')).sort();
}
