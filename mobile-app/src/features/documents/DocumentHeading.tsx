import type { PostDocument } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Grow, Row, Text } from '@/components';
import { FileTypeTile } from '@/features/media/FileTypeTile';
import { fileSize } from '@/features/media/labels';
import { t } from '@/i18n';

export function DocumentHeading({
  document,
  lines,
}: {
  document: PostDocument;
  lines?: number;
}): ReactElement {
  const { name, pageCount, sizeBytes } = document;
  const pages = pageCount > 0 ? t('documents.pages', { count: pageCount }) : t('documents.downloadOnly');
  return (
    <Row gap="md">
      <FileTypeTile name={name} />
      <Grow>
        <Text variant="bodyStrong" numberOfLines={lines}>
          {name}
        </Text>
        <Text variant="hint" color="muted">{`${pages} · ${fileSize(sizeBytes)}`}</Text>
      </Grow>
    </Row>
  );
}
