import type { PostDocument } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '@/theme';
import { DocumentHeading } from './DocumentHeading';
import { DocumentPages } from './DocumentPages';
import { OriginalButtons } from './OriginalButtons';

/** Goes inside a Card, and reaches to its edges so that the print is as large as it can be. */
export function PostDocuments({ post }: { post: { documents: PostDocument[] } }): ReactElement[] {
  return post.documents.map((document) => (
    <View key={document.id} role="group" aria-label={document.name} style={styles.document}>
      <View style={styles.heading}>
        <DocumentHeading document={document} />
      </View>
      {document.pageCount > 0 && <DocumentPages document={document} />}
      <View style={styles.buttons}>
        <OriginalButtons grow document={document} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  document: {
    marginHorizontal: -space.card,
    borderTopWidth: size.hairline,
    borderColor: colors.divider,
  },
  heading: { paddingHorizontal: space.card, paddingTop: space.md, paddingBottom: space.xxs },
  buttons: { paddingHorizontal: space.card, paddingTop: space.md },
});
