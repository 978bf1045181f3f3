import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { errorText } from '@/i18n/messages';
import { createStore, useStore } from '@/lib/store';
import { onWipe } from '@/lib/wipe';
import { shadow, size, space, tones } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Grow, Row } from './Layout';
import { Text } from './Text';

const icons = { success: 'check-circle', info: 'bell', danger: 'alert-circle' } as const;
const SHOWN_MS = { success: 3000, info: 5000, danger: 6000 };
const BELOW_HEADER_AND_TABS = size.header + size.touch + space.sm;

interface Message {
  tone: keyof typeof icons;
  text: string;
  onPress?: () => void;
}

const queue = createStore<Message[]>([]);
onWipe(() => queue.set([]));

function enqueue(message: Message): void {
  queue.set([...queue.get().filter((waiting) => waiting.text !== message.text), message]);
}

function dismiss(message: Message): void {
  queue.set(queue.get().filter((waiting) => waiting !== message));
}

export const toast = {
  success: (text: string): void => enqueue({ tone: 'success', text }),
  info: (text: string, onPress?: () => void): void => enqueue({ tone: 'info', text, onPress }),
  error: (cause: unknown): void =>
    enqueue({ tone: 'danger', text: typeof cause === 'string' ? cause : errorText(cause) }),
};

export function CurrentToast(): ReactElement | null {
  const [message] = useStore(queue);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => dismiss(message), SHOWN_MS[message.tone]);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const press = (): void => {
    dismiss(message);
    message.onPress?.();
  };
  return (
    <View role="status" style={[styles.layer, { top: top + BELOW_HEADER_AND_TABS }]}>
      <Card tone={message.tone} onPress={press} style={styles.toast}>
        <Row gap="md">
          <Icon name={icons[message.tone]} color={tones[message.tone].text} />
          <Grow>
            <Text variant="bodyStrong" tone={message.tone}>
              {message.text}
            </Text>
          </Grow>
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { ...shadow.floating, width: '100%', maxWidth: size.dialog },
});
