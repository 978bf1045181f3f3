import { limits } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Banner, Button, ErrorCard, Field, toast } from '@/components';
import { t } from '@/i18n';
import { formatWait } from '@/i18n/dates';
import { errorText, problemText } from '@/i18n/messages';
import { ApiError, hasCode } from '@/lib/apiError';
import { useCountdown } from '@/lib/useCountdown';
import { typography } from '@/theme';
import { extractCode, type SentCode } from './codes';
import { sendCode } from './sendCode';

interface CodeFormProps {
  sent: SentCode;
  submit: (code: string) => Promise<void>;
}

function ResendButton({ sent, onResent }: { sent: SentCode; onResent: () => void }): ReactElement {
  const wait = useCountdown(sent.resendAt);
  const resend = useMutation({ mutationFn: () => sendCode(sent.phone), onSuccess: onResent });
  return (
    <>
      <Button
        variant="quiet"
        accessibilityLabel={
          wait > 0 ? t('auth.code.resendIn', { wait: formatWait(wait) }) : t('auth.code.resend')
        }
        disabled={wait > 0}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
      <ErrorCard error={resend.error} />
    </>
  );
}

export function CodeForm({ sent, submit }: CodeFormProps): ReactElement {
  const [code, setCode] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const [lockedUntil, setLockedUntil] = useState(0);
  const lockedFor = useCountdown(lockedUntil);
  const checking = useMutation({
    mutationFn: submit,
    onError(error) {
      if (error instanceof ApiError && error.retryAfterSec)
        setLockedUntil(Date.now() + error.retryAfterSec * 1000);
    },
  });

  const check = (digits: string): void => {
    if (digits.length < limits.codeDigits) setIncomplete(true);
    else if (!checking.isPending && lockedFor === 0) checking.mutate(digits);
  };
  const edit = (typed: string): void => {
    const digits = extractCode(typed);
    if (digits === code) return;
    setCode(digits);
    setIncomplete(false);
    if (checking.isError) checking.reset();
    if (digits.length === limits.codeDigits) check(digits);
  };
  const startOver = (): void => {
    edit('');
    // A new code gets one try, also on a number that wrong codes have locked.
    setLockedUntil(0);
    toast.success(t('auth.code.resent'));
  };

  const besideField = hasCode(checking.error, 'wrong_code', 'code_locked', 'rate_limited');
  const problem = [
    lockedFor > 0 && t('auth.errors.code_locked', { wait: formatWait(lockedFor) }),
    incomplete && problemText('six_digits'),
    hasCode(checking.error, 'wrong_code') && errorText(checking.error),
  ].find((text) => text !== false);

  return (
    <>
      {sent.knownOnly && <Banner tone="warning" icon="alert-triangle" message={t('auth.code.knownOnly')} />}
      {sent.unconfirmed && <Banner tone="warning" icon="clock" message={t('auth.errors.sms_unconfirmed')} />}
      <Field
        label={t('auth.code.label')}
        value={code}
        onChangeText={edit}
        error={problem}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        onSubmitEditing={() => check(code)}
        style={styles.digits}
      />
      <ErrorCard error={besideField ? null : checking.error} onRetry={() => check(code)} />
      <Button
        pill
        accessibilityLabel={t('auth.code.verify')}
        busy={checking.isPending}
        disabled={lockedFor > 0}
        onPress={() => check(code)}
      />
      <ResendButton sent={sent} onResent={startOver} />
    </>
  );
}

const styles = StyleSheet.create({ digits: { ...typography.code, textAlign: 'center' } });
