// npm run db:migration -- NAME writes the next migration; --initial writes the first one again.
import { copyFile, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { migrationsDir } from '../src/config/paths.ts';
import { startEmbeddedDatabase } from '../src/db/embedded.ts';
import { schemaSql } from './schema-sql.ts';

/** The schema as of the latest migration. Prisma would load it as part of the schema under its own suffix. */
const snapshotFile = path.join(migrationsDir, 'latest-schema.txt');

async function schemaText(): Promise<string> {
  const names = await readdir(import.meta.dirname, { recursive: true });
  const files = names.filter((name) => name.endsWith('.prisma')).sort();
  const texts = await Promise.all(
    files.map((name) => readFile(path.join(import.meta.dirname, name), 'utf8')),
  );
  return texts.join('\n');
}

async function nextFileName(name = 'change'): Promise<string> {
  const count = (await readdir(migrationsDir)).filter((file) => file.endsWith('.sql')).length;
  return `${String(count + 1).padStart(3, '0')}.do.${name.replace(/\W+/g, '-')}.sql`;
}

const { values, positionals } = parseArgs({
  options: { initial: { type: 'boolean' } },
  allowPositionals: true,
});
const scratch = await mkdtemp(path.join(tmpdir(), 'school-family-'));
const database = await startEmbeddedDatabase(scratch);
try {
  const earlierSchema = values.initial ? undefined : path.join(scratch, 'earlier.prisma');
  if (earlierSchema) await copyFile(snapshotFile, earlierSchema);
  const sql = await schemaSql(database.url, earlierSchema);
  if (sql.includes(';')) {
    const name = values.initial ? '001.do.initial.sql' : await nextFileName(positionals[0]);
    await writeFile(path.join(migrationsDir, name), sql);
    await writeFile(snapshotFile, await schemaText());
    console.log(`Wrote backend/prisma/migrations/${name}`);
  } else {
    console.log('The schema has not changed.');
  }
} finally {
  await database.stop();
  await rm(scratch, { recursive: true });
}
