import { childName, formatPhoneAsTyped, phoneNumber } from '@school-family/contract';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { Button, ErrorCard } from '@/components';
import { FormField } from '@/components/FormField';
import { t } from '@/i18n';
import { useSchemaForm } from '@/lib/forms';
import { useAction, type Action } from './useAction';

const kinds = {
  name: { schema: z.object({ value: childName }), label: 'roster.fields.childName', input: { icon: 'user' } },
  phone: {
    schema: z.object({ value: phoneNumber }),
    label: 'roster.fields.phone',
    input: { icon: 'phone', inputMode: 'tel', format: formatPhoneAsTyped, placeholder: '010-0000-0000' },
  },
} as const;

interface OneFieldFormProps {
  kind: keyof typeof kinds;
  label?: string;
  hint: string;
  initial?: string | null;
  submitLabel: string;
  actionFor: (value: string) => Action;
  onDone: () => void;
  children?: ReactNode;
}

export function OneFieldForm(props: OneFieldFormProps): ReactElement {
  const { schema, label, input } = kinds[props.kind];
  const form = useSchemaForm<{ value: string }, { value: string }>(schema, { value: props.initial ?? '' });
  const action = useAction(props.onDone);
  const submit = form.handleSubmit(({ value }) => action.run({ ...props.actionFor(value), input: value }));
  return (
    <>
      <FormField
        {...input}
        control={form.control}
        name="value"
        label={props.label ?? t(label)}
        hint={props.hint}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      {props.children}
      <ErrorCard error={action.error} onRetry={submit} />
      <Button accessibilityLabel={props.submitLabel} busy={action.busy} onPress={submit} />
    </>
  );
}
