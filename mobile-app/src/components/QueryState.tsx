import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/lib/apiError';
import { ErrorCard } from './Banner';
import { Empty, Loading } from './States';

export type QueryLike<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & {
  refetch: () => unknown;
};

export interface Standing<Data> {
  data: Data | undefined;
  error: Error | null;
  paused: boolean;
  retry: () => unknown;
}

/**
 * Call it where the query's hook is. A query renders its component only for fields that have been read, so a reply
 * that came before a later part of the screen read them would never show.
 */
export function standingOf<Data>(query: QueryLike<Data>): Standing<Data> {
  const { data, error, refetch } = query;
  // Read only where it matters, since reading it renders the screen again at every refetch.
  const paused = (!!error || data === undefined) && query.fetchStatus === 'paused';
  return { data, error, paused, retry: () => refetch() };
}

interface QueryStateProps<Data> {
  of: Standing<Data>;
  /** What to say when the subject was deleted or is no longer visible. */
  gone?: string;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({ of, gone, children }: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error, paused, retry } = of;
  if (isGone(error))
    return (
      <Empty
        icon="slash"
        title={gone ?? t('common.gone.title')}
        hint={gone ? undefined : t('common.gone.hint')}
      />
    );

  const failure = <ErrorCard error={paused ? null : error} onRetry={retry} />;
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
