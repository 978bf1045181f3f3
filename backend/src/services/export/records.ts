import type { MediaType, PostKind, RequestState, RequestType, Role } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { iso } from '../../db/statement.ts';
import { found } from '../../lib/app-error.ts';
import { confirmCaller, type Caller } from '../access/callers.ts';
import { canSeeComment, canSeePost } from '../access/visibility.ts';
import { childrenOf } from '../deletion/custody.ts';
import { classFolder, datedName } from './file-names.ts';

// What an account's export holds. Every list is read a page at a time, so its length costs no memory.

interface Row {
  id: string;
  createdAt: Date;
}

interface MediaRow {
  id: string;
  type: MediaType;
  mimeType: string;
}

/** `file` is its path inside the ZIP. */
export type ExportedMedia = MediaRow & { file: string };

export interface ExportedClass extends Row {
  name: string;
  institutionName: string | null;
  /** Null for a class that the person has left. */
  role: Role | null;
  months: string[];
  folder: string;
}

export interface ExportedPost<Media = ExportedMedia> extends Row {
  kind: PostKind;
  title: string | null;
  body: string;
  learningContentUrl: string | null;
  authorName: string;
  media: Media[];
  comments: { authorName: string; body: string; createdAt: string }[];
}

export interface ExportedRequest extends Row {
  type: RequestType;
  childName: string;
  date: string;
  medicineName: string | null;
  dose: string | null;
  times: string[];
  notes: string | null;
  state: RequestState;
  withdrawnAt: Date | null;
}

type Recording = Row & MediaRow & { childName: string; postTitle: string | null };

export interface Records {
  profile(): Promise<Row & { displayName: string; phone: string }>;
  classes(): AsyncIterable<ExportedClass>;
  children(): AsyncIterable<Row & { name: string; className: string }>;
  posts(schoolClass: ExportedClass, month: string): AsyncIterable<ExportedPost>;
  comments(): AsyncIterable<Row & { body: string }>;
  requests(): AsyncIterable<ExportedRequest>;
  recordings(): AsyncIterable<Recording & ExportedMedia>;
  /** The profile photo, and uploads that nothing uses yet. */
  uploads(): AsyncIterable<Row & ExportedMedia>;
  /** Lists that only data.json holds. */
  details: Record<string, () => AsyncIterable<Row>>;
}

const PAGE = 100;

/** One's own posts, and as a parent those that one can see. Needs the "Membership" `m`, which may be null. */
const IS_EXPORTED = `p."deletedAt" IS NULL AND (p."authorId" = $1 OR (m.role = 'parent' AND ${canSeePost('m', 'p')}))`;
const MONTH = `to_char(p."createdAt" AT TIME ZONE 'Asia/Seoul', 'YYYY-MM')`;

const CLASSES = `
  SELECT c.id, c."createdAt", c.name, c."institutionName", c.archived, m.role, m."joinedAt", m."consentAt",
    ARRAY(SELECT DISTINCT ${MONTH} FROM "Post" p WHERE p."classId" = c.id AND ${IS_EXPORTED} ORDER BY 1) AS months
  FROM "Class" c LEFT JOIN "Membership" m ON m."classId" = c.id AND m."userId" = $1
  WHERE c.id = ANY(ARRAY(
    SELECT "classId" FROM "Membership" WHERE "userId" = $1 UNION SELECT "classId" FROM "Post" WHERE "authorId" = $1))`;

// Under a post: one's own comments and, for a parent, those that are private to their own child.
const POSTS = `
  SELECT p.id, p."createdAt", p."editedAt", p."classId", p.kind, p.title, p.body, p."learningContentUrl",
    (SELECT "displayName" FROM "User" WHERE id = p."authorId") AS "authorName",
    (SELECT coalesce(json_agg(json_build_object('id', f.id, 'type', f.type, 'mimeType', f."mimeType") ORDER BY f.position), '[]')
      FROM "Media" f WHERE f."postId" = p.id) AS media,
    (SELECT coalesce(json_agg(json_build_object(
        'authorName', u."displayName", 'body', c.body, 'createdAt', ${iso('c."createdAt"')}) ORDER BY c."createdAt"), '[]')
      FROM "Comment" c JOIN "User" u ON u.id = c."authorId"
      WHERE c."postId" = p.id AND c."deletedAt" IS NULL AND (
        c."authorId" = $1 OR (m.role = 'parent' AND c."childId" IS NOT NULL AND ${canSeeComment('m', 'c')}))) AS comments
  FROM "Post" p LEFT JOIN "Membership" m ON m."classId" = p."classId" AND m."userId" = $1
  WHERE p."classId" = $4 AND ${IS_EXPORTED}
    AND p."createdAt" >= $5::timestamp AT TIME ZONE 'Asia/Seoul'
    AND p."createdAt" < ($5::timestamp + interval '1 month') AT TIME ZONE 'Asia/Seoul'`;

const CHILDREN = `
  SELECT k.id, k."createdAt", k.name, k."classId", c.name AS "className", k."removedAt" AS "leftClassAt"
  FROM ${childrenOf('$1')} own JOIN "Child" k USING (id) JOIN "Class" c ON c.id = k."classId"`;

const COMMENTS = `SELECT id, "createdAt", "postId", body FROM "Comment" WHERE "authorId" = $1 AND "deletedAt" IS NULL`;

const REQUESTS = `
  SELECT r.id, r."createdAt", r."classId", r."childId", k.name AS "childName", r.type, r.date, r."medicineName", r.dose,
    r.times, r.notes, r.consent, r.state, r."acknowledgedAt", r."completedAt", r."withdrawnAt"
  FROM "Request" r JOIN "Child" k ON k.id = r."childId" WHERE r."parentId" = $1`;

// Found through the family, since a recording outlives its post.
const RECORDINGS = `
  SELECT f.id, s."createdAt", f.type, f."mimeType", f."durationSec", s."childId", k.name AS "childName",
    (SELECT p.title FROM "Post" p JOIN "Membership" m ON m."userId" = $1 AND ${canSeePost('m', 'p')}
      WHERE p.id = s."postId") AS "postTitle"
  FROM "Submission" s JOIN "Media" f ON f.id = s."mediaId" JOIN "Child" k ON k.id = s."childId"
  WHERE s."parentId" = $1 OR s."childId" = ANY(ARRAY(SELECT "childId" FROM "Guardian" WHERE "userId" = $1))`;

const UPLOADS = `
  SELECT id, "createdAt", type, "mimeType", use FROM "Media"
  WHERE "ownerId" = $1 AND state = 'ready' AND (use IS NULL OR use = 'avatar')`;

const DETAILS = {
  // Without the child's name, which an invitee must know and is never told.
  invitations: `
    SELECT i.id, i."createdAt", c.name AS "className", i.role, i.state, i."joinedAt"
    FROM "Invitation" i JOIN "Class" c ON c.id = i."classId"
    WHERE i."joinedBy" = $1 OR i.phone = (SELECT phone FROM "User" WHERE id = $1)`,
  blockedTeachers: `SELECT "teacherId" AS id, "createdAt" FROM "InvitationBlock" WHERE "userId" = $1`,
  formerClasses: `
    SELECT g.id, g."endedAt" AS "createdAt", c.name AS "className"
    FROM "FormerGuardian" g JOIN "Class" c ON c.id = g."classId" WHERE g."userId" = $1`,
  readPosts: `SELECT "postId" AS id, "readAt" AS "createdAt" FROM "ReadReceipt" WHERE "userId" = $1`,
  notifications: `SELECT id, "createdAt", kind, "targetId", "readAt", "textedAt" FROM "Notification" WHERE "userId" = $1`,
  signIns: `
    SELECT s.id, s."createdAt", s."lastUsedAt", d.platform
    FROM "Session" s LEFT JOIN "DeviceToken" d ON d."sessionId" = s.id WHERE s."userId" = $1`,
};

export function recordsOf(ctx: Context, caller: Caller): Records {
  /** `$1` is the user, and further values start at `$4`. It fails once the sign-in has ended. */
  async function* rows<T extends Row>(select: string, ...values: unknown[]): AsyncGenerator<T> {
    const text = `SELECT * FROM (${select}) listed WHERE ("createdAt", id) > ($2, $3) ORDER BY "createdAt", id LIMIT ${PAGE}`;
    let position: unknown[] = ['-infinity', '00000000-0000-0000-0000-000000000000'];
    for (;;) {
      const page = (await ctx.pool.query<T>(text, [caller.userId, ...position, ...values])).rows;
      await confirmCaller(ctx, caller);
      yield* page;
      const last = page[PAGE - 1];
      if (!last) return;
      position = [last.createdAt, last.id];
    }
  }

  async function* filedUnder<T extends Row & MediaRow>(
    folder: string,
    select: string,
  ): AsyncGenerator<T & ExportedMedia> {
    for await (const row of rows<T>(select))
      yield { ...row, file: `${folder}/${datedName(row.createdAt, row)}` };
  }

  // Read once, so that a class keeps its folder and its months throughout the ZIP.
  let classes: ExportedClass[] | undefined;

  return {
    async profile() {
      const { id, createdAt, displayName, phone, language, mutedPushes, followUpTexts, lastSeenAt } = found(
        await ctx.prisma.user.findUnique({ where: { id: caller.userId } }),
      );
      return {
        id,
        createdAt,
        displayName,
        phone: found(phone),
        language,
        mutedPushes,
        followUpTexts,
        lastSeenAt,
      };
    },
    async *classes() {
      if (!classes) {
        classes = [];
        for await (const row of rows<ExportedClass>(CLASSES))
          classes.push({ ...row, folder: classFolder(classes.length, row.name) });
      }
      yield* classes;
    },
    async *posts({ id, folder }, month) {
      for await (const post of rows<ExportedPost<MediaRow>>(POSTS, id, `${month}-01`)) {
        const media = post.media.map((item, place) => ({
          ...item,
          file: `${folder}/${month}/${datedName(post.createdAt, item, place)}`,
        }));
        yield { ...post, media };
      }
    },
    children: () => rows(CHILDREN),
    comments: () => rows(COMMENTS),
    requests: () => rows(REQUESTS),
    recordings: () => filedUnder<Recording>('recordings', RECORDINGS),
    uploads: () => filedUnder('uploads', UPLOADS),
    details: Object.fromEntries(Object.entries(DETAILS).map(([name, select]) => [name, () => rows(select)])),
  };
}
