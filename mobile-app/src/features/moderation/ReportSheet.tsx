import { api, newReport, reportReason, type BodyOf } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Button, Choice, confirmDiscard, ErrorCard, FieldError, Sheet, Text, toast } from '@/components';
import { FormField } from '@/components/FormField';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { useSchemaForm } from '@/lib/forms';

export type ReportTarget = { classId: string } | { postId: string; commentId?: string };

interface ReportSheetProps {
  title: string;
  target: ReportTarget;
  onClose: () => void;
  /** A further action, under the one that sends. */
  children?: ReactNode;
}

export function ReportSheet({ title, target, onClose, children }: ReportSheetProps): ReactElement {
  const { control, handleSubmit, getValues } = useSchemaForm(newReport, { note: '' });
  const sending = useMutation({
    mutationFn: (body: BodyOf<typeof api.reportClass>) =>
      'postId' in target
        ? call(api.reportPost, {
            params: { id: target.postId },
            body: { ...body, commentId: target.commentId },
          })
        : call(api.reportClass, { params: { id: target.classId }, body }),
    onSuccess({ sentTo }) {
      onClose();
      toast.success(t(`moderation.sentTo.${sentTo}`));
    },
  });
  const send = handleSubmit((body) => sending.mutate(body));

  async function askToClose(): Promise<void> {
    if (!getValues('note')?.trim() || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={askToClose}
      footer={
        <>
          <Button accessibilityLabel={t('moderation.send')} busy={sending.isPending} onPress={send} />
          {children}
        </>
      }
    >
      <Text color="secondary">{t('moderation.whoReads')}</Text>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <>
            <Choice
              label={t('moderation.reason')}
              options={reportReason.options.map((value) => ({
                value,
                label: t(`moderation.reasons.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
            <FieldError message={fieldState.error && t('moderation.chooseReason')} />
          </>
        )}
      />
      <FormField control={control} name="note" label={t('moderation.note')} multiline />
      <ErrorCard error={sending.error} />
    </Sheet>
  );
}
