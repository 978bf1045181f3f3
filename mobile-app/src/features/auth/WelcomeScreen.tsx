import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandCircles, Button, Logo, Stack, Text } from '@/components';
import { useOpenScreen } from '@/features/navigation/useOpenScreen';
import { useIdle } from '@/lib/useIdle';
import { colors, size, space, useGutter } from '@/theme';
import { useDestination, withDestination } from './destination';

/** A component, so that a change of focus does not render the screen. */
function WhileShown({ signIn }: { signIn: string }): ReactElement | null {
  const shown = useIsFocused();
  const idle = useIdle();
  // Safari opens the keyboard only for a field that is focused within the tap, so that screen is drawn beforehand.
  useEffect(() => {
    if (idle && shown) router.prefetch(signIn);
  }, [idle, shown, signIn]);
  return shown ? <StatusBar style="light" /> : null;
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const next = useDestination();
  const signIn = withDestination('/sign-in', next);
  const { top, bottom } = useSafeAreaInsets();
  const padding = {
    paddingHorizontal: useGutter(),
    paddingTop: top + space.xl,
    paddingBottom: bottom + space.xxl,
  };
  return (
    <View style={styles.page}>
      <WhileShown signIn={signIn} />
      <BrandCircles />
      <ScrollView bounces={false} contentContainerStyle={[styles.column, padding]}>
        <Stack gap="lg" style={styles.pitch}>
          <Logo size={size.avatarLarge} />
          <Text variant="card" color="gold">
            {t('common.appName')}
          </Text>
          <Text variant="headline" color="onDark">
            {t('auth.welcome.headline')}
          </Text>
          <Text variant="post" color="onDarkSoft">
            {t(next === '/invitations' ? 'auth.welcome.invited' : 'auth.welcome.subline')}
          </Text>
        </Stack>
        <Stack>
          <Button
            pill
            variant="gold"
            accessibilityLabel={t('auth.welcome.start')}
            onPress={() => openScreen('sign-in', next ? { next } : {})}
          />
          <Text variant="hint" color="onDarkSoft" center>
            {t('auth.welcome.noPassword')}
          </Text>
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.navy },
  column: { flexGrow: 1, gap: space.xxl, width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
  pitch: { flexGrow: 1, justifyContent: 'center' },
});
