import { postKind, type PostKind, type SchoolClass } from '@school-family/contract';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Checkbox,
  Choice,
  confirmDiscard,
  Empty,
  Grow,
  Row,
  Screen,
  Stack,
  Text,
} from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { canPostIn } from '@/features/classes/queries';
import type { DraftSlot } from '@/features/drafts/draftStore';
import { useAttachments } from '@/features/media/useAttachments';
import { kindLooks } from '@/features/posts/kinds';
import { newKey } from '@/lib/idempotency';
import { useOnline } from '@/lib/network';
import { AudienceFields } from './AudienceFields';
import { ContentFields } from './ContentFields';
import { postDraftSlot, type Draft } from './drafts';
import { blankValues, usePostForm } from './postForm';
import { SubmitBar } from './SubmitBar';
import { useSendDraft } from './useSendDraft';

interface ComposerProps {
  schoolClass: SchoolClass;
  slot: DraftSlot<Draft>;
  draft: Draft;
  /** Given for a draft that was left from before. */
  onStartOver?: () => unknown;
}

function Composer({ schoolClass, slot, draft, onStartOver }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const classId = schoolClass.id;
  const online = useOnline();
  const attachments = useAttachments(draft.media);
  const form = usePostForm(draft.values, attachments.count > 0);
  const kind = useController({ control: form.control, name: 'kind' }).field;
  const urgent = useController({ control: form.control, name: 'urgent' }).field;
  const sender = useSendDraft({ classId, slot, firstKey: draft.idempotencyKey, form, attachments });
  const { busy } = sender;

  const footer = sender.alreadySent ? (
    <Banner
      tone="warning"
      title={t('posts.compose.alreadySent')}
      message={t('posts.compose.alreadySentHint')}
      action={{ label: t('posts.compose.sendAsNew'), onPress: sender.sendAsNew }}
    />
  ) : (
    <SubmitBar
      label={t('common.send')}
      icon="send"
      form={form}
      attachments={attachments}
      error={sender.error}
      busy={busy}
      onSubmit={sender.send}
    />
  );

  return (
    <Screen title={t('posts.compose.title')} subtitle={schoolClass.name} footer={footer}>
      {!online && <Banner tone="warning" icon="wifi-off" message={t('posts.compose.offline')} />}
      {onStartOver && (
        <Row>
          <Grow>
            <Text color="secondary">{t('posts.compose.restored')}</Text>
          </Grow>
          <Button
            compact
            variant="quiet"
            accessibilityLabel={t('posts.compose.startOver')}
            disabled={busy}
            onPress={onStartOver}
          />
        </Row>
      )}
      <Stack gap="xs">
        <Choice
          hideLabel
          label={t('posts.compose.kind')}
          options={postKind.options.map((value) => ({
            value,
            label: t(`posts.kind.${value}`),
            icon: kindLooks[value].icon,
          }))}
          value={kind.value}
          onChange={(value) => {
            kind.onChange(value);
            // Each kind has its own rules.
            form.clearErrors();
          }}
          disabled={busy}
        />
        <Text variant="hint" color="muted">
          {t(`posts.compose.kindHint.${kind.value}`)}
        </Text>
      </Stack>
      <AudienceFields classId={classId} form={form} locked={busy} />
      <ContentFields form={form} attachments={attachments} locked={busy} />
      {kind.value === 'notice' && (
        <Card tone={urgent.value ? 'danger' : undefined}>
          <Checkbox
            label={t('posts.compose.urgent')}
            hint={t('posts.compose.urgentHint')}
            checked={urgent.value}
            onChange={urgent.onChange}
            disabled={busy}
          />
        </Card>
      )}
    </Screen>
  );
}

function DraftLoader({ schoolClass, kind }: { schoolClass: SchoolClass; kind: PostKind }): ReactElement {
  const { t } = useTranslation();
  const slot = useMemo(() => postDraftSlot(schoolClass.id), [schoolClass.id]);
  const [stored, setStored] = useState<Draft | null>();
  const [blank] = useState((): Draft => ({ idempotencyKey: newKey(), values: blankValues(kind), media: [] }));
  useEffect(() => void slot.load().then(setStored), [slot]);

  async function startOver(): Promise<void> {
    if (await confirmDiscard()) setStored(null);
  }

  if (stored === undefined) return <Screen title={t('posts.compose.title')} subtitle={schoolClass.name} />;
  const draft = stored ?? blank;
  return (
    <Composer
      key={draft.idempotencyKey}
      schoolClass={schoolClass}
      slot={slot}
      draft={draft}
      onStartOver={stored ? startOver : undefined}
    />
  );
}

export function ComposeScreen({ classId, kind }: { classId: string; kind?: string }): ReactElement {
  const { t } = useTranslation();
  const title = t('posts.compose.title');
  return (
    <ClassGate classId={classId} title={title}>
      {(schoolClass) =>
        canPostIn(schoolClass) ? (
          <DraftLoader key={classId} schoolClass={schoolClass} kind={postKind.catch('news').parse(kind)} />
        ) : (
          <Screen title={title} subtitle={schoolClass.name}>
            <Empty
              icon="lock"
              title={t(schoolClass.archived ? 'classes.readOnly' : 'posts.compose.notAllowed')}
            />
          </Screen>
        )
      }
    </ClassGate>
  );
}
