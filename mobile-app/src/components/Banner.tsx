import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { errorText } from '@/i18n/messages';
import { isRetryable } from '@/lib/apiError';
import { useHasNetwork, useOnline } from '@/lib/network';
import { classListKey, queryClient } from '@/lib/queries';
import { tones, type Tone } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Grow, Row } from './Layout';
import { Reveal } from './Reveal';
import { Text } from './Text';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ tone = 'info', icon = 'info', title, message, action }: BannerProps): ReactElement {
  return (
    <Card tone={tone} role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
      <Row gap="md">
        <Icon name={icon} color={tones[tone].text} />
        <Grow>
          {!!title && (
            <Text variant="bodyStrong" tone={tone}>
              {title}
            </Text>
          )}
          <Text tone={tone}>{message}</Text>
        </Grow>
      </Row>
      {action && (
        <Row style={styles.action}>
          <Button compact variant="secondary" accessibilityLabel={action.label} onPress={action.onPress} />
        </Row>
      )}
    </Card>
  );
}

interface ErrorCardProps {
  error: unknown;
  onRetry?: () => unknown;
  /** For a failure that the person did not cause, such as a refetch: it must not scroll what they are reading. */
  inBackground?: boolean;
}

/** Offers a retry only where the same request could succeed. */
export function ErrorCard({ error, onRetry, inBackground }: ErrorCardProps): ReactElement | null {
  if (!error) return null;
  const action = onRetry && isRetryable(error) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  const card = <Banner tone="danger" icon="alert-circle" message={errorText(error)} action={action} />;
  return inBackground ? card : <Reveal>{card}</Reveal>;
}

export function OfflineBanner(): ReactElement | null {
  const title = t(useHasNetwork() ? 'common.offline.serverDown' : 'common.offline.title');
  if (useOnline()) return null;
  // Every refresh of the saved posts refreshes the class list too, so its time stands for all of them.
  const savedAt = queryClient.getQueryState(classListKey)?.dataUpdatedAt;
  const message = savedAt
    ? t('common.offline.savedAt', { time: formatDateTime(savedAt) })
    : t('common.offline.nothingSaved');
  return <Banner tone="warning" icon="wifi-off" title={title} message={message} />;
}

const styles = StyleSheet.create({ action: { justifyContent: 'flex-end' } });
