import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  BrandCircles,
  Button,
  Card,
  CountBadge,
  Empty,
  Grow,
  ListRow,
  OfflineBanner,
  QueryState,
  Row,
  Screen,
  Text,
} from '@/components';
import { useClasses } from '@/features/classes/queries';
import { t } from '@/i18n';
import type { QueryLike } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { formatDate } from '@/i18n/dates';
import { useOnline } from '@/lib/network';
import { useMe } from '@/lib/session';
import { size, space } from '@/theme';
import { ClassCard, type ClassOnCard } from './ClassCard';
import { useToday } from './queries';
import { Today } from './Today';

function Greeting(): ReactElement {
  const { displayName, avatarUrl } = useMe();
  return (
    <Row gap="md" style={styles.greeting}>
      <Avatar name={displayName} url={avatarUrl} size={size.discLarge} />
      <Grow>
        <Text variant="label" color="secondary">
          {formatDate(useNow())}
        </Text>
        <Text variant="page" numberOfLines={2}>
          {t('classes.list.greeting', { name: displayName })}
        </Text>
      </Grow>
    </Row>
  );
}

function InvitationsEntry({ classNames }: { classNames?: string[] }): ReactElement {
  const count = classNames?.length ?? 0;
  const tone = count > 0 ? 'warning' : undefined;
  return (
    <Card tone={tone}>
      <ListRow
        icon="mail"
        tone={tone ?? 'neutral'}
        title={t('classes.list.invitations')}
        subtitle={classNames && (classNames.join(', ') || t('classes.list.noInvitations'))}
        trailing={<CountBadge count={count} />}
        onPress={() => router.navigate('/invitations')}
      />
    </Card>
  );
}

const Home = memo(function Home(today: ReturnType<typeof useToday>): ReactElement {
  const online = useOnline();
  const saved = useClasses();
  const pull = usePullToRefresh(today.refetch);
  // The class list is kept on the device, so it shows at once and offline.
  const classes: QueryLike<ClassOnCard[]> = { ...today, data: today.data?.classes ?? saved.data };
  const invitedTo = today.data?.invitedTo;
  const entry = <InvitationsEntry classNames={invitedTo} />;
  return (
    <Screen backdrop={<BrandCircles faint />} {...pull}>
      <Greeting />
      <OfflineBanner />
      {!!invitedTo?.length && entry}
      {(today.data || !(today.error || today.isPaused)) && (
        <Today
          classes={today.data?.classes}
          evenIfEmpty={!!classes.data?.some(({ archived }) => !archived)}
        />
      )}
      <Text variant="section">{t('classes.list.heading')}</Text>
      <QueryState query={classes}>
        {(list) =>
          list.length === 0 ? (
            <Empty icon="users" title={t('classes.list.empty')} />
          ) : (
            list.map((each, index) => <ClassCard key={each.id} schoolClass={each} index={index} />)
          )
        }
      </QueryState>
      <Button
        icon="plus"
        variant={classes.data?.length === 0 && !invitedTo?.length ? 'primary' : 'secondary'}
        accessibilityLabel={t('classes.create.title')}
        disabled={!online}
        onPress={() => router.navigate('/classes/new')}
      />
      {!invitedTo?.length && entry}
    </Screen>
  );
});

/** This renders at each change of focus, and `Home` only when its content has changed. */
export function ClassListScreen(): ReactElement {
  const { data, error, isPaused, refetch } = useToday();
  return <Home data={data} error={error} isPaused={isPaused} refetch={refetch} />;
}

const styles = StyleSheet.create({ greeting: { marginVertical: space.md } });
