import type { Post } from '@school-family/contract';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, useContentStyle } from '@/components';
import { t } from '@/i18n';
import { useMe } from '@/lib/session';
import { useIsWatched } from '@/lib/useIsWatched';
import { radius, shadow } from '@/theme';

/** Says that a post has arrived above the place where the person is reading. */
export function NewPostMarker({ post, onShow }: { post: Post; onShow: () => void }): ReactElement {
  // A teacher who comes back from Compose is taken to what they have just sent.
  const isOwn = useMe().id === post.authorId;
  const isBack = useIsWatched() && isOwn;
  const show = useEffectEvent(onShow);
  useEffect(() => {
    if (isBack) show();
  }, [isBack]);

  return (
    <View aria-live="polite" style={[styles.marker, { bottom: useContentStyle().paddingBottom }]}>
      <Button compact pill icon="arrow-up" accessibilityLabel={t('posts.newAbove')} onPress={onShow} />
    </View>
  );
}

const styles = StyleSheet.create({
  // At the bottom, since the toast about the same post covers the top.
  marker: { ...shadow.floating, position: 'absolute', alignSelf: 'center', borderRadius: radius.pill },
});
