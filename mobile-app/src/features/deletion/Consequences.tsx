import type { ChildConsequences, DeletionPreview } from '@school-family/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Row, Text } from '@/components';
import { Counts } from './Counts';
import { DeleteChildAction } from './DeleteChildAction';
import { MedicationWarning } from './MedicationWarning';

function ChildRow({ child }: { child: ChildConsequences }): ReactElement {
  const { t } = useTranslation();
  const { className, posts: count } = child;
  const erased =
    count > 0
      ? t('deletion.goes.childWithPosts', { className, count })
      : t('deletion.goes.child', { className });
  return (
    <>
      <ListRow
        icon="smile"
        tone={child.stays ? 'success' : 'danger'}
        title={child.name}
        subtitle={child.stays ? t('deletion.stays.child', { className }) : erased}
      />
      {/* A child who has left is listed nowhere else. */}
      {child.hasLeftClass && !child.stays && (
        <Row>
          <DeleteChildAction child={child} />
        </Row>
      )}
    </>
  );
}

function WhatGoes({ preview }: { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation();
  const children = preview.children.filter(({ stays }) => !stays);
  const counted = (['posts', 'photos', 'comments', 'children', 'clips', 'requests', 'recordings'] as const)
    .map((kind) => ({ kind, number: kind === 'children' ? children.length : preview[kind] }))
    .filter(({ kind, number }) => number > 0 || !['clips', 'requests', 'recordings'].includes(kind));
  return (
    <Card>
      <Text variant="section">{t('deletion.goes.title')}</Text>
      <Counts counts={counted.map(({ kind, number }) => [t(`deletion.counts.${kind}`), number])} />
      {children.map((child) => (
        <ChildRow key={child.id} child={child} />
      ))}
      {preview.classes
        .filter(({ outcome }) => outcome === 'erased')
        .map(({ id, name }) => (
          <ListRow key={id} icon="users" tone="danger" title={name} subtitle={t('deletion.goes.class')} />
        ))}
      <Text color="secondary">
        {t('deletion.goes.always')} {preview.posts > 0 && t('deletion.goes.underPosts')}
      </Text>
    </Card>
  );
}

function WhatStays({ preview }: { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="section">{t('deletion.stays.title')}</Text>
      {preview.classes.map(({ id, name, outcome }) => {
        if (outcome === 'erased') return null;
        return outcome === 'archived' ? (
          <ListRow
            key={id}
            icon="archive"
            tone="warning"
            title={name}
            subtitle={t('deletion.stays.archivedClass')}
          />
        ) : (
          <ListRow key={id} icon="users" tone="success" title={name} subtitle={t('deletion.stays.class')} />
        );
      })}
      {preview.children.map((child) => child.stays && <ChildRow key={child.id} child={child} />)}
      {preview.recordingsKept > 0 && (
        <ListRow
          icon="mic"
          tone="success"
          title={t('deletion.stays.recordings', { count: preview.recordingsKept })}
          subtitle={t('deletion.stays.recordingsWhy')}
        />
      )}
      {preview.children.some(({ stays }) => !stays) && (
        <ListRow
          icon="mail"
          title={t('deletion.stays.invitation')}
          subtitle={t('deletion.stays.invitationWhy')}
        />
      )}
      <ListRow
        icon="file-text"
        title={t('deletion.stays.receipt')}
        subtitle={t('deletion.stays.receiptWhy')}
      />
      <ListRow
        icon="hard-drive"
        title={t('deletion.stays.copies')}
        subtitle={t('deletion.stays.copiesWhy')}
      />
    </Card>
  );
}

export const Consequences = memo(function Consequences({
  preview,
}: {
  preview: DeletionPreview;
}): ReactElement {
  return (
    <>
      <MedicationWarning whose="own" count={preview.openMedicationRequests} />
      <MedicationWarning whose="unattended" count={preview.unattendedMedicationRequests} />
      <WhatGoes preview={preview} />
      <WhatStays preview={preview} />
    </>
  );
});
