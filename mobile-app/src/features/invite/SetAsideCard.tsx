import { formatPhone } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Button, Card, Grow, Row, Text } from '@/components';
import { t } from '@/i18n';
import { takeSetAside, type SetAside } from './draft/draft';
import type { EditDraft } from './draft/useDraft';

export function SetAsideCard({ item, edit }: { item: SetAside; edit: EditDraft }): ReactElement {
  const number = formatPhone(item.phone);
  return (
    <Card tone="neutral">
      <Row>
        <Grow>
          <Text variant="bodyStrong">{[item.childName, number].filter(Boolean).join(' · ')}</Text>
          <Text variant="hint" color="secondary">
            {t('invite.row.line', { line: item.line, text: t(`invite.leftOut.${item.reason}`) })}
          </Text>
        </Grow>
        <Button
          compact
          variant="secondary"
          label={t('common.add')}
          accessibilityLabel={t('invite.leftOut.add', { number })}
          onPress={() => edit((draft) => takeSetAside(draft, item))}
        />
      </Row>
    </Card>
  );
}
