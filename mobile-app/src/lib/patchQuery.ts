import type { Query } from '@tanstack/react-query';
import { queryClient } from './queries';

/** Changes a query's data without making it count as fresh, which `setQueryData` would. */
export function patchQuery<Data>(query: Query, change: (data: Data) => Data): void {
  const apply = (): void => {
    if (query.state.data) query.setState({ data: change(query.state.data as Data) });
  };
  apply();
  if (query.state.fetchStatus !== 'fetching') return;
  // The reply to a fetch under way may predate the change, so the change is applied to that reply too.
  const stop = queryClient.getQueryCache().subscribe((event) => {
    if (event.query !== query || (event.type !== 'removed' && query.state.fetchStatus === 'fetching')) return;
    stop();
    apply();
  });
}
