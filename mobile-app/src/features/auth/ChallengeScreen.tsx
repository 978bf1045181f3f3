import { api, displayName } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, confirm, Divider, ErrorCard, Text, toast } from '@/components';
import { FormField } from '@/components/FormField';
import { t } from '@/i18n';
import { errorText } from '@/i18n/messages';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { useSchemaForm } from '@/lib/forms';
import { startSession } from '@/lib/session';
import { useStore } from '@/lib/store';
import { AuthFrame } from './AuthFrame';
import { challengeToken, forgetCode, markCodeSpent } from './codes';
import { useDestination, withDestination } from './destination';
import { Leave } from './gates';

const schema = z.object({ answer: displayName });

export function ChallengeScreen(): ReactElement {
  const token = useStore(challengeToken);
  const next = useDestination();
  // Whoever came to delete an account must not be given a new one.
  const isDeleting = next === '/delete-account';
  const signIn = isDeleting ? next : withDestination('/sign-in', next);
  const form = useSchemaForm(schema, { answer: '' });
  const backToNumber = (): void => {
    markCodeSpent();
    router.dismissTo(signIn);
  };
  const reply = useMutation({
    async mutationFn(choice: { answer: string } | { startFresh: true }) {
      await startSession(
        await call(api.answerChallenge, { body: { challengeToken: token ?? '', ...choice } }),
      );
      forgetCode();
    },
    onError(error) {
      if (!hasCode(error, 'challenge_expired')) return;
      toast.error(error);
      backToNumber();
    },
  });
  if (!token) return <Leave to={signIn} />;

  const answer = form.handleSubmit((values) => reply.isPending || reply.mutate(values));
  const startFresh = async (): Promise<void> => {
    const question = {
      title: t('auth.fresh.title'),
      message: t('auth.fresh.message'),
      confirmLabel: t('auth.fresh.confirm'),
    };
    if (await confirm({ ...question, destructive: true })) reply.mutate({ startFresh: true });
  };
  const refused = hasCode(reply.error, 'wrong_answer', 'not_a_name', 'challenge_locked');
  const answering = !!reply.variables && 'answer' in reply.variables;

  return (
    <AuthFrame title={t('auth.challenge.title')} intro={t('auth.challenge.intro')} onBack={backToNumber}>
      <FormField
        control={form.control}
        name="answer"
        label={t('auth.challenge.label')}
        hint={t('auth.challenge.hint')}
        icon="smile"
        error={refused ? errorText(reply.error) : undefined}
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => void answer()}
      />
      <ErrorCard error={refused ? null : reply.error} onRetry={answering ? answer : startFresh} />
      <Button
        pill
        accessibilityLabel={t('auth.challenge.open')}
        busy={reply.isPending && answering}
        disabled={reply.isPending}
        onPress={answer}
      />
      {!isDeleting && (
        <>
          <Divider />
          <Text color="secondary">{t('auth.fresh.intro')}</Text>
          <Button
            pill
            variant="secondary"
            accessibilityLabel={t('auth.fresh.start')}
            busy={reply.isPending && !answering}
            disabled={reply.isPending}
            onPress={startFresh}
          />
        </>
      )}
    </AuthFrame>
  );
}
