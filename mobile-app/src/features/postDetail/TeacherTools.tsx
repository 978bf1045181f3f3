import { api, type Post, type SchoolClass } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, ListRow, Row, Sheet, toast } from '@/components';
import { canPostIn, useClasses } from '@/features/classes/queries';
import { startDraftFrom } from '@/features/compose/drafts';
import { storePost } from '@/features/posts/cache';
import type { PostInClass } from '@/features/posts/PostGate';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { useOnline } from '@/lib/network';

function PinButton({ post }: { post: Post }): ReactElement {
  const pinning = useMutation({
    mutationFn: () => call(api.pinPost, { params: { id: post.id }, body: { pinned: !post.pinned } }),
    onSuccess(saved) {
      storePost(saved);
      if (saved.pinned) toast.success(t('posts.pins.done'));
    },
    onError: (error) => toast.error(error),
  });
  return (
    <Button
      compact
      variant="secondary"
      icon="bookmark"
      accessibilityLabel={t(post.pinned ? 'posts.pins.unpin' : 'posts.pins.pin')}
      busy={pinning.isPending}
      disabled={!useOnline()}
      onPress={() => pinning.mutate()}
    />
  );
}

/** A post in an archived class, such as last year's, can start one in any class that is still open. */
function ReuseButton({ post, schoolClass }: PostInClass): ReactElement | null {
  const online = useOnline();
  const [choosing, setChoosing] = useState(false);
  const openClasses = useClasses().data?.filter(canPostIn) ?? [];
  const reuse = useMutation({
    onMutate: () => setChoosing(false),
    mutationFn: ({ id }: SchoolClass) => startDraftFrom(post, id),
    onError: (error) => toast.error(error),
  });
  const startIn = (target: SchoolClass): void =>
    reuse.mutate(target, { onSuccess: () => router.navigate(`/classes/${target.id}/compose`) });

  if (openClasses.length === 0) return null;
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="copy"
        accessibilityLabel={t('posts.detail.reuse')}
        busy={reuse.isPending}
        disabled={!online}
        onPress={() => (canPostIn(schoolClass) ? startIn(schoolClass) : setChoosing(true))}
      />
      <Sheet visible={choosing} title={t('posts.detail.reuseIn')} onClose={() => setChoosing(false)}>
        {openClasses.map((each) => (
          <ListRow
            key={each.id}
            icon="users"
            title={each.name}
            subtitle={each.institutionName}
            onPress={() => startIn(each)}
          />
        ))}
      </Sheet>
    </>
  );
}

export function TeacherTools({ post, schoolClass }: PostInClass): ReactElement {
  return (
    <Row wrap>
      {post.kind === 'notice' && canPostIn(schoolClass) && <PinButton post={post} />}
      <ReuseButton post={post} schoolClass={schoolClass} />
    </Row>
  );
}
