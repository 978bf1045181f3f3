import type { SchoolClass } from '@school-family/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorCard, IconButton, OfflineBanner, QueryState, Screen, standingOf } from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { useOpenScreen } from '@/features/navigation/useOpenScreen';
import { ClassChildren } from './ClassChildren';
import { ClassEnding } from './ClassEnding';
import { FamilyList } from './FamilyList';
import { useOwnChildren, useRoster } from './queries';

function TeacherView({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const query = useRoster(schoolClass.id);
  const roster = query.data;
  const invite = (
    <IconButton
      icon="user-plus"
      color="action"
      accessibilityLabel={t('roster.invite')}
      onPress={() => openScreen('classes/[id]/invite', { id: schoolClass.id })}
    />
  );
  const banners = (
    <>
      <OfflineBanner />
      <ErrorCard error={query.error} onRetry={query.refetch} />
    </>
  );
  return (
    <Screen
      title={t('roster.title')}
      subtitle={schoolClass.name}
      actions={!schoolClass.archived && invite}
      scroll={false}
      padded={!roster}
    >
      {roster ? (
        <FamilyList roster={roster} schoolClass={schoolClass} banners={banners} />
      ) : (
        <QueryState of={standingOf(query)}>{() => null}</QueryState>
      )}
    </Screen>
  );
}

function ParentView({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { t } = useTranslation();
  const { id, name, archived } = schoolClass;
  return (
    <Screen title={t('roster.title')} subtitle={name}>
      <QueryState of={standingOf(useOwnChildren())}>
        {(children) => (
          <ClassChildren
            title={t('roster.children.own')}
            place={{ classId: id, className: name, archived }}
            own={children}
          />
        )}
      </QueryState>
      <ClassEnding schoolClass={schoolClass} />
    </Screen>
  );
}

export function RosterScreen({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ClassGate classId={classId} title={t('roster.title')}>
      {(schoolClass) =>
        schoolClass.role === 'teacher' ? (
          <TeacherView schoolClass={schoolClass} />
        ) : (
          <ParentView schoolClass={schoolClass} />
        )
      }
    </ClassGate>
  );
}
