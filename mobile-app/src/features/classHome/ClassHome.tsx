import type { SchoolClass } from '@school-family/contract';
import { router, usePathname } from 'expo-router';
import { TopTabs, type MaterialTopTabBarProps } from 'expo-router/js-top-tabs';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Fab, OfflineBanner, Screen, Stack } from '@/components';
import { t } from '@/i18n';
import { useOnline } from '@/lib/network';
import { colors, space, useGutter } from '@/theme';
import { ClassActions } from './ClassActions';
import { ClassGate } from '@/features/classes/ClassGate';
import { ClassTabBar, classTabs } from './ClassTabBar';
import { canPostIn } from '@/features/classes/queries';

const OpenClass = createContext<SchoolClass | null>(null);

const tabOptions = { lazy: true, sceneStyle: { backgroundColor: colors.page } };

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
      {children(schoolClass)}
    </View>
  );
}

function NewPostButton({ classId }: { classId: string }): ReactElement {
  const online = useOnline();
  const pathname = usePathname();
  const compose = (): void => {
    const tab = classTabs.find(({ route }) => pathname.endsWith(`/${route}`));
    router.navigate({
      pathname: '/classes/[id]/compose',
      params: { id: classId, kind: tab?.writes ?? 'news' },
    });
  };
  return (
    <Fab icon="edit-2" accessibilityLabel={t('classes.home.newPost')} disabled={!online} onPress={compose} />
  );
}

function Notes({ archived }: SchoolClass): ReactElement | null {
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
              backBehavior="none"
              screenOptions={tabOptions}
              tabBar={(props: MaterialTopTabBarProps) => (
                <>
                  <ClassTabBar {...props} />
                  <Notes {...schoolClass} />
                </>
              )}
            >
              {classTabs.map(({ route }) => (
                <TopTabs.Screen key={route} name={route} initialParams={{ id: classId }} />
              ))}
            </TopTabs>
          </Screen>
        </OpenClass>
      )}
    </ClassGate>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, notes: { paddingTop: space.md } });
