import { formatPhone } from '@school-family/contract';
import { openURL } from 'expo-linking';
import { Fragment, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Divider, Grow, Icon, IconButton, Row, Stack, Text, toast } from '@/components';
import { t } from '@/i18n';
import { size, space, tones } from '@/theme';
import type { Status } from './textStatus';

interface Contact {
  id: string;
  name: string;
  status?: Status;
  /** Set where a call is worth offering. */
  phone: string | null;
}

export interface ChildRow {
  childId: string;
  name: string;
  contacts: Contact[];
}

function ContactLine({ name, status, phone }: Contact): ReactElement {
  const number = phone && formatPhone(phone);
  return (
    <Row gap="xs" style={styles.contact}>
      <Grow>
        <Row wrap style={styles.names}>
          {[...new Set([name, number ?? name])].map((part) => (
            <Text key={part} color="secondary" selectable style={styles.shrink}>
              {part}
            </Text>
          ))}
        </Row>
        {status && (
          <Row gap="xs">
            <Icon name={status.icon} size={size.skeleton} color={tones[status.tone].text} />
            <Text variant="label" tone={status.tone} style={styles.shrink}>
              {status.label}
            </Text>
          </Row>
        )}
      </Grow>
      {!!number && (
        <IconButton
          icon="phone"
          color="action"
          accessibilityLabel={t('reads.call', { name })}
          onPress={() => openURL(`tel:${number}`).catch(() => toast.info(t('reads.cannotCall')))}
        />
      )}
    </Row>
  );
}

const SCREENFUL = 8;

interface ChildReadsProps {
  title: string;
  hint?: string;
  rows: ChildRow[];
}

export function ChildReads({ title, hint, rows }: ChildReadsProps): ReactElement | null {
  // The rows past the first screenful are drawn after it.
  const drawn = useDeferredValue(Infinity, SCREENFUL);
  if (rows.length === 0) return null;
  return (
    // A list without call buttons has nothing to focus, so a keyboard could not otherwise scroll it.
    <Stack gap="sm" role="group" aria-label={title} tabIndex={0}>
      <Row style={styles.heading}>
        <Text variant="card" role="heading" aria-level={2} style={styles.shrink}>
          {title}
        </Text>
        <Text variant="card" color="muted">
          {rows.length}
        </Text>
      </Row>
      {!!hint && (
        <Text variant="hint" color="muted">
          {hint}
        </Text>
      )}
      <Card style={styles.rows}>
        {rows.slice(0, drawn).map(({ childId, name, contacts }, index) => (
          <Fragment key={childId}>
            {index > 0 && <Divider />}
            <Row gap="md" style={styles.child}>
              <Avatar name={name} size={size.discSmall} />
              <Grow>
                <Text variant="bodyStrong">{name}</Text>
                {contacts.map((contact) => (
                  <ContactLine key={contact.id} {...contact} />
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
  contact: { marginTop: space.xs },
  names: { rowGap: 0 },
  shrink: { flexShrink: 1 },
});
