import { publicPages } from '@school-family/contract/public-pages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components';
import { t } from '@/i18n';
import { PageLink, PrivacyLink } from './PrivacyLink';

/** The terms beside the privacy page. Under a form that signs up, `agreeing` says that going on agrees to them. */
export function TermsLinks({ agreeing = false }: { agreeing?: boolean }): ReactElement {
  return (
    <View>
      {agreeing && (
        <Text variant="hint" color="muted" center>
          {t('moderation.agreement')}
        </Text>
      )}
      <Row wrap gap="xl" style={styles.links}>
        <PageLink path={publicPages.terms} label={t('moderation.terms')} />
        <PrivacyLink />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', rowGap: 0 } });
