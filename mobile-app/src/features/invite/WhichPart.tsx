import { EVERY_CLASS } from '@school-family/contract';
import type { ReactElement } from 'react';
import { ListRow, Text } from '@/components';
import { t } from '@/i18n';
import type { ListReader } from './useListReader';

/** The sheets of a workbook, or the classes of a school's list, to choose this class from. */
export function WhichPart({ reader: { question, choose } }: { reader: ListReader }): ReactElement | null {
  if (!question) return null;
  const { about, options } = question;
  return (
    <>
      <Text color="secondary">{t(`invite.sources.${about}Hint`)}</Text>
      {options.map((name) => (
        <ListRow
          key={name}
          icon={about === 'sheet' ? 'grid' : 'users'}
          title={name}
          onPress={() => choose({ [about]: name })}
        />
      ))}
      {about === 'class' && (
        <ListRow
          icon="layers"
          tone="neutral"
          title={t('invite.sources.everyClass')}
          subtitle={t('invite.sources.everyClassHint')}
          onPress={() => choose({ class: EVERY_CLASS })}
        />
      )}
    </>
  );
}
