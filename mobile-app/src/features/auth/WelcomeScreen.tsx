import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandCircles, Button, Logo, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { colors, size, space, useGutter } from '@/theme';
import { useDestination, withDestination } from './destination';

export function WelcomeScreen(): ReactElement {
  const next = useDestination();
  const signIn = withDestination('/sign-in', next);
  const shown = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  const padding = {
    paddingHorizontal: useGutter(),
    paddingTop: top + space.xl,
    paddingBottom: bottom + space.xxl,
  };
  return (
    <View style={styles.page}>
      {shown && <StatusBar style="light" />}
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
            onPress={() => router.navigate(signIn)}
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
