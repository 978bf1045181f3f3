import {
  firstSpoken,
  pushToggle,
  type api,
  type BodyOf,
  type PushToggle,
  type User,
} from '@school-family/contract';
import type { Context } from '../context.ts';
import type { User as UserRow } from '../db/generated/client.ts';
import type { Caller } from './access/callers.ts';
import type { Change } from './change.ts';
import { setAvatar } from './media/attach.ts';
import { mediaLinks } from './media/links.ts';
import { journalEdit } from './operations/journal/edits.ts';
import { write } from './write.ts';

export function presentUser(ctx: Context, caller: Caller, user: UserRow): User {
  return {
    id: user.id,
    phone: user.phone ?? '',
    displayName: user.displayName,
    avatarUrl: mediaLinks(ctx, caller).avatar(user.avatarMediaId),
    createdAt: user.createdAt.toISOString(),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    language: firstSpoken([user.language]),
    mutedPushes: user.mutedPushes as PushToggle[],
    followUpTexts: user.followUpTexts,
    textUntilIRead: user.textUntilIRead,
  };
}

export async function getProfile(ctx: Context, caller: Caller): Promise<User> {
  return presentUser(ctx, caller, await ctx.prisma.user.findUniqueOrThrow({ where: { id: caller.userId } }));
}

export function updateProfile(
  ctx: Context,
  caller: Caller,
  edit: BodyOf<typeof api.updateMe>,
): Promise<User> {
  const { avatarMediaId, pushes, ...data } = edit;
  const where = { id: caller.userId };
  async function save(change: Change): Promise<User> {
    if (avatarMediaId !== undefined) await setAvatar(change, caller.userId, avatarMediaId);
    const muted = data.mutedPushes ?? (await change.tx.user.findUniqueOrThrow({ where })).mutedPushes;
    const isOn = (toggle: PushToggle): boolean => pushes?.[toggle] ?? !muted.includes(toggle);
    const mutedPushes = pushes ? pushToggle.options.filter((toggle) => !isOn(toggle)) : muted;
    const user = await change.tx.user.update({ where, data: { ...data, mutedPushes } });
    await journalEdit(change, 'User', user.id);
    return presentUser(ctx, caller, user);
  }
  // Exclusive, so that switches flipped on two devices at once are both kept.
  return write(ctx, caller, save, 'exclusive');
}
