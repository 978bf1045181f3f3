import type { Post, SchoolClass } from '@school-family/contract';
import { matchQuery, type Query } from '@tanstack/react-query';
import { refreshClasses } from '@/features/classes/queries';
import { hasCode } from '@/lib/apiError';
import { classListKey, queryClient } from '@/lib/queries';
import { allSavedPosts, isSavedPostsKey, removeSavedClass } from './cache';
import { changesData } from './persistence';
import { keepThumbnails } from './thumbnails';

function classOf({ queryKey, state }: Query): unknown {
  if (queryKey[0] === 'class') return queryKey[1];
  return queryKey[0] === 'post' ? (state.data as Partial<Post> | undefined)?.classId : undefined;
}

function dropLostClasses(classes: SchoolClass[]): void {
  const cache = queryClient.getQueryCache();
  const lost = cache
    .getAll()
    .filter((query) => classOf(query) && !classes.some(({ id }) => id === classOf(query)));
  // A query that a screen shows is left in place: it is being refetched, and its 404 tells that screen.
  for (const query of lost)
    if (isSavedPostsKey(query.queryKey) || query.getObserversCount() === 0) cache.remove(query);
}

/** The server has answered 404 for this class, so its saved copy must not be shown again. */
function dropRefused({ queryKey }: Query): void {
  const [scope, id] = queryKey as [string, string];
  if (scope !== 'class') return;
  void refreshClasses();
  if (!isSavedPostsKey(queryKey)) removeSavedClass(id);
}

export function syncThumbnails(): void {
  void keepThumbnails(allSavedPosts().flatMap((post) => [...post.media, ...post.documents]));
}

/** Takes refused posts and lost classes off the device, and keeps the thumbnails in step with the saved posts. */
export function evictWhatIsGone(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const action = event.type === 'updated' ? event.action : undefined;
    if (action?.type === 'error' && hasCode(action.error, 'not_found')) dropRefused(event.query);
    if (action?.type === 'success' && matchQuery({ queryKey: classListKey, exact: true }, event.query))
      dropLostClasses(event.query.state.data);
    if (isSavedPostsKey(event.query.queryKey) && changesData(event)) syncThumbnails();
  });
}
