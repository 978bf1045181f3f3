import type { Role, Submission } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Card, confirm, Grow, IconButton, QueryState, Row, Stack, Text, toast } from '@/components';
import { AudioPlayer } from '@/features/media/AudioPlayer';
import { SaveButton } from '@/features/media/SaveButton';
import { t } from '@/i18n';
import { useMe } from '@/lib/session';
import { useFormatWhen } from '@/lib/useFormatWhen';
import { deleteSubmission, useSubmissions } from './queries';

function SubmissionCard({ submission }: { submission: Submission }): ReactElement {
  const formatWhen = useFormatWhen();
  const { media, durationSec, childName, parentId, parentName, createdAt } = submission;
  const isMine = useMe().id === parentId;

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: t('learning.submissions.deleteTitle', { name: childName }),
      message: t('learning.submissions.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed)
      await deleteSubmission(submission).then(
        () => toast.success(t('learning.submissions.deleted')),
        toast.error,
      );
  }

  return (
    <Card>
      <AudioPlayer url={media.url} durationSec={durationSec} label={childName} />
      <Row gap="xxs">
        <Grow>
          <Text variant="hint" color="muted">
            {`${parentName} · ${formatWhen(createdAt)}`}
          </Text>
        </Grow>
        <SaveButton item={media} name={childName} variant="quiet" />
        {isMine && (
          <IconButton
            icon="trash-2"
            color="secondary"
            accessibilityLabel={t('learning.submissions.delete', { name: childName })}
            onPress={askToDelete}
          />
        )}
      </Row>
    </Card>
  );
}

export function Submissions({ postId, role }: { postId: string; role: Role }): ReactElement {
  const query = useSubmissions(postId);
  return (
    <Stack gap="sm">
      <Text variant="section">{t('learning.submissions.title')}</Text>
      <QueryState query={query}>
        {(submissions) =>
          submissions.length === 0 ? (
            <Text color="secondary">{t(`learning.submissions.${role}Empty`)}</Text>
          ) : (
            submissions.map((submission) => <SubmissionCard key={submission.id} submission={submission} />)
          )
        }
      </QueryState>
    </Stack>
  );
}
