import { publicPages } from '@school-family/contract/public-pages';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components';
import { currentLanguage, t } from '@/i18n';
import { absoluteUrl } from '@/lib/server';
import { size } from '@/theme';

/** Opens one of the server's public pages. */
export function PageLink({ path, label }: { path: string; label: string }): ReactElement {
  const open = (): void => void Linking.openURL(absoluteUrl(`${path}?lang=${currentLanguage()}`));
  return (
    <Touchable role="link" onPress={open} style={styles.link}>
      <Text variant="label" color="action" style={styles.words}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PrivacyLink(): ReactElement {
  return <PageLink path={publicPages.privacy} label={t('deletion.privacy')} />;
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center', minHeight: size.touch },
  words: { textDecorationLine: 'underline' },
});
