import type { SchoolClass } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorCard, IconButton, OfflineBanner, QueryState, Screen } from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { t } from '@/i18n';
import { ClassChildren } from './ClassChildren';
import { ClassEnding } from './ClassEnding';
import { ClassMenu } from './ClassMenu';
import { FamilyList } from './FamilyList';
import { useOwnChildren, useRoster } from './queries';

function TeacherView({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const query = useRoster(schoolClass.id);
  const roster = query.data;
  const invite = (
    <IconButton
      icon="user-plus"
      color="action"
      accessibilityLabel={t('roster.invite')}
      onPress={() => router.navigate(`/classes/${schoolClass.id}/invite`)}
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
      actions={
        <>
          {!schoolClass.archived && invite}
          <ClassMenu schoolClass={schoolClass} />
        </>
      }
      scroll={false}
      padded={!roster}
    >
      {roster ? (
        <FamilyList roster={roster} schoolClass={schoolClass} banners={banners} />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Screen>
  );
}

function ParentView({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { id, name, archived } = schoolClass;
  return (
    <Screen title={t('roster.title')} subtitle={name}>
      <QueryState query={useOwnChildren()}>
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
