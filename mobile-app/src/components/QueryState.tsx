import type { ReactElement, ReactNode } from 'react';
import { t } from '@/i18n';
import { isGone } from '@/lib/apiError';
import type { QueryLike } from '@/lib/queries';
import { ErrorCard } from './Banner';
import { Empty, Loading } from './States';

interface QueryStateProps<Data> {
  query: QueryLike<Data>;
  /** What to say when the subject was deleted or is no longer visible. */
  gone?: string;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({ query, gone, children }: QueryStateProps<Data>): ReactElement {
  const { data, error, isPaused } = query;
  if (isGone(error))
    return (
      <Empty
        icon="slash"
        title={gone ?? t('common.gone.title')}
        hint={gone ? undefined : t('common.gone.hint')}
      />
    );

  const failure = <ErrorCard inBackground error={isPaused ? null : error} onRetry={() => query.refetch()} />;
  if (data !== undefined) {
    return (
      <>
        {failure}
        {children(data)}
      </>
    );
  }
  if (isPaused) return <Empty icon="wifi-off" title={t('common.offline.nothingSaved')} />;
  return error ? failure : <Loading />;
}
