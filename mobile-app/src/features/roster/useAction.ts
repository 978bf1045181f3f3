import { useMutation } from '@tanstack/react-query';
import { confirm, toast } from '@/components';
import { newKey } from '@/lib/idempotency';
import { queryClient } from '@/lib/queries';

export interface Action {
  /** Asked first, where the action cannot be taken back. */
  question?: Parameters<typeof confirm>[0];
  /** Resolves to false if the user backed out along the way. */
  send: (idempotencyKey: string) => Promise<unknown>;
  done: string;
  after?: () => void;
}

export interface ActionRunner {
  run: (action: Action) => Promise<void>;
  retry: () => void;
  busy: boolean;
  error: unknown;
}

/** Runs one change of who belongs to a class at a time. Such a change can show on any screen, so all refetch. */
export function useAction(onDone?: () => void): ActionRunner {
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: ({ send, key }: Action & { key: string }) => send(key),
    onSuccess(result, { done, after }) {
      if (result === false) return;
      onDone?.();
      after?.();
      toast.success(done);
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
  return {
    async run(action) {
      if (isPending || (action.question && !(await confirm(action.question)))) return;
      mutate({ ...action, key: newKey() });
    },
    retry: () => variables && mutate(variables),
    busy: isPending,
    error,
  };
}
