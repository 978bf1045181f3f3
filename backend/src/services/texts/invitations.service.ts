import { firstSpoken } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, int, listOf, text, time, uuid } from '../../db/columns.ts';
import type { TextState } from '../../db/generated/client.ts';
import { sql, type Connection, type RowOf } from '../../db/sql.ts';
import { catalogues } from '../../i18n/index.ts';
import { after, HOUR } from '../../lib/clock.ts';
import { nameForSms } from '../../lib/sms-name.ts';
import { rememberTexted } from '../auth/texted-names.ts';
import { transact } from '../change.ts';
import { tellTeachers } from '../invitations/announce.ts';
import { invitationLink } from '../invitations/text.service.ts';
import { isNight } from './night.ts';
import { judgeTry } from './retries.ts';
import { ROUND_SIZE, runLane, type Outgoing } from './run-lane.ts';
import { senderOf } from './senders.ts';

/** A teacher may invite at night. A text that had to wait longer than this is no longer at the moment they chose. */
const CHOSEN_MOMENT = 2 * HOUR;

/** A text is kept until the sweep marks its invitation as expired, since the sweep waits out a leap of the clock. */
const KEEPS_TEXT = `i."textId" = t.id AND i.state = 'pending' AND i.phone IS NOT NULL`;
const isPending = (now: string): string => `${KEEPS_TEXT} AND i."expiresAt" > ${now}`;

// The newest list comes first, so that one teacher's backlog does not delay another's few.
const dueBySender = sql({
  takes: { now: time, queuedAfter: time },
  gives: { textIds: listOf(uuid) },
  text: ($) => `
    WITH dropped AS (DELETE FROM "InvitationText" t WHERE NOT EXISTS (SELECT FROM "Invitation" i WHERE ${KEEPS_TEXT}))
    SELECT array_agg(t.id ORDER BY t."textDueAt") AS "textIds"
    FROM "InvitationText" t, LATERAL (
      SELECT coalesce("invitedBy", "classId") AS sender FROM "Invitation" i WHERE ${isPending($.now)} LIMIT 1) invitation
    WHERE t."textDueAt" <= ${$.now} AND t."queuedAt" > ${$.queuedAfter}
    GROUP BY sender ORDER BY min(t."textFailures"), max(t."queuedAt") DESC`,
});

// Read at the last moment, so that a revoked invitation is never texted. Siblings' invitations share one text.
const selectTexts = sql({
  takes: { textIds: listOf(uuid), now: time },
  gives: {
    id: uuid,
    textId: uuid,
    textFailures: int,
    textUnmatched: int,
    textIsRepeat: bool,
    phone: text,
    classId: uuid,
    asTeacher: bool,
    senderId: uuid,
    senderName: text,
    places: listOf(text),
    language: text,
    isBlocked: bool,
  },
  text: ($) => `
    SELECT DISTINCT ON (t.id) i.id, t.id AS "textId", t."textFailures", t."textUnmatched", t."textIsRepeat",
      i.phone, i."classId", i.role = 'teacher' AS "asTeacher", sender.id AS "senderId", sender."displayName" AS "senderName",
      array_remove(ARRAY[c."institutionName", c.name], NULL) AS places,
      coalesce(invitee.language, sender.language) AS language,
      EXISTS (SELECT FROM "InvitationBlock" WHERE "userId" = invitee.id AND "teacherId" IN (sender.id, i."invitedBy"))
        OR invitee."sampleUntil" IS NOT NULL AS "isBlocked"
    FROM "InvitationText" t JOIN "Invitation" i ON ${isPending($.now)} JOIN "Class" c ON c.id = i."classId"
      JOIN "User" sender ON sender.id = ${senderOf('i')} LEFT JOIN "User" invitee ON invitee.phone = i.phone
    WHERE t.id = ANY(${$.textIds}) AND t."textDueAt" <= ${$.now}`,
});

const setState = sql({
  takes: { textIds: listOf(uuid), state: text },
  gives: { classId: uuid },
  text: ($) => `
    UPDATE "Invitation" SET "textState" = ${$.state}::"TextState"
    WHERE "textId" = ANY(${$.textIds}) AND "textState"::text <> ${$.state} RETURNING "classId"`,
});

type Invitation = RowOf<typeof selectTexts>;

async function compose(ctx: Context, invitation: Invitation): Promise<string | null> {
  // A teacher can invite the new number of someone who blocked them. No text goes out, but the roster says "sent":
  // anything else would tell the teacher whose number it is.
  if (invitation.isBlocked) return null;
  const teacher = nameForSms(invitation.senderName);
  const places = invitation.places.map(nameForSms);
  await rememberTexted(ctx, invitation, [teacher, ...places]);
  const words = catalogues[firstSpoken([invitation.language])].texts;
  return `${words.invitation(teacher, places.join(', '), invitation.asTeacher)} ${invitationLink(ctx)}`;
}

export async function sendInvitations(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const queuedAfter = isNight(now) ? after(now, -CHOSEN_MOMENT) : new Date(0);
  const senders = await dueBySender(ctx.pool, { now, queuedAfter });
  if (senders.length === 0) return;
  const changedClasses = new Set<string>();

  async function show(state: TextState, textIds: string[]): Promise<void> {
    for (const { classId } of await setState(ctx.pool, { state, textIds })) changedClasses.add(classId);
  }

  /** One sender's texts, until their allowance is used up. */
  async function* roundsOf(db: Connection, textIds: string[]): AsyncGenerator<Outgoing[]> {
    const outgoing = (invitation: Invitation): Outgoing => {
      const where = { id: invitation.textId };
      return {
        ...invitation,
        kind: 'invitation',
        payerIds: [invitation.senderId],
        compose: () => compose(ctx, invitation),
        async onTried(delivery) {
          const { outcome, retry } = judgeTry(
            { ...invitation, kind: 'invitation' },
            delivery,
            ctx.clock.now(),
          );
          await show(outcome, [invitation.textId]);
          if (retry) await ctx.prisma.invitationText.updateMany({ where, data: retry });
          else await ctx.prisma.invitationText.deleteMany({ where });
        },
        async onHeld(shortage) {
          await show('capped', [invitation.textId, ...(shortage === 'account' ? textIds.splice(0) : [])]);
          if (shortage === 'number')
            await ctx.prisma.invitationText.updateMany({ where, data: { textDueAt: after(now, HOUR) } });
        },
      };
    };
    while (textIds.length > 0)
      yield (await selectTexts(db, { textIds: textIds.splice(0, ROUND_SIZE), now: ctx.clock.now() })).map(
        outgoing,
      );
  }

  try {
    await runLane(ctx, 'invitation', async function* (db) {
      for (const { textIds } of senders) yield* roundsOf(db, textIds);
    });
  } finally {
    await transact(ctx, async (change) => {
      for (const classId of changedClasses) await tellTeachers(change, classId);
    });
  }
}
