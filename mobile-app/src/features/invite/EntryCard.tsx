import { memo, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Card, Text } from '@/components';
import { t } from '@/i18n';
import { addEntry, changeRow, isBlank, type ChangeRow } from './draft/draft';
import { needsMending, type ReviewedRow } from './draft/review';
import type { EditDraft } from './draft/useDraft';
import { RowFields } from './RowFields';

export const EntryCard = memo(function EntryCard({
  row,
  edit,
}: {
  row: ReviewedRow;
  edit: EditDraft;
}): ReactElement {
  const name = useRef<TextInput>(null);
  const [refusedKey, setRefusedKey] = useState<string>();
  const change: ChangeRow = (update) => edit((draft) => changeRow(draft, row.key, update));
  const add = (): void => {
    if (needsMending(row)) return setRefusedKey(row.key);
    if (!isBlank(row)) edit(addEntry);
    name.current?.focus();
  };
  return (
    <Card role="group" aria-label={t('invite.entry.title')}>
      <Text variant="card">{t('invite.entry.title')}</Text>
      <RowFields
        row={row}
        onChange={change}
        strict={refusedKey === row.key}
        nameHint={t('invite.row.whyName')}
        nameRef={name}
        submitLabel={t('invite.entry.add')}
        canSubmit={!isBlank(row)}
        onSubmit={add}
      />
    </Card>
  );
});
