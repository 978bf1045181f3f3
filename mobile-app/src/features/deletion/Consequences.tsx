import {
  lostKinds,
  type ChildConsequences,
  type DeletionPreview,
  type LostKind,
} from '@school-family/contract';
import type { ReactElement } from 'react';
import { Card, ListRow, Text } from '@/components';
import { t } from '@/i18n';
import { Counts } from './Counts';
import { countsText } from './countsText';
import { MedicationWarning } from './MedicationWarning';
import { WhatFamiliesLose } from './WhatFamiliesLose';

function ChildRow({ child }: { child: ChildConsequences }): ReactElement {
  const { className, stays } = child;
  const along = countsText(child);
  const erased = t(along ? 'deletion.goes.childWith' : 'deletion.goes.child', { className, along });
  return (
    <ListRow
      icon="smile"
      tone={stays ? 'success' : 'danger'}
      title={child.name}
      subtitle={stays ? t('deletion.stays.child', { className }) : erased}
    />
  );
}

const ALWAYS_COUNTED: LostKind[] = ['children', 'posts', 'photos', 'comments'];

function WhatGoes({ preview }: { preview: DeletionPreview }): ReactElement {
  const children = preview.children.filter(({ stays }) => !stays);
  const counts = { ...preview, children: children.length };
  const counted = lostKinds.filter((kind) => counts[kind] > 0 || ALWAYS_COUNTED.includes(kind));
  const siblingPosts = children.reduce((rest, { posts }) => rest - posts, preview.childPosts);
  return (
    <Card>
      <Text variant="section">{t('deletion.goes.title')}</Text>
      <Counts counts={counted.map((kind) => [t(`deletion.counts.${kind}`), counts[kind]])} />
      {children.map((child) => (
        <ChildRow key={child.id} child={child} />
      ))}
      {siblingPosts > 0 && (
        <ListRow
          icon="file-text"
          tone="danger"
          title={t('deletion.goes.siblingPosts', { count: siblingPosts })}
        />
      )}
      {preview.scheduledPosts > 0 && (
        <ListRow
          icon="clock"
          tone="danger"
          title={t('deletion.goes.scheduled', { count: preview.scheduledPosts })}
        />
      )}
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
  return (
    <Card>
      <Text variant="section">{t('deletion.stays.title')}</Text>
      {preview.classes.map(({ id, name, outcome, families }) => {
        if (outcome === 'erased' || families > 0) return null;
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
      {preview.children.some(({ stays, pendingInvitations }) => !stays && pendingInvitations > 0) && (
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

export function Consequences({ preview }: { preview: DeletionPreview }): ReactElement {
  return (
    <>
      <MedicationWarning whose="own" count={preview.openMedicationRequests} />
      <MedicationWarning whose="unattended" count={preview.unattendedMedicationRequests} />
      <WhatFamiliesLose classes={preview.classes} />
      <WhatGoes preview={preview} />
      <WhatStays preview={preview} />
    </>
  );
}
