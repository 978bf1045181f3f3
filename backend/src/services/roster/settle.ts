import { bool, listOf, orNull, text, time, uuid } from '../../db/columns.ts';
import type { Prisma } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import type { Change } from '../change.ts';
import { hasJoined } from './child-name.ts';
import { tellApart } from './namesakes.ts';
import { refreshClass } from './refresh.ts';

/** A child whom nobody ever joined, and for whom no invitation is left. */
export const UNLISTED = {
  homeName: null,
  guardians: { none: {} },
  formerGuardians: { none: {} },
  invitations: { none: {} },
} satisfies Prisma.ChildWhereInput;

function hasInvitation(condition: string): string {
  return `EXISTS (SELECT FROM "Invitation" i WHERE i."childId" = k.id AND ${condition})`;
}

// Archiving revokes what is pending, but that takes nobody off the roster.
const HAS_LEFT = `(k."homeName" IS NOT NULL OR EXISTS (SELECT FROM "FormerGuardian" f WHERE f."childId" = k.id)
  OR (NOT c.archived AND ${hasInvitation('true')} AND NOT ${hasInvitation("i.state <> 'revoked'")}))`;

const updateWhoIsListed = sql({
  takes: { classId: uuid, now: time },
  text: ($) => `
    UPDATE "Child" k SET "removedAt" = CASE WHEN k."removedAt" IS NULL THEN ${$.now} END
    FROM "Class" c WHERE c.id = ${$.classId} AND k."classId" = c.id AND
      CASE WHEN ${hasJoined('k')} OR ${hasInvitation("i.state = 'pending'")} THEN k."removedAt" IS NOT NULL
        ELSE k."removedAt" IS NULL AND ${HAS_LEFT} END`,
});

const childrenToName = sql({
  takes: { classId: uuid },
  gives: {
    id: uuid,
    name: text,
    tag: orNull(text),
    listTag: orNull(text),
    unnamed: bool,
    onRoster: bool,
    digits: listOf(text),
  },
  text: ($) => `
    SELECT k.id, k.name, k.tag, k."listTag", k.unnamed, k."removedAt" IS NULL AS "onRoster",
      ARRAY(SELECT right(i."listedPhone", 4) FROM "Invitation" i
        WHERE i."childId" = k.id AND i."listedPhone" IS NOT NULL AND (i.state <> 'revoked' OR k."removedAt" IS NOT NULL)
        ORDER BY i."createdAt", i."listedPhone") AS digits
    FROM "Child" k WHERE k."classId" = ${$.classId} ORDER BY k."createdAt", k.id`,
});

const saveNames = sql({
  takes: { rows: text },
  text: ($) => `
    UPDATE "Child" k SET name = given.name, tag = given.tag
    FROM jsonb_to_recordset(${$.rows}::jsonb) AS given(id uuid, name text, tag text)
    WHERE k.id = given.id AND (k.name, k.tag) IS DISTINCT FROM (given.name, given.tag)`,
});

/**
 * Runs last in every change of a class's children, guardians or invitations, with the class held exclusively.
 * - A child with a guardian or a pending invitation is on the roster. With neither, they are off it if their family
 *   has gone or their every invitation was revoked. A family that merely never joined stays on it.
 * - No child shares a name with another who is on the roster.
 * - The teachers' screens, and those of `userIds`, load the class again.
 */
export async function settleRoster(change: Change, classId: string, userIds: string[] = []): Promise<void> {
  const { tx, now } = change;
  await updateWhoIsListed(tx, { classId, now });
  const names = tellApart(await childrenToName(tx, { classId }));
  await saveNames(tx, { rows: JSON.stringify(names) });
  await refreshClass(change, classId, userIds);
}
