import type { PostDocument } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Stack, Text } from '@/components';
import { t } from '@/i18n';
import { colors, radius, size, space } from '@/theme';
import { mediaShape } from '@/theme/media';
import { DocumentHeading } from './DocumentHeading';
import { FirstPage, pageShape } from './Paper';

const MOST_NAMED = 3;

function Cover({ document }: { document: PostDocument }): ReactElement {
  const cropped = useWindowDimensions().width > size.dialog ? mediaShape.deskCover : mediaShape.usual;
  return (
    <View
      accessible
      role="img"
      aria-label={t('documents.firstPage', { name: document.name })}
      style={[styles.window, { aspectRatio: Math.max(cropped, pageShape(document)) }]}
    >
      <View style={[styles.page, { aspectRatio: pageShape(document) }]}>
        <FirstPage document={document} />
      </View>
    </View>
  );
}

/** For a timeline card: the top of the first page, and the files' names. A tap goes to the card, which opens the post. */
export function DocumentCovers({
  post: { documents },
}: {
  post: { documents: PostDocument[] };
}): ReactElement | null {
  if (documents.length === 0) return null;
  const cover = documents.find(({ pageCount }) => pageCount > 0);
  const inOrder = cover ? [cover, ...documents.filter((other) => other !== cover)] : documents;
  return (
    <View style={styles.frame}>
      {cover && <Cover document={cover} />}
      <Stack gap="sm" style={styles.names}>
        {inOrder.slice(0, MOST_NAMED).map((document) => (
          <DocumentHeading key={document.id} document={document} lines={1} />
        ))}
        {documents.length > MOST_NAMED && (
          <Text variant="label" color="muted">
            {t('documents.more', { number: documents.length - MOST_NAMED })}
          </Text>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  window: {
    overflow: 'hidden',
    borderBottomWidth: size.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  page: { position: 'absolute', top: 0, width: '100%' },
  names: { padding: space.sm },
});
