import type { CommentReport } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  confirm,
  Empty,
  ListRow,
  OfflineBanner,
  QueryState,
  Row,
  Screen,
  Text,
} from '@/components';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { useCloseReport, useReports } from './queries';

function ReportCard({ classId, report }: { classId: string; report: CommentReport }): ReactElement {
  const closing = useCloseReport(classId, report.id);

  async function askToDelete(): Promise<void> {
    const title = t('posts.comments.deleteTitle');
    if (await confirm({ title, confirmLabel: t('common.delete'), destructive: true })) closing.mutate(true);
  }

  const look = { compact: true, grow: true, disabled: closing.isPending };
  return (
    <Card>
      <Row wrap between>
        <Badge tone="danger" icon="flag" label={t(`moderation.reasons.${report.reason}`)} />
        <Text variant="hint" color="muted">
          {formatDateTime(report.createdAt)}
        </Text>
      </Row>
      {!!report.note && <Text>{report.note}</Text>}
      <Card tone="neutral">
        <ListRow
          title={report.authorName}
          subtitle={t('moderation.reports.seePost')}
          onPress={() => router.navigate(`/posts/${report.postId}`)}
        />
        <Text variant="post">{report.body}</Text>
      </Card>
      <Row>
        <Button
          {...look}
          variant="secondary"
          accessibilityLabel={t('moderation.reports.keep')}
          onPress={() => closing.mutate(false)}
        />
        <Button
          {...look}
          variant="danger"
          accessibilityLabel={t('moderation.reports.delete')}
          onPress={askToDelete}
        />
      </Row>
    </Card>
  );
}

export function ReportsScreen({ classId }: { classId: string }): ReactElement {
  return (
    <Screen title={t('moderation.reports.title')}>
      <OfflineBanner />
      <QueryState query={useReports(classId)}>
        {(reports) =>
          reports.length === 0 ? (
            <Empty icon="check" title={t('moderation.reports.empty')} />
          ) : (
            reports.map((report) => <ReportCard key={report.id} classId={classId} report={report} />)
          )
        }
      </QueryState>
    </Screen>
  );
}
