import type { SchoolClass } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable, type IconName } from '@/components';
import { useWaitingRequestCount } from '@/features/requests/queries';
import { t } from '@/i18n';
import { size, space } from '@/theme';
import { canPostIn } from '@/features/classes/queries';

interface ActionProps {
  icon: IconName;
  caption: string;
  captioned: boolean;
  label?: string;
  onPress: () => void;
  waiting?: number;
}

function Action({
  icon,
  caption,
  captioned,
  label = caption,
  onPress,
  waiting = 0,
}: ActionProps): ReactElement {
  const hint = waiting > 0 ? t('classes.home.waiting', { number: waiting }) : undefined;
  return (
    <Touchable aria-label={label} accessibilityHint={hint} onPress={onPress} style={styles.action}>
      <Icon name={icon} color="navy" size={captioned ? size.icon : size.iconLarge} />
      {captioned && (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      )}
      <View style={styles.count}>
        <CountBadge count={waiting} />
      </View>
    </Touchable>
  );
}

export function ClassActions({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const waiting = useWaitingRequestCount(schoolClass);
  const { id } = schoolClass;
  // With large text, or a teacher's three actions on the smallest phones, the class's name needs the room.
  const { width, fontScale } = useWindowDimensions();
  const captioned = width / fontScale >= size.narrow - (canPostIn(schoolClass) ? 0 : size.touch);
  return (
    <View style={styles.actions}>
      <Action
        icon="inbox"
        caption={t('classes.home.requests')}
        captioned={captioned}
        onPress={() => router.navigate(`/classes/${id}/requests`)}
        waiting={waiting}
      />
      {canPostIn(schoolClass) && (
        <Action
          icon="user-plus"
          caption={t('classes.home.invite')}
          captioned={captioned}
          label={t('classes.home.inviteParents')}
          onPress={() => router.navigate(`/classes/${id}/invite`)}
        />
      )}
      <Action
        icon="users"
        caption={t('classes.home.members')}
        captioned={captioned}
        onPress={() => router.navigate(`/classes/${id}/roster`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
  },
  count: { position: 'absolute', top: -space.xs, left: '50%', marginLeft: space.xs },
});
