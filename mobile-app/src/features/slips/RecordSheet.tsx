import type { AnswerValue, ChildAnswer, Post, PostSlip } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { Banner, Button, confirm, confirmDiscard, ErrorCard, Sheet, Text, toast } from '@/components';
import { t } from '@/i18n';
import { useOnline } from '@/lib/network';
import { GivenAnswers } from './GivenAnswers';
import { useSendAnswer } from './queries';
import { useAnswerForm } from './useAnswerForm';

interface RecordSheetProps {
  post: Post;
  slip: PostSlip;
  child: ChildAnswer;
  readOnly: boolean;
  onClose: () => void;
}

/** One child's answer for a teacher, who can record one that came on paper or by phone. */
export function RecordSheet({ post, slip, child, readOnly, onClose }: RecordSheetProps): ReactElement {
  const offline = !useOnline();
  const sending = useSendAnswer(post, child.childId);
  // A guardian's text must go with their account, so it is never copied into a teacher's record.
  const choices = child.values?.map((value) => (typeof value === 'string' ? '' : value));
  const earlier = child.given.find(({ byTeacher }) => byTeacher)?.values ?? choices ?? null;
  const form = useAnswerForm(slip.questions, earlier, sending.isPending);
  const [isRecording, setIsRecording] = useState(!child.values && !readOnly);

  function send(values: AnswerValue[] | null): void {
    sending.mutate(values, {
      onSuccess() {
        onClose();
        toast.success(t(values ? 'slips.record.saved' : 'slips.record.removed', { name: child.name }));
      },
    });
  }

  function save(): void {
    const values = form.check();
    if (values) send(values);
  }

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('slips.record.removeTitle', { name: child.name }),
      message: t('slips.record.removeMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) send(null);
  }

  async function askToClose(): Promise<void> {
    if (!form.hasUnsentText || (await confirmDiscard())) onClose();
  }

  const actions = isRecording ? (
    <Button
      accessibilityLabel={t('slips.record.save')}
      busy={sending.isPending}
      disabled={offline}
      onPress={save}
    />
  ) : (
    <>
      <Button
        variant="secondary"
        accessibilityLabel={t('slips.record.change')}
        onPress={() => setIsRecording(true)}
      />
      {child.given.some(({ byTeacher }) => byTeacher) && (
        <Button
          variant="quiet"
          accessibilityLabel={t('slips.record.remove')}
          busy={sending.isPending}
          disabled={offline}
          onPress={askToRemove}
        />
      )}
    </>
  );

  return (
    <Sheet visible title={child.name} onClose={askToClose} footer={!readOnly && actions}>
      {child.disputed && <Banner tone="danger" icon="alert-circle" message={t('slips.record.disputed')} />}
      <GivenAnswers child={child} questions={slip.questions} />
      {child.given.length === 0 && (
        <Text color="secondary">{t(readOnly ? 'slips.tally.unanswered' : 'slips.record.hint')}</Text>
      )}
      {isRecording && form.fields}
      <ErrorCard error={sending.error} />
    </Sheet>
  );
}
