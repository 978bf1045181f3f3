import type { DocumentDetail, PostDocument } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, QueryState, Row, Stack, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { colors, size, space } from '@/theme';
import { FirstPage, pageShape, Paper } from './Paper';
import { useDocument, useWholeDocumentKept } from './queries';
import { SelectableText } from './SelectableText';

/** Each picture on show takes several megabytes of a phone's memory. Few notices are longer than this. */
const PAGES_AT_ONCE = 10;

const views = [
  { view: 'asPages', icon: 'file' },
  { view: 'asText', icon: 'type' },
] as const;
type ViewName = (typeof views)[number]['view'];

function ViewTabs({
  value,
  onChange,
}: {
  value: ViewName;
  onChange: (view: ViewName) => void;
}): ReactElement {
  return (
    <Row gap="xxs" role="tablist" style={styles.tabs}>
      {views.map(({ view, icon }) => {
        const color = view === value ? 'action' : 'secondary';
        return (
          <Touchable
            key={view}
            role="tab"
            aria-label={t(`documents.${view}`)}
            aria-selected={view === value}
            style={[styles.tab, view === value && styles.chosenTab]}
            onPress={() => onChange(view)}
          >
            <Icon name={icon} size={size.iconSmall} color={color} />
            <Text variant="bodyStrong" color={color} style={styles.tabLabel}>
              {t(`documents.${view}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

function Pictures({ detail }: { detail: DocumentDetail }): ReactElement {
  const [shown, setShown] = useState(PAGES_AT_ONCE);
  const left = detail.pages.length - shown;
  return (
    <>
      {detail.pages.slice(0, shown).map((_, index) => (
        <Paper key={index} detail={detail} index={index} />
      ))}
      {left > 0 && (
        <View style={styles.sheet}>
          <Button
            variant="quiet"
            icon="chevron-down"
            accessibilityLabel={t('documents.morePages', { number: left })}
            onPress={() => setShown(shown + PAGES_AT_ONCE)}
          />
        </View>
      )}
    </>
  );
}

function Texts({ detail: { pages } }: { detail: DocumentDetail }): ReactElement[] {
  return pages.map(({ text }, index) => (
    <Stack key={index} gap="sm" style={[styles.sheet, styles.text]}>
      {pages.length > 1 && (
        <Text variant="label" color="muted" role="heading" aria-level={3}>
          {t('documents.page', { page: index + 1, total: pages.length })}
        </Text>
      )}
      {text ? <SelectableText text={text} /> : <Text color="secondary">{t('documents.noText')}</Text>}
    </Stack>
  ));
}

/** Holds the pages' place while they load, so that a reply slip below them does not move under a finger. */
function Awaited({ document }: { document: PostDocument }): ReactElement[] {
  return Array.from({ length: Math.min(document.pageCount, PAGES_AT_ONCE) }, (_, index) => (
    <View key={index} style={[styles.sheet, { aspectRatio: pageShape(document) }]}>
      {index === 0 && <FirstPage document={document} />}
    </View>
  ));
}

/** Every page, as pictures or as text. */
export function DocumentPages({ document }: { document: PostDocument }): ReactElement {
  const [view, setView] = useState<ViewName>('asPages');
  const query = useDocument(document.id);
  useWholeDocumentKept(query.data);
  const Pages = view === 'asText' ? Texts : Pictures;
  return (
    <>
      <ViewTabs value={view} onChange={setView} />
      <Stack gap="xs" style={styles.desk}>
        {!query.data && !query.error && !query.isPaused ? (
          <Awaited document={document} />
        ) : (
          <QueryState query={query}>{(detail) => <Pages detail={detail} />}</QueryState>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { alignItems: 'stretch' },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    borderBottomWidth: size.line,
    borderColor: colors.transparent,
  },
  chosenTab: { borderColor: colors.action },
  tabLabel: { flexShrink: 1 },
  desk: { paddingVertical: size.hairline, backgroundColor: colors.divider },
  sheet: { backgroundColor: colors.card },
  text: { padding: space.card },
});
