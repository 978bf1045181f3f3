import { readableSymbols } from '@school-family/contract';
import { Link, type ExternalPathString } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '@/components';
import { colors } from '@/theme';
import { splitLinks } from './links';

/** What someone wrote: it can be copied, and its web addresses open in the browser. */
export function LinkedText({ text, ...look }: { text: string } & TextProps): ReactElement {
  return (
    <Text variant="post" selectable {...look}>
      {splitLinks(readableSymbols(text)).map((part, index) =>
        part.url ? (
          <Link
            key={index}
            href={part.url as ExternalPathString}
            target="_blank"
            rel="noopener noreferrer"
            style={styles.link}
          >
            {part.text}
          </Link>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { color: colors.action, textDecorationLine: 'underline' } });
