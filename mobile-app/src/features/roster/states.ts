import {
  foldName,
  formatPhone,
  plainDigits,
  type Family,
  type Invitation,
  type Roster,
} from '@school-family/contract';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/dates';
import type { Tone } from '@/theme';

const tonesByState = {
  pending: 'warning',
  joined: 'success',
  declined: 'danger',
  expired: 'neutral',
  revoked: 'neutral',
  left: 'neutral',
  removed: 'neutral',
} as const satisfies Record<string, Tone>;
export type ShownState = keyof typeof tonesByState;

export function badgeFor(state: ShownState): { label: string; tone: Tone } {
  return { label: t(`roster.state.${state}`), tone: tonesByState[state] };
}

export function shownState({ state, joinedAt }: Invitation): ShownState {
  if (!joinedAt || state === 'joined') return state;
  return state === 'declined' ? 'left' : 'removed';
}

export function shownPhone(phone: string | null): string {
  return phone ? formatPhone(phone) : t('roster.noNumber');
}

/** A family that has no name yet goes by its number. */
export function familyLabel({ name, invitations }: Family): string {
  return name ?? shownPhone(invitations[0]?.phone ?? null);
}

/** What keeps an invitation from being joined. */
export function troublesOf(invitation: Invitation): string[] {
  const { state, textState, firstMiss, lockedUntil, needsResend } = invitation;
  if (invitation.turnedAway) return [t('roster.notes.turnedAway')];
  if (state !== 'pending') return [];
  const lock = lockedUntil && t('roster.notes.locked', { time: formatTime(lockedUntil) });
  return [
    (textState === 'failed' || textState === 'unconfirmed') && t(`roster.notes.${textState}`),
    firstMiss && t('roster.notes.firstMiss', { name: firstMiss }),
    needsResend ? t('roster.notes.needsResend') : lock,
  ].filter((note) => typeof note === 'string');
}

/** What became of a pending invitation's text, unless that is one of its troubles. */
export function textNoteOf({ state, textState }: Invitation): string | undefined {
  if (state !== 'pending' || textState === 'failed' || textState === 'unconfirmed') return undefined;
  return t(`roster.notes.${textState}`);
}

export function hasTrouble(invitation: Invitation): boolean {
  return troublesOf(invitation).length > 0;
}

const isJoined = ({ members }: Family): boolean => members.length > 0;
const isRevoked = (family: Family): boolean =>
  !family.onRoster && family.invitations.every(({ state }) => state === 'revoked');
const isMissing = (family: Family): boolean => !isJoined(family) && !isRevoked(family);
const hasNoWayIn = (family: Family): boolean =>
  isMissing(family) && family.invitations.every(({ state }) => state !== 'pending');

export const filters = {
  all: (): boolean => true,
  missing: isMissing,
  joined: isJoined,
  attention: (family: Family): boolean =>
    !!family.maybeSameAs || hasNoWayIn(family) || family.invitations.some(hasTrouble),
  revoked: isRevoked,
};
export type Filter = keyof typeof filters;

/** Finds a child's or guardian's name, or part of a number, however it is spaced. */
export function matchesSearch({ name, members, invitations }: Family, search: string): boolean {
  const names = [name, ...members.map(({ displayName }) => displayName)];
  if (names.some((known) => foldName(known ?? '').includes(foldName(search)))) return true;
  const digits = plainDigits(search).replace(/[\s().-]/g, '');
  return [...members, ...invitations].some(
    ({ phone }) => phone && digits && (phone.includes(digits) || phone.replace('+82', '0').includes(digits)),
  );
}

export function allInvitations({ families, teachers }: Roster): Invitation[] {
  return [...families, teachers].flatMap(({ invitations }) => invitations);
}

/** How many numbers "Resend to all pending" would text. */
export function resendableCount(roster: Roster): number {
  const open = allInvitations(roster).filter(({ state, needsResend }) => state === 'pending' && !needsResend);
  return new Set(open.map(({ phone }) => phone)).size;
}
