import { api, type SchoolClass } from '@school-family/contract';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { Button, Empty } from '@/components';
import { PostList } from '@/features/posts/PostList';
import { usePosts } from '@/features/posts/queries';
import { t } from '@/i18n';
import { useIsWatched } from '@/lib/useIsWatched';
import { call } from '@/lib/api';
import { useOnline } from '@/lib/network';
import { canPostIn, refreshUnreadCount, useChildren } from '@/features/classes/queries';
import { ListTools } from './ListTools';

/**
 * Takes the news off the class's unread count while its timeline is in view.
 * It is a component, so that a change of focus does not render the list.
 */
function MarkSeen({ classId }: { classId: string }): null {
  const { data, isFetchedAfterMount, isStale } = usePosts(classId);
  const watched = useIsWatched();
  const online = useOnline();
  const newestAt = isFetchedAfterMount || !isStale ? data?.[0]?.createdAt : undefined;
  const markedUpTo = useRef<string>(undefined);
  useEffect(() => {
    if (!watched || !online || !newestAt || newestAt === markedUpTo.current) return;
    call(api.markClassSeen, { params: { id: classId } }).then(
      () => {
        markedUpTo.current = newestAt;
        refreshUnreadCount(classId);
      },
      // The count then stays until the next look.
      () => {},
    );
  }, [watched, online, newestAt, classId]);
  return null;
}

function FirstSteps({ classId }: { classId: string }): ReactElement {
  const online = useOnline();
  const nobodyJoined = !useChildren(classId).data?.length;
  return (
    <Empty
      icon={nobodyJoined ? 'user-plus' : 'edit-2'}
      title={t('classes.timeline.empty')}
      hint={t(nobodyJoined ? 'classes.timeline.inviteHint' : 'classes.timeline.teacherHint')}
    >
      <Button
        accessibilityLabel={t(nobodyJoined ? 'classes.timeline.invite' : 'classes.timeline.write')}
        disabled={!online}
        onPress={() => router.navigate(`/classes/${classId}/${nobodyJoined ? 'invite' : 'compose'}`)}
      />
    </Empty>
  );
}

export function TimelineTab({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { id, archived } = schoolClass;
  const empty = canPostIn(schoolClass) ? (
    <FirstSteps classId={id} />
  ) : (
    <Empty
      icon="sun"
      title={t('classes.timeline.empty')}
      hint={archived ? undefined : t('classes.timeline.parentHint')}
    />
  );
  return (
    <>
      <PostList classId={id} header={<ListTools schoolClass={schoolClass} />} empty={empty} />
      <MarkSeen classId={id} />
    </>
  );
}
