import type { Readable } from 'node:stream';
import { firstSpoken, seoulDate, type ExportScope } from '@school-family/contract';
import { makeZip } from 'client-zip';
import type { Context } from '../../context.ts';
import { MissingFileError } from '../../gateways/storage/storage.gateway.ts';
import { catalogues } from '../../i18n/index.ts';
import { found } from '../../lib/app-error.ts';
import { HOUR } from '../../lib/clock.ts';
import { confirmCaller, type Caller } from '../access/callers.ts';
import { fileKey, filesIdOf } from '../media/files.ts';
import { spendOrRefuse, type Limit } from '../rate-limit.ts';
import { plainName } from './file-names.ts';
import { indexPage, monthPage } from './pages.ts';
import { readClasses } from './posts.ts';
import { recordsOf, type ExportedFile, type ExportedPost, type Records } from './records.ts';

const WHOLE_EXPORTS: Limit = { name: 'export', points: 10, windowMs: HOUR };
const MONTH_EXPORTS: Limit = { name: 'export-month', points: 100, windowMs: HOUR };

export interface Archive {
  name: string;
  /** The ZIP is made only as fast as it is read. */
  open(): Promise<AsyncIterable<Uint8Array>>;
}

interface Entry {
  name: string;
  input: AsyncIterable<string> | Readable | string;
}

async function* allPosts(records: Records): AsyncGenerator<ExportedPost> {
  for (const schoolClass of records.classes)
    for (const month of schoolClass.months) yield* await records.posts(schoolClass, month);
}

async function* allFiles(records: Records): AsyncGenerator<ExportedFile> {
  yield* [...records.uploads, ...records.recordings];
  for await (const { media, documents } of allPosts(records)) yield* [...media, ...documents];
}

async function* dataJson(records: Records, exportedAt: Date): AsyncGenerator<string> {
  const { profile, ...lists } = { ...records, posts: allPosts(records) };
  yield `{\n"exportedAt": ${JSON.stringify(exportedAt)},\n"profile": ${JSON.stringify(profile)}`;
  for (const [name, list] of Object.entries(lists)) {
    yield `,\n"${name}": [`;
    let separator = '';
    for await (const item of list) {
      yield `${separator}\n  ${JSON.stringify(item)}`;
      separator = ',';
    }
    yield '\n]';
  }
  yield '\n}\n';
}

/** One file that is gone must not cost the person all the rest. Any other failure ends the download. */
function unlessMissing(error: unknown): null {
  if (error instanceof MissingFileError) return null;
  throw error;
}

async function* entries(
  ctx: Context,
  caller: Caller,
  records: Records,
  { lang }: ExportScope,
): AsyncGenerator<Entry> {
  const language = firstSpoken([lang, records.profile.language]);
  yield { name: 'index.html', input: indexPage(records, language) };
  yield { name: 'data.json', input: dataJson(records, ctx.clock.now()) };
  for (const schoolClass of records.classes)
    for (const month of schoolClass.months) {
      const page = monthPage(
        `${schoolClass.name} · ${month}`,
        await records.posts(schoolClass, month),
        language,
      );
      yield { name: `${schoolClass.folder}/${month}/index.html`, input: page };
    }

  const missing: string[] = [];
  for await (const item of allFiles(records)) {
    await confirmCaller(ctx, caller);
    const input = await ctx.storage.read(fileKey(filesIdOf(item), 'file')).catch(unlessMissing);
    try {
      if (input) yield { name: item.file, input };
      else missing.push(item.file);
    } finally {
      input?.destroy();
    }
  }
  if (missing.length > 0)
    yield { name: 'missing.txt', input: [catalogues[language].download.missing, ...missing].join('\r\n') };
}

export function spendExport(ctx: Context, { userId }: Caller, { month }: ExportScope): Promise<void> {
  return spendOrRefuse(ctx, month ? MONTH_EXPORTS : WHOLE_EXPORTS, userId, 'too_many_exports');
}

/** Opening it spends `allowance`, which by default is the account's own. */
export async function exportOf(
  ctx: Context,
  caller: Caller,
  scope: ExportScope,
  allowance = (): Promise<void> => spendExport(ctx, caller, scope),
): Promise<Archive> {
  const { classId } = scope;
  const className =
    classId && plainName(found((await readClasses(ctx, caller)).find(({ id }) => id === classId)).name);
  return {
    name: `${['school-family', className, scope.month ?? seoulDate(ctx.clock.now())].filter(Boolean).join('-')}.zip`,
    async open() {
      await allowance();
      return makeZip(entries(ctx, caller, await recordsOf(ctx, caller, scope), scope));
    },
  };
}
