import { foldName } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { Button, Card, Field, Text } from '@/components';
import { t } from '@/i18n';
import { catalogues } from '@/i18n/catalogues';
import { useDownload } from './download';

/** Any language's word will do, since a keyboard may have only one of them. */
export function isConfirmation(typed: string): boolean {
  return Object.values(catalogues).some(
    ({ strings }) => foldName(strings.deletion.confirm.word) === foldName(typed),
  );
}

interface TypedConfirmationProps {
  busy: boolean;
  onType?: () => void;
  onConfirm: () => void;
}

/** Give it the preview's fingerprint as its key, so that a word typed for one preview does not confirm another. */
export function TypedConfirmation({ busy, onType, onConfirm }: TypedConfirmationProps): ReactElement {
  const [typed, setTyped] = useState('');
  // Deleting would cut the download off, and with it the last chance of a copy.
  const downloadState = useDownload()?.state ?? 'saved';
  return (
    <Card tone="danger">
      <Text variant="card" tone="danger">
        {t('deletion.noUndo.title')}
      </Text>
      <Text tone="danger">{t('deletion.noUndo.message')}</Text>
      <Field
        label={t('deletion.confirm.label', { word: t('deletion.confirm.word') })}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          onType?.();
        }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {downloadState !== 'saved' && (
        <Text variant="bodyStrong" tone="danger">
          {t(downloadState === 'running' ? 'deletion.download.wait' : 'deletion.download.checkFirst')}
        </Text>
      )}
      <Button
        variant="danger"
        icon="trash-2"
        accessibilityLabel={t('deletion.confirm.action')}
        busy={busy}
        disabled={downloadState === 'running' || !isConfirmation(typed)}
        onPress={onConfirm}
      />
    </Card>
  );
}
