import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { colors, radius, size, space } from '@/theme';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyProps {
  title: string;
  hint?: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Empty({ title, hint, icon, children }: EmptyProps): ReactElement {
  return (
    <Card style={styles.empty}>
      {icon && <IconDisc icon={icon} size={size.discLarge} />}
      <Text variant="card" center>
        {title}
      </Text>
      {!!hint && (
        <Text color="secondary" center>
          {hint}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

export function Loading(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
      {(['45%', '100%', '75%'] as const).map((width) => (
        <View key={width} style={[styles.bar, { width }]} />
      ))}
    </Card>
  );
}

export function ProgressBar({ value, label }: { value: number; label: string }): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: space.sm, marginTop: space.sm },
  loading: { gap: space.md, paddingVertical: space.lg },
  bar: { height: size.skeleton, borderRadius: radius.pill, backgroundColor: colors.actionSoft },
  track: {
    height: size.progress,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.actionSoft,
  },
  filled: { height: '100%', backgroundColor: colors.action },
});
