import type { MaterialTopTabBarProps } from 'expo-router/js-top-tabs';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { kindLooks } from '@/features/posts/kinds';
import { t } from '@/i18n';
import { colors, size, space, typography } from '@/theme';

/** `writes` is the kind of post that Compose starts with from that tab. */
export const classTabs = [
  { route: 'index', label: 'timeline', icon: 'home', writes: 'news' },
  { route: 'notices', label: 'notices', icon: kindLooks.notice.icon, writes: 'notice' },
  { route: 'album', label: 'album', icon: 'image', writes: 'news' },
  { route: 'learning', label: 'learning', icon: kindLooks.learning.icon, writes: 'learning' },
] as const;

type TabProps = (typeof classTabs)[number] & { selected: boolean; onPress: () => void };

function Tab({ label, icon, selected, onPress }: TabProps): ReactElement {
  const color = selected ? 'action' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}
    >
      <Icon name={icon} size={size.iconSmall} color={color} />
      <Text variant="bodyStrong" color={color} style={selected && styles.bold}>
        {t(`classes.home.${label}`)}
      </Text>
    </Touchable>
  );
}

export function ClassTabBar({ state, navigation }: MaterialTopTabBarProps): ReactElement {
  const current = state.routes[state.index].name;
  // It scrolls only when large text makes the four too wide.
  const scroller = useRef<ScrollView>(null);
  const inLaterHalf = classTabs.findIndex(({ route }) => route === current) >= classTabs.length / 2;
  const revealCurrent = useCallback(
    () => (inLaterHalf ? scroller.current?.scrollToEnd() : scroller.current?.scrollTo({ x: 0 })),
    [inLaterHalf],
  );
  useEffect(() => void revealCurrent(), [revealCurrent]);
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        onContentSizeChange={revealCurrent}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grow}
      >
        <View role="tablist" style={styles.tabs}>
          {classTabs.map((tab) => (
            <Tab
              key={tab.route}
              {...tab}
              selected={tab.route === current}
              onPress={() => navigation.navigate(tab.route)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const { fontSize, lineHeight } = typography.bodyStrong;

const styles = StyleSheet.create({
  bar: { borderBottomWidth: size.hairline, borderColor: colors.divider },
  grow: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.xs },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    borderBottomWidth: size.line,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.action },
  bold: { ...typography.card, fontSize, lineHeight },
});
