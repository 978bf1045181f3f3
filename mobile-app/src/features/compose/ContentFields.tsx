import { countCodePoints, limits, readableSymbols } from '@school-family/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner, Card, Reveal } from '@/components';
import { FormField } from '@/components/FormField';
import { DocumentPreview } from '@/features/documents/DocumentPreview';
import { AttachmentPicker } from '@/features/media/AttachmentPicker';
import type { Attachments } from '@/features/media/useAttachments';
import { SlipEditor } from '@/features/slips/SlipEditor';
import { t } from '@/i18n';
import { space, typography } from '@/theme';
import { growsWithText, postSize } from '@/theme/posts';
import type { PostForm } from './postForm';

const COUNT_FROM = limits.postBody * 0.8;

interface ContentFieldsProps {
  form: PostForm;
  attachments: Attachments;
  /** How many attachments the draft had that are no longer there. */
  lostCount: number;
  /** While sending, since what is typed then would not be in the post. */
  locked: boolean;
}

export function ContentFields({
  form: { control },
  attachments,
  lostCount,
  locked,
}: ContentFieldsProps): ReactElement {
  const [kind, body] = useWatch({ control, name: ['kind', 'body'] });
  const length = countCodePoints(body);
  const { field: slip, formState } = useController({ control, name: 'slip' });
  const slipErrors = formState.errors.slip;
  return (
    <>
      <Card style={styles.card}>
        <FormField
          control={control}
          name="title"
          format={readableSymbols}
          label={t(kind === 'news' ? 'posts.compose.optionalTitle' : 'posts.compose.postTitle')}
          accessibilityLabel={t('posts.compose.postTitle')}
          readOnly={locked}
        />
        <FormField
          control={control}
          name="body"
          format={readableSymbols}
          label={t('posts.compose.body')}
          hint={
            length >= COUNT_FROM ? t('posts.compose.length', { length, max: limits.postBody }) : undefined
          }
          multiline
          readOnly={locked}
          style={[styles.message, growsWithText]}
        />
        {kind === 'learning' && (
          <FormField
            control={control}
            name="learningContentUrl"
            icon="link"
            label={t('posts.compose.link')}
            hint={t('posts.compose.linkHint')}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            readOnly={locked}
          />
        )}
        {lostCount > 0 && !attachments.changed && (
          <Reveal>
            <Banner
              tone="warning"
              icon="paperclip"
              message={t('posts.drafts.lostFiles', { count: lostCount })}
            />
          </Reveal>
        )}
        <AttachmentPicker attachments={attachments} disabled={locked} DocumentPreview={DocumentPreview} />
      </Card>
      {kind === 'notice' && (
        <SlipEditor
          value={slip.value}
          onChange={slip.onChange}
          showProblems={!!slipErrors}
          deadlineProblem={slipErrors?.dueAt?.message}
          disabled={locked}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  // Past its greatest height it scrolls inside, which keeps the cursor above the keyboard.
  message: {
    minHeight: postSize.messageArea,
    maxHeight: postSize.messageAreaMax,
    lineHeight: typography.post.lineHeight,
  },
});
