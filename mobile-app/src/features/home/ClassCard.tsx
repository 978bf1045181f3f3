import type { SchoolClass } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, CountBadge, formatCount, Grow, Icon, IconDisc, Row, Text } from '@/components';
import { t } from '@/i18n';
import { accents, size, space, tones } from '@/theme';

/** The saved list, which shows offline, has no children. */
export type ClassOnCard = SchoolClass & { children?: { name: string }[] };

export function ClassCard({ schoolClass, index }: { schoolClass: ClassOnCard; index: number }): ReactElement {
  const { id, name, institutionName, role, archived, unreadCount, children = [] } = schoolClass;
  const names = children.map((child) => child.name).join(', ');
  const roleName = names ? t('home.parentOf', { names }) : t(`common.${role}`);
  const spoken = [
    name,
    institutionName,
    roleName,
    archived && t('classes.archived'),
    unreadCount > 0 && t('classes.list.unread', { number: formatCount(unreadCount) }),
  ];
  return (
    <Card aria-label={spoken.filter(Boolean).join(', ')} onPress={() => router.navigate(`/classes/${id}`)}>
      <Row gap="md">
        <IconDisc
          icon={archived ? 'archive' : role === 'teacher' ? 'edit-3' : 'smile'}
          accent={archived ? tones.neutral : accents[index % accents.length]}
          size={size.discLarge}
        />
        <Grow>
          <Text variant="card" numberOfLines={3}>
            {name}
          </Text>
          {!!institutionName && (
            <Text color="secondary" numberOfLines={1}>
              {institutionName}
            </Text>
          )}
          <Row wrap gap="xs" style={styles.badges}>
            <Badge label={roleName} tone={role === 'teacher' ? 'info' : 'success'} />
            {archived && <Badge label={t('classes.archived')} tone="neutral" />}
          </Row>
        </Grow>
        <Row gap="xs">
          <CountBadge count={unreadCount} />
          <Icon name="chevron-right" color="muted" />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: space.xs } });
