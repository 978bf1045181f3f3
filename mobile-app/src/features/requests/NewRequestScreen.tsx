import { requestType, type Child, type FamilyRequest, type SchoolClass } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  Button,
  Checkbox,
  Choice,
  Empty,
  ErrorCard,
  QueryState,
  Screen,
  Text,
  toast,
  useDiscardGuard,
} from '@/components';
import { FormField } from '@/components/FormField';
import { ChildChoice, chosenChildId } from '@/features/classes/ChildChoice';
import { ClassGate } from '@/features/classes/ClassGate';
import { useChildren } from '@/features/classes/queries';
import { t } from '@/i18n';
import { showFieldErrors, useSchemaForm } from '@/lib/forms';
import { draftSchema, emptyDraft, hasTypedText, repeatOf } from './draft';
import { MedicationFields, privateText } from './MedicationFields';
import { refreshRequest, useRequests } from './queries';
import { RecentDoses } from './RecentDoses';
import { requestIcons } from './RequestCard';
import { useSendRequest } from './useSendRequest';

interface NewRequestFormProps {
  schoolClass: SchoolClass;
  family: Child[];
  earlier: FamilyRequest[];
  repeatId?: string;
}

function NewRequestForm({ schoolClass, family, earlier, repeatId }: NewRequestFormProps): ReactElement {
  const repeated = earlier.find(({ id }) => id === repeatId);
  const form = useSchemaForm(
    draftSchema,
    repeated ? repeatOf(repeated) : emptyDraft(chosenChildId(family, undefined)),
  );
  const { control, formState } = form;
  const type = useController({ control, name: 'type' }).field;
  const child = useController({ control, name: 'childId' }).field;
  const consent = useController({ control, name: 'consent' }).field;
  const isMedication = type.value === 'medication';
  const isStarted = hasTypedText(useWatch({ control }));
  const allowLeaving = useDiscardGuard(isStarted);

  const sending = useMutation({
    mutationFn: useSendRequest(schoolClass.id),
    gcTime: 0,
    onSuccess(request) {
      if (!request) return;
      void refreshRequest(request);
      toast.success(t('requests.form.sent'));
      allowLeaving();
      router.dismissTo(`/classes/${schoolClass.id}/requests`);
    },
    onError: (error) => showFieldErrors(form, error),
  });
  const send = form.handleSubmit((body) => sending.mutate(body));

  return (
    <Screen
      title={t('requests.form.title')}
      subtitle={schoolClass.name}
      footer={
        <>
          <ErrorCard error={sending.error} onRetry={send} />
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
      {isMedication && !isStarted && (
        <RecentDoses requests={earlier} onPick={(request) => form.reset(repeatOf(request))} />
      )}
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
  const title = t('requests.form.title');
  const { repeat } = useLocalSearchParams<{ repeat?: string }>();
  const family = useChildren(classId);
  const earlier = useRequests(classId);
  // Only the first load is awaited. The list loads afresh at midnight, and the form must not start over then.
  const [awaitsRepeated, setAwaitsRepeated] = useState(!!repeat);
  if (awaitsRepeated && earlier.data) setAwaitsRepeated(false);
  return (
    <ClassGate classId={classId} title={title}>
      {(schoolClass) =>
        schoolClass.role === 'parent' && family.data?.length && !awaitsRepeated ? (
          <NewRequestForm
            schoolClass={schoolClass}
            family={family.data}
            earlier={earlier.data ?? []}
            repeatId={repeat}
          />
        ) : (
          <Screen title={title}>
            <QueryState<unknown> query={awaitsRepeated ? earlier : family}>
              {() => <Empty icon="users" title={t('requests.form.noChild')} />}
            </QueryState>
          </Screen>
        )
      }
    </ClassGate>
  );
}
