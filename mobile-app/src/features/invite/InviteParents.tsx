import type { SchoolClass } from '@school-family/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Button,
  ErrorCard,
  OfflineBanner,
  Screen,
  Stack,
  useContentStyle,
  useRowsInViewFirst,
} from '@/components';
import type { Panel } from '@/features/roster/panels/panel';
import { RosterSheet } from '@/features/roster/panels/RosterSheet';
import { useRoster } from '@/features/roster/queries';
import { t } from '@/i18n';
import { space } from '@/theme';
import { changesOf, countCorrections } from './draft/changes';
import type { Draft } from './draft/draft';
import { isMarked, isUnanswered, needsMending, reviewToShow, tally } from './draft/review';
import type { EditDraft } from './draft/useDraft';
import { EntryCard } from './EntryCard';
import { keyOf, kindOf, ListItem, type Item } from './ListItem';
import { ListSummary } from './ListSummary';
import { QrSheet } from './QrSheet';
import { useComparison } from './queries';
import { SendBar } from './SendBar';
import { SendResult } from './SendResult';
import { Sources } from './Sources';
import { useSend } from './useSend';

const LAYOUT_MS = 150;
const KEEP_OFFSET = { disabled: true };

function under(heading: Item, items: Item[]): Item[] {
  return items.length > 0 ? [heading, ...items] : [];
}

interface InviteParentsProps {
  schoolClass: SchoolClass;
  draft: Draft;
  edit: EditDraft;
}

export function InviteParents({ schoolClass, draft, edit }: InviteParentsProps): ReactElement {
  const classId = schoolClass.id;
  const contentStyle = useContentStyle();
  const list = useRef<FlashListRef<Item>>(null);
  const [showsQr, setShowsQr] = useState(false);
  const send = useSend(classId, edit);
  const roster = useRoster(classId);
  const [panel, open] = useState<Panel>();

  // The row being typed comes last, so that it is the one marked when it repeats another.
  const all = useMemo(() => [...draft.rows, draft.entry], [draft.rows, draft.entry]);
  const comparison = useComparison(classId, all);
  const reviewed = useMemo(() => reviewToShow(all, comparison), [all, comparison]);
  const [rows, entry] = [reviewed.slice(0, -1), reviewed.at(-1)];

  // The filter remembers the rows that it hid, so that a row does not vanish as it is being mended.
  const [hidden, setHidden] = useState<Set<string>>();
  const shown = rows.filter(({ key }) => !hidden?.has(key));
  const missing = (comparison?.missing ?? []).map((child) => ({
    ...child,
    ticked: !!draft.remove?.includes(child.id),
  }));
  const items: Item[] = [
    ...shown.filter(({ unchanged }) => !unchanged),
    ...under('missing', missing),
    ...under('leftOut', draft.setAside),
    ...under(
      'unchanged',
      shown.filter(({ unchanged }) => unchanged),
    ),
    ...(roster.data ? under(roster.data, roster.data.families) : []),
  ];
  const renderItem = useCallback(
    ({ item }: { item: Item }) => <ListItem item={item} edit={edit} open={open} />,
    [edit],
  );
  const unmarked = rows.filter((row) => !isMarked(row)).map(({ key }) => key);
  const filter = { on: !!hidden, toggle: () => setHidden(hidden ? undefined : new Set(unmarked)) };
  const canFilter = !!hidden || (unmarked.length > 0 && unmarked.length < rows.length);

  // A list that was just brought in starts below the fold.
  const [imports, setImports] = useState(0);
  const summaryTop = useRef(0);
  useEffect(() => {
    if (imports === 0) return;
    const timer = setTimeout(
      () => list.current?.scrollToOffset({ offset: summaryTop.current, animated: true }),
      LAYOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [imports]);

  const sendAll = (): void => {
    Keyboard.dismiss();
    setHidden(undefined);
    const question = shown.find(isUnanswered);
    if (question) void list.current?.scrollToItem({ item: question, animated: true });
    else send.mutate(draft, { onSuccess: (sent) => sent && list.current?.scrollToOffset({ offset: 0 }) });
  };
  const showQr = (): void => setShowsQr(true);
  const { isPending: isSending, reset: forgetResult } = send;
  const onAdded = useCallback(() => {
    if (!isSending) forgetResult();
    setHidden(undefined);
    setImports((count) => count + 1);
  }, [isSending, forgetResult]);

  const header = (
    <Stack style={styles.header}>
      <OfflineBanner />
      {send.data && <SendResult classId={classId} sent={send.data} onShowQr={showQr} />}
      <Sources classId={classId} pasted={draft.pasted} edit={edit} onAdded={onAdded} />
      {entry && <EntryCard row={entry} edit={edit} />}
      {rows.length + draft.setAside.length > 0 && (
        <View onLayout={({ nativeEvent }) => void (summaryTop.current = nativeEvent.layout.y)}>
          <ListSummary
            tally={tally(rows)}
            missing={missing.length}
            edit={edit}
            filter={canFilter ? filter : undefined}
          />
        </View>
      )}
    </Stack>
  );

  return (
    <Screen
      title={t('invite.title')}
      subtitle={schoolClass.name}
      scroll={false}
      padded={false}
      actions={
        <Button
          compact
          variant="quiet"
          icon="maximize"
          label="QR"
          accessibilityLabel={t('invite.qr.title')}
          onPress={showQr}
        />
      }
      footer={
        <SendBar
          tally={tally(reviewed)}
          corrections={countCorrections(changesOf(reviewed, comparison, draft.remove))}
          heldBack={rows.filter(needsMending).length}
          sending={isSending}
          error={send.error}
          onSend={sendAll}
        />
      }
    >
      <FlashList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={kindOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_OFFSET}
        contentContainerStyle={contentStyle}
        {...useRowsInViewFirst()}
        ListHeaderComponent={header}
        ListFooterComponent={<ErrorCard error={roster.error} onRetry={roster.refetch} />}
        renderItem={renderItem}
      />
      {roster.data && (
        <RosterSheet
          panel={panel}
          roster={roster.data}
          schoolClass={schoolClass}
          open={open}
          close={() => open(undefined)}
        />
      )}
      {showsQr && <QrSheet classId={classId} onClose={() => setShowsQr(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.sm } });
