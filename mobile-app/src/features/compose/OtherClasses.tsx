import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldError, Row, Stack, Text } from '@/components';
import { canPostIn, useClasses } from '@/features/classes/queries';
import { currentLanguage, t } from '@/i18n';
import { problemText } from '@/i18n/messages';
import type { PostForm } from './postForm';
import { RecipientChip } from './RecipientChip';

interface OtherClassesProps {
  classId: string;
  form: PostForm;
  locked: boolean;
}

export function OtherClasses({ classId, form: { control }, locked }: OtherClassesProps): ReactElement | null {
  const { field, fieldState } = useController({ control, name: 'otherClassIds' });
  const { value: chosen, onChange: choose } = field;
  const others = (useClasses().data ?? [])
    .filter((each) => each.id !== classId && canPostIn(each))
    .sort((one, other) => one.name.localeCompare(other.name, currentLanguage(), { numeric: true }));
  const allIds = others.map(({ id }) => id);

  // A chosen class that has since been archived or left would have no chip to untick.
  useEffect(() => {
    if (!chosen.every((id) => allIds.includes(id))) choose(chosen.filter((id) => allIds.includes(id)));
  });

  if (others.length === 0) return null;
  const choice = { chosen, onChange: choose, disabled: locked };
  return (
    <Stack gap="xs">
      <Text variant="label" color="secondary">
        {t('posts.options.classes')}
      </Text>
      <Row wrap role="group" aria-label={t('posts.options.classes')}>
        {others.length > 1 && (
          <RecipientChip {...choice} label={t('posts.options.allClasses')} ids={allIds} />
        )}
        {others.map(({ id, name }) => (
          <RecipientChip key={id} {...choice} label={name} ids={[id]} />
        ))}
      </Row>
      <FieldError message={fieldState.error && problemText(fieldState.error.message ?? 'invalid')} />
    </Stack>
  );
}
