import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { createStore, useStore } from '@/lib/store';
import { onWipe } from '@/lib/wipe';
import { colors, radius, shadow, size, space } from '@/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconDisc, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconName;
}

const asked = createStore<(Question & { resolve: (yes: boolean) => void }) | null>(null);

function answer(yes: boolean): void {
  asked.get()?.resolve(yes);
  asked.set(null);
}
onWipe(() => answer(false));

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => asked.set({ ...question, resolve }));
}

export function CurrentQuestion(): ReactElement | null {
  const question = useStore(asked);
  if (!question) return null;
  const { title, message, destructive, icon = destructive ? 'alert-triangle' : 'help-circle' } = question;
  return (
    <Dialog label={title} onClose={() => answer(false)}>
      <View style={styles.card}>
        <ScrollView contentContainerStyle={styles.words}>
          <IconDisc icon={icon} tone={destructive ? 'danger' : 'info'} size={size.discLarge} />
          <Text variant="section" center>
            {title}
          </Text>
          {!!message && (
            <Text color="secondary" center>
              {message}
            </Text>
          )}
        </ScrollView>
        <Row>
          <Button
            grow
            variant="secondary"
            accessibilityLabel={question.cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
          <Button
            grow
            variant={destructive ? 'danger' : 'primary'}
            accessibilityLabel={question.confirmLabel}
            onPress={() => answer(true)}
          />
        </Row>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow.floating,
    width: '88%',
    maxWidth: size.dialog,
    flexShrink: 1,
    marginBottom: space.xl,
    padding: space.lg,
    gap: space.lg,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  words: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
});
