import { api, type OwnChild } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { Avatar, Badge, Button, Card, Divider, Grow, ListRow, Row, Sheet, Stack, Text } from '@/components';
import { DeleteChildAction } from '@/features/deletion/DeleteChildAction';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { OneFieldForm } from './OneFieldForm';

function ChildRow({ child }: { child: OwnChild }): ReactElement {
  const [isRenaming, setRenaming] = useState(false);
  const renameLabel = t('roster.children.renameFor', { name: child.name });
  return (
    <Stack gap="sm">
      <Divider />
      <ListRow leading={<Avatar name={child.name} />} title={child.name} />
      <Row wrap>
        <Button
          compact
          variant="secondary"
          icon="edit-2"
          label={t('roster.children.rename')}
          accessibilityLabel={renameLabel}
          onPress={() => setRenaming(true)}
        />
        <DeleteChildAction child={child} />
      </Row>
      <Sheet visible={isRenaming} title={renameLabel} onClose={() => setRenaming(false)}>
        <OneFieldForm
          kind="name"
          hint={t('roster.children.renameHint')}
          initial={child.name}
          submitLabel={t('common.save')}
          onDone={() => setRenaming(false)}
          actionFor={(name) => ({
            send: () => call(api.renameChild, { params: { id: child.id }, body: { name } }),
            done: t('common.saved'),
          })}
        />
      </Sheet>
    </Stack>
  );
}

interface ClassChildrenProps {
  title: string;
  place: Pick<OwnChild, 'classId' | 'className' | 'archived'>;
  /** The user's children, in any class. */
  own: OwnChild[];
}

/** The user's children in one class. */
export function ClassChildren({ title, place, own }: ClassChildrenProps): ReactElement {
  const [isAdding, setAdding] = useState(false);
  const { classId, className, archived } = place;
  const addLabel = t('roster.children.addSiblingTo', { className });
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Grow>
          <Text variant="card">{title}</Text>
        </Grow>
        {archived && <Badge tone="neutral" label={t('roster.children.archived')} />}
      </Row>
      {own
        .filter((child) => child.classId === classId)
        .map((child) => (
          <ChildRow key={child.id} child={child} />
        ))}
      {!archived && (
        <>
          <Divider />
          <Button
            compact
            variant="quiet"
            icon="plus"
            label={t('roster.family.addSibling')}
            accessibilityLabel={addLabel}
            onPress={() => setAdding(true)}
          />
        </>
      )}
      <Sheet visible={isAdding} title={addLabel} onClose={() => setAdding(false)}>
        <OneFieldForm
          kind="name"
          hint={t('roster.children.siblingHint')}
          submitLabel={t('common.add')}
          onDone={() => setAdding(false)}
          actionFor={(name) => ({
            send: (idempotencyKey) =>
              call(api.addSibling, { params: { id: classId }, body: { name }, idempotencyKey }),
            done: t('roster.children.added'),
          })}
        />
      </Sheet>
    </Card>
  );
}
