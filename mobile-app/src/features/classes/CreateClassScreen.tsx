import { api, type BodyOf, type SchoolClass } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorCard, FormField, Screen, Stack, Text, useDiscardGuard } from '@/components';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { showFieldErrors, useSchemaForm } from '@/lib/forms';
import { useIdempotencyKey } from '@/lib/idempotency';
import { classListKey, queryClient } from '@/lib/queries';
import { refreshClasses } from './queries';

export function CreateClassScreen(): ReactElement {
  const { t } = useTranslation();
  const key = useIdempotencyKey();
  const form = useSchemaForm(api.createClass.body, { name: '', institutionName: '' });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const creation = useMutation({
    mutationFn: (body: BodyOf<typeof api.createClass>) =>
      call(api.createClass, { body, idempotencyKey: key.current() }),
    onSuccess(created) {
      queryClient.setQueryData<SchoolClass[]>(classListKey, (classes = []) => [
        created,
        ...classes.filter(({ id }) => id !== created.id),
      ]);
    },
    onError(error) {
      showFieldErrors(form, error);
      if (hasCode(error, 'already_sent')) key.renew();
    },
    onSettled: () => void refreshClasses(),
  });
  const create = form.handleSubmit((body) =>
    creation.mutate(body, {
      onSuccess({ id }) {
        allowLeaving();
        router.replace(`/classes/${id}`);
      },
    }),
  );

  return (
    <Screen
      title={t('classes.create.title')}
      footer={
        <>
          <ErrorCard error={creation.error} onRetry={create} />
          <Button accessibilityLabel={t('classes.create.title')} busy={creation.isPending} onPress={create} />
        </>
      }
    >
      <Text color="secondary">{t('classes.create.intro')}</Text>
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
            onSubmitEditing={() => void create()}
          />
          <FormField
            control={form.control}
            name="institutionName"
            icon="home"
            label={t('classes.create.institution')}
            placeholder={t('classes.create.institutionPlaceholder')}
            returnKeyType="done"
            onSubmitEditing={() => void create()}
          />
        </Stack>
      </Card>
    </Screen>
  );
}
