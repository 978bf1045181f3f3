import { api, type ClassConsequences } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner, Button, Card, confirm, Divider, ErrorCard, Stack, Text } from '@/components';
import { currentLanguage, t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { call } from '@/lib/api';
import { countsText } from './countsText';
import { refreshDeletionPreview } from './queries';

function NoticeOffer({ id, name, notice }: ClassConsequences): ReactElement {
  const sending = useMutation({
    mutationFn: () => call(api.sendDownloadNotice, { params: { id }, body: { language: currentLanguage() } }),
    onSuccess: refreshDeletionPreview,
  });
  if (notice)
    return (
      <Banner
        tone="success"
        icon="check"
        title={t('deletion.notice.sent', { ...notice, date: formatDate(notice.createdAt) })}
        message={t('deletion.notice.sentHint')}
      />
    );
  const question = {
    icon: 'send',
    title: t('deletion.notice.title', { className: name }),
    message: t('deletion.notice.message'),
    confirmLabel: t('common.send'),
  } as const;
  return (
    <>
      <ErrorCard error={sending.error} onRetry={sending.mutate} />
      <Button
        compact
        variant="secondary"
        icon="send"
        accessibilityLabel={t('deletion.notice.action')}
        busy={sending.isPending}
        onPress={async () => (await confirm(question)) && sending.mutate()}
      />
    </>
  );
}

export function WhatFamiliesLose({ classes }: { classes: ClassConsequences[] }): ReactElement | null {
  const affected = classes.filter(({ families }) => families > 0);
  if (affected.length === 0) return null;
  return (
    <Card>
      <Text variant="section">{t('deletion.families.title')}</Text>
      {affected.map((schoolClass) => {
        const { id, name, families, postsLeft, outcome, canNotify } = schoolClass;
        return (
          <Stack key={id} gap="sm" role="group" aria-label={name}>
            <Divider />
            <Text variant="card">{name}</Text>
            <Stack gap="xxs">
              <Text>{t('deletion.families.lose', { count: families })}</Text>
              <Text variant="bodyStrong" tone="danger">
                {countsText(schoolClass)}
              </Text>
            </Stack>
            <Text color="secondary">
              {postsLeft > 0
                ? t('deletion.families.left', { count: postsLeft })
                : t('deletion.families.noneLeft')}{' '}
              {outcome === 'archived' && t('deletion.stays.archivedClass')}
            </Text>
            {canNotify && <NoticeOffer {...schoolClass} />}
          </Stack>
        );
      })}
    </Card>
  );
}
