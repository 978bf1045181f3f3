import type { MediaItem } from '@school-family/contract';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Empty, goBack, IconButton, Row, Text } from '@/components';
import { colors, size, space } from '@/theme';
import { SaveButton } from '../SaveButton';
import { Pager } from './Pager';
import type { Size } from './zoomMath';

export function ViewerFrame({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <GestureHandlerRootView style={styles.backdrop}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.fill}>
        <Row between style={styles.bar}>
          <IconButton icon="x" color="onDark" accessibilityLabel={t('media.viewer.close')} onPress={goBack} />
          <Text variant="bodyStrong" color="onDark" aria-live="polite" style={styles.title}>
            {title}
          </Text>
        </Row>
        {children}
      </SafeAreaView>
    </GestureHandlerRootView>
  );
}

export function ViewerMessage({ children }: { children: ReactNode }): ReactElement {
  return (
    <ViewerFrame>
      <View style={styles.message}>{children}</View>
    </ViewerFrame>
  );
}

interface ViewerProps {
  items: MediaItem[];
  startId: string;
  /** Given while more items can be loaded. */
  onNeedMore?: () => void;
}

const LOOK_AHEAD = 5;

export function Viewer({ items, startId, onNeedMore }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  // By id, since a new post or a deletion moves every index.
  const [currentId, setCurrentId] = useState(startId);
  const [measured, setMeasured] = useState<Size>();
  const window = useWindowDimensions();
  const index = items.findIndex(({ id }) => id === currentId);
  const item = items[index];
  const needsMore = !item || index >= items.length - LOOK_AHEAD;
  useEffect(() => {
    if (needsMore) onNeedMore?.();
  }, [needsMore, onNeedMore]);

  if (!item)
    return (
      <ViewerMessage>{!onNeedMore && <Empty icon="slash" title={t('media.viewer.gone')} />}</ViewerMessage>
    );
  const turnTo = (next: number): void => setCurrentId(items[next]?.id ?? currentId);
  return (
    <ViewerFrame title={`${index + 1} / ${items.length}${onNeedMore ? '+' : ''}`}>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setMeasured({ width: layout.width, height: layout.height })
        }
      >
        <Pager items={items} item={item} index={index} page={measured ?? window} onTurn={turnTo} />
      </View>
      <Row between style={[styles.bar, styles.column]}>
        <IconButton
          icon="chevron-left"
          color="onDark"
          accessibilityLabel={t('media.viewer.previous')}
          disabled={index === 0}
          onPress={() => turnTo(index - 1)}
        />
        <View style={styles.save}>
          <SaveButton key={item.id} item={item} variant="secondary" />
        </View>
        <IconButton
          icon="chevron-right"
          color="onDark"
          accessibilityLabel={t('media.viewer.next')}
          disabled={index === items.length - 1}
          onPress={() => turnTo(index + 1)}
        />
      </Row>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  bar: { padding: space.sm },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  title: { paddingHorizontal: space.sm },
  stage: { flex: 1, overflow: 'hidden' },
  save: { flexShrink: 1 },
  message: {
    flex: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.content,
    padding: space.lg,
  },
});
