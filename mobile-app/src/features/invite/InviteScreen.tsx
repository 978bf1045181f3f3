import type { SchoolClass } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Empty, Loading, Screen } from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { canPostIn } from '@/features/classes/queries';
import { t } from '@/i18n';
import { useDraft } from './draft/useDraft';
import { InviteParents } from './InviteParents';
import { InviteTeacher } from './InviteTeacher';

function WithDraft({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const [draft, edit] = useDraft(schoolClass.id);
  if (draft) return <InviteParents schoolClass={schoolClass} draft={draft} edit={edit} />;
  return (
    <Screen title={t('invite.title')} subtitle={schoolClass.name}>
      <Loading />
    </Screen>
  );
}

export function InviteScreen({ classId, role }: { classId: string; role?: string }): ReactElement {
  const render = (schoolClass: SchoolClass): ReactElement => {
    if (!canPostIn(schoolClass)) {
      return (
        <Screen title={t('invite.title')}>
          <Empty
            icon="lock"
            title={t(schoolClass.archived ? 'common.errors.class_archived' : 'common.errors.forbidden')}
          />
        </Screen>
      );
    }
    return role === 'teacher' ? (
      <InviteTeacher schoolClass={schoolClass} />
    ) : (
      <WithDraft key={classId} schoolClass={schoolClass} />
    );
  };
  return (
    <ClassGate classId={classId} title={t('invite.title')}>
      {render}
    </ClassGate>
  );
}
