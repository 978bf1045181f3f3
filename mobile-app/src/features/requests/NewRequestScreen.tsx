import { api, requestType, type Child, type SchoolClass } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Checkbox,
  Choice,
  Empty,
  ErrorCard,
  FieldError,
  FormField,
  QueryState,
  Screen,
  Text,
  toast,
  useDiscardGuard,
} from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { useChildren } from '@/features/classes/queries';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { showFieldErrors, useSchemaForm } from '@/lib/forms';
import { useIdempotencyKey } from '@/lib/idempotency';
import { ChildChoice, chosenChildId } from '@/features/classes/ChildChoice';
import { draftSchema, emptyDraft, hasTypedText, type RequestBody } from './draft';
import { MedicationFields, privateText } from './MedicationFields';
import { refreshRequest } from './queries';
import { requestIcons } from './RequestCard';

function NewRequestForm({
  schoolClass,
  family,
}: {
  schoolClass: SchoolClass;
  family: Child[];
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(draftSchema, emptyDraft(chosenChildId(family, undefined)));
  const { control, formState } = form;
  const type = useController({ control, name: 'type' }).field;
  const child = useController({ control, name: 'childId' }).field;
  const consent = useController({ control, name: 'consent' }).field;
  const isMedication = type.value === 'medication';
  const allowLeaving = useDiscardGuard(hasTypedText(useWatch({ control })));
  const key = useIdempotencyKey();

  const sending = useMutation({
    mutationFn: (body: RequestBody) =>
      call(api.createRequest, { params: { id: schoolClass.id }, body, idempotencyKey: key.current() }),
    gcTime: 0,
    onSuccess(request) {
      void refreshRequest(request);
      toast.success(t('requests.form.sent'));
      allowLeaving();
      router.dismissTo(`/classes/${schoolClass.id}/requests`);
    },
    onError(error) {
      showFieldErrors(form, error);
      // They have now been warned of the earlier one, so sending again is meant.
      if (hasCode(error, 'already_sent')) key.renew();
    },
  });
  const send = form.handleSubmit((body) => sending.mutate(body));

  return (
    <Screen
      title={t('requests.form.title')}
      subtitle={schoolClass.name}
      footer={
        <>
          <ErrorCard error={sending.error} onRetry={send} />
          {/* The field at fault may be out of sight. */}
          {!sending.error && Object.keys(formState.errors).length > 0 && (
            <FieldError
              message={t(
                formState.errors.consent ? 'requests.form.checkConsent' : 'requests.form.checkFields',
              )}
            />
          )}
          <Button icon="send" accessibilityLabel={t('common.send')} busy={sending.isPending} onPress={send} />
        </>
      }
    >
      <Choice
        label={t('requests.field.type')}
        options={requestType.options.map((value) => ({
          value,
          label: t(`requests.type.${value}`),
          icon: requestIcons[value],
        }))}
        value={type.value}
        onChange={(value) => {
          type.onChange(value);
          form.clearErrors();
        }}
      />
      <ChildChoice
        label={t('requests.field.child')}
        options={family}
        value={child.value}
        onChange={child.onChange}
        missing={!!formState.errors.childId}
      />
      {isMedication && <MedicationFields control={control} />}
      <FormField
        {...privateText}
        multiline
        control={control}
        name="notes"
        label={t(isMedication ? 'requests.field.optionalNotes' : 'requests.field.message')}
        placeholder={isMedication ? t('requests.form.notesExample') : undefined}
      />
      {isMedication && (
        <Checkbox
          label={t('requests.form.consent')}
          checked={consent.value}
          onChange={consent.onChange}
          error={formState.errors.consent && t('requests.problems.consent_needed')}
        />
      )}
      <Text variant="hint" color="muted">
        {t(`requests.form.seenBy.${type.value}`)}
      </Text>
    </Screen>
  );
}

export function NewRequestScreen({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const title = t('requests.form.title');
  const family = useChildren(classId);
  return (
    <ClassGate classId={classId} title={title}>
      {(schoolClass) =>
        schoolClass.role === 'parent' && family.data?.length ? (
          <NewRequestForm schoolClass={schoolClass} family={family.data} />
        ) : (
          <Screen title={title}>
            <QueryState query={family}>
              {() => <Empty icon="users" title={t('requests.form.noChild')} />}
            </QueryState>
          </Screen>
        )
      }
    </ClassGate>
  );
}
