import { api, type Comment } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, confirm, Grow, Icon, Row, Text, toast, Touchable } from '@/components';
import { CommentMenu } from '@/features/moderation/CommentMenu';
import { LinkedText } from '@/features/posts/LinkedText';
import type { PostInClass } from '@/features/posts/PostGate';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { useOnline } from '@/lib/network';
import { useMe } from '@/lib/session';
import { useFormatWhen } from '@/lib/useFormatWhen';
import { size, space } from '@/theme';
import { changeComments } from './queries';

export function CommentRow({ post, schoolClass, comment }: PostInClass & { comment: Comment }): ReactElement {
  const online = useOnline();
  const formatWhen = useFormatWhen();
  const { displayName: name, avatarUrl } = comment.author;
  const isOwn = useMe().id === comment.authorId;
  const canDelete = isOwn || schoolClass.role === 'teacher';
  const deletion = useMutation({
    mutationFn: () => call(api.deleteComment, { params: { id: post.id, commentId: comment.id } }),
    onSettled(_reply, error) {
      if (error && !hasCode(error, 'not_found')) toast.error(error);
      else changeComments(post, (comments) => comments.filter(({ id }) => id !== comment.id));
    },
  });

  async function askToDelete(): Promise<void> {
    const title = t('posts.comments.deleteTitle');
    if (await confirm({ title, confirmLabel: t('common.delete'), destructive: true })) deletion.mutate();
  }

  return (
    <Row style={styles.row}>
      <Avatar name={name} url={avatarUrl} size={size.discSmall} />
      <Grow>
        <Row wrap style={styles.byline}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          {comment.byTeacher && <Badge label={t('common.teacher')} />}
          <Text variant="hint" color="muted">
            {formatWhen(comment.createdAt)}
          </Text>
        </Row>
        <LinkedText variant="body" text={comment.body} />
      </Grow>
      {canDelete && (
        <Touchable
          aria-label={t('posts.comments.delete', { name })}
          disabled={!online || deletion.isPending}
          onPress={askToDelete}
          style={styles.delete}
        >
          <Icon name="trash-2" size={size.iconSmall} color="muted" />
        </Touchable>
      )}
      {!isOwn && <CommentMenu comment={comment} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  byline: { rowGap: 0 },
  name: { flexShrink: 1 },
  delete: {
    width: size.touch,
    height: size.touch,
    margin: -space.md,
    marginLeft: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
