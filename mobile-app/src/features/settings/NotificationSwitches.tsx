import { pushToggle, type User } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, SwitchRow, Text, toast } from '@/components';
import { saveAccount } from '@/features/auth/account';
import { currentSession, useMe } from '@/lib/session';

type Choices = Pick<User, 'mutedPushes' | 'followUpTexts'>;

interface AccountSwitchProps {
  label: string;
  hint?: string;
  saved: boolean;
  /** Saves take turns, so `current` holds the flips before this one. */
  changesFor: (on: boolean, current: Choices) => Partial<Choices>;
}

function AccountSwitch({ saved, changesFor, ...caption }: AccountSwitchProps): ReactElement {
  const me = useMe();
  // Shown at once, and given up when its last save ends: a refused one then snaps back.
  const [unsaved, setUnsaved] = useState<boolean>();
  const saving = useMutation({
    mutationFn: (on: boolean) => saveAccount(changesFor(on, currentSession()?.user ?? me)),
    scope: { id: 'account' },
    onError: toast.error,
  });
  const flip = (on: boolean): void => {
    setUnsaved(on);
    saving.mutate(on, { onSettled: () => setUnsaved(undefined) });
  };
  return <SwitchRow {...caption} value={unsaved ?? saved} onChange={flip} />;
}

export function NotificationSwitches(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Card>
      <Text variant="hint" color="muted">
        {t('settings.pushHint')}
      </Text>
      <View>
        {pushToggle.options.map((toggle) => (
          <AccountSwitch
            key={toggle}
            label={t(`settings.pushes.${toggle}`)}
            saved={!me.mutedPushes.includes(toggle)}
            changesFor={(on, { mutedPushes }) => {
              const others = mutedPushes.filter((muted) => muted !== toggle);
              return { mutedPushes: on ? others : [...others, toggle] };
            }}
          />
        ))}
      </View>
      <Divider />
      <AccountSwitch
        label={t('settings.followUp')}
        hint={t('settings.followUpHint')}
        saved={me.followUpTexts}
        changesFor={(followUpTexts) => ({ followUpTexts })}
      />
    </Card>
  );
}
