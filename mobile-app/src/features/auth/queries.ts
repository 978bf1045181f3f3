import { api, type BodyInput, type User } from '@school-family/contract';
import { useQuery } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { queryClient } from '@/lib/queries';
import { updateUser } from '@/lib/session';

export type AccountChanges = BodyInput<typeof api.updateMe>;

const queryKey = ['me'];

/** Picks up what was changed on another device, and a fresh link to the photo. */
export function useAccountRefresh({ enabled }: { enabled: boolean }): void {
  useQuery({
    queryKey,
    enabled,
    async queryFn({ signal }) {
      const user = await call(api.getMe, { signal });
      updateUser(user);
      return user;
    },
  });
}

export async function saveAccount(body: AccountChanges): Promise<User> {
  const user = await call(api.updateMe, { body });
  // A refresh that left before the change would bring the old values back.
  await queryClient.cancelQueries({ queryKey });
  updateUser(user);
  return user;
}
