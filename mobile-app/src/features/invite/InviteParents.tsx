import type { SchoolClass } from '@school-family/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, OfflineBanner, Screen, Stack, Text, useContentStyle } from '@/components';
import { space } from '@/theme';
import type { Draft, SetAside } from './draft/draft';
import { isMarked, needsMending, outgoingRows, review, tally, type ReviewedRow } from './draft/review';
import type { EditDraft } from './draft/useDraft';
import { EntryCard } from './EntryCard';
import { ListSummary } from './ListSummary';
import { QrSheet } from './QrSheet';
import { useStandings } from './queries';
import { RowCard } from './RowCard';
import { SendBar } from './SendBar';
import { RosterButton, SendResult } from './SendResult';
import { SetAsideCard } from './SetAsideCard';
import { Sources } from './Sources';
import { useSend } from './useSend';

const LAYOUT_MS = 150;

interface InviteParentsProps {
  schoolClass: SchoolClass;
  draft: Draft;
  edit: EditDraft;
}

export function InviteParents({ schoolClass, draft, edit }: InviteParentsProps): ReactElement {
  const { t } = useTranslation();
  const classId = schoolClass.id;
  const contentStyle = useContentStyle();
  const list = useRef<FlashListRef<ReviewedRow | SetAside>>(null);
  const [showsQr, setShowsQr] = useState(false);
  const send = useSend(classId, edit);

  // The row being typed comes last, so that it is the one marked when it repeats another.
  const all = useMemo(() => [...draft.rows, draft.entry], [draft.rows, draft.entry]);
  const standings = useStandings(
    classId,
    useMemo(() => outgoingRows(review(all)), [all]),
  );
  const reviewed = useMemo(() => review(all, standings), [all, standings]);
  const [rows, entry] = [reviewed.slice(0, -1), reviewed.at(-1)];

  // The filter remembers the rows that it hid, so that a row does not vanish as it is being mended.
  const [hidden, setHidden] = useState<Set<string>>();
  const items = [...rows.filter(({ key }) => !hidden?.has(key)), ...draft.setAside];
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
    send.mutate(draft, { onSuccess: () => list.current?.scrollToOffset({ offset: 0 }) });
  };
  const showQr = (): void => setShowsQr(true);
  const onAdded = (): void => {
    if (!send.isPending) send.reset();
    setHidden(undefined);
    setImports(imports + 1);
  };

  const header = (
    <Stack>
      <OfflineBanner />
      {send.data && <SendResult classId={classId} results={send.data} onShowQr={showQr} />}
      <Sources classId={classId} pasted={draft.pasted} edit={edit} onAdded={onAdded} />
      {entry && <EntryCard row={entry} edit={edit} />}
      {rows.length + draft.setAside.length > 0 ? (
        <View onLayout={({ nativeEvent }) => void (summaryTop.current = nativeEvent.layout.y)}>
          <ListSummary tally={tally(rows)} edit={edit} filter={canFilter ? filter : undefined} />
        </View>
      ) : (
        !send.data && <RosterButton classId={classId} variant="quiet" />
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
          heldBack={rows.filter(needsMending).length}
          sending={send.isPending}
          error={send.error}
          onSend={sendAll}
        />
      }
    >
      <FlashList
        ref={list}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={(item) => ('numbers' in item ? 'row' : 'setAside')}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <Stack gap="sm" style={styles.item}>
            {item === draft.setAside[0] && (
              <View style={styles.item}>
                <Text variant="section">{t('invite.leftOut.title')}</Text>
                <Text color="secondary">{t('invite.leftOut.hint')}</Text>
              </View>
            )}
            {/* The key keeps a recycled cell from carrying its focused field over to another child. */}
            {'numbers' in item ? (
              <RowCard key={item.key} row={item} edit={edit} />
            ) : (
              <SetAsideCard item={item} edit={edit} />
            )}
          </Stack>
        )}
      />
      {showsQr && <QrSheet classId={classId} onClose={() => setShowsQr(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: space.sm } });
