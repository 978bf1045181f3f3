import { api, type Comment } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, confirm, IconButton, toast } from '@/components';
import { refreshPostScreen } from '@/features/posts/cache';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { space } from '@/theme';
import { ReportSheet } from './ReportSheet';

/** Beside someone else's comment: report it, or block its author. */
export function CommentMenu({ comment }: { comment: Comment }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { id: commentId, postId } = comment;
  const name = comment.author.displayName;
  const blocking = useMutation({
    mutationFn: () => call(api.blockCommenter, { params: { id: postId, commentId } }),
    onSuccess() {
      setIsOpen(false);
      toast.success(t('moderation.block.done', { name }));
      void refreshPostScreen(postId);
    },
    onError: (error) => toast.error(error),
  });

  async function askToBlock(): Promise<void> {
    const agreed = await confirm({
      icon: 'eye-off',
      title: t('moderation.block.title', { name }),
      message: t(comment.byTeacher ? 'moderation.block.teacherMessage' : 'moderation.block.message'),
      confirmLabel: t('moderation.block.confirm'),
      destructive: true,
    });
    if (agreed) blocking.mutate();
  }

  return (
    <View style={styles.corner}>
      <IconButton
        icon="more-vertical"
        color="muted"
        accessibilityLabel={t('moderation.commentMenu', { name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportSheet
          title={t('moderation.report.comment')}
          target={{ postId, commentId }}
          onClose={() => setIsOpen(false)}
        >
          <Button
            variant="secondary"
            icon="eye-off"
            accessibilityLabel={t('moderation.block.action')}
            busy={blocking.isPending}
            onPress={askToBlock}
          />
        </ReportSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ corner: { margin: -space.md, marginLeft: 0 } });
