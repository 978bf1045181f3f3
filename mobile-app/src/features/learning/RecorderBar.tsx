import { api, type Post } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorCard, Grow, Icon, ProgressBar, Row, Text, toast } from '@/components';
import { useChildren } from '@/features/classes/queries';
import { AudioPlayer } from '@/features/media/AudioPlayer';
import { clockTime } from '@/features/media/labels';
import { useUpload } from '@/features/media/useUpload';
import { ChildChoice, chosenChildId } from '@/features/requests/ChildChoice';
import { call } from '@/lib/api';
import { ApiError } from '@/lib/apiError';
import { useIdempotencyKey } from '@/lib/idempotency';
import { refreshSubmissions } from './queries';
import { confirmDiscardTake, type Recorder, type Take } from './useRecorder';

interface ReviewProps {
  post: Post;
  take: Take;
  onDone: () => void;
}

function Review({ post, take, onDone }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const family = useChildren(post.classId);
  const children = (family.data ?? []).filter(
    ({ id }) => post.wholeClass || post.audienceChildIds.includes(id),
  );
  const [picked, setPicked] = useState<string>();
  const [asked, setAsked] = useState(false);
  const childId = chosenChildId(children, picked);
  const upload = useUpload();
  const key = useIdempotencyKey();

  const submit = useMutation({
    async mutationFn() {
      if (!childId) throw family.error ?? new ApiError('network', 0);
      const { id: mediaId } = await upload.start({ type: 'audio', ...take });
      const body = { childId, mediaId };
      await call(api.createSubmission, { params: { id: post.id }, body, idempotencyKey: key.current() });
    },
    onSuccess() {
      toast.success(t('learning.recorder.sent'));
      void refreshSubmissions(post.id);
      onDone();
    },
  });

  function send(): void {
    setAsked(true);
    if (!family.data) void family.refetch();
    if (childId || !family.data) submit.mutate();
  }

  return (
    <>
      <ErrorCard error={submit.error} />
      <AudioPlayer url={take.uri} durationSec={take.durationSec} label={t('learning.recorder.take')} />
      <ChildChoice
        label={t('learning.recorder.forChild')}
        options={children}
        value={childId}
        onChange={setPicked}
        missing={asked && !childId && !!family.data}
        disabled={submit.isPending}
      />
      {upload.uploading && <ProgressBar value={upload.progress} label={t('learning.recorder.sending')} />}
      <Row>
        <Button
          variant="secondary"
          accessibilityLabel={t('learning.recorder.discard')}
          disabled={submit.isPending}
          onPress={async () => (await confirmDiscardTake()) && onDone()}
        />
        <Button
          grow
          accessibilityLabel={t('learning.recorder.send')}
          busy={submit.isPending}
          onPress={send}
        />
      </Row>
    </>
  );
}

export function RecorderBar({ post, recorder }: { post: Post; recorder: Recorder }): ReactElement {
  const { t } = useTranslation();
  const { state } = recorder;
  if (state.phase === 'recorded') return <Review post={post} take={state.take} onDone={recorder.discard} />;
  if ('durationSec' in state)
    return (
      <Row>
        <Icon name="mic" color="destructive" />
        <Grow>
          <Text variant="bodyStrong" role="timer">
            {t('learning.recorder.recording', { time: clockTime(state.durationSec) })}
          </Text>
        </Grow>
        <Button
          variant="danger"
          icon="square"
          accessibilityLabel={t('learning.recorder.stop')}
          busy={state.phase === 'stopping'}
          onPress={recorder.stop}
        />
      </Row>
    );
  return (
    <Button
      icon="mic"
      accessibilityLabel={t('learning.recorder.record')}
      busy={state.phase === 'starting'}
      onPress={recorder.start}
    />
  );
}
