import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { colors, radius, size, space, useGutter } from '@/theme';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import { Grow, Row, Stack } from './Layout';
import { Overlays } from './Overlays';
import { RevealingScrollView, RevealScope } from './Reveal';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Pass false for a list that scrolls by itself; the sheet then takes the full height. */
  scroll?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement | null {
  const wide = useWindowDimensions().width > size.content;
  const { bottom } = useSafeAreaInsets();
  const gutter = { paddingHorizontal: useGutter() };
  if (!visible) return null;
  return (
    <RevealScope>
      <Dialog label={title} onClose={onClose} atBottom={!wide}>
        <View
          style={[
            styles.sheet,
            wide && styles.dialog,
            !scroll && styles.fill,
            { paddingBottom: bottom + space.lg },
          ]}
        >
          <Row style={[gutter, styles.header]}>
            <Grow>
              <Text variant="section">{title}</Text>
            </Grow>
            <IconButton icon="x" color="secondary" accessibilityLabel={t('common.close')} onPress={onClose} />
          </Row>
          {scroll ? (
            <RevealingScrollView>
              <Stack style={gutter}>{children}</Stack>
            </RevealingScrollView>
          ) : (
            <Stack style={[gutter, styles.fill]}>{children}</Stack>
          )}
          {!!footer && (
            <Stack gap="sm" style={gutter}>
              {footer}
            </Stack>
          )}
        </View>
        <Overlays />
      </Dialog>
    </RevealScope>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    flexShrink: 1,
    gap: space.md,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  dialog: { maxWidth: size.dialog, marginBottom: space.xl, borderRadius: radius.dialog },
  fill: { flex: 1 },
  header: { paddingTop: space.md, marginRight: -space.md },
});
