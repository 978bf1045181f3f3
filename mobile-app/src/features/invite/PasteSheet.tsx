import type { ListPreview } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ErrorCard, Field, Sheet } from '@/components';
import { t } from '@/i18n';
import { size } from '@/theme';
import { useListReader } from './useListReader';
import { WhichPart } from './WhichPart';

interface PasteSheetProps {
  classId: string;
  text: string;
  onChangeText: (text: string) => void;
  onRead: (list: ListPreview) => void;
  onClose: () => void;
}

export function PasteSheet({ classId, text, onChangeText, onRead, onClose }: PasteSheetProps): ReactElement {
  const reader = useListReader(classId, onRead);
  const read = (): void => reader.read(text);
  if (reader.question) {
    return (
      <Sheet visible title={t('invite.sources.which')} onClose={reader.reset}>
        <WhichPart reader={reader} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title={t('invite.paste.title')}
      onClose={onClose}
      footer={
        <Button
          accessibilityLabel={t('invite.paste.read')}
          disabled={text.trim() === ''}
          busy={reader.reading}
          onPress={read}
        />
      }
    >
      <ErrorCard error={reader.error} onRetry={read} />
      <Field
        multiline
        autoFocus
        autoCorrect={false}
        editable={!reader.reading}
        label={t('invite.paste.label')}
        placeholder={t('invite.paste.example')}
        hint={t('invite.paste.hint')}
        error={reader.foundNothing ? t('invite.nothingFound') : undefined}
        value={text}
        onChangeText={(typed) => {
          reader.reset();
          onChangeText(typed);
        }}
        style={styles.text}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { height: size.textArea + size.control } });
