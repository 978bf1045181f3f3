import { limits, type ListPreview } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { AppError } from '../../lib/app-error.ts';
import { HOUR } from '../../lib/clock.ts';
import type { Member } from '../access/callers.ts';
import { statusesOf } from '../invitations/invite.service.ts';
import type { IncomingFile } from '../media/upload.service.ts';
import { spendOrRefuse, type Limit } from '../rate-limit.ts';
import { readList } from './reader.ts';
import type { ListInput } from './reader.worker.ts';

// Anyone can be a teacher, and all of them share the thread that reads files.
const previews: Limit = { name: 'list-preview', points: 300, windowMs: HOUR };

async function preview(ctx: Context, teacher: Member, input: ListInput): Promise<ListPreview> {
  await spendOrRefuse(ctx, previews, teacher.userId);
  const list = await readList(input);
  return { ...list, standings: await statusesOf(ctx, teacher, list.rows) };
}

export async function previewText(ctx: Context, teacher: Member, text: string): Promise<ListPreview> {
  if (Buffer.byteLength(text) > limits.rosterBytes) throw new AppError('list_over_size');
  return preview(ctx, teacher, { text });
}

/** The file stays in memory, and is gone with the reply. */
export async function previewFile(
  ctx: Context,
  teacher: Member,
  file: IncomingFile,
  sheet?: string,
): Promise<ListPreview> {
  const chunks: Buffer[] = [];
  try {
    await file.receive(limits.rosterBytes, async (chunk) => void chunks.push(chunk));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    if (error.code === 'media_too_large') throw new AppError('list_over_size');
    throw error.code === 'media_damaged' ? new AppError('list_damaged') : error;
  }
  return preview(ctx, teacher, { file: Buffer.concat(chunks), sheet });
}
