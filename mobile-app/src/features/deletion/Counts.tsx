import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components';
import { currentLanguage, t } from '@/i18n';
import { colors, radius, space } from '@/theme';

export type Count = [label: string, number: number];

export function Counts({ counts }: { counts: Count[] }): ReactElement {
  return (
    <Row wrap role="list" style={styles.grid}>
      {counts.map(([label, number]) => (
        <View
          key={label}
          accessible
          role="listitem"
          aria-label={t('deletion.counts.item', { label, number })}
          style={styles.tile}
        >
          <Text variant="card" color={number > 0 ? 'text' : 'muted'}>
            {number.toLocaleString(currentLanguage())}
          </Text>
          <Text variant="hint" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});
