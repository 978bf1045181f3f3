import type { SchoolClass } from '@school-family/contract';
import { useNavigationContainerRef } from 'expo-router';
import type { Route } from 'expo-router/react-navigation';
import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AfterPaint, Banner, Fab, OfflineBanner, Screen, Stack } from '@/components';
import { TopTabs } from '@/features/navigation/navigators';
import { useOpenScreen } from '@/features/navigation/useOpenScreen';
import { useOnline } from '@/lib/network';
import { space, useGutter } from '@/theme';
import { ClassActions } from './ClassActions';
import { ClassGate } from './ClassGate';
import { ClassTabBar, classTabs } from './ClassTabBar';
import { canPostIn } from './queries';

const OpenClass = createContext<SchoolClass | null>(null);

const tabRoutes = classTabs.map(({ route }) => route);

/** The frame of each top tab. A tab's own route does not know the class's id, so it comes from here. */
export function ClassTab({
  children,
}: {
  children: (schoolClass: SchoolClass) => ReactElement;
}): ReactElement {
  const schoolClass = use(OpenClass);
  if (!schoolClass) throw new Error('ClassTab belongs inside ClassHome');
  return (
    <View role="tabpanel" style={styles.fill}>
      <AfterPaint>{children(schoolClass)}</AfterPaint>
    </View>
  );
}

function NewPostButton({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const online = useOnline();
  const navigation = useNavigationContainerRef();
  const compose = (): void => {
    const current = navigation.getCurrentRoute() as Route<string> | undefined;
    const tab = classTabs.find(({ route }) => route === current?.name);
    openScreen('classes/[id]/compose', { id: classId, kind: tab?.writes ?? 'news' });
  };
  return (
    <Fab icon="edit-2" accessibilityLabel={t('classes.home.newPost')} disabled={!online} onPress={compose} />
  );
}

function Notes({ archived }: SchoolClass): ReactElement | null {
  const { t } = useTranslation();
  const gutter = useGutter();
  if (useOnline() && !archived) return null;
  return (
    <Stack gap="sm" style={[styles.notes, { paddingHorizontal: gutter }]}>
      <OfflineBanner />
      {archived && <Banner tone="neutral" icon="archive" message={t('classes.readOnly')} />}
    </Stack>
  );
}

export function ClassHome({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ClassGate classId={classId} title={t('classes.home.title')}>
      {(schoolClass) => (
        <OpenClass key={classId} value={schoolClass}>
          <Screen
            title={schoolClass.name}
            titleLines={1}
            subtitle={[t(`common.${schoolClass.role}`), schoolClass.institutionName]
              .filter(Boolean)
              .join(' · ')}
            actions={<ClassActions schoolClass={schoolClass} />}
            floating={canPostIn(schoolClass) && <NewPostButton classId={classId} />}
            scroll={false}
            padded={false}
          >
            <TopTabs
              routes={tabRoutes}
              params={{ id: classId }}
              bar={(props) => (
                <>
                  <ClassTabBar {...props} classId={classId} />
                  <Notes {...schoolClass} />
                </>
              )}
            />
          </Screen>
        </OpenClass>
      )}
    </ClassGate>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, notes: { paddingTop: space.md } });
