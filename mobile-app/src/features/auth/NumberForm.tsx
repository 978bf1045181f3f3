import { api, formatPhone, formatPhoneAsTyped } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, ErrorCard, FormField } from '@/components';
import { t } from '@/i18n';
import { showFieldErrors, useSchemaForm } from '@/lib/forms';

interface NumberFormProps {
  label: string;
  initialPhone?: string;
  /** Takes the number in E.164. */
  submit: (phone: string) => Promise<void>;
  onSent: () => void;
}

const schema = api.sendCode.body.pick({ phone: true });

export function NumberForm({ label, initialPhone = '', submit, onSent }: NumberFormProps): ReactElement {
  const form = useSchemaForm(schema, { phone: formatPhone(initialPhone) });
  const sending = useMutation({
    mutationFn: submit,
    onSuccess: () => onSent(),
    onError: (error) => showFieldErrors(form, error),
  });
  const send = form.handleSubmit(({ phone }) => sending.isPending || sending.mutate(phone));
  return (
    <>
      <FormField
        autoFocus
        control={form.control}
        name="phone"
        label={label}
        icon="smartphone"
        placeholder="010-0000-0000"
        format={formatPhoneAsTyped}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => void send()}
      />
      <ErrorCard error={sending.error} onRetry={send} />
      <Button pill accessibilityLabel={t('auth.number.send')} busy={sending.isPending} onPress={send} />
    </>
  );
}
