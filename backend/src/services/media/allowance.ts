// Anyone can sign up and make a class, so what an account may upload follows from what it has a use for.
import type { UploadType } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, float, orNull, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { DAY } from '../../lib/clock.ts';
import type { Caller } from '../access/callers.ts';
import { spend } from '../rate-limit.ts';
import { requireRoom } from './disk-reserve.ts';

interface Allowance {
  /** Each has a count of its own, so that a day's recordings are not held against a new teacher's photos. */
  name: string;
  megabytesPerDay: number;
  megabytesStored?: number;
}

const MB = 1024 * 1024;
/** The pictures of pages are not in a document's `sizeBytes`. */
const BYTES_PER_PAGE = 250_000;

const PROFILE_PHOTO: Allowance = { name: 'upload-profile', megabytesPerDay: 100 };
const RECORDINGS: Allowance = { name: 'upload-recording', megabytesPerDay: 300 };
const FIRST_POSTS: Allowance = { name: 'upload', megabytesPerDay: 2000, megabytesStored: 1000 };
const POSTS: Allowance = { name: 'upload', megabytesPerDay: Infinity };

const rolesOf = sql({
  takes: { userId: uuid },
  gives: { teaches: bool, isParent: bool, hasFamilies: bool },
  text: ($) => `
    SELECT count(*) FILTER (WHERE m.role = 'teacher' AND NOT c.archived) > 0 AS teaches,
      count(*) FILTER (WHERE m.role = 'parent' AND NOT c.archived) > 0 AS "isParent",
      count(*) FILTER (WHERE m.role = 'teacher' AND EXISTS (
        SELECT FROM "Membership" family WHERE family."classId" = c.id AND family.role = 'parent')) > 0 AS "hasFamilies"
    FROM "Membership" m JOIN "Class" c ON c.id = m."classId" WHERE m."userId" = ${$.userId}`,
});

// Copies share their files, but each has its own row of text.
const storedBytesOf = sql({
  takes: { userId: uuid, exceptId: orNull(uuid) },
  gives: { bytes: float },
  text: ($) => `
    SELECT coalesce(sum(bytes), 0)::float AS bytes FROM (
      SELECT DISTINCT coalesce("sourceId", id), "sizeBytes" + "pageCount" * ${BYTES_PER_PAGE} AS bytes
      FROM "Media" WHERE "ownerId" = ${$.userId} AND id IS DISTINCT FROM ${$.exceptId}
        AND (state <> 'initiated' OR "busyUntil" IS NOT NULL)
      UNION ALL
      SELECT f.id, octet_length(content.text) + octet_length(content.letters)
      FROM "Media" f JOIN "DocumentContent" content ON content."mediaId" = f.id
      WHERE f."ownerId" = ${$.userId}) stored`,
});

async function allowanceFor(ctx: Context, userId: string, type: UploadType): Promise<Allowance | undefined> {
  const { teaches, isParent, hasFamilies } = found((await rolesOf(ctx.pool, { userId }))[0]);
  if (teaches) return hasFamilies ? POSTS : FIRST_POSTS;
  if (type === 'photo') return PROFILE_PHOTO;
  return type === 'audio' && isParent ? RECORDINGS : undefined;
}

interface Request {
  type: UploadType;
  sizeBytes: number;
  /** Given once the bytes are really being sent. A file that is only announced costs one megabyte of the day's. */
  id?: string;
}

/** Refuses a file that its owner has no use for, or that would take them past what they may store. */
export async function requireAllowance(
  ctx: Context,
  userId: string,
  { type, sizeBytes, id }: Request,
): Promise<Allowance> {
  const allowance = await allowanceFor(ctx, userId, type);
  if (!allowance) throw new AppError('upload_not_allowed');
  if (allowance.megabytesStored) {
    const [stored] = await storedBytesOf(ctx.pool, { userId, exceptId: id ?? null });
    if (found(stored).bytes + sizeBytes > allowance.megabytesStored * MB)
      throw new AppError('class_storage_full');
  }
  return allowance;
}

/** Checks the file's use, the disk and the daily limit, and then counts the file against that limit. */
export async function acceptUpload(ctx: Context, caller: Caller, request: Request): Promise<void> {
  const { sizeBytes, id } = request;
  const allowance = await requireAllowance(ctx, caller.userId, request);
  await requireRoom(ctx, sizeBytes);

  const points = Math.min(allowance.megabytesPerDay, ctx.config.caps.uploadMegabytesPerUserPerDay);
  const megabytes = id ? Math.max(1, Math.ceil(sizeBytes / MB)) : 1;
  const retryAfterSec = await spend(
    ctx,
    { name: allowance.name, points, windowMs: DAY },
    caller.userId,
    megabytes,
  );
  if (retryAfterSec > 0) throw new AppError('too_many_uploads', { retryAfterSec });
}
