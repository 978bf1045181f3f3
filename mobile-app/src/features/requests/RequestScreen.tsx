import { api } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Button, ErrorCard, OfflineBanner, QueryState, Screen } from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { t } from '@/i18n';
import { useIsWatched } from '@/lib/useIsWatched';
import { call } from '@/lib/api';
import { useRequest } from './queries';
import { RequestCard } from './RequestCard';

/** Marks the request read whenever the screen is in view, and again after each change to the request. */
function MarkRead({ id, version }: { id: string; version: string }): null {
  const watched = useIsWatched();
  // If this fails, the worst that follows is a text about a message that was already read.
  const { mutate } = useMutation({ mutationFn: () => call(api.markRequestRead, { params: { id } }) });
  useEffect(() => {
    if (watched) mutate();
  }, [watched, version, mutate]);
  return null;
}

/** One request, as a notification or a text opens it. */
export function RequestScreen({ requestId }: { requestId: string }): ReactElement {
  const query = useRequest(requestId);
  const request = query.data;
  if (!request)
    return (
      <Screen title={t('requests.one')}>
        <QueryState query={query} gone={t('requests.gone')}>
          {() => null}
        </QueryState>
      </Screen>
    );
  return (
    <ClassGate classId={request.classId} title={t('requests.one')}>
      {(schoolClass) => (
        <Screen title={t('requests.one')} subtitle={schoolClass.name}>
          <MarkRead id={requestId} version={request.updatedAt} />
          <OfflineBanner />
          <ErrorCard error={query.error} onRetry={query.refetch} />
          <RequestCard request={request} schoolClass={schoolClass} />
          <Button
            variant="quiet"
            accessibilityLabel={t('requests.all')}
            onPress={() => router.navigate(`/classes/${schoolClass.id}/requests`)}
          />
        </Screen>
      )}
    </ClassGate>
  );
}
