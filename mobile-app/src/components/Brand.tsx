import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacity, radius, size as sizes } from '@/theme';
import { logo } from '@/theme/logo';
import { Drawing } from './Drawing';

export function Logo({ size = sizes.logo }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Drawing {...logo} size={size} />
    </View>
  );
}

/** Three circles that run off the edges of their parent. */
export function BrandCircles({ faint }: { faint?: boolean }): ReactElement {
  return (
    <View aria-hidden style={[styles.layer, { opacity: faint ? opacity.faint : opacity.wash }]}>
      <View style={[styles.circle, styles.sky]} />
      <View style={[styles.circle, styles.teal]} />
      <View style={[styles.circle, styles.pink]} />
    </View>
  );
}

const { large, medium, small } = sizes.circles;

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill },
  sky: { width: large, top: -large / 4, right: -large / 4, backgroundColor: colors.sky },
  teal: { width: medium, bottom: -medium / 3, left: -medium / 4, backgroundColor: colors.teal },
  pink: { width: small, top: '16%', left: -small / 2, backgroundColor: colors.pink },
});
