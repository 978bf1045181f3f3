import type { ServerMessage } from '@school-family/contract';
import type { Query } from '@tanstack/react-query';
import { queryClient } from '@/lib/queries';

type Match = (query: Query) => boolean;

async function refetch(predicate: Match): Promise<void> {
  // A request already under way may have been answered before the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}

/** Drops queries that no screen uses. They are not refetched, and would briefly show deleted things later. */
function dropUnwatched(match: Match): void {
  queryClient.removeQueries({
    predicate: (query) =>
      match(query) &&
      query.getObserversCount() === 0 &&
      query.state.fetchStatus === 'idle' &&
      !query.meta?.persist,
  });
}

function isAbout(message: ServerMessage, { queryKey: [scope, id] }: Query): boolean {
  if (scope === 'class' && 'classId' in message) return id === message.classId;
  if (scope === 'post' && 'targetId' in message) return id === message.targetId;
  return true;
}

export function refreshQueries(message: ServerMessage): void {
  const concerned: Match = (query) => isAbout(message, query);
  // The key of a post or a request does not name its class, so a change of class reaches them all.
  const mayHaveChanged: Match = (query) => query.queryKey[0] !== 'class' || concerned(query);

  if (message.type === 'ready' || message.type === 'class_updated') {
    dropUnwatched(mayHaveChanged);
    void refetch(mayHaveChanged);
    return;
  }
  if (message.type === 'post_deleted') dropUnwatched(concerned);
  void refetch((query) => concerned(query) && !!query.meta?.refreshOn?.includes(message.type));
}
