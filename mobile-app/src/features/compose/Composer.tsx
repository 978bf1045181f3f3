import { postKind, type SchoolClass } from '@school-family/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  Banner,
  Button,
  Card,
  Checkbox,
  Choice,
  confirmDiscard,
  Row,
  Screen,
  Stack,
  Text,
} from '@/components';
import { kindLooks } from '@/features/posts/kinds';
import { t } from '@/i18n';
import { useHasNetwork, useOnline } from '@/lib/network';
import { useStore } from '@/lib/store';
import { AudienceFields } from './AudienceFields';
import { ContentFields } from './ContentFields';
import { draftsBeingSent, removeDraft, type Draft } from './drafts';
import { DraftsButton } from './DraftsButton';
import { MoreOptions } from './MoreOptions';
import { OtherClasses } from './OtherClasses';
import type { PostForm } from './postForm';
import { SubmitBar } from './SubmitBar';
import { usePostForm } from './usePostForm';
import { useSendDraft } from './useSendDraft';

function KindField({ form, locked }: { form: PostForm; locked: boolean }): ReactElement {
  const { field } = useController({ control: form.control, name: 'kind' });
  return (
    <Stack gap="xs">
      <Choice
        hideLabel
        label={t('posts.compose.kind')}
        options={postKind.options.map((value) => ({
          value,
          label: t(`posts.kind.${value}`),
          icon: kindLooks[value].icon,
        }))}
        value={field.value}
        onChange={(value) => {
          form.setValue('kind', value, { shouldTouch: true });
          // Each kind has its own rules.
          form.clearErrors();
        }}
        disabled={locked}
      />
      <Text variant="hint" color="muted">
        {t(`posts.compose.kindHint.${field.value}`)}
      </Text>
    </Stack>
  );
}

function UrgentField({ form: { control }, locked }: { form: PostForm; locked: boolean }): ReactElement {
  const { field } = useController({ control, name: 'urgent' });
  return (
    <Card tone={field.value ? 'danger' : undefined}>
      <Checkbox
        label={t('posts.compose.urgent')}
        hint={t('posts.compose.urgentHint')}
        checked={field.value}
        onChange={field.onChange}
        disabled={locked}
      />
    </Card>
  );
}

interface ComposerProps {
  schoolClass: SchoolClass;
  draft: Draft;
  isRestored: boolean;
  otherDrafts: Draft[];
  /** Leaves this draft for another, or for an empty one. */
  onSwitch: (draft?: Draft) => void;
}

export function Composer({
  schoolClass,
  draft,
  isRestored,
  otherDrafts,
  onSwitch,
}: ComposerProps): ReactElement {
  const online = useOnline();
  const hasNetwork = useHasNetwork();
  const { form, attachments } = usePostForm(draft.values, draft.media, takeAsNotice);
  const [kind, wholeClass, otherClassIds, publishAt] = useWatch({
    control: form.control,
    name: ['kind', 'wholeClass', 'otherClassIds', 'publishAt'],
  });
  const sender = useSendDraft(draft, form, attachments);
  const fields = { form, locked: sender.busy };
  const isSendingAnother = useStore(draftsBeingSent).some((other) => other !== draft);

  /** A post that starts from a file is a paper notice, unless the teacher has said otherwise. */
  function takeAsNotice(): void {
    const isChosen = isRestored || form.getFieldState('kind').isTouched;
    if (!isChosen && form.getValues('kind') === 'news') form.setValue('kind', 'notice');
  }

  async function switchTo(next?: Draft): Promise<void> {
    if (!sender.isAtRisk || (await confirmDiscard())) onSwitch(next);
  }

  async function startOver(): Promise<void> {
    if (!(await confirmDiscard())) return;
    await removeDraft(draft);
    onSwitch();
  }

  const act = t(publishAt ? 'posts.scheduled.submit' : 'common.send');
  const number = wholeClass ? otherClassIds.length + 1 : 1;
  const footer = sender.alreadySent ? (
    <Banner
      tone="warning"
      title={t('posts.compose.alreadySent')}
      message={t('posts.compose.alreadySentHint')}
      action={{ label: t('posts.compose.sendAsNew'), onPress: sender.sendAsNew }}
    />
  ) : (
    <SubmitBar
      label={number > 1 ? t('posts.copies.submit', { act, number }) : act}
      icon={publishAt ? 'clock' : 'send'}
      form={form}
      attachments={attachments}
      error={sender.error}
      busy={sender.busy}
      onSubmit={sender.send}
    />
  );

  return (
    <Screen
      title={t('posts.compose.title')}
      subtitle={schoolClass.name}
      actions={<DraftsButton others={otherDrafts} disabled={sender.busy} onOpen={switchTo} />}
      footer={footer}
    >
      {!online && (
        <Banner
          tone="warning"
          icon="wifi-off"
          message={t(hasNetwork ? 'posts.compose.serverDown' : 'posts.compose.offline')}
        />
      )}
      {isSendingAnother && <Banner icon="send" message={t('posts.drafts.stillSending')} />}
      {isRestored && (
        <Card tone="neutral">
          <Text color="secondary">{t('posts.compose.restored')}</Text>
          <Row wrap>
            <Button
              compact
              variant="secondary"
              accessibilityLabel={t('posts.drafts.another')}
              disabled={sender.busy}
              onPress={() => switchTo()}
            />
            <Button
              compact
              variant="quiet"
              accessibilityLabel={t('posts.compose.startOver')}
              disabled={sender.busy}
              onPress={startOver}
            />
          </Row>
        </Card>
      )}
      <KindField {...fields} />
      <AudienceFields {...fields} classId={schoolClass.id} />
      <ContentFields {...fields} attachments={attachments} lostCount={draft.lostCount} />
      <MoreOptions {...fields} canSchedule classes={<OtherClasses {...fields} classId={schoolClass.id} />} />
      {kind === 'notice' && !publishAt && <UrgentField {...fields} />}
    </Screen>
  );
}
