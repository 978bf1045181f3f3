import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components';
import { t } from '@/i18n';

/** Turns the viewer on a phone whose rotation is locked, as most are. Leaving the viewer undoes it. */
export function TurnScreenButton(): ReactElement | null {
  const { width, height } = useWindowDimensions();
  useFocusEffect(useCallback(() => () => void unlockAsync(), []));
  // An iPad ignores an app that shares the screen and asks to be turned.
  if (Platform.OS === 'ios' && Platform.isPad) return null;
  return (
    <IconButton
      icon="rotate-cw"
      color="onDark"
      accessibilityLabel={t('media.viewer.turn')}
      onPress={() => lockAsync(width < height ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP)}
    />
  );
}
