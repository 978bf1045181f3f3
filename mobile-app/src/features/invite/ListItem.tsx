import type { Family, Roster } from '@school-family/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components';
import { FamilyCard } from '@/features/roster/FamilyCard';
import type { Panel } from '@/features/roster/panels/panel';
import { space } from '@/theme';
import type { SetAside } from './draft/draft';
import type { ReviewedRow } from './draft/review';
import type { EditDraft } from './draft/useDraft';
import { RowCard } from './RowCard';
import { SetAsideCard } from './SetAsideCard';

/** The screen's one list: what is still to be sent, what was left out, and who is invited. A roster heads the last. */
export type Item = ReviewedRow | 'leftOut' | SetAside | Roster | Family;

export function kindOf(item: Item): string {
  if (item === 'leftOut') return item;
  if ('key' in item) return 'numbers' in item ? 'row' : 'setAside';
  return 'families' in item ? 'invited' : 'family';
}

export function keyOf(item: Item): string {
  if (item === 'leftOut' || 'families' in item) return kindOf(item);
  return 'key' in item ? item.key : item.id;
}

function Heading({ title, hint }: { title: string; hint: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="section">{title}</Text>
      <Text color="secondary" aria-live="polite">
        {hint}
      </Text>
    </View>
  );
}

interface ListItemProps {
  item: Item;
  edit: EditDraft;
  open: (panel: Panel) => void;
}

export const ListItem = memo(function ListItem({ item, edit, open }: ListItemProps): ReactElement {
  const { t } = useTranslation();
  if (item === 'leftOut')
    return <Heading title={t('invite.leftOut.title')} hint={t('invite.leftOut.hint')} />;
  if ('families' in item) {
    const progress = t('roster.progress', { joined: item.joinedFamilies, count: item.expectedFamilies });
    return <Heading title={t('invite.sent.title')} hint={`${progress}\n${t('invite.sent.hint')}`} />;
  }
  if ('members' in item) return <FamilyCard family={item} archived={false} open={open} />;
  return (
    <View style={styles.card}>
      {/* The key keeps a recycled cell from carrying its focused field over to another child. */}
      {'numbers' in item ? (
        <RowCard key={item.key} row={item} edit={edit} />
      ) : (
        <SetAsideCard item={item} edit={edit} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  card: { paddingBottom: space.sm },
});
