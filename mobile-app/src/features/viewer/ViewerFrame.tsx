import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { goBack, IconButton, QueryState, Row, Text, type QueryLike } from '@/components';
import { size, space } from '@/theme';

export function ViewerFrame({ title, children }: { title?: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.fill}>
      <StatusBar style="light" />
      <Row between style={styles.bar}>
        <IconButton icon="x" color="onDark" accessibilityLabel={t('media.viewer.close')} onPress={goBack} />
        <Text variant="bodyStrong" color="onDark" aria-live="polite" style={styles.title}>
          {title}
        </Text>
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
  const { t } = useTranslation();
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
  title: { paddingHorizontal: space.sm },
  message: {
    flex: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.content,
    padding: space.lg,
  },
});
