import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Empty,
  formatCount,
  OfflineBanner,
  QueryState,
  Row,
  Screen,
  Stack,
  Text,
  toast,
  useContentStyle,
  useRowsInViewFirst,
} from '@/components';
import { t } from '@/i18n';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { PermissionBanner } from '@/features/push/PermissionBanner';
import { useLoadMore } from '@/lib/useLoadMore';
import { InboxRow } from './InboxRow';
import { markRead, useInbox, useUnreadCount } from './queries';

function UnreadSummary(): ReactElement {
  const count = useUnreadCount();
  const markAll = useMutation({ mutationFn: () => markRead(), onError: toast.error });
  return (
    <Card>
      <Row between wrap>
        <Text variant="card">
          {count > 0 ? t('inbox.unreadCount', { number: formatCount(count) }) : t('inbox.allRead')}
        </Text>
        <Button
          compact
          variant="secondary"
          icon="check"
          accessibilityLabel={t('inbox.markAllRead')}
          disabled={count === 0}
          busy={markAll.isPending}
          onPress={markAll.mutate}
        />
      </Row>
    </Card>
  );
}

function InboxList(): ReactElement {
  const inbox = useInbox();
  const pull = usePullToRefresh(inbox.refetch);
  const rows = inbox.data ?? [];
  const loadMore = useLoadMore(inbox);
  const header = (
    <Stack gap="sm">
      <OfflineBanner />
      <PermissionBanner />
      <QueryState query={inbox}>
        {() =>
          rows.length > 0 ? (
            <UnreadSummary />
          ) : (
            <Empty icon="bell" title={t('inbox.empty')} hint={t('inbox.emptyHint')} />
          )
        }
      </QueryState>
    </Stack>
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <InboxRow row={item} />}
      {...useRowsInViewFirst()}
      ListHeaderComponent={header}
      contentContainerStyle={useContentStyle()}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      {...pull}
    />
  );
}

export function InboxScreen(): ReactElement {
  return (
    <Screen title={t('common.tabs.inbox')} back={false} scroll={false} padded={false}>
      <InboxList />
    </Screen>
  );
}
