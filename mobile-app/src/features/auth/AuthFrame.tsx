import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Drawing, Logo, Row, Stack, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { colors, radius, size, space, useGutter } from '@/theme';

// Drawn, so that the first screen in a browser does not wait for the icon font.
const backArrow = {
  side: 24,
  paths: [{ d: 'M20 11H7.4l5.3-5.3-1.4-1.4L3.6 12l7.7 7.7 1.4-1.4L7.4 13H20Z', fill: colors.onDark }],
};

interface AuthFrameProps {
  title: string;
  intro: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthFrame({ title, intro, onBack, children }: AuthFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroller}>
        <Row style={[styles.column, styles.header]}>
          <Logo size={size.disc} />
          <Text variant="card" color="onDark">
            {t('common.appName')}
          </Text>
          {onBack && (
            <Touchable aria-label={t('common.back')} onPress={onBack} style={styles.back}>
              <Drawing {...backArrow} size={size.iconLarge} />
            </Touchable>
          )}
        </Row>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.xl }]}>
          <Stack gap="lg" style={[styles.column, { paddingHorizontal: gutter }]}>
            <Stack gap="xs">
              <Text variant="page">{title}</Text>
              <Text color="secondary">{intro}</Text>
            </Stack>
            {children}
          </Stack>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.blue },
  scroller: { flexGrow: 1 },
  column: { width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
  header: { justifyContent: 'center', paddingVertical: space.xxl },
  back: { position: 'absolute', left: space.sm, padding: space.md },
  sheet: {
    flexGrow: 1,
    paddingTop: space.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
});
