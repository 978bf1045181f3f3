import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '@/lib/server';
import { accents, radius, size as sizes } from '@/theme';
import { CoverImage } from './CoverImage';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
}

/** The initial stays under the photo, so it shows when the photo cannot load. */
export function Avatar({ name, url, size = sizes.disc }: AvatarProps): ReactElement {
  const letters = Array.from(name.trim());
  const seed = letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const accent = accents[seed % accents.length] ?? accents[0];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: accent.fill }]}>
      <Text
        variant="card"
        allowFontScaling={false}
        style={{ color: accent.text, fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {letters[0]?.toUpperCase() ?? <Icon name="user" size={size * 0.4} color={accent.text} />}
      </Text>
      {!!url && <CoverImage uri={absoluteUrl(url)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
