import { api } from '@school-family/contract';
import type { ReactElement } from 'react';
import { goBack } from '@/components';
import { ClassFormScreen } from '@/features/classes/ClassFormScreen';
import { ClassGate } from '@/features/classes/ClassGate';
import { t } from '@/i18n';
import { call } from '@/lib/api';

export function RenameClassScreen({ classId }: { classId: string }): ReactElement {
  return (
    <ClassGate classId={classId} title={t('roster.menu.rename')}>
      {(schoolClass) => (
        <ClassFormScreen
          title={t('roster.menu.rename')}
          intro={t('roster.menu.renameIntro')}
          submitLabel={t('common.save')}
          initial={schoolClass}
          save={(body) => call(api.renameClass, { params: { id: classId }, body })}
          onSaved={() => goBack()}
        />
      )}
    </ClassGate>
  );
}
