import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { packageRoot } from '../src/config/paths.ts';

/**
 * The SQL that leads to the Prisma schema, from an earlier schema file or from nothing. Prisma wants a
 * database that it can reach, though it changes nothing there.
 */
export async function schemaSql(databaseUrl: string, earlierSchema?: string): Promise<string> {
  const from = earlierSchema ? ['--from-schema-datamodel', earlierSchema] : ['--from-empty'];
  const { stdout } = await promisify(execFile)(
    path.join(packageRoot, 'node_modules/.bin/prisma'),
    ['migrate', 'diff', ...from, '--to-schema-datamodel', 'prisma', '--script'],
    {
      cwd: path.join(packageRoot, 'backend'),
      env: { ...process.env, DATABASE_URL: databaseUrl, CHECKPOINT_DISABLE: '1' },
    },
  );
  return `${stdout.trim()}\n`;
}
