import { formatPhone, type Family, type ListedChild, type Roster } from '@school-family/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Checkbox, Text } from '@/components';
import { FamilyCard } from '@/features/roster/FamilyCard';
import type { Panel } from '@/features/roster/panels/panel';
import { t } from '@/i18n';
import { space } from '@/theme';
import { toggled, type SetAside } from './draft/draft';
import type { ReviewedRow } from './draft/review';
import type { EditDraft } from './draft/useDraft';
import { RowCard } from './RowCard';
import { SetAsideCard } from './SetAsideCard';

/** A child of the roster whom the list lacks. */
type Missing = ListedChild & { ticked: boolean };

/** The screen's one list: what is to be sent, who is missing, what was left out, and who is invited, under headings. */
export type Item = ReviewedRow | Missing | SetAside | Family | Roster | 'missing' | 'leftOut' | 'unchanged';

export function kindOf(item: Item): string {
  if (typeof item === 'string') return item;
  if ('key' in item) return 'numbers' in item ? 'row' : 'setAside';
  if ('ticked' in item) return 'missingChild';
  return 'families' in item ? 'invited' : 'family';
}

export function keyOf(item: Item): string {
  if (typeof item === 'string' || 'families' in item) return kindOf(item);
  return 'key' in item ? item.key : `${kindOf(item)} ${item.id}`;
}

function MissingCard({ child, edit }: { child: Missing; edit: EditDraft }): ReactElement {
  return (
    <Card style={styles.missing}>
      <Checkbox
        label={t('invite.missing.remove', { name: child.name })}
        hint={child.numbers.map(({ phone }) => formatPhone(phone)).join(', ')}
        checked={child.ticked}
        onChange={(on) => edit((draft) => ({ ...draft, remove: toggled(draft.remove, child.id, on) }))}
      />
    </Card>
  );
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
  if (typeof item === 'string')
    return <Heading title={t(`invite.${item}.title`)} hint={t(`invite.${item}.hint`)} />;
  if ('ticked' in item) return <MissingCard child={item} edit={edit} />;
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
  missing: { marginBottom: space.sm },
});
