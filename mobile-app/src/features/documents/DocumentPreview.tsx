import type { PostDocument } from '@school-family/contract';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, QueryState, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { colors, radius, size, space } from '@/theme';
import { mediaSize } from '@/theme/media';
import { Paper } from './Paper';
import { useDocument } from './queries';

function PageStrip({ id }: { id: string }): ReactElement {
  return (
    <QueryState query={useDocument(id)}>
      {(detail) => (
        <Stack gap="sm" style={styles.desk}>
          <FlashList
            horizontal
            data={detail.pages}
            contentContainerStyle={styles.strip}
            renderItem={({ index }) => <Paper detail={detail} index={index} style={styles.page} />}
          />
          <Text variant="hint" color="secondary" style={styles.hint}>
            {t('documents.previewHint')}
          </Text>
        </Stack>
      )}
    </QueryState>
  );
}

/** For Compose: the very pages that families will get, or that they will get none. */
export function DocumentPreview({ document }: { document: PostDocument }): ReactElement {
  return document.pageCount > 0 ? (
    <PageStrip id={document.id} />
  ) : (
    <Banner message={t('documents.preferPdf')} />
  );
}

const styles = StyleSheet.create({
  desk: { paddingVertical: space.sm, borderRadius: radius.control, backgroundColor: colors.divider },
  strip: { paddingHorizontal: space.xs },
  page: { height: mediaSize.previewPage, marginHorizontal: space.xs, borderRadius: size.line },
  hint: { paddingHorizontal: space.sm },
});
