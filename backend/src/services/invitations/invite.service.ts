import {
  parsePhone,
  type api,
  type BodyOf,
  type InviteResult,
  type NumberStanding,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import { found } from '../../lib/app-error.ts';
import type { Member } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { enterClass, writeOnce } from '../write.ts';
import { pushInvitations, tellInvitees, tellTeachers, type Addressed } from './announce.ts';
import { planInvitations, type List, type ListedChild, type Verdict } from './plan.ts';
import { expiryFrom, presentToTeacher } from './state.ts';
import { queueTexts } from './text.service.ts';
import { loadTies, type Tie } from './ties.ts';

type NewInvitations = BodyOf<typeof api.createInvitations>;

/** One statement with one JSON value: for 500 rows, Prisma's `createMany` spends longer compiling than running. */
async function create(change: Change, teacher: Member, ties: Tie[]): Promise<void> {
  const { now } = change;
  const textIds = await queueTexts(
    change,
    teacher.userId,
    ties.map(({ phone }) => phone),
  );
  const given = ties.map((tie) => ({ ...tie, name: tie.names[0], textId: textIds.get(tie.phone) }));
  const rows = await change.tx.$queryRaw<Addressed[]>`
    INSERT INTO "Invitation" (id, "classId", "familyId", "childId", phone, "listedPhone", role, "childName",
      "invitedBy", "invitedBack", "textId", "createdAt", "expiresAt")
    SELECT "invitationId", ${teacher.classId}::uuid, "familyId", (SELECT id FROM "Child" WHERE id = "familyId"),
      phone, phone, role, given.name, ${teacher.userId}::uuid, "invitedBack", "textId", ${now}::timestamptz,
      ${expiryFrom(now)}::timestamptz
    FROM jsonb_to_recordset(${JSON.stringify(given)}::jsonb)
      AS given("invitationId" uuid, "familyId" uuid, phone text, role "Role", name text,
        "invitedBack" boolean, "textId" uuid)
    RETURNING id, "classId", phone, "invitedBy"`;
  await pushInvitations(change, rows);
}

async function update(change: Change, ties: Tie[]): Promise<void> {
  const changes = ties.map(({ invitationId, familyId, names }) => ({
    invitationId,
    familyId,
    name: names[0],
  }));
  const rows = await change.tx.$queryRaw<Addressed[]>`
    UPDATE "Invitation" i SET "familyId" = given."familyId", "childName" = given.name,
      "childId" = (SELECT id FROM "Child" WHERE id = given."familyId")
    FROM jsonb_to_recordset(${JSON.stringify(changes)}::jsonb) AS given("invitationId" uuid, "familyId" uuid, name text)
    WHERE i.id = given."invitationId"
    RETURNING i.id, i."classId", i.phone, i."invitedBy"`;
  await tellInvitees(change, rows);
}

/** Invites a list of valid numbers. The caller holds the class exclusively. */
export async function inviteList(change: Change, teacher: Member, list: List): Promise<Verdict[][]> {
  const known = await loadTies(change.tx, teacher, change.now);
  const { verdicts, created, changed } = planInvitations(known, list);
  if (created.length > 0) await create(change, teacher, created);
  if (changed.length > 0) await update(change, changed);
  if (created.length + changed.length > 0) await tellTeachers(change, teacher.classId);
  return verdicts;
}

/** The name to check a further guardian against: a teacher's spelling before the family's own. */
export async function nameOfFamily(
  { tx }: Change,
  classId: string,
  familyId: string,
): Promise<string | null> {
  const child = await tx.child.findUnique({ where: { id: familyId, classId } });
  const invitations = await tx.invitation.findMany({
    where: { classId, familyId, role: 'parent' },
    orderBy: { createdAt: 'desc' },
  });
  found(child ?? invitations[0]);
  return invitations.find(({ childName }) => childName)?.childName ?? child?.name ?? null;
}

export async function invite(ctx: Context, teacher: Member, body: NewInvitations): Promise<InviteResult[]> {
  const given: NonNullable<NewInvitations['rows']> =
    body.rows ?? body.phones?.map((phone) => ({ phones: [phone] })) ?? [];
  const numbers = given.map(({ phones }) => phones.map((input) => ({ input, ...parsePhone(input) })));

  const verdicts = await writeOnce(ctx, teacher, async (change) => {
    await enterClass(change, teacher, { lock: 'exclusive' });
    const rows: ListedChild[] = [];
    for (const [index, { childName, familyId }] of given.entries()) {
      const familyName = familyId ? await nameOfFamily(change, teacher.classId, familyId) : null;
      const phones = numbers[index]?.flatMap((number) => (number.ok ? number.phone : [])) ?? [];
      rows.push({ childName: childName || familyName, phones, familyId });
    }
    return (await inviteList(change, teacher, { ...body, rows })).flat();
  });

  const ids = verdicts.flatMap(({ invitationId }) => invitationId ?? []);
  const rows = await ctx.prisma.invitation.findMany({ where: { id: { in: ids } } });
  const invitations = new Map(rows.map((row) => [row.id, presentToTeacher(row, ctx.clock.now())]));
  let next = 0;
  return numbers.flat().map((number) => {
    if (!number.ok) return { input: number.input, outcome: 'invalid', reason: number.problem };
    const { outcome, reason, invitationId = '' } = found(verdicts[next++]);
    return { input: number.input, outcome, reason, invitation: invitations.get(invitationId) };
  });
}

/** What sending these rows would find, number by number. A block shows only once they are sent. */
export async function standingsOf(
  ctx: Context,
  teacher: Member,
  rows: ListedChild[],
): Promise<NumberStanding[][]> {
  const known = await loadTies(ctx.prisma, teacher, ctx.clock.now());
  const { verdicts, created } = planInvitations(known, { rows, role: 'parent' });
  const unsent = new Set(created.map(({ invitationId }) => invitationId));
  return verdicts.map((row) =>
    row.map(({ outcome, reason, invitationId }) => {
      if (reason === 'removed') return 'removed';
      if (outcome === 'already_member') return outcome;
      return outcome === 'already_invited' && !unsent.has(invitationId) ? outcome : 'new';
    }),
  );
}
