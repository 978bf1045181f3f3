import { api, type ListPreview } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ErrorCard, Field, Sheet } from '@/components';
import { call } from '@/lib/api';
import { size } from '@/theme';
import { holdsNothing } from './draft/draft';

interface PasteSheetProps {
  classId: string;
  text: string;
  onChangeText: (text: string) => void;
  onRead: (list: ListPreview) => void;
  onClose: () => void;
}

export function PasteSheet({ classId, text, onChangeText, onRead, onClose }: PasteSheetProps): ReactElement {
  const { t } = useTranslation();
  const [fruitless, setFruitless] = useState<string>();
  const reading = useMutation({
    mutationFn: (pasted: string) =>
      call(api.previewInvitations, { params: { id: classId }, body: { text: pasted } }),
    onSuccess: (list, pasted) => (holdsNothing(list) ? setFruitless(pasted) : onRead(list)),
  });
  const read = (): void => reading.mutate(text);
  return (
    <Sheet
      visible
      title={t('invite.paste.title')}
      onClose={onClose}
      footer={
        <Button
          accessibilityLabel={t('invite.paste.read')}
          disabled={text.trim() === ''}
          busy={reading.isPending}
          onPress={read}
        />
      }
    >
      <ErrorCard error={reading.error} onRetry={read} />
      <Field
        multiline
        autoFocus
        autoCorrect={false}
        editable={!reading.isPending}
        label={t('invite.paste.label')}
        placeholder={t('invite.paste.example')}
        hint={t('invite.paste.hint')}
        error={fruitless === text ? t('invite.nothingFound') : undefined}
        value={text}
        onChangeText={onChangeText}
        style={styles.text}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { height: size.textArea + size.control } });
