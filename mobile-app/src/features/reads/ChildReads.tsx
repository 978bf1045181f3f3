import type { ReadList } from '@school-family/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Divider, Grow, Icon, Row, Stack, Text, type IconName } from '@/components';
import { formatDateTime } from '@/i18n/dates';
import { size, space, tones, type Tone } from '@/theme';

type ChildRead = ReadList['children'][number];

function GuardianLine({ displayName, readAt, textedAt }: ChildRead['guardians'][number]): ReactElement {
  const { t } = useTranslation();
  const [icon, tone, label]: [IconName, Tone, string] = readAt
    ? ['check', 'success', t('posts.reads.readAt', { time: formatDateTime(readAt) })]
    : textedAt
      ? ['message-square', 'warning', t('posts.reads.textedAt', { time: formatDateTime(textedAt) })]
      : ['minus', 'neutral', t('posts.reads.neither')];
  return (
    <Row wrap between style={styles.guardian}>
      <Text color="secondary" style={styles.shrink}>
        {displayName}
      </Text>
      <Row gap="xs" style={styles.shrink}>
        <Icon name={icon} size={size.skeleton} color={tones[tone].text} />
        <Text variant="label" tone={tone} style={styles.shrink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export function ChildReads({ title, rows }: { title: string; rows: ChildRead[] }): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    // Nothing in the list takes the focus, so a keyboard could not otherwise scroll it.
    <Stack gap="sm" role="group" aria-label={title} tabIndex={0}>
      <Row style={styles.heading}>
        <Text variant="card" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="card" color="muted">
          {rows.length}
        </Text>
      </Row>
      <Card style={styles.rows}>
        {rows.map(({ childId, name, guardians }, index) => (
          <Fragment key={childId}>
            {index > 0 && <Divider />}
            <Row gap="md" style={styles.child}>
              <Avatar name={name} size={size.discSmall} />
              <Grow>
                <Text variant="bodyStrong">{name}</Text>
                {guardians.length === 0 && <Text color="muted">{t('posts.reads.noGuardian')}</Text>}
                {guardians.map((guardian) => (
                  <GuardianLine key={guardian.userId} {...guardian} />
                ))}
              </Grow>
            </Row>
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs },
  rows: { gap: space.md },
  child: { alignItems: 'flex-start' },
  guardian: { rowGap: 0 },
  shrink: { flexShrink: 1 },
});
