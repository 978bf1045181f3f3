import type { ReactElement } from 'react';
import { Badge, Button, Chip, confirm, Grow, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import type { Tally } from './draft/review';
import type { EditDraft } from './draft/useDraft';

export const kindTones = {
  new: 'info',
  changed: 'warning',
  missing: 'danger',
  unchanged: 'neutral',
} as const;

interface ListSummaryProps {
  tally: Tally;
  missing: number;
  edit: EditDraft;
  /** Missing where a filter would hide nothing or everything. */
  filter?: { on: boolean; toggle: () => void };
}

export function ListSummary({ tally, missing, edit, filter }: ListSummaryProps): ReactElement {
  const clear = async (): Promise<void> => {
    const sure = await confirm({
      title: t('invite.list.clearTitle'),
      message: t('invite.list.clearMessage'),
      confirmLabel: t('invite.list.clear'),
      destructive: true,
    });
    if (sure) edit((draft) => ({ ...draft, rows: [], setAside: [], remove: [] }));
  };
  const counts = { ...tally.kinds, missing };
  const kinds = (['new', 'changed', 'missing', 'unchanged'] as const).filter((kind) => counts[kind] > 0);
  return (
    <Stack gap="xs">
      <Row>
        <Grow>
          <Text variant="section">{t('invite.list.title')}</Text>
          <Text color="secondary" aria-live="polite">
            {t('invite.list.children', { count: tally.children })} ·{' '}
            {t('invite.list.numbers', { count: tally.numbers })}
          </Text>
        </Grow>
        <Button compact variant="quiet" accessibilityLabel={t('invite.list.clear')} onPress={clear} />
      </Row>
      <Row wrap gap="xs">
        {kinds.map((kind) => (
          <Badge key={kind} tone={kindTones[kind]} label={`${t(`invite.changes.${kind}`)} ${counts[kind]}`} />
        ))}
        {tally.toMend > 0 && <Badge tone="danger" label={t('invite.list.toMend', { count: tally.toMend })} />}
        {tally.toCheck > 0 && (
          <Badge tone="warning" label={t('invite.list.toCheck', { count: tally.toCheck })} />
        )}
        {tally.unnamed > 0 && (
          <Badge tone="neutral" label={t('invite.list.unnamed', { count: tally.unnamed })} />
        )}
        {filter && (
          <Chip
            icon="filter"
            label={t('invite.list.onlyMarked')}
            selected={filter.on}
            onPress={filter.toggle}
          />
        )}
      </Row>
      {tally.unnamed > 0 && (
        <Text variant="hint" color="muted">
          {t('invite.row.whyName')}
        </Text>
      )}
    </Stack>
  );
}
