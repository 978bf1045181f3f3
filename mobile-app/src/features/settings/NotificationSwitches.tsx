import { pushToggle, type User } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, SwitchRow, Text, toast } from '@/components';
import { saveAccount } from '@/features/auth/account';
import { useMe } from '@/lib/session';

type Choices = Pick<User, 'mutedPushes' | 'followUpTexts'>;

export function NotificationSwitches(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  // Shown at once, and given up when the last save ends: a refused one then snaps back.
  const [unsaved, setUnsaved] = useState<Partial<Choices>>({});
  const saving = useMutation({ mutationFn: saveAccount, scope: { id: 'account' }, onError: toast.error });
  const { mutedPushes, followUpTexts } = { ...me, ...unsaved };
  const change = (changes: Partial<Choices>): void => {
    setUnsaved({ ...unsaved, ...changes });
    saving.mutate(changes, { onSettled: () => setUnsaved({}) });
  };

  return (
    <Card>
      <Text variant="hint" color="muted">
        {t('settings.pushHint')}
      </Text>
      <View>
        {pushToggle.options.map((toggle) => (
          <SwitchRow
            key={toggle}
            label={t(`settings.pushes.${toggle}`)}
            value={!mutedPushes.includes(toggle)}
            onChange={(on) =>
              change({
                mutedPushes: on ? mutedPushes.filter((muted) => muted !== toggle) : [...mutedPushes, toggle],
              })
            }
          />
        ))}
      </View>
      <Divider />
      <SwitchRow
        label={t('settings.followUp')}
        hint={t('settings.followUpHint')}
        value={followUpTexts}
        onChange={(on) => change({ followUpTexts: on })}
      />
    </Card>
  );
}
