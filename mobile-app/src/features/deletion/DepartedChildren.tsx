import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar, Button, Card, Divider, ErrorCard, ListRow, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { DeleteChildAction } from './DeleteChildAction';
import { useDeletionPreview } from './queries';

/** The user's children who have left a class, and whose data is still kept. */
export function DepartedChildren(): ReactElement {
  const { data, error, refetch } = useDeletionPreview();
  const departed = data?.children.filter(({ hasLeftClass }) => hasLeftClass) ?? [];
  if (departed.length === 0) return <ErrorCard inBackground error={error} onRetry={refetch} />;
  return (
    <Card role="group" aria-label={t('deletion.departed.title')}>
      <Text variant="card">{t('deletion.departed.title')}</Text>
      {departed.map((child) => (
        <Stack key={child.id} gap="sm">
          <Divider />
          <ListRow leading={<Avatar name={child.name} />} title={child.name} subtitle={child.className} />
          <Text color="secondary">
            {child.erasedBy
              ? t('deletion.departed.erasedBy', { date: formatDate(child.erasedBy) })
              : t('deletion.departed.stillListed')}
          </Text>
          <Row wrap>
            <Button
              compact
              variant="secondary"
              icon="download"
              accessibilityLabel={t('deletion.departed.download')}
              onPress={() => router.navigate('/download')}
            />
            <DeleteChildAction child={child} />
          </Row>
        </Stack>
      ))}
    </Card>
  );
}
