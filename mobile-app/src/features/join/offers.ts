import { foldName, type OwnChild, type PendingInvitation } from '@school-family/contract';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/dates';

/** One class's invitations to this number: one for each sibling. The first is the one to answer next. */
export type Offer = [PendingInvitation, ...PendingInvitation[]];

/** An invitation with no name accepts any answer, so the named ones are asked first. Locked ones come last. */
function turnOf({ checksName, lockedUntil, needsResend }: PendingInvitation): number {
  return (needsResend ? 4 : 0) + (lockedUntil ? 2 : 0) + (checksName ? 0 : 1);
}

export function offersIn(invitations: PendingInvitation[]): Offer[] {
  const offers = new Map<string, Offer>();
  for (const invitation of invitations)
    offers.set(invitation.classId, [invitation, ...(offers.get(invitation.classId) ?? [])]);
  return [...offers.values()].map((offer) => offer.sort((a, b) => turnOf(a) - turnOf(b)));
}

export function lockNotice({ needsResend, lockedUntil }: PendingInvitation): string | undefined {
  if (needsResend) return t('roster.errors.invitation_needs_resend');
  return lockedUntil ? t('roster.join.locked', { time: formatTime(lockedUntil) }) : undefined;
}

/** The user's children who are not in this class yet, each name once. */
export function childrenToOffer(own: OwnChild[], classId: string): OwnChild[] {
  const byName = new Map(own.map((child) => [foldName(child.name), child]));
  for (const child of own) if (child.classId === classId) byName.delete(foldName(child.name));
  return [...byName.values()];
}
