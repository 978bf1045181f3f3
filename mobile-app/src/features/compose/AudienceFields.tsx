import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Choice, FieldError, QueryState, Row, Stack, Text } from '@/components';
import { useChildren } from '@/features/classes/queries';
import { childNames } from '@/features/posts/childNames';
import { t } from '@/i18n';
import { problemText } from '@/i18n/messages';
import type { PostForm } from './postForm';
import { RecipientChip } from './RecipientChip';

interface AudienceFieldsProps {
  classId: string;
  form: PostForm;
  locked: boolean;
}

export function AudienceFields({ classId, form: { control }, locked }: AudienceFieldsProps): ReactElement {
  const children = useChildren(classId);
  const wholeClass = useController({ control, name: 'wholeClass' }).field;
  const { field, fieldState } = useController({ control, name: 'audienceChildIds' });
  const { value: chosen, onChange: choose } = field;
  const names = childNames(
    children.data?.filter(({ id }) => chosen.includes(id)).map(({ name }) => name) ?? [],
  );

  // A chosen child who has left would have no chip to untick. With none left, sending is refused.
  useEffect(() => {
    const present = chosen.filter((id) => children.data?.some((child) => child.id === id) ?? true);
    if (present.length < chosen.length) choose(present);
  }, [children.data, chosen, choose]);

  return (
    <Stack gap="sm">
      <Choice
        label={t('posts.compose.audience')}
        options={[
          { value: true, label: t('posts.compose.wholeClass'), icon: 'users' },
          { value: false, label: t('posts.compose.chosen'), icon: 'lock' },
        ]}
        value={wholeClass.value}
        onChange={wholeClass.onChange}
        disabled={locked}
      />
      {!wholeClass.value && (
        <>
          <Text variant="label" color="secondary">
            {t('posts.compose.whichChildren')}
          </Text>
          <QueryState query={children}>
            {(list) => (
              <Row wrap role="group" aria-label={t('posts.compose.chosen')}>
                {list.length === 0 && <Text color="secondary">{t('posts.compose.noChildren')}</Text>}
                {list.map(({ id, name, parentUserId }) => (
                  <RecipientChip
                    key={id}
                    label={parentUserId ? name : t('posts.compose.notJoined', { name })}
                    ids={[id]}
                    chosen={chosen}
                    onChange={choose}
                    disabled={locked}
                  />
                ))}
              </Row>
            )}
          </QueryState>
          <FieldError message={fieldState.error && problemText(fieldState.error.message ?? 'invalid')} />
          {!!names && (
            <Text variant="hint" color="muted">
              {t('posts.compose.toChosen', { names })}
            </Text>
          )}
        </>
      )}
    </Stack>
  );
}
