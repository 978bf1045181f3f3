import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Chip, Grow, Icon, Row, Text } from '@/components';
import { t } from '@/i18n';
import { size } from '@/theme';
import { postSize } from '@/theme/posts';
import type { Readers } from './useReaders';

/** Under the comment box: who will read it, and the ways to change that. */
export function ReadersRow({ readers, onChoose }: { readers: Readers; onChoose: () => void }): ReactElement {
  const { open, family, sentence, isPrivate } = readers;
  return (
    <Row wrap>
      {!!sentence && (
        <Row gap="xs" style={styles.sentence}>
          <Icon name={family === null ? 'users' : 'lock'} size={size.iconSmall} color="secondary" />
          <Grow>
            <Text variant="label" color="secondary" aria-live="polite">
              {sentence}
            </Text>
          </Grow>
        </Row>
      )}
      {open.some((other) => other !== family) && (
        <Button
          compact
          pill
          variant="secondary"
          icon="chevron-down"
          accessibilityLabel={family === undefined ? t('posts.comments.choose') : readers.label(family)}
          onPress={onChoose}
        />
      )}
      {readers.canChoosePrivacy && (
        <Chip
          label={t('posts.comments.teachersOnly')}
          selected={isPrivate}
          onPress={() => readers.setPrivate(!isPrivate)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ sentence: { flexGrow: 1, flexBasis: postSize.readersLine } });
