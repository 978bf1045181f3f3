import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '@/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Grow } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => unknown;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...rest
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} size={size.discSmall} />)}
      <Grow>
        <Text variant="bodyStrong" tone={tone === 'danger' ? tone : undefined}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="hint" color="muted">
            {subtitle}
          </Text>
        )}
      </Grow>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...rest} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
});
