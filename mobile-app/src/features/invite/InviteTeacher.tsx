import {
  api,
  formatPhoneAsTyped,
  limits,
  line,
  phoneNumber,
  required,
  type SchoolClass,
} from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, Card, confirm, ErrorCard, goBack, Screen, toast, useDiscardGuard } from '@/components';
import { FormField } from '@/components/FormField';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { useSchemaForm } from '@/lib/forms';
import { rosterChanged } from './queries';

const coTeacher = z.object({ name: required(line(limits.displayName)), phone: phoneNumber });

export function InviteTeacher({
  schoolClass: { id, name: className },
}: {
  schoolClass: SchoolClass;
}): ReactElement {
  const form = useSchemaForm(coTeacher, { name: '', phone: '' });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const invite = useMutation({
    mutationFn: ({ name, phone, override }: z.output<typeof coTeacher> & { override?: boolean }) =>
      call(api.createInvitations, {
        params: { id },
        body: {
          role: 'teacher',
          rows: [{ childName: name, phones: [phone] }],
          overrideRemoved: override ? [phone] : [],
        },
      }),
    async onSuccess([result], given) {
      if (result?.outcome === 'invited') {
        rosterChanged(id);
        toast.success(t('invite.teacher.sent'));
        allowLeaving();
        return goBack();
      }
      form.setError('phone', { message: result?.reason ?? result?.outcome });
      if (result?.reason !== 'removed') return;
      const again = await confirm({
        title: t('invite.number.removed'),
        confirmLabel: t('invite.number.override'),
      });
      if (again) invite.mutate({ ...given, override: true });
    },
  });
  const submit = form.handleSubmit((values) => invite.mutate(values));

  return (
    <Screen
      title={t('invite.teacher.title')}
      subtitle={className}
      footer={
        <Button
          icon="send"
          accessibilityLabel={t('invite.teacher.send')}
          busy={invite.isPending}
          onPress={submit}
        />
      }
    >
      <ErrorCard error={invite.error} onRetry={submit} />
      <Card>
        <FormField
          control={form.control}
          name="name"
          label={t('invite.teacher.name')}
          hint={t('invite.teacher.whyName')}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormField
          control={form.control}
          name="phone"
          label={t('invite.teacher.phone')}
          format={formatPhoneAsTyped}
          placeholder="010-0000-0000"
          inputMode="tel"
          autoComplete="off"
          onSubmitEditing={() => void submit()}
        />
      </Card>
    </Screen>
  );
}
