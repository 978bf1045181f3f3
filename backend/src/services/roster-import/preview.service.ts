import {
  limits,
  needConfirming,
  type api,
  type ComparedRow,
  type LeftOutNumber,
  type ListPreview,
  type NumberStatus,
  type QueryOf,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import { AppError } from '../../lib/app-error.ts';
import { HOUR } from '../../lib/clock.ts';
import type { Member } from '../access/callers.ts';
import type { IncomingFile } from '../media/upload.service.ts';
import { spendOrRefuse, type Limit } from '../rate-limit.ts';
import { compareRoster, statusesIn } from '../roster/compare.service.ts';
import { readList } from './reader.ts';
import type { ListSource } from './reader.worker.ts';

// Anyone can be a teacher, and all of them share the thread that reads files.
const previews: Limit = { name: 'list-preview', points: 300, windowMs: HOUR };

type Choices = QueryOf<typeof api.previewInvitations>;

function reasonToHold(
  { kind, candidates }: ComparedRow,
  status: NumberStatus,
): LeftOutNumber['reason'] | undefined {
  return (
    needConfirming.find((one) => one === status) ??
    (kind === 'changed' && candidates[0] ? 'which_child' : undefined)
  );
}

/** Moves to `leftOut` the numbers that wait for the teacher's word, so that `rows` can be sent as it is. */
function holdBack(preview: ListPreview): ListPreview {
  const held: (LeftOutNumber & { row: number })[] = [];
  const kept = preview.changes.rows
    .map((compared, row) => {
      const [childName, line] = [compared.childName ?? undefined, preview.sources[row]?.line ?? 0];
      const numbers = compared.numbers.filter(({ phone, status }) => {
        const reason = reasonToHold(compared, status);
        if (reason) held.push({ line, phone, reason, childName, row });
        return !reason;
      });
      return { ...compared, numbers, row };
    })
    .filter(({ numbers }) => numbers.length > 0);

  const places = new Map<number | undefined, number>(kept.map(({ row }, place) => [row, place]));
  return {
    ...preview,
    rows: kept.map(({ childName, numbers }) => ({ childName, phones: numbers.map(({ phone }) => phone) })),
    sources: preview.sources.filter((_, row) => places.has(row)),
    standings: statusesIn(kept),
    problems: preview.problems.map((problem) => ({ ...problem, row: places.get(problem.row) })),
    leftOut: [...preview.leftOut, ...held].map((number) => ({ ...number, row: places.get(number.row) })),
  };
}

async function preview(
  ctx: Context,
  teacher: Member,
  source: ListSource,
  choices: Choices,
): Promise<ListPreview> {
  await spendOrRefuse(ctx, previews, teacher.userId);
  const { name: className } = await ctx.prisma.class.findUniqueOrThrow({ where: { id: teacher.classId } });
  const list = await readList({ ...source, wanted: { ...choices, className } });
  const changes = await compareRoster(ctx, teacher, list.rows);
  const whole = { ...list, changes, standings: statusesIn(changes.rows) };
  return choices.unconfirmed === 'include' ? whole : holdBack(whole);
}

export async function previewText(
  ctx: Context,
  teacher: Member,
  text: string,
  choices: Choices,
): Promise<ListPreview> {
  if (Buffer.byteLength(text) > limits.rosterBytes) throw new AppError('list_over_size');
  return preview(ctx, teacher, { text }, choices);
}

/** The file stays in memory, and is gone with the reply. */
export async function previewFile(
  ctx: Context,
  teacher: Member,
  file: IncomingFile,
  choices: Choices,
): Promise<ListPreview> {
  const chunks: Buffer[] = [];
  try {
    await file.receive(limits.rosterBytes, async (chunk) => void chunks.push(chunk));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    if (error.code === 'media_too_large') throw new AppError('list_over_size');
    throw error.code === 'media_damaged' ? new AppError('list_damaged') : error;
  }
  return preview(ctx, teacher, { file: Buffer.concat(chunks) }, choices);
}
