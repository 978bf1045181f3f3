import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Logo, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { colors, radius, size, space, useGutter } from '@/theme';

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
            <View style={styles.back}>
              <IconButton
                icon="arrow-left"
                color="onDark"
                accessibilityLabel={t('common.back')}
                onPress={onBack}
              />
            </View>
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
  back: { position: 'absolute', left: space.sm },
  sheet: {
    flexGrow: 1,
    paddingTop: space.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
});
