import { api, type BodyOf, type SchoolClass } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Button, Card, ErrorCard, Screen, Stack, Text, useDiscardGuard } from '@/components';
import { FormField } from '@/components/FormField';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { showFieldErrors, useSchemaForm } from '@/lib/forms';
import { useIdempotencyKey } from '@/lib/idempotency';
import { refreshClasses, storeClass } from './queries';

type ClassNames = BodyOf<typeof api.createClass>;

interface ClassFormScreenProps {
  title: string;
  intro: string;
  submitLabel: string;
  initial?: Partial<ClassNames>;
  /** Creates a class, unless this is given. */
  save?: (body: ClassNames, idempotencyKey: string) => Promise<SchoolClass>;
  onSaved: (saved: SchoolClass) => unknown;
  children?: ReactNode;
}

function create(body: ClassNames, idempotencyKey: string): Promise<SchoolClass> {
  return call(api.createClass, { body, idempotencyKey });
}

export function ClassFormScreen({
  initial,
  save = create,
  onSaved,
  ...props
}: ClassFormScreenProps): ReactElement {
  const key = useIdempotencyKey();
  const form = useSchemaForm(api.createClass.body, {
    name: initial?.name ?? '',
    institutionName: initial?.institutionName ?? '',
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const saving = useMutation({
    mutationFn: (body: ClassNames) => save(body, key.current()),
    onSuccess: storeClass,
    onError(error) {
      showFieldErrors(form, error);
      if (hasCode(error, 'already_sent')) key.renew();
    },
    onSettled: () => void refreshClasses(),
  });
  const submit = form.handleSubmit((body) =>
    saving.mutate(body, {
      onSuccess(saved) {
        allowLeaving();
        onSaved(saved);
      },
    }),
  );

  return (
    <Screen
      title={props.title}
      footer={
        <>
          <ErrorCard error={saving.error} onRetry={submit} />
          <Button accessibilityLabel={props.submitLabel} busy={saving.isPending} onPress={submit} />
        </>
      }
    >
      <Text color="secondary">{props.intro}</Text>
      <Card>
        <Stack gap="lg">
          <FormField
            control={form.control}
            name="name"
            icon="users"
            label={t('classes.create.name')}
            placeholder={t('classes.create.namePlaceholder')}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={() => void submit()}
          />
          <FormField
            control={form.control}
            name="institutionName"
            icon="home"
            label={t('classes.create.institution')}
            placeholder={t('classes.create.institutionPlaceholder')}
            returnKeyType="done"
            onSubmitEditing={() => void submit()}
          />
        </Stack>
      </Card>
      {props.children}
    </Screen>
  );
}
