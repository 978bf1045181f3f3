import { formatPhone, languageNames, languages } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Choice,
  confirm,
  Divider,
  ErrorCard,
  ListRow,
  OfflineBanner,
  Screen,
  Text,
} from '@/components';
import { saveAccount } from '@/features/auth/queries';
import { offerToSignOutOthers, signOut } from '@/features/auth/signOut';
import { TermsLinks } from '@/features/auth/TermsLinks';
import { DownloadDataCard } from '@/features/deletion/DownloadDataCard';
import { BlockedCommenters } from '@/features/moderation/BlockedCommenters';
import { currentLanguage, t, useLanguage } from '@/i18n';
import { useMe } from '@/lib/session';
import { useStore } from '@/lib/store';
import { size, space } from '@/theme';
import { chooseLanguage, languageChoice, type LanguageChoice } from './language';
import { NotificationSwitches } from './NotificationSwitches';

function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="section" style={styles.heading}>
      {children}
    </Text>
  );
}

function LanguageCard(): ReactElement {
  const choice = useStore(languageChoice);
  const choosing = useMutation({
    async mutationFn(chosen: LanguageChoice) {
      await chooseLanguage(chosen);
      await saveAccount({ language: currentLanguage() });
    },
  });
  const options = [
    { value: 'device', label: t('settings.deviceLanguage') },
    ...languages.map((value) => ({ value, label: languageNames[value] })),
  ] as const;
  return (
    <Card>
      <Choice
        hideLabel
        label={t('settings.language')}
        options={options}
        value={choice}
        onChange={choosing.mutate}
      />
      <Text variant="hint" color="muted">
        {t('settings.languageHint')}
      </Text>
      <ErrorCard error={choosing.error} onRetry={() => choosing.mutate(choice)} />
    </Card>
  );
}

function SignOutRow(): ReactElement {
  const leaving = useMutation({ mutationFn: signOut });
  const ask = async (): Promise<void> => {
    const question = {
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    };
    if (await confirm({ ...question, icon: 'log-out', destructive: true })) leaving.mutate();
  };
  return (
    <ListRow
      icon="log-out"
      tone="neutral"
      title={t('settings.signOut')}
      disabled={leaving.isPending}
      trailing={leaving.isPending && <ActivityIndicator aria-hidden />}
      onPress={ask}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const me = useMe();
  useLanguage();
  return (
    <Screen title={t('common.tabs.settings')} back={false}>
      <OfflineBanner />
      <Card>
        <ListRow
          leading={<Avatar name={me.displayName} url={me.avatarUrl} size={size.discLarge} />}
          title={me.displayName}
          subtitle={t('settings.editProfile')}
          onPress={() => router.navigate('/profile')}
        />
        <Divider />
        <ListRow
          icon="smile"
          title={t('settings.children')}
          subtitle={t('settings.childrenHint')}
          onPress={() => router.navigate('/children')}
        />
        <Divider />
        <ListRow
          icon="smartphone"
          title={t('auth.change.title')}
          subtitle={formatPhone(me.phone)}
          onPress={() => router.navigate('/change-number')}
        />
      </Card>

      <Heading>{t('settings.notifications')}</Heading>
      <NotificationSwitches />
      <BlockedCommenters />

      <Heading>{t('settings.language')}</Heading>
      <LanguageCard />

      <Heading>{t('settings.account')}</Heading>
      <Card>
        <SignOutRow />
        <Divider />
        <ListRow
          icon="shield"
          tone="neutral"
          title={t('settings.signOutOthers')}
          onPress={() => offerToSignOutOthers(t('auth.others.message'))}
        />
        <Divider />
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('settings.deleteAccount')}
          onPress={() => router.navigate('/delete-account')}
        />
      </Card>
      <DownloadDataCard />
      <TermsLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.md } });
