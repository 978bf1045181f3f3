import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDateTime } from '@/i18n/dates';
import { errorText } from '@/i18n/messages';
import { isRetryable } from '@/lib/apiError';
import { useOnline } from '@/lib/network';
import { classListKey, queryClient } from '@/lib/queries';
import { tones, type Tone } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Grow, Row } from './Layout';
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

/** Offers a retry only where the same request could succeed. */
export function ErrorCard({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && isRetryable(error) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Banner tone="danger" icon="alert-circle" message={errorText(error)} action={action} />;
}

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  // The class list is fetched whenever anything else that is kept is.
  const savedAt = queryClient.getQueryState(classListKey)?.dataUpdatedAt;
  const message = savedAt
    ? t('common.offline.savedAt', { time: formatDateTime(savedAt) })
    : t('common.offline.nothingSaved');
  return <Banner tone="warning" icon="wifi-off" title={t('common.offline.title')} message={message} />;
}

const styles = StyleSheet.create({ action: { justifyContent: 'flex-end' } });
