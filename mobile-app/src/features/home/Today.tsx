import type { ClassToday } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Grow, Icon, ListRow, Row, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { useNow } from '@/lib/useNow';
import { colors, radius, size, space, tones } from '@/theme';
import { needGroups, type Need } from './needs';

function NeedRow({ need }: { need: Need }): ReactElement {
  const { icon, tone, label, title, detail, href } = need;
  return (
    <Touchable
      aria-label={[label, title, detail].filter(Boolean).join(', ')}
      onPress={() => router.navigate(href)}
      style={styles.row}
    >
      <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} color={tones[tone].text} />
        <Text variant="caption" tone={tone}>
          {label}
        </Text>
      </View>
      <Grow>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="label" tone={tone}>
            {detail}
          </Text>
        )}
      </Grow>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

interface TodayProps {
  /** Undefined while loading. */
  classes?: ClassToday[];
  evenIfEmpty: boolean;
}

/** What needs this person now: a card for each of their children, and for each class that they teach. */
export function Today({ classes, evenIfEmpty }: TodayProps): ReactElement | null {
  const groups = needGroups(classes ?? [], useNow());
  if (groups.length === 0 && !evenIfEmpty) return null;
  return (
    <>
      <Text variant="section">{t('home.title')}</Text>
      {groups.length === 0 && (
        <Card>
          {classes ? (
            <ListRow icon="check" tone="success" title={t('home.nothing')} />
          ) : (
            <ListRow icon="loader" tone="neutral" title={t('common.loading')} />
          )}
        </Card>
      )}
      {groups.map(({ key, title, subtitle, needs }) => (
        <Card key={key} role="group" aria-label={title}>
          <Row wrap style={styles.heading}>
            <Text variant="card">{title}</Text>
            {!!subtitle && <Text color="muted">{subtitle}</Text>}
          </Row>
          {needs.map((need) => (
            <NeedRow key={need.key} need={need} />
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.divider,
  },
  tile: {
    minWidth: size.header,
    minHeight: size.header,
    padding: space.xs,
    gap: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
});
