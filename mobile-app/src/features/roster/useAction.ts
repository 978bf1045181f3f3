import { useMutation } from '@tanstack/react-query';
import { confirm, toast } from '@/components';
import { membersChanged } from '@/features/classes/queries';
import { isRetryable } from '@/lib/apiError';
import { newKey } from '@/lib/idempotency';

export interface Action {
  /** Asked first, where the action cannot be taken back. */
  question?: Parameters<typeof confirm>[0];
  /** Resolves to false if the user backed out along the way. */
  send: (idempotencyKey: string) => Promise<unknown>;
  /** What was typed for it. Sending the same again after a lost reply counts as a retry. */
  input?: string;
  done: string;
  /** It queued texts, which is not yet a success: the roster shows what becomes of each. */
  texts?: boolean;
  after?: () => void;
}

export interface ActionRunner {
  run: (action: Action) => Promise<void>;
  retry: () => void;
  busy: boolean;
  error: unknown;
}

/** Runs one change of who belongs to a class at a time. */
export function useAction(onDone?: () => void): ActionRunner {
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: ({ send, key }: Action & { key: string }) => send(key),
    onSuccess(result, { done, texts, after }) {
      if (result === false) return;
      onDone?.();
      after?.();
      toast[texts ? 'info' : 'success'](done);
    },
    onSettled: membersChanged,
  });
  return {
    async run(action) {
      if (isPending || (action.question && !(await confirm(action.question)))) return;
      const isRetry = !!error && isRetryable(error) && !!variables?.input && variables.input === action.input;
      mutate({ ...action, key: isRetry ? variables.key : newKey() });
    },
    retry: () => variables && mutate(variables),
    busy: isPending,
    error,
  };
}
