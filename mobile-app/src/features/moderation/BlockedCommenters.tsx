import type { ReactElement } from 'react';
import { Button, Card, ListRow, Text } from '@/components';
import { t } from '@/i18n';
import { useBlockedCommenters, useUnblock } from './queries';

export function BlockedCommenters(): ReactElement | null {
  const people = useBlockedCommenters().data;
  const unblocking = useUnblock();
  if (!people?.length) return null;
  return (
    <Card>
      <Text variant="card">{t('moderation.block.list')}</Text>
      {people.map(({ userId, displayName: name }) => (
        <ListRow
          key={userId}
          title={name}
          trailing={
            <Button
              compact
              variant="secondary"
              label={t('moderation.block.undo')}
              accessibilityLabel={t('moderation.block.undoFor', { name })}
              disabled={unblocking.isPending}
              onPress={() => unblocking.mutate(userId)}
            />
          }
        />
      ))}
    </Card>
  );
}
