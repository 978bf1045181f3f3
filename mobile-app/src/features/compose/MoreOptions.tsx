import { commentMode } from '@school-family/contract';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card, Choice, FieldError, Grow, Icon, Stack, Text, Touchable } from '@/components';
import { DayTimeField } from '@/features/posts/DayTimeField';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { problemText } from '@/i18n/messages';
import { size, space } from '@/theme';
import type { PostForm } from './postForm';

const USUAL_HOUR = 8;

interface OptionProps {
  form: PostForm;
  locked: boolean;
}

function When({ form: { control }, locked }: OptionProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'publishAt' });
  const later = (): string => field.value ?? setHours(startOfTomorrow(), USUAL_HOUR).toISOString();
  return (
    <Stack gap="sm">
      <Choice
        label={t('posts.options.when')}
        options={[
          { value: false, label: t('posts.options.now'), icon: 'send' },
          { value: true, label: t('posts.options.later'), icon: 'clock' },
        ]}
        value={!!field.value}
        onChange={(isLater) => field.onChange(isLater ? later() : null)}
        disabled={locked}
      />
      {!!field.value && (
        <DayTimeField
          label={t('posts.options.sendAt')}
          value={field.value}
          onChange={field.onChange}
          disabled={locked}
        />
      )}
      <FieldError message={fieldState.error && problemText(fieldState.error.message ?? 'invalid')} />
    </Stack>
  );
}

function CommentChoice({ form: { control }, locked }: OptionProps): ReactElement {
  const { field } = useController({ control, name: 'comments' });
  // Under a post for chosen children, each family's comments are private in any case.
  const wholeClass = useWatch({ control, name: 'wholeClass' });
  const modes = commentMode.options.filter((mode) => wholeClass || mode !== 'open');
  const mode = modes.includes(field.value) ? field.value : 'private';
  return (
    <Stack gap="xs">
      <Choice
        label={t('posts.comments.heading')}
        options={modes.map((value) => ({ value, label: t(`posts.options.comments.${value}`) }))}
        value={mode}
        onChange={field.onChange}
        disabled={locked}
      />
      <Text variant="hint" color="muted">
        {t(`posts.options.commentsHint.${mode}`)}
      </Text>
    </Stack>
  );
}

interface MoreOptionsProps extends OptionProps {
  canSchedule: boolean;
  /** The choice of other classes, for a new post. */
  classes?: ReactNode;
}

/** What most posts do not need. Whatever is chosen in it stays written on it while it is closed. */
export function MoreOptions({ canSchedule, classes, ...props }: MoreOptionsProps): ReactElement {
  const { control } = props.form;
  const [isUnfolded, setUnfolded] = useState(false);
  const { errors } = useFormState({ control, name: ['publishAt', 'otherClassIds'] });
  if (!isUnfolded && (errors.publishAt || errors.otherClassIds)) setUnfolded(true);

  const [wholeClass, otherClassIds, publishAt, comments] = useWatch({
    control,
    name: ['wholeClass', 'otherClassIds', 'publishAt', 'comments'],
  });
  const chosen = [
    wholeClass &&
      otherClassIds.length > 0 &&
      t('posts.options.classCount', { number: otherClassIds.length + 1 }),
    publishAt && t('posts.scheduled.badge', { time: formatDateTime(publishAt) }),
    comments !== 'open' && t(`posts.options.commentsChosen.${comments}`),
  ].filter(Boolean);
  const offered = t(classes ? 'posts.options.offered' : 'posts.comments.heading');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('posts.options.title')}
        aria-expanded={isUnfolded}
        accessibilityHint={chosen.join(', ')}
        onPress={() => setUnfolded(!isUnfolded)}
        style={styles.handle}
      >
        <Icon name="sliders" color="secondary" />
        <Grow>
          <Text variant="bodyStrong">{t('posts.options.title')}</Text>
          <Text variant="hint" color={chosen.length > 0 ? 'action' : 'muted'}>
            {chosen.join(' · ') || offered}
          </Text>
        </Grow>
        <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isUnfolded && (
        <Stack gap="lg" style={styles.options}>
          {wholeClass && classes}
          {canSchedule && <When {...props} />}
          <CommentChoice {...props} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
  handle: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  options: { paddingBottom: space.sm },
});
