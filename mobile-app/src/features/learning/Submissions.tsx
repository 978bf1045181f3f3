import type { Role } from '@school-family/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryState, Stack, Text } from '@/components';
import { AudioPlayer } from '@/features/media/AudioPlayer';
import { formatWhen } from '@/i18n/dates';
import { useSubmissions } from './queries';

export function Submissions({ postId, role }: { postId: string; role: Role }): ReactElement {
  const { t } = useTranslation();
  const query = useSubmissions(postId);
  return (
    <Stack gap="sm">
      <Text variant="section">{t('learning.submissions.title')}</Text>
      <QueryState query={query}>
        {(submissions) =>
          submissions.length === 0 ? (
            <Text color="secondary">{t(`learning.submissions.${role}Empty`)}</Text>
          ) : (
            submissions.map(({ id, media, durationSec, childName, parentName, createdAt }) => (
              <Card key={id}>
                <AudioPlayer url={media.url} durationSec={durationSec} label={childName} />
                <Text variant="hint" color="muted">
                  {`${parentName} · ${formatWhen(createdAt)}`}
                </Text>
              </Card>
            ))
          )
        }
      </QueryState>
    </Stack>
  );
}
