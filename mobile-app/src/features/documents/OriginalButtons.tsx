import type { PostDocument } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Row } from '@/components';
import { reportFailedSave, SaveFileButton } from '@/features/media/SaveFileButton';
import { t } from '@/i18n';
import { canShareFiles, shareFile } from '@/lib/files/saveFile';

/** Saves or shares the file that the teacher sent, under its own name. */
export function OriginalButtons({
  document,
  grow,
}: {
  document: PostDocument;
  grow?: boolean;
}): ReactElement {
  const share = useMutation({ mutationFn: () => shareFile(document), onError: reportFailedSave });
  return (
    <Row>
      <SaveFileButton compact grow={grow} file={document} label={t('documents.save')} />
      {canShareFiles && (
        <Button
          compact
          grow={grow}
          variant="secondary"
          icon="share"
          accessibilityLabel={t('documents.share')}
          busy={share.isPending}
          onPress={share.mutate}
        />
      )}
    </Row>
  );
}
