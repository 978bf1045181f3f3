import { replaceEqualDeep, type Query } from '@tanstack/react-query';
import { queryClient } from './queries';

/** Changes a query's data without making it count as fresh, which `setQueryData` would. */
export function patchQuery<Data>(query: Query, change: (data: Data) => Data): void {
  const apply = (): void => {
    const before = query.state.data as Data | undefined;
    const data = before && replaceEqualDeep(before, change(before));
    if (data !== before) query.setState({ data });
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
