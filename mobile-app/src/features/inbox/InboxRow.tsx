import type { InboxItem, NotificationKind } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Grow, IconDisc, Row, Text, type IconName } from '@/components';
import { countsText } from '@/features/deletion/countsText';
import { t } from '@/i18n';
import { useFormatWhen } from '@/lib/useFormatWhen';
import { colors, radius, space, tones } from '@/theme';
import { openRow } from './open';

const icons: Partial<Record<NotificationKind, IconName>> = { new_sign_in: 'shield' };
const unreadDisc = { fill: colors.actionSoft, text: colors.action };

export function InboxRow({ row }: { row: InboxItem }): ReactElement {
  const unread = !row.readAt;
  const title = t(row.accepted ? 'inbox.joined' : `inbox.kinds.${row.kind}`);
  const detail =
    row.kind === 'new_sign_in' ? t('inbox.notYou') : row.lost ? countsText(row.lost) : row.postTitle;
  const source = [row.className, row.actorName].filter(Boolean).join(' · ');
  const formatWhen = useFormatWhen();
  const when = formatWhen(row.createdAt);
  const spoken = [title, detail, source, when, unread && t('inbox.unread')].filter(Boolean).join(', ');
  return (
    <Card
      tone={unread ? 'info' : undefined}
      accessibilityLabel={spoken}
      onPress={() => openRow(row)}
      style={styles.card}
    >
      <Row gap="md">
        <IconDisc icon={icons[row.kind] ?? 'bell'} accent={unread ? unreadDisc : tones.neutral} />
        <Grow>
          <Text variant="bodyStrong">{title}</Text>
          {!!detail && <Text numberOfLines={row.lost ? undefined : 2}>{detail}</Text>}
          {!!source && (
            <Text variant="hint" color="secondary" numberOfLines={1}>
              {source}
            </Text>
          )}
          <Text variant="hint" color="muted">
            {when}
          </Text>
        </Grow>
        {unread && <View style={styles.dot} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.sm },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill, backgroundColor: colors.action },
});
