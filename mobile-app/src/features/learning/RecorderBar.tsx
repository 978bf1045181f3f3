import { api, type Post } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, ErrorCard, Grow, Icon, ProgressBar, Row, Text, toast } from '@/components';
import { useChildren } from '@/features/classes/queries';
import { AudioPlayer } from '@/features/media/AudioPlayer';
import { clockTime } from '@/features/media/labels';
import { useUpload } from '@/features/media/useUpload';
import { ChildChoice, chosenChildId } from '@/features/classes/ChildChoice';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { ApiError, hasCode } from '@/lib/apiError';
import { refreshSubmissions } from './queries';
import type { Take } from './useKeptTake';
import type { Recorder } from './useRecorder';
import { useWhileRecording } from './useWhileRecording';

interface ReviewProps {
  post: Post;
  take: Take;
  recorder: Recorder;
}

function Review({ post, take, recorder }: ReviewProps): ReactElement {
  const family = useChildren(post.classId);
  const children = (family.data ?? []).filter(
    ({ id }) => post.wholeClass || post.audienceChildIds.includes(id),
  );
  const [picked, setPicked] = useState<string>();
  const [asked, setAsked] = useState(false);
  const childId = chosenChildId(children, picked);
  const upload = useUpload();

  const submit = useMutation({
    async mutationFn() {
      if (!childId) throw family.error ?? new ApiError('network', 0);
      const { uri, durationSec, idempotencyKey } = take;
      const { id: mediaId } = await upload.start({ type: 'audio', uri, durationSec });
      const body = { childId, mediaId };
      return call(api.createSubmission, { params: { id: post.id }, body, idempotencyKey }).catch(
        (error: unknown) => {
          // An earlier try got through although its answer did not. It may have named another child.
          if (!hasCode(error, 'already_sent')) throw error;
        },
      );
    },
    onSuccess(submission) {
      if (submission || children.length === 1) toast.success(t('learning.recorder.sent'));
      else toast.info(t('learning.recorder.sentEarlier'));
      void refreshSubmissions(post.id);
      recorder.discard();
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
      {recorder.restored && <Text color="secondary">{t('learning.recorder.restored')}</Text>}
      <AudioPlayer url={take.uri} durationSec={take.durationSec} label={t('learning.recorder.take')} />
      {children.length > 0 && (
        <ChildChoice
          label={t('learning.recorder.forChild')}
          options={children}
          value={childId}
          onChange={setPicked}
          missing={asked && !childId && !!family.data}
          disabled={submit.isPending}
        />
      )}
      {upload.uploading && <ProgressBar value={upload.progress} label={t('learning.recorder.sending')} />}
      <Row>
        <Button
          variant="secondary"
          accessibilityLabel={t('learning.recorder.discard')}
          disabled={submit.isPending}
          onPress={recorder.askToDiscard}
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

function UnderWay({ durationSec, recorder }: { durationSec: number; recorder: Recorder }): ReactElement {
  useWhileRecording(recorder.stop);
  return (
    <Row>
      <Icon name="mic" color="destructive" />
      <Grow>
        <Text variant="bodyStrong" role="timer">
          {t('learning.recorder.recording', { time: clockTime(durationSec) })}
        </Text>
      </Grow>
      <Button
        variant="danger"
        icon="square"
        accessibilityLabel={t('learning.recorder.stop')}
        busy={recorder.state.phase === 'stopping'}
        onPress={recorder.stop}
      />
    </Row>
  );
}

export function RecorderBar({ post, recorder }: { post: Post; recorder: Recorder }): ReactElement {
  const { state } = recorder;
  if (state.phase === 'recorded') return <Review post={post} take={state.take} recorder={recorder} />;
  if ('durationSec' in state) return <UnderWay durationSec={state.durationSec} recorder={recorder} />;
  return (
    <Button
      icon="mic"
      accessibilityLabel={t('learning.recorder.record')}
      busy={state.phase === 'starting'}
      onPress={recorder.start}
    />
  );
}
