import { foldName } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Field, Text } from '@/components';
import { catalogues } from '@/i18n/catalogues';
import { useIsDownloading } from './download';

/** Any language's word will do, since a keyboard may have only one of them. */
export function isConfirmation(typed: string): boolean {
  return Object.values(catalogues).some(
    ({ strings }) => foldName(strings.deletion.confirm.word) === foldName(typed),
  );
}

export function TypedConfirmation({
  busy,
  onConfirm,
}: {
  busy: boolean;
  onConfirm: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // Deleting would cut the download off, and with it the last chance of a copy.
  const isDownloading = useIsDownloading();
  return (
    <Card tone="danger">
      <Text variant="card" tone="danger">
        {t('deletion.noUndo.title')}
      </Text>
      <Text tone="danger">{t('deletion.noUndo.message')}</Text>
      <Field
        label={t('deletion.confirm.label', { word: t('deletion.confirm.word') })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {isDownloading && <Text tone="danger">{t('deletion.download.wait')}</Text>}
      <Button
        variant="danger"
        icon="trash-2"
        accessibilityLabel={t('deletion.confirm.action')}
        busy={busy}
        disabled={isDownloading || !isConfirmation(typed)}
        onPress={onConfirm}
      />
    </Card>
  );
}
