import type { ChildAnswer } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { Button, Row } from '@/components';
import { t } from '@/i18n';

/** More than a class has, so only a whole school's list is cut short. */
const SHOWN_AT_FIRST = 40;

interface NamesProps {
  of: ChildAnswer[];
  onOpen: (childId: string) => void;
}

export function Names({ of: children, onOpen }: NamesProps): ReactElement {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Row wrap gap="xs">
      {children.slice(0, shown).map(({ childId, name }) => (
        <Button
          key={childId}
          compact
          pill
          variant="secondary"
          accessibilityLabel={name}
          onPress={() => onOpen(childId)}
        />
      ))}
      {children.length > shown && (
        <Button
          compact
          variant="quiet"
          accessibilityLabel={t('slips.tally.showAll', { number: children.length })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Row>
  );
}
