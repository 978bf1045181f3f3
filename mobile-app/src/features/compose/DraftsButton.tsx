import { useState, type ReactElement } from 'react';
import { Button, confirm, Grow, IconButton, ListRow, Row, Sheet } from '@/components';
import { kindLooks } from '@/features/posts/kinds';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { removeDraft, type Draft } from './drafts';

const NAME_LENGTH = 40;

interface DraftsButtonProps {
  /** The class's drafts, apart from the one that is open. */
  others: Draft[];
  disabled: boolean;
  onOpen: (draft: Draft) => unknown;
}

export function DraftsButton({ others, disabled, onOpen }: DraftsButtonProps): ReactElement | null {
  const [drafts, setDrafts] = useState(others);
  const [isListing, setListing] = useState(false);

  function row(draft: Draft): ReactElement {
    const { kind, title, body } = draft.values;
    const start = Array.from(body.trim().replace(/\s+/g, ' ')).slice(0, NAME_LENGTH).join('');
    const name = title.trim() || start || t('posts.drafts.untitled');
    async function askToRemove(): Promise<void> {
      const question = {
        title: t('posts.drafts.removeTitle'),
        message: name,
        confirmLabel: t('common.delete'),
      };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await removeDraft(draft);
      setDrafts((all) => all.filter((other) => other !== draft));
    }
    return (
      <Row key={draft.idempotencyKey} gap="xxs">
        <Grow>
          <ListRow
            {...kindLooks[kind]}
            title={name}
            subtitle={draft.changedAt ? formatDateTime(draft.changedAt) : null}
            onPress={() => onOpen(draft)}
          />
        </Grow>
        <IconButton
          icon="trash-2"
          color="muted"
          accessibilityLabel={t('posts.drafts.remove', { name })}
          onPress={askToRemove}
        />
      </Row>
    );
  }

  if (drafts.length === 0) return null;
  return (
    <>
      <Button
        compact
        variant="quiet"
        accessibilityLabel={t('posts.drafts.open', { number: drafts.length })}
        disabled={disabled}
        onPress={() => setListing(true)}
      />
      <Sheet visible={isListing} title={t('posts.drafts.title')} onClose={() => setListing(false)}>
        {drafts.map(row)}
      </Sheet>
    </>
  );
}
