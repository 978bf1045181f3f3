import type { Family } from '@school-family/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Grow, IconButton, Row, Text } from '@/components';
import { t } from '@/i18n';
import { size, space } from '@/theme';
import { NamesakeNote } from './NamesakeNote';
import type { Panel } from './panels/panel';
import { People } from './People';
import { familyLabel, filters } from './states';

interface FamilyCardProps {
  family: Family;
  archived: boolean;
  open: (panel: Panel) => void;
}

export const FamilyCard = memo(function FamilyCard({
  family,
  archived,
  open,
}: FamilyCardProps): ReactElement {
  const { id: familyId, name } = family;
  return (
    <Card role="group" aria-label={familyLabel(family)} style={styles.card}>
      <Row style={styles.heading}>
        <Grow>
          <Text variant="card" color={name ? 'text' : 'muted'}>
            {name ?? t('roster.unnamed')}
          </Text>
        </Grow>
        {!(archived && filters.revoked(family)) && (
          <IconButton
            icon="more-horizontal"
            color="secondary"
            accessibilityLabel={t('roster.manage', { name: familyLabel(family) })}
            onPress={() => open({ view: 'family', familyId })}
          />
        )}
      </Row>
      <People people={family} familyId={familyId} open={open} />
      {!archived && family.onRoster && <NamesakeNote key={familyId} family={family} open={open} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.xs, paddingBottom: space.sm, marginBottom: space.sm },
  heading: { minHeight: size.touch, marginRight: -space.md },
});
