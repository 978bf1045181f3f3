import type { ReactElement } from 'react';
import { Empty, QueryState, Screen } from '@/components';
import { DepartedChildren } from '@/features/deletion/DepartedChildren';
import { t } from '@/i18n';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { ClassChildren } from './ClassChildren';
import { useOwnChildren } from './queries';

export function ChildrenScreen(): ReactElement {
  const query = useOwnChildren();
  return (
    <Screen title={t('roster.children.title')} {...usePullToRefresh(query.refetch)}>
      <QueryState query={query}>
        {(children) =>
          children.length === 0 ? (
            <Empty icon="smile" title={t('roster.children.empty')} hint={t('roster.children.emptyHint')} />
          ) : (
            [...new Map(children.map((child) => [child.classId, child])).values()].map((place) => (
              <ClassChildren key={place.classId} title={place.className} place={place} own={children} />
            ))
          )
        }
      </QueryState>
      <DepartedChildren />
    </Screen>
  );
}
