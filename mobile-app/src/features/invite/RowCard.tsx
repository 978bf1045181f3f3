import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Divider, Grow, IconButton, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { space, tones } from '@/theme';
import { changeRow, closeRow, mergeRows, removeRows, type ChangeRow } from './draft/draft';
import { needsMending, type ReviewedRow } from './draft/review';
import type { EditDraft } from './draft/useDraft';
import { kindTones } from './ListSummary';
import { NumberBadges } from './NumberBadges';
import { RowChanges } from './RowChanges';
import { RowFields } from './RowFields';

interface RowCardProps {
  row: ReviewedRow;
  edit: EditDraft;
}

function Source({ row: { source } }: Pick<RowCardProps, 'row'>): ReactElement | null {
  if (!source?.text && !source?.line) return null;
  return (
    <Text variant="hint" color="muted" numberOfLines={3}>
      {source.line ? t('invite.row.line', source) : source.text}
    </Text>
  );
}

function Namesake({ row, edit }: RowCardProps): ReactElement | null {
  const { namesake } = row;
  if (!namesake) return null;
  return (
    <>
      <Divider />
      <Text variant="hint" tone="warning">
        {t('invite.row.namesake', { number: namesake.number || t('invite.row.noNumber') })}
      </Text>
      <Button
        compact
        variant="secondary"
        icon="git-merge"
        accessibilityLabel={t('invite.row.merge')}
        onPress={() => edit((draft) => mergeRows(draft, namesake.key, row.key))}
      />
    </>
  );
}

/** One child of the list: a summary, or the fields to mend it in place. */
export function RowCard({ row, edit }: RowCardProps): ReactElement {
  const change: ChangeRow = (update) => edit((draft) => changeRow(draft, row.key, update));
  const name = row.childName.trim();
  const label = name || row.numbers[0]?.text || t('invite.row.noName');
  const broken = needsMending(row);
  const unsure = row.unsure && row.kind !== 'unchanged';

  if (row.open || broken) {
    const done = (): void => void (broken || change(closeRow));
    return (
      <Card role="group" aria-label={label} style={broken && styles.broken}>
        <Row style={styles.top}>
          <Grow>
            <Source row={row} />
          </Grow>
          <IconButton
            icon="trash-2"
            color="destructive"
            accessibilityLabel={t('invite.row.remove', { name: label })}
            onPress={() => edit((draft) => removeRows(draft, [row.key]))}
          />
        </Row>
        <RowFields
          strict
          row={row}
          onChange={(update) => change((before) => ({ ...update(before), open: true }))}
          submitLabel={t('common.done')}
          canSubmit={!broken}
          onSubmit={done}
        />
        <Namesake row={row} edit={edit} />
      </Card>
    );
  }

  return (
    <Card role="group" aria-label={label}>
      <Row>
        <Grow>
          <Stack gap="xxs">
            <Row wrap>
              <Text variant="card" color={name ? 'text' : 'muted'} style={styles.name}>
                {name || t('invite.row.noName')}
              </Text>
              {row.kind && <Badge tone={kindTones[row.kind]} label={t(`invite.changes.${row.kind}`)} />}
              {unsure && <Badge tone="warning" label={t('invite.row.checkName')} />}
            </Row>
            {row.numbers.map((number) => (
              <Row key={number.key} wrap gap="xs">
                <Text color="secondary">{number.text}</Text>
                <NumberBadges number={number} />
              </Row>
            ))}
            {(unsure || !name) && <Source row={row} />}
          </Stack>
        </Grow>
        <Stack style={styles.edge}>
          <IconButton
            icon="edit-2"
            color="muted"
            accessibilityLabel={t('invite.row.edit', { name: label })}
            onPress={() => change((before) => ({ ...before, open: true }))}
          />
        </Stack>
      </Row>
      <RowChanges row={row} onChange={change} />
      <Namesake row={row} edit={edit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  broken: { borderColor: tones.danger.text },
  top: { marginTop: -space.sm, marginBottom: -space.xs, marginRight: -space.sm },
  edge: { marginRight: -space.sm },
  name: { flexShrink: 1 },
});
