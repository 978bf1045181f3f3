import { api } from '@school-family/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components';
import { currentLanguage } from '@/i18n';
import { absoluteUrl } from '@/lib/server';
import { size } from '@/theme';

export function PrivacyLink({ onDark = false }: { onDark?: boolean }): ReactElement {
  const { t } = useTranslation();
  const open = (): void =>
    void Linking.openURL(absoluteUrl(`${api.privacyPage.path}?lang=${currentLanguage()}`));
  return (
    <Touchable role="link" onPress={open} style={styles.link}>
      <Text variant="label" color={onDark ? 'onDarkSoft' : 'action'} style={styles.words}>
        {t('deletion.privacy')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center', minHeight: size.touch },
  words: { textDecorationLine: 'underline' },
});
