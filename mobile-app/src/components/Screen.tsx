import { router } from 'expo-router';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { colors, size, space, useGutter } from '@/theme';
import { IconButton } from './Button';
import { Grow, Row } from './Layout';
import { RevealingScrollView, RevealScope } from './Reveal';
import { Text } from './Text';

/** The height that a floating bar covers at the bottom of the screens under it. */
export const BottomBarClearance = createContext(0);

/** A screen that was opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function useBottomInset(): number {
  return useSafeAreaInsets().bottom + use(BottomBarClearance);
}

/** The padding of a screen's content, for a list that scrolls by itself. */
export function useContentStyle(): ViewStyle {
  const gutter = useGutter();
  const bottom = useBottomInset();
  return useMemo(
    () => ({ paddingHorizontal: gutter, paddingTop: space.md, paddingBottom: bottom + space.xl }),
    [gutter, bottom],
  );
}

interface HeaderProps {
  title?: string;
  titleLines?: number;
  subtitle?: string | null;
  back?: boolean;
  actions?: ReactNode;
}

function Header({ title, titleLines = 2, subtitle, back = true, actions }: HeaderProps): ReactElement {
  const gutter = useGutter();
  // An icon sits in the middle of its touch target, so the target reaches into the gutter.
  const iconGutter = gutter - space.md;
  return (
    <Row
      gap="xxs"
      style={[
        styles.column,
        styles.header,
        { paddingLeft: back ? iconGutter : gutter, paddingRight: actions ? iconGutter : gutter },
      ]}
    >
      {back && <IconButton icon="arrow-left" accessibilityLabel={t('common.back')} onPress={goBack} />}
      <Grow>
        {!!title && (
          <Text variant="page" numberOfLines={titleLines}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="hint" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Grow>
      {actions}
    </Row>
  );
}

interface ScreenProps extends HeaderProps {
  scroll?: boolean;
  padded?: boolean;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  onRefresh?: () => unknown;
  refreshing?: boolean;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { scroll = true, padded = true, footer, floating, onRefresh, refreshing = false, children } = props;
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const bottom = useBottomInset();
  const contentStyle = useContentStyle();
  const content = [
    styles.column,
    padded && [contentStyle, styles.spaced, !!footer && { paddingBottom: space.lg }],
  ];
  return (
    <RevealScope>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {props.backdrop}
        <View
          style={[styles.fill, { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }]}
        >
          {props.title !== undefined && <Header {...props} />}

          {scroll ? (
            <RevealingScrollView
              contentContainerStyle={[content, !!floating && { paddingBottom: bottom + size.fabClearance }]}
              refreshControl={
                onRefresh && <RefreshControl refreshing={refreshing} onRefresh={() => void onRefresh()} />
              }
            >
              {children}
            </RevealingScrollView>
          ) : (
            <View style={[styles.fill, content]}>{children}</View>
          )}
          {!!floating && (
            <View style={[styles.column, styles.anchor]}>
              <View style={[styles.floating, { right: gutter, bottom: (footer ? 0 : bottom) + space.lg }]}>
                {floating}
              </View>
            </View>
          )}
          {!!footer && (
            <View style={styles.footer}>
              <View
                style={[
                  styles.column,
                  styles.footerContent,
                  { paddingHorizontal: gutter, paddingBottom: bottom + space.md },
                ]}
              >
                {footer}
              </View>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </RevealScope>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  spaced: { gap: space.md },
  header: { minHeight: size.header, paddingVertical: space.xs },
  anchor: { zIndex: 1 },
  floating: { position: 'absolute' },
  footer: { borderTopWidth: size.hairline, borderColor: colors.divider, backgroundColor: colors.card },
  footerContent: { gap: space.sm, paddingTop: space.md },
});
