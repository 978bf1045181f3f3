import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/lib/apiError';
import { ErrorCard } from './Banner';
import { Empty, Loading } from './States';

export type QueryLike<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & {
  refetch: () => unknown;
};

interface QueryStateProps<Data> {
  query: QueryLike<Data>;
  /** What to say when the subject was deleted or is no longer visible. */
  gone?: string;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({ query, gone, children }: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = query;
  const paused = query.fetchStatus === 'paused';
  if (isGone(error))
    return (
      <Empty
        icon="slash"
        title={gone ?? t('common.gone.title')}
        hint={gone ? undefined : t('common.gone.hint')}
      />
    );

  const failure = <ErrorCard inBackground error={paused ? null : error} onRetry={() => query.refetch()} />;
  if (data !== undefined) {
    return (
      <>
        {failure}
        {children(data)}
      </>
    );
  }
  if (paused) return <Empty icon="wifi-off" title={t('common.offline.nothingSaved')} />;
  return error ? failure : <Loading />;
}
