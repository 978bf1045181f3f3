import { childName, type api, type BodyOf, type PendingInvitation } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Banner, Button, Choice, ErrorCard, FieldError, Stack, Text } from '@/components';
import { FormField } from '@/components/FormField';
import { PrivacyLink } from '@/features/auth/PrivacyLink';
import { useOwnChildren } from '@/features/roster/queries';
import { t } from '@/i18n';
import { errorText } from '@/i18n/messages';
import { hasCode } from '@/lib/apiError';
import { useSchemaForm } from '@/lib/forms';
import { childrenToOffer, lockNotice } from './offers';

export type Answer = BodyOf<typeof api.joinInvitation>;

interface AnswerFormProps {
  invitation: PendingInvitation;
  busy: boolean;
  error: unknown;
  onAnswer: (answer: Answer) => void;
}

const typedName = z.object({ childName });

export function AnswerForm({ invitation, busy, error, onAnswer }: AnswerFormProps): ReactElement {
  const isParent = invitation.role === 'parent';
  const own = childrenToOffer(useOwnChildren().data ?? [], invitation.classId);
  // Nothing is chosen beforehand: a wrong choice counts as a miss, and shows the teacher that child's name.
  const [childId, setChildId] = useState<string | null>(null);
  const form = useSchemaForm(typedName, { childName: '' });
  const submitTyped = form.handleSubmit((answer) => onAnswer(answer));
  const submit = (): unknown => busy || (childId ? onAnswer({ childId }) : submitTyped());

  const lock = lockNotice(invitation);
  const miss = hasCode(error, 'wrong_name', 'not_a_name') && !lock ? errorText(error) : undefined;
  const isExplained =
    hasCode(error, 'wrong_name', 'not_a_name') ||
    (lock && hasCode(error, 'invitation_locked', 'invitation_needs_resend'));
  return (
    <>
      {isParent && <Text variant="card">{t('roster.join.which')}</Text>}
      {isParent && own.length > 0 && (
        <Choice
          hideLabel
          label={t('roster.join.yourChildren')}
          options={[
            ...own.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('roster.join.another') },
          ]}
          value={childId}
          onChange={setChildId}
        />
      )}
      <Stack gap="xs">
        {childId ? (
          <FieldError message={miss} />
        ) : (
          <FormField
            control={form.control}
            name="childName"
            icon="user"
            label={t(isParent ? 'roster.fields.childName' : 'roster.join.ownName')}
            error={miss}
            autoFocus={own.length === 0}
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="join"
            onSubmitEditing={() => void submit()}
          />
        )}
        {invitation.checksName && (
          <Text variant="hint" color="muted">
            {t('roster.join.checked')}
          </Text>
        )}
      </Stack>
      {!!lock && <Banner tone="danger" icon="lock" message={lock} />}
      <ErrorCard error={isExplained ? null : error} onRetry={submit} />
      <Stack gap="xxs">
        {isParent && <Text color="secondary">{t('roster.join.consent')}</Text>}
        <PrivacyLink />
        <Button
          accessibilityLabel={t('roster.join.submit')}
          busy={busy}
          disabled={invitation.needsResend}
          onPress={submit}
        />
      </Stack>
    </>
  );
}
