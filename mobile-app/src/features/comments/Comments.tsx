import type { Comment } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Grow, Icon, QueryState, Row, Text } from '@/components';
import type { PostInClass } from '@/features/posts/PostGate';
import { t } from '@/i18n';
import { size, space } from '@/theme';
import { CommentRow } from './CommentRow';
import { useComments, useFamilyNames } from './queries';
import { familiesOpenTo, privateFamiliesIn, threadsOf, type Family } from './threads';

interface CommentsProps extends PostInClass {
  onReply: (family: Family) => void;
}

export function Comments({ onReply, ...subject }: CommentsProps): ReactElement {
  const { post, schoolClass } = subject;
  const query = useComments(post.id);
  const isTeacher = schoolClass.role === 'teacher';
  const privateFamilies = privateFamiliesIn(query.data);
  const isThreaded = post.wholeClass ? privateFamilies.length > 0 : isTeacher;
  const names = useFamilyNames(post, isThreaded);
  const canReply = isTeacher && !schoolClass.archived && post.comments !== 'off';
  const open = canReply ? familiesOpenTo('teacher', post, privateFamilies) : [];
  const rows = (comments: Comment[]): ReactElement[] =>
    comments.map((comment) => <CommentRow key={comment.id} {...subject} comment={comment} />);

  function thread(family: Family, comments: Comment[]): ReactElement {
    const label = names.label(family);
    return (
      <Card key={family} role="group" aria-label={label} style={styles.thread}>
        <Row gap="xs">
          <Icon name={family ? 'lock' : 'users'} size={size.iconSmall} />
          <Grow>
            <Text variant="label" color="secondary">
              {label}
            </Text>
          </Grow>
          {open.length > 1 && open.includes(family) && (
            <Row style={styles.reply}>
              <Button
                compact
                variant="quiet"
                label={t('posts.comments.reply')}
                accessibilityLabel={t('posts.comments.replyTo', { thread: label })}
                onPress={() => onReply(family)}
              />
            </Row>
          )}
        </Row>
        {rows(comments)}
      </Card>
    );
  }

  return (
    <>
      <Text variant="card" role="heading" aria-level={2} style={styles.heading}>
        {t('posts.comments.heading')}
      </Text>
      <QueryState query={query}>
        {(comments) => {
          if (comments.length === 0)
            return post.comments !== 'off' && <Text color="muted">{t('posts.comments.none')}</Text>;
          if (isThreaded) return threadsOf(comments).map((each) => thread(each.family, each.comments));
          return <Card style={styles.thread}>{rows(comments)}</Card>;
        }}
      </QueryState>
      {post.comments === 'off' && <Text color="muted">{t('posts.errors.comments_off')}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs },
  thread: { gap: space.lg },
  reply: { margin: -space.md, marginLeft: 0 },
});
