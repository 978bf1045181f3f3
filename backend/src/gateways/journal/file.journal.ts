import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../config/operator-error.ts';
import type { Journal, JournalEntry } from './journal.gateway.ts';

export type DatedEntry = JournalEntry & { at: string };

async function journalFiles(folder: string): Promise<string[]> {
  return (await readdir(folder)).filter((name) => name.endsWith('.jsonl'));
}

function parseLine(line: string, file: string): DatedEntry {
  try {
    return JSON.parse(line) as DatedEntry;
  } catch {
    throw new OperatorError(`${file} has a damaged line. Repair or remove it: ${line}`);
  }
}

/** Lines of JSON, in a file for each day and process, so that machines can share the folder. */
export class FileJournal implements Journal {
  private readonly writerId = randomUUID();

  constructor(private readonly folder: string) {}

  async append(entries: JournalEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const at = new Date().toISOString();
    // The leading line break keeps these entries apart from a write that was cut short.
    const lines = entries.map((entry) => `\n${JSON.stringify({ at, ...entry })}`).join('');
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    const file = await open(path.join(this.folder, `${at.slice(0, 10)}.${this.writerId}.jsonl`), 'a', 0o600);
    try {
      await file.appendFile(lines);
      await file.sync();
    } finally {
      await file.close();
    }
    const folder = await open(this.folder);
    await folder.sync().finally(() => folder.close());
  }

  /** Leaves an empty file, by which a restore tells the journal that goes with a backup from a new one. */
  async markBackup(takenAt: string): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    await writeFile(this.backupMark(takenAt), '', { mode: 0o600, flush: true });
  }

  knowsBackup(takenAt: string): boolean {
    return existsSync(this.backupMark(takenAt));
  }

  private backupMark(takenAt: string): string {
    return path.join(this.folder, `${takenAt.replaceAll(':', '-')}.backup.jsonl`);
  }

  /** Adds what another journal holds. A file only ever grows, so of two copies the longer is the later. */
  async takeIn(otherFolder: string): Promise<void> {
    for (const name of await journalFiles(otherFolder)) {
      const [theirs, ours] = [path.join(otherFolder, name), path.join(this.folder, name)];
      const ourSize = existsSync(ours) ? (await stat(ours)).size : -1;
      if ((await stat(theirs)).size > ourSize) await copyFile(theirs, ours);
    }
  }

  /** Oldest first. A line that was cut short is skipped: the change that it announced never committed. */
  async readSince(since: Date): Promise<DatedEntry[]> {
    const from = since.toISOString();
    const names = await journalFiles(this.folder);
    const entries: DatedEntry[] = [];
    for (const name of names.filter((name) => name >= from.slice(0, 10))) {
      const file = path.join(this.folder, name);
      for (const line of (await readFile(file, 'utf8')).split('\n')) {
        if (line.endsWith('}')) entries.push(parseLine(line, file));
      }
    }
    return entries.filter(({ at }) => at >= from).sort((a, b) => a.at.localeCompare(b.at));
  }
}
