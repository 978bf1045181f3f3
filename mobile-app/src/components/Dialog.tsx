import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/theme';
import { singleTap } from './singleTap';

interface DialogProps {
  label: string;
  onClose: () => void;
  atBottom?: boolean;
  children: ReactNode;
}

/** The scrim under a sheet or a confirmation. Tapping it, Escape and Android's back button all close. */
export function Dialog({ label, onClose, atBottom, children }: DialogProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.xl }, atBottom && styles.atBottom]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={singleTap(onClose)} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  atBottom: { justifyContent: 'flex-end' },
});
