import { id, parsePhone } from '@school-family/contract';
import { OperatorError } from '../../config/operator-error.ts';
import type { Context } from '../../context.ts';

/** Finds an account by its number, or by its id, which is all that an account without a number has. */
export async function findAccount(
  ctx: Context,
  numberOrId: string,
): Promise<{ id: string; displayName: string }> {
  const number = parsePhone(numberOrId);
  const isId = id.safeParse(numberOrId).success;
  if (!isId && !number.ok)
    throw new OperatorError('Give a mobile number, such as 010-1234-5678, or an account id.');
  const account = await ctx.prisma.user.findFirst({
    where: {
      deletionRequestedAt: null,
      ...(number.ok && !isId ? { phone: number.phone } : { id: numberOrId }),
    },
  });
  if (!account) throw new OperatorError(`No account has this ${isId ? 'id' : 'number'}.`);
  return account;
}
