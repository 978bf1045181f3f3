import type { Roster, SchoolClass } from '@school-family/contract';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Choice,
  Empty,
  Field,
  Stack,
  Text,
  useContentStyle,
  useRowsInViewFirst,
} from '@/components';
import { t } from '@/i18n';
import { space } from '@/theme';
import { ClassEnding } from './ClassEnding';
import { FamilyCard } from './FamilyCard';
import type { Panel } from './panels/panel';
import { RosterSheet } from './panels/RosterSheet';
import { People } from './People';
import { Progress } from './Progress';
import { filters, hasTrouble, matchesSearch, type Filter } from './states';

interface FamilyListProps {
  roster: Roster;
  schoolClass: SchoolClass;
  /** Shown above everything else. */
  banners: ReactNode;
}

export function FamilyList({ roster, schoolClass, banners }: FamilyListProps): ReactElement {
  const contentStyle = useContentStyle();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [panel, open] = useState<Panel>();
  const { id, archived } = schoolClass;
  const { families, teachers } = roster;

  const options = (Object.keys(filters) as Filter[]).flatMap((value) => {
    const count = families.filter(filters[value]).length;
    return count > 0 || value === filter ? { value, label: `${t(`roster.filter.${value}`)} (${count})` } : [];
  });
  const teachersCard = (
    <Card role="group" aria-label={t('roster.teachers.title')}>
      <Text variant="card">{t('roster.teachers.title')}</Text>
      <People people={teachers} open={open} />
      {!archived && (
        <Button
          compact
          variant="secondary"
          icon="user-plus"
          accessibilityLabel={t('roster.teachers.invite')}
          onPress={() =>
            router.navigate({ pathname: '/classes/[id]/invite', params: { id, role: 'teacher' } })
          }
        />
      )}
    </Card>
  );
  const teachersFirst = teachers.invitations.some(hasTrouble);

  const header = (
    <Stack style={styles.header}>
      {banners}
      {archived && <Banner tone="neutral" icon="archive" message={t('roster.archive.banner')} />}
      {teachersFirst && teachersCard}
      {families.length > 0 && (
        <>
          <Progress roster={roster} schoolClass={schoolClass} />
          <Field
            label={t('roster.search')}
            icon="search"
            value={search}
            onChangeText={setSearch}
            autoCorrect={false}
            returnKeyType="search"
          />
          <Choice
            hideLabel
            label={t('roster.filter.label')}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
    </Stack>
  );
  const empty =
    families.length > 0 ? (
      <Empty icon="search" title={t('roster.noMatch')} hint={t('roster.noMatchHint')} />
    ) : (
      <Empty icon="users" title={t('roster.empty')} hint={archived ? undefined : t('roster.emptyHint')} />
    );

  return (
    <>
      <FlashList
        data={families.filter((family) => filters[filter](family) && matchesSearch(family, search))}
        keyExtractor={(family) => family.id}
        renderItem={({ item }) => <FamilyCard family={item} archived={archived} open={open} />}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        // Otherwise the list scrolls after a row as the search narrows, and takes the field out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        {...useRowsInViewFirst()}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={
          <Stack style={styles.footer}>
            {!teachersFirst && teachersCard}
            <ClassEnding schoolClass={schoolClass} isOnlyTeacher={teachers.members.length === 1} />
          </Stack>
        }
      />
      <RosterSheet
        panel={panel}
        roster={roster}
        schoolClass={schoolClass}
        open={open}
        close={() => open(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.md }, footer: { marginTop: space.lg } });
