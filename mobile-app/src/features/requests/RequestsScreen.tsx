import type { SchoolClass } from '@school-family/contract';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Empty,
  OfflineBanner,
  QueryState,
  Screen,
  Stack,
  Text,
  useContentStyle,
  useRowsInViewFirst,
} from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { useChildren } from '@/features/classes/queries';
import { t } from '@/i18n';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { space } from '@/theme';
import { useRequests } from './queries';
import { RequestCard } from './RequestCard';
import { useStillRows } from './useStillRows';

// By default the list would scroll to keep the first card in place, and so hide a withdrawal that arrives above it.
const STAY_AT_OFFSET = { disabled: true };

function RequestList({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { id, name, role, archived } = schoolClass;
  const query = useRequests(id);
  // Fetched ahead, so that the form for a new request opens with the family's children.
  useChildren(id, { enabled: role === 'parent' });
  const { rows, areMoving, sortAgain } = useStillRows(query.data);
  const pull = usePullToRefresh(() => {
    sortAgain();
    return query.refetch();
  });
  const contentStyle = useContentStyle();
  return (
    <Screen
      title={t('requests.title')}
      subtitle={name}
      scroll={false}
      padded={false}
      footer={
        role === 'parent' &&
        !archived && (
          <Button
            icon="plus"
            accessibilityLabel={t('requests.form.title')}
            onPress={() => router.navigate(`/classes/${id}/request-new`)}
          />
        )
      }
    >
      <FlashList
        data={rows}
        extraData={areMoving}
        keyExtractor={({ request }) => request.id}
        getItemType={({ request }) => request.type}
        renderItem={({ item: { request, group }, index }) => (
          <View style={styles.item}>
            {group !== rows[index - 1]?.group && (
              <Text variant="section" tone={group === 'unconfirmed' ? 'danger' : undefined}>
                {t(`requests.group.${group}`)}
              </Text>
            )}
            <RequestCard request={request} schoolClass={schoolClass} isMoving={areMoving} />
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...contentStyle, paddingTop: 0 }}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        {...pull}
        {...useRowsInViewFirst()}
        ListHeaderComponent={
          <Stack>
            <OfflineBanner />
            <QueryState query={query}>
              {({ length }) =>
                length === 0 && (
                  <Empty
                    icon="clipboard"
                    title={t('requests.empty')}
                    hint={t(`requests.emptyHint.${role}`)}
                  />
                )
              }
            </QueryState>
          </Stack>
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="quiet"
              accessibilityLabel={t('common.more')}
              busy={query.isFetching}
              onPress={query.fetchNextPage}
            />
          ) : null
        }
      />
    </Screen>
  );
}

export function RequestsScreen({ classId }: { classId: string }): ReactElement {
  return (
    <ClassGate classId={classId} title={t('requests.title')}>
      {(schoolClass) => <RequestList schoolClass={schoolClass} />}
    </ClassGate>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: space.md, gap: space.sm } });
