// A browser streams a file to disk only from a plain link, and tells the page nothing about it. So the server hands
// out a link, and keeps count of how far it has been fetched.

import { randomUUID } from 'node:crypto';
import {
  api,
  exportScope,
  fillPath,
  type DownloadProgress,
  type ExportScope,
  type ReplyOf,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { after, HOUR, MINUTE, SECOND } from '../../lib/clock.ts';
import type { Caller } from '../access/callers.ts';
import { spendOrRefuse, type Limit } from '../rate-limit.ts';
import { write } from '../write.ts';
import { exportOf, spendExport, type Archive } from './export.service.ts';

const LINK_LIFETIME = HOUR;
/** More than one, since a phone's browser passes the link on to a download manager, which may also retry. */
const FETCHES: Limit = { name: 'download-link', points: 5, windowMs: LINK_LIFETIME };
/** A server that died while sending can no longer say so. */
const SILENT_MEANS_CUT = 2 * MINUTE;

const hashOf = (ctx: Context, id: string): string => ctx.keys.hash('download-link', id);

export async function createDownloadLink(
  ctx: Context,
  caller: Caller,
  scope: ExportScope,
): Promise<ReplyOf<typeof api.createDownload>> {
  await spendExport(ctx, caller, scope);
  const { name } = await exportOf(ctx, caller, scope);
  const [id, { sessionId }] = [randomUUID(), caller];
  await write(ctx, caller, async ({ tx, now }) => {
    await tx.download.deleteMany({ where: { updatedAt: { lt: after(now, -LINK_LIFETIME) } } });
    await tx.download.create({
      data: { hash: hashOf(ctx, id), sessionId, scope, createdAt: now, updatedAt: now },
    });
  });
  return { id, name, url: fillPath(api.fetchDownload.path, { id }) };
}

export async function getDownloadProgress(
  ctx: Context,
  { sessionId }: Caller,
  id: string,
): Promise<DownloadProgress> {
  const { state, sentMegabytes, updatedAt } = found(
    await ctx.prisma.download.findUnique({ where: { hash: hashOf(ctx, id), sessionId } }),
  );
  const isSilent = state === 'sending' && after(updatedAt, SILENT_MEANS_CUT) < ctx.clock.now();
  return { state: isSilent ? 'cut' : state, sentMegabytes };
}

export async function stopDownload(ctx: Context, { sessionId }: Caller, id: string): Promise<void> {
  const { count } = await ctx.prisma.download.deleteMany({ where: { hash: hashOf(ctx, id), sessionId } });
  if (count === 0) throw new AppError('not_found');
}

async function* counted(
  ctx: Context,
  hash: string,
  zip: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  let [bytes, recordedAt] = [0, -Infinity];
  /** Resolves to false once the link has been stopped. */
  async function record(state: DownloadProgress['state']): Promise<boolean> {
    recordedAt = performance.now();
    const data = { state, sentMegabytes: Math.floor(bytes / 2 ** 20), updatedAt: ctx.clock.now() };
    return (await ctx.prisma.download.updateMany({ where: { hash }, data })).count > 0;
  }

  let ending: 'sent' | 'cut' = 'cut';
  try {
    for await (const chunk of zip) {
      if (performance.now() - recordedAt > SECOND && !(await record('sending')))
        throw new AppError('not_found');
      bytes += chunk.length;
      yield chunk;
    }
    ending = 'sent';
  } finally {
    await record(ending);
  }
}

export async function exportOfLink(ctx: Context, id: string): Promise<Archive> {
  const hash = hashOf(ctx, id);
  const { session, scope } = found(
    await ctx.prisma.download.findUnique({
      where: { hash, createdAt: { gt: after(ctx.clock.now(), -LINK_LIFETIME) } },
      include: { session: true },
    }),
  );
  const caller = { userId: session.userId, sessionId: session.id };
  const archive = await exportOf(ctx, caller, exportScope.parse(scope), () =>
    spendOrRefuse(ctx, FETCHES, hash, 'too_many_exports'),
  );
  return { name: archive.name, open: async () => counted(ctx, hash, await archive.open()) };
}
