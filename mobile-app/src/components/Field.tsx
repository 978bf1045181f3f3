import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, size, space, typography } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Reveal } from './Reveal';
import { Text } from './Text';

export function FieldError({ message, id }: { message?: string | null; id?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Reveal>
      <Text id={id} variant="label" color="destructive" role="alert" aria-live="polite">
        {message}
      </Text>
    </Reveal>
  );
}

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

type InputBoxProps = Omit<FieldProps, 'label' | 'error' | 'hint' | 'icon'> & {
  refused: boolean;
  leading: ReactNode;
};

function InputBox({ refused, leading, style, onFocus, onBlur, ...input }: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, refused && styles.refused]}>
      {leading}
      <TextInput
        aria-invalid={refused}
        placeholderTextColor={colors.muted}
        {...input}
        style={[styles.input, input.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
    </View>
  );
}

export function Field({ label, error, hint, icon, ...input }: FieldProps): ReactElement {
  const noteId = useId();
  return (
    <Stack gap="xs">
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      <InputBox
        aria-label={input.accessibilityLabel ?? label}
        aria-describedby={error || hint ? noteId : undefined}
        {...input}
        refused={!!error}
        leading={icon && <Icon name={icon} color="muted" />}
      />
      <FieldError id={noteId} message={error} />
      {!error && !!hint && (
        <Text id={noteId} variant="hint" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.controlBorder,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.action, backgroundColor: colors.card },
  refused: { borderColor: colors.destructive },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    paddingVertical: space.md,
    color: colors.text,
    // The surrounding box shows the focus, so the browser's own outline is switched off.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: size.textArea, textAlignVertical: 'top' },
});
