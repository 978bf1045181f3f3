import { api, type Family } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, ErrorCard, Row, Text } from '@/components';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { space } from '@/theme';
import type { Panel } from './panels/panel';
import { useAction } from './useAction';

interface NamesakeNoteProps {
  family: Family;
  open: (panel: Panel) => void;
}

/** Asks whether an entry is a child who is already listed or, for a true namesake, offers a better name. */
export function NamesakeNote({ family, open }: NamesakeNoteProps): ReactElement | null {
  const { run, retry, busy, error } = useAction();
  const { id: familyId, classId: id, maybeSameAs, listedName } = family;
  if (!maybeSameAs) {
    return listedName === null ? null : (
      <Button
        compact
        variant="quiet"
        icon="edit-2"
        accessibilityLabel={t('roster.namesake.choose')}
        onPress={() => open({ view: 'renameChild', familyId })}
      />
    );
  }

  const merge = (): Promise<void> =>
    run({
      question: {
        title: t('roster.family.mergeTitle', { name: maybeSameAs.name, duplicate: family.name }),
        message: t('roster.namesake.mergeMessage'),
        confirmLabel: t('roster.family.mergeConfirm'),
        destructive: true,
      },
      send: () =>
        call(api.mergeChildren, { params: { id, childId: maybeSameAs.id }, body: { duplicateId: familyId } }),
      done: t('roster.family.merged'),
    });
  const keepApart = (): Promise<void> =>
    run({
      send: () => call(api.keepChildApart, { params: { id, childId: familyId } }),
      done: t('common.saved'),
    });
  const look = { compact: true, grow: true, variant: 'secondary', disabled: busy } as const;
  return (
    <Card tone="warning" style={styles.question}>
      <Text variant="bodyStrong" tone="warning">
        {t('roster.namesake.question', { name: maybeSameAs.name })}
      </Text>
      <ErrorCard error={error} onRetry={retry} />
      <Row>
        <Button {...look} accessibilityLabel={t('roster.namesake.same')} onPress={merge} />
        <Button {...look} accessibilityLabel={t('roster.namesake.another')} onPress={keepApart} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ question: { marginVertical: space.xs } });
