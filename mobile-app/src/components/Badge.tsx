import { limits } from '@school-family/contract/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones, type Tone } from '@/theme';
import { toneStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'info',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  // The outer row keeps the pill as wide as its text inside a column.
  return (
    <Row style={styles.holder}>
      <Row gap="xs" style={[styles.badge, toneStyles[tone]]}>
        {icon && <Icon name={icon} size={size.skeleton} color={tones[tone].text} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export function formatCount(count: number): string {
  return count >= limits.unreadCount ? `${limits.unreadCount - 1}+` : String(count);
}

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="label" color="onDark" maxFontSizeMultiplier={1.4}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
    borderWidth: size.hairline,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: size.count,
    minHeight: size.count,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.destructive,
  },
});
