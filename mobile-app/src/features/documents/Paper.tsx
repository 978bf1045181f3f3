import type { DocumentDetail, PostDocument } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CoverImage, Icon, Text, Touchable } from '@/components';
import { thumbnailUri } from '@/features/offline/thumbnails';
import { t } from '@/i18n';
import { colors, radius, size, space } from '@/theme';
import { mediaShape } from '@/theme/media';
import { usePageUri } from './queries';

export function pageShape({ width, height }: Pick<PostDocument, 'width' | 'height'>): number {
  return width && height ? width / height : mediaShape.paper;
}

/** The small picture of page one, which comes with the post. It fills its parent. */
export function FirstPage({ document }: { document: PostDocument }): ReactElement | null {
  const uri = thumbnailUri(document);
  return uri ? <CoverImage uri={uri} cacheKey={`${document.id}.thumb`} /> : null;
}

interface PaperProps {
  detail: DocumentDetail;
  index: number;
  style?: StyleProp<ViewStyle>;
}

/** One whole page, which opens in the viewer. */
export function Paper({ detail, index, style }: PaperProps): ReactElement {
  const uri = usePageUri(detail, index);
  const [page, total] = [index + 1, detail.pages.length];
  return (
    <Touchable
      aria-label={t('documents.page', { page, total })}
      accessibilityHint={t('documents.zoomHint')}
      style={[styles.paper, { aspectRatio: pageShape(detail.pages[index] ?? detail) }, style]}
      onPress={() => router.navigate({ pathname: '/viewer', params: { documentId: detail.id, page } })}
    >
      {!uri && <ActivityIndicator color={colors.muted} aria-hidden />}
      {uri && index > 0 && <Icon name="file-text" color="controlBorder" size={size.iconLarge} />}
      {index === 0 && <FirstPage document={detail} />}
      {uri && <CoverImage uri={uri} cacheKey={`${detail.id}.${index}`} />}
      <View style={styles.number}>
        <Icon name="zoom-in" color="onDark" size={size.skeleton} />
        <Text variant="label" color="onDark">{`${page}/${total}`}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  paper: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.card },
  number: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.secondary,
  },
});
