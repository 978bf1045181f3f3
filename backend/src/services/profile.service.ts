import { firstSpoken, type api, type BodyOf, type PushToggle, type User } from '@school-family/contract';
import type { Context } from '../context.ts';
import type { User as UserRow } from '../db/generated/client.ts';
import type { Caller } from './access/callers.ts';
import { setAvatar } from './media/attach.ts';
import { mediaLinks } from './media/links.ts';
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
  const { avatarMediaId, ...data } = edit;
  return write(ctx, caller, async (change) => {
    if (avatarMediaId !== undefined) await setAvatar(change, caller.userId, avatarMediaId);
    return presentUser(ctx, caller, await change.tx.user.update({ where: { id: caller.userId }, data }));
  });
}
