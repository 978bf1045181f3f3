import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Empty, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { useOnline } from '@/lib/network';
import { colors, radius, size } from '@/theme';
import { materialFrame } from '@/theme/learning';
import { MaterialPage } from './MaterialPage';
import { youtubePlayerUrl } from './youtube';

export function Material({ url }: { url: string }): ReactElement {
  const height = Math.max(materialFrame.minHeight, useWindowDimensions().height * materialFrame.share);
  // A page under another screen would go on playing, and listening.
  const focused = useIsFocused();
  // Once it has started, a moment without a signal must not restart the lesson.
  const online = useOnline();
  const [started, setStarted] = useState(online);
  if (online && !started) setStarted(true);
  const player = youtubePlayerUrl(url);

  if (!started) return <Empty icon="wifi-off" title={t('learning.material.offline')} />;
  return (
    <Stack gap="sm">
      {focused && (
        <MaterialPage
          key={url}
          url={player ?? url}
          sendsReferrer={!!player}
          style={{ ...styles.frame, height }}
        />
      )}
      <Row wrap between>
        <Text variant="hint" color="muted" style={styles.hint}>
          {t('learning.material.refusedHint')}
        </Text>
        <Button
          compact
          variant="secondary"
          icon="external-link"
          accessibilityLabel={t('learning.material.openInBrowser')}
          onPress={() => Linking.openURL(url)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 1 },
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
