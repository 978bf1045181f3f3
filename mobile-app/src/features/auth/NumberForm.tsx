import { formatPhone, formatPhoneAsTyped, parsePhone } from '@school-family/contract/phone';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button, ErrorCard, Field } from '@/components';
import { t } from '@/i18n';
import { problemText } from '@/i18n/messages';
import { ApiError } from '@/lib/apiError';

interface NumberFormProps {
  label: string;
  initialPhone?: string;
  /** Takes the number in E.164. */
  submit: (phone: string) => Promise<void>;
  onSent: () => void;
}

/** It is in the web app's first script, so it does without the form and schema libraries. */
export function NumberForm({ label, initialPhone = '', submit, onSent }: NumberFormProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState(() => formatPhone(initialPhone));
  const [problem, setProblem] = useState<string>();
  const sending = useMutation({
    mutationFn: submit,
    onSuccess: () => onSent(),
    onError: (error) => error instanceof ApiError && setProblem(error.fields.phone),
  });

  function send(): void {
    const parsed = parsePhone(typed);
    setProblem(parsed.ok ? undefined : parsed.problem);
    if (!parsed.ok) input.current?.focus();
    else if (!sending.isPending) sending.mutate(parsed.phone);
  }

  return (
    <>
      <Field
        autoFocus
        ref={input}
        label={label}
        placeholder="010-0000-0000"
        inputMode="tel"
        autoComplete="tel"
        value={typed}
        error={problem && problemText(problem)}
        onChangeText={(text) => {
          setTyped(formatPhoneAsTyped(text));
          setProblem(undefined);
        }}
        onSubmitEditing={send}
      />
      <ErrorCard error={sending.error} onRetry={send} />
      <Button pill accessibilityLabel={t('auth.number.send')} busy={sending.isPending} onPress={send} />
    </>
  );
}
