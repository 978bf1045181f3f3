import { api, type BodyOf } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Choice, ErrorCard, Grow, IconButton, Row, Sheet } from '@/components';
import { FormField } from '@/components/FormField';
import type { PostInClass } from '@/features/posts/PostGate';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { showFieldErrors, useSchemaForm } from '@/lib/forms';
import { useOnline } from '@/lib/network';
import { size, space } from '@/theme';
import { growsWithText } from '@/theme/posts';
import { changeComments } from './queries';
import { ReadersRow } from './ReadersRow';
import type { Family } from './threads';
import { useCommentDraft } from './useCommentDraft';
import { useReaders } from './useReaders';

interface CommentBoxProps extends PostInClass {
  chosen: Family | undefined;
  onChoose: (family: Family) => void;
  /** Is told whether the new comment is the last one on the screen. */
  onSent: (isLast: boolean) => unknown;
}

export function CommentBox({
  post,
  schoolClass,
  chosen,
  onChoose,
  onSent,
}: CommentBoxProps): ReactElement | null {
  const online = useOnline();
  const readers = useReaders({ post, schoolClass }, chosen);
  const { open, family: childId, isPrivate } = readers;
  const [choosing, setChoosing] = useState(false);
  const form = useSchemaForm(api.createComment.body, { body: '' });
  const text = useWatch({ control: form.control, name: 'body' });
  const key = useCommentDraft(post.id, { body: text, isPrivate, chosen }, (draft) => {
    form.setValue('body', draft.body);
    if (draft.isPrivate) readers.setPrivate(true);
    if (draft.chosen !== undefined) onChoose(draft.chosen);
  });

  useEffect(() => {
    if (chosen !== undefined) form.setFocus('body');
  }, [chosen, form]);

  const sending = useMutation({
    async mutationFn({ body, typed }: { body: BodyOf<typeof api.createComment>; typed: string }) {
      const comment = await call(api.createComment, {
        params: { id: post.id },
        body,
        idempotencyKey: key.current(),
      });
      key.renew();
      // The field stays open while sending, so that the keyboard does too. What was typed since is kept.
      const now = form.getValues('body');
      form.reset({ body: now.startsWith(typed) ? now.slice(typed.length) : now });
      onSent(readers.isLast);
      changeComments(post, (comments) => [...comments.filter(({ id }) => id !== comment.id), comment]);
    },
    onError(error) {
      showFieldErrors(form, error);
      if (!hasCode(error, 'already_sent', 'not_found')) return;
      key.renew();
      changeComments(post, (comments) => comments);
    },
  });
  const send = form.handleSubmit(({ body }) => {
    if (childId === undefined) setChoosing(true);
    else sending.mutate({ body: { body, childId }, typed: form.getValues('body') });
  });

  if (!post.wholeClass && open.length === 0) return null;
  return (
    <>
      <ErrorCard error={sending.error} onRetry={send} />
      <Row gap="xs" style={styles.entry}>
        <Grow>
          <FormField
            control={form.control}
            name="body"
            label=""
            accessibilityLabel={t('posts.comments.field')}
            accessibilityHint={readers.sentence}
            placeholder={t('posts.comments.placeholder')}
            multiline
            style={[styles.input, growsWithText]}
          />
        </Grow>
        <View style={styles.send}>
          <IconButton
            icon="send"
            color="action"
            accessibilityLabel={t('posts.comments.send')}
            disabled={!online || !text.trim() || sending.isPending}
            onPress={send}
          />
        </View>
      </Row>
      <ReadersRow readers={readers} onChoose={() => setChoosing(true)} />
      <Sheet visible={choosing} title={t('posts.comments.to')} onClose={() => setChoosing(false)}>
        <Choice
          hideLabel
          label={t('posts.comments.to')}
          options={open.map((family) => ({
            value: family,
            label: readers.label(family),
            icon: family ? 'lock' : 'users',
          }))}
          value={childId}
          onChange={(family) => {
            onChoose(family);
            setChoosing(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-end' },
  input: { minHeight: size.control, maxHeight: size.textArea },
  send: { marginBottom: space.xs, marginRight: -space.sm },
});
