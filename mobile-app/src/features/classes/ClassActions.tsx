import type { SchoolClass } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable, type IconName } from '@/components';
import { size, space } from '@/theme';
import { canPostIn } from './queries';

interface ActionProps {
  icon: IconName;
  caption: string;
  label?: string;
  href: string;
}

function Action({ icon, caption, label = caption, href }: ActionProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => router.push(href)} style={styles.action}>
      <Icon name={icon} color="navy" />
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </Touchable>
  );
}

export function ClassActions({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { t } = useTranslation();
  const base = `/classes/${schoolClass.id}`;
  return (
    <Row gap="xxs">
      <Action icon="inbox" caption={t('classes.home.requests')} href={`${base}/requests`} />
      {canPostIn(schoolClass) && (
        <Action
          icon="user-plus"
          caption={t('classes.home.invite')}
          label={t('classes.home.inviteParents')}
          href={`${base}/invite`}
        />
      )}
      <Action icon="users" caption={t('classes.home.members')} href={`${base}/roster`} />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
});
