import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Badge, goBack, Grow, IconButton, QueryState, Row, Text } from '@/components';
import { isRecording } from '@/features/media/microphone';
import { t } from '@/i18n';
import type { QueryLike } from '@/lib/queries';
import { useStore } from '@/lib/store';
import { size, space } from '@/theme';
import { TurnScreenButton } from './TurnScreenButton';

interface ViewerFrameProps {
  name?: string;
  /** Such as "2 / 5". */
  place?: string;
  children?: ReactNode;
}

export function ViewerFrame({ name, place, children }: ViewerFrameProps): ReactElement {
  const recording = useStore(isRecording);
  return (
    <SafeAreaView style={styles.fill}>
      <StatusBar style="light" />
      <Row gap="xs" style={styles.bar}>
        <IconButton icon="x" color="onDark" accessibilityLabel={t('media.viewer.close')} onPress={goBack} />
        <Grow>
          {recording ? (
            <Badge tone="danger" icon="mic" label={t('media.viewer.recording')} />
          ) : (
            <Text variant="bodyStrong" color="onDark" numberOfLines={1}>
              {name}
            </Text>
          )}
        </Grow>
        <Text variant="bodyStrong" color="onDark" aria-live="polite" style={styles.place}>
          {place}
        </Text>
        <TurnScreenButton />
      </Row>
      {children}
    </SafeAreaView>
  );
}

export function ViewerMessage({ children }: { children: ReactNode }): ReactElement {
  return (
    <ViewerFrame>
      <View style={styles.message}>{children}</View>
    </ViewerFrame>
  );
}

export function ViewerWaiting({ query }: { query: QueryLike<unknown> }): ReactElement {
  return (
    <ViewerMessage>
      <QueryState query={query} gone={t('media.viewer.gone')}>
        {() => null}
      </QueryState>
    </ViewerMessage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { padding: space.sm },
  place: { paddingHorizontal: space.sm },
  message: {
    flex: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.content,
    padding: space.lg,
  },
});
