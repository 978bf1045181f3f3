import type { ListPreview } from '@school-family/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { memo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  Banner,
  Card,
  ErrorCard,
  IconDisc,
  Row,
  Sheet,
  Stack,
  Text,
  toast,
  type IconName,
} from '@/components';
import { t } from '@/i18n';
import { ensurePermission } from '@/lib/permissions';
import { colors, size, space } from '@/theme';
import { ContactsSheet } from './ContactsSheet';
import { hasContacts } from './device/contacts';
import { addList, addRows, type Draft } from './draft/draft';
import type { EditDraft } from './draft/useDraft';
import { PasteSheet } from './PasteSheet';
import { useListReader } from './useListReader';
import { WhichPart } from './WhichPart';

interface TileProps {
  icon: IconName;
  label: string;
  busy?: boolean;
  onPress: () => unknown;
}

function Tile({ icon, label, busy, onPress }: TileProps): ReactElement {
  return (
    <Card accessibilityLabel={label} aria-busy={busy} onPress={() => busy || onPress()} style={styles.tile}>
      {busy ? (
        <ActivityIndicator color={colors.action} style={styles.busy} />
      ) : (
        <IconDisc icon={icon} tone="info" size={size.discSmall} />
      )}
      <Text variant="bodyStrong" center>
        {label}
      </Text>
    </Card>
  );
}

interface SourcesProps {
  classId: string;
  pasted: string;
  edit: EditDraft;
  onAdded: () => void;
}

/** The ways to bring in a list that the teacher already has. */
export const Sources = memo(function Sources({ classId, pasted, edit, onAdded }: SourcesProps): ReactElement {
  const [sheet, setSheet] = useState<'paste' | 'contacts'>();
  const close = (): void => setSheet(undefined);
  const add = (change: (draft: Draft) => Draft): void => {
    edit(change);
    close();
    onAdded();
  };
  const file = useListReader(classId, (list) => add((draft) => addList(draft, list)));
  const pickFile = async (): Promise<void> => {
    // Any type: Android calls a CSV or vCard by many names, and the server says what to do with an .hwp.
    const result = await getDocumentAsync({ base64: false }).catch((error: unknown) => toast.error(error));
    const picked = result?.assets?.[0];
    if (picked) file.read(picked);
  };
  const addPasted = (list: ListPreview): void => add((draft) => ({ ...addList(draft, list), pasted: '' }));
  const openContacts = async (): Promise<void> => {
    if (await ensurePermission('contacts')) setSheet('contacts');
  };

  return (
    <Stack gap="sm">
      <Row>
        <Tile icon="file-text" label={t('invite.sources.file')} busy={file.reading} onPress={pickFile} />
        <Tile icon="clipboard" label={t('invite.sources.paste')} onPress={() => setSheet('paste')} />
        {hasContacts && <Tile icon="users" label={t('invite.sources.contacts')} onPress={openContacts} />}
      </Row>
      <Text variant="hint" color="muted">
        {t('invite.sources.hint')}
      </Text>
      <ErrorCard error={file.error} onRetry={file.retry} />
      {file.foundNothing && <Banner tone="warning" icon="alert-circle" message={t('invite.nothingFound')} />}

      {sheet === 'paste' && (
        <PasteSheet
          classId={classId}
          text={pasted}
          onChangeText={(text) => edit((draft) => ({ ...draft, pasted: text }))}
          onRead={addPasted}
          onClose={close}
        />
      )}
      {sheet === 'contacts' && (
        <ContactsSheet onPick={(rows) => add((draft) => addRows(draft, rows))} onClose={close} />
      )}
      <Sheet visible={!!file.question} title={t('invite.sources.which')} onClose={file.reset}>
        <WhichPart reader={file} />
      </Sheet>
    </Stack>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  busy: { height: size.discSmall },
});
