import {
  parsePhone,
  type api,
  type BodyOf,
  type InvitationRow,
  type InviteResult,
  type Role,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import { text, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { found } from '../../lib/app-error.ts';
import type { Member } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { absorbIfEmpty } from '../roster/merge.service.ts';
import { settleRoster } from '../roster/settle.ts';
import { enterClass, writeOnce } from '../write.ts';
import { addressed, pushInvitations, tellInvitees } from './announce.ts';
import type { Row } from './match.ts';
import { planInvitations, type List, type Plan, type Verdict } from './plan.ts';
import { expiryFrom, presentToTeacher } from './state.ts';
import { queueTexts } from './text.service.ts';
import { loadTies } from './ties.ts';

// Each takes its rows as one JSON value: for 500 of them, Prisma's `createMany` spends longer compiling than running.
const saveChildren = sql({
  takes: { classId: uuid, now: time, rows: text },
  text: ($) => `
    INSERT INTO "Child" (id, "classId", name, unnamed, "listTag", "maybeSameAs", "createdAt")
    SELECT id, ${$.classId}, coalesce(name, ''), name IS NULL, "listTag", "maybeSameAs", ${$.now}
    FROM jsonb_to_recordset(${$.rows}::jsonb) AS given(id uuid, name text, "listTag" text, "maybeSameAs" uuid)
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, unnamed = false, tag = NULL`,
});
const insertInvitations = sql({
  takes: { classId: uuid, userId: uuid, role: text, now: time, expiresAt: time, rows: text },
  gives: addressed,
  text: ($) => `
    INSERT INTO "Invitation" (id, "classId", "childId", phone, "listedPhone", role, "childName",
      "invitedBy", "invitedBack", "textId", "createdAt", "expiresAt")
    SELECT id, ${$.classId}, "childId", phone, phone, ${$.role}::"Role", "childName",
      ${$.userId}, "invitedBack", "textId", ${$.now}, ${$.expiresAt}
    FROM jsonb_to_recordset(${$.rows}::jsonb)
      AS given(id uuid, "childId" uuid, phone text, "childName" text, "invitedBack" boolean, "textId" uuid)
    RETURNING id, "classId", phone, "invitedBy"`,
});
const moveInvitations = sql({
  takes: { rows: text },
  gives: addressed,
  text: ($) => `
    UPDATE "Invitation" i SET "childId" = given."childId", "childName" = given."childName", "checkWaived" = false
    FROM jsonb_to_recordset(${$.rows}::jsonb) AS given(id uuid, "childId" uuid, "childName" text)
    WHERE i.id = given.id
    RETURNING i.id, i."classId", i.phone, i."invitedBy"`,
});

async function create(change: Change, teacher: Member, role: Role, created: Plan['created']): Promise<void> {
  const { tx, now } = change;
  const phones = created.map(({ phone }) => phone);
  const textIds = await queueTexts(change, teacher.userId, phones);
  const rows = JSON.stringify(created.map((row) => ({ ...row, textId: textIds.get(row.phone) })));
  const inserted = await insertInvitations(tx, { ...teacher, role, now, expiresAt: expiryFrom(now), rows });
  await pushInvitations(change, inserted);
}

async function move(change: Change, changed: Plan['changed']): Promise<void> {
  await tellInvitees(change, await moveInvitations(change.tx, { rows: JSON.stringify(changed) }));
  for (const { id, childId, formerChildId } of changed) {
    if (!childId || !formerChildId || childId === formerChildId) continue;
    // A backup from before the move has the number with the other child.
    if (!(await absorbIfEmpty(change, { childId, duplicateId: formerChildId })))
      change.journal({ kind: 'invitation_revoked', invitationId: id });
  }
}

/** Invites a list of valid numbers. The caller holds the class exclusively. */
export async function inviteList(change: Change, teacher: Member, list: List): Promise<Verdict[]> {
  const { tx, now } = change;
  const { classId } = teacher;
  const { matches, verdicts, children, created, changed } = planInvitations(
    await loadTies(tx, teacher, now),
    list,
  );
  for (const { row, child } of matches) if (row.familyId) found(child);
  if (created.length + changed.length === 0) return verdicts.flat();

  await saveChildren(tx, { classId, now, rows: JSON.stringify(children) });
  if (created.length > 0) await create(change, teacher, list.role, created);
  if (changed.length > 0) await move(change, changed);
  await settleRoster(change, classId);
  return verdicts.flat();
}

/** The rows with their valid numbers only, in E.164. */
export function validRows(given: InvitationRow[]): Row[] {
  return given.map((row) => ({
    ...row,
    childName: row.childName || null,
    phones: row.phones.map(parsePhone).flatMap((number) => (number.ok ? number.phone : [])),
  }));
}

/** One result for each number given, from the verdicts on those that were valid. */
export async function presentResults(
  ctx: Context,
  given: InvitationRow[],
  verdicts: Verdict[],
): Promise<InviteResult[]> {
  const ids = verdicts.flatMap(({ invitationId }) => invitationId ?? []);
  const rows = await ctx.prisma.invitation.findMany({ where: { id: { in: ids } } });
  const invitations = new Map(rows.map((row) => [row.id, presentToTeacher(row, ctx.clock.now())]));
  let next = 0;
  return given
    .flatMap(({ phones }) => phones)
    .map((input) => {
      const number = parsePhone(input);
      if (!number.ok) return { input, outcome: 'invalid', reason: number.problem };
      const { outcome, reason, invitationId = '' } = found(verdicts[next++]);
      return { input, outcome, reason, invitation: invitations.get(invitationId) };
    });
}

export async function invite(
  ctx: Context,
  teacher: Member,
  body: BodyOf<typeof api.createInvitations>,
): Promise<InviteResult[]> {
  const given = body.rows ?? body.phones?.map((phone) => ({ phones: [phone] })) ?? [];
  const verdicts = await writeOnce(ctx, teacher, async (change) => {
    await enterClass(change, teacher, { lock: 'exclusive' });
    return inviteList(change, teacher, { ...body, rows: validRows(given) });
  });
  return presentResults(ctx, given, verdicts);
}
