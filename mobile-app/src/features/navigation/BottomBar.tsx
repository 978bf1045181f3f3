import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, formatCount, Icon, Text, Touchable } from '@/components';
import { useUnreadCount } from '@/features/inbox/queries';
import { t } from '@/i18n';
import { colors, radius, shadow, size, space } from '@/theme';

export const BOTTOM_BAR_CLEARANCE = size.bottomBar + space.lg;

const tabs = [
  { route: 'index', name: 'classes', icon: 'home' },
  { route: 'inbox', name: 'inbox', icon: 'bell' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

type TabProps = (typeof tabs)[number] & { active: boolean; count: number; onPress: () => void };

function Tab({ name, icon, active, count, onPress }: TabProps): ReactElement {
  const color = active ? 'gold' : 'onDark';
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={count > 0 ? t('common.tabs.unread', { label, number: formatCount(count) }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={size.iconLarge} color={color} />
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

export function BottomBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const unread = useUnreadCount();
  return (
    <View style={[styles.layer, { bottom: Math.max(insets.bottom, space.lg) }]}>
      <View role="tablist" style={styles.bar}>
        {tabs.map((tab) => (
          <Tab
            key={tab.route}
            {...tab}
            active={tab.route === state.routes[state.index]?.name}
            count={tab.name === 'inbox' ? unread : 0}
            onPress={() => navigation.navigate(tab.route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    ...shadow.floating,
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.dialog,
    height: size.bottomBar,
    borderRadius: radius.bar,
    backgroundColor: colors.navy,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  count: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
});
