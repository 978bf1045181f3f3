import { pushToggle } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Divider, SwitchRow, Text, toast } from '@/components';
import { saveAccount, type AccountChanges } from '@/features/auth/queries';
import { useClasses } from '@/features/classes/queries';
import { t } from '@/i18n';
import { useMe } from '@/lib/session';

interface AccountSwitchProps {
  label: string;
  hint?: string;
  saved: boolean;
  /** Names this switch alone, so that it cannot undo another that was flipped on a second device. */
  changesFor: (on: boolean) => AccountChanges;
}

function AccountSwitch({ saved, changesFor, ...caption }: AccountSwitchProps): ReactElement {
  // The new position shows at once. If the save is refused, the switch goes back.
  const [unsaved, setUnsaved] = useState<boolean>();
  const saving = useMutation({
    mutationFn: (on: boolean) => saveAccount(changesFor(on)),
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
  const me = useMe();
  const isGuardian = useClasses().data?.some(({ role }) => role === 'parent');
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
            changesFor={(on) => ({ pushes: { [toggle]: on } })}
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
      {me.followUpTexts && isGuardian && (
        <AccountSwitch
          label={t('settings.untilIRead')}
          hint={t('settings.untilIReadHint')}
          saved={me.textUntilIRead}
          changesFor={(textUntilIRead) => ({ textUntilIRead })}
        />
      )}
    </Card>
  );
}
