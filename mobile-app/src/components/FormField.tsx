import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { problemText } from '@/i18n/messages';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Rewrites the text as it is typed. */
  format?: (text: string) => string;
}

export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { control, name, format, error, onChangeText, ...rest } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  useImperativeHandle(ref, () => inputRef.current, [inputRef]);
  return (
    <Field
      {...rest}
      ref={inputRef}
      value={value ?? ''}
      onChangeText={(typed) => {
        const text = format ? format(typed) : typed;
        onChange(text);
        onChangeText?.(text);
      }}
      error={fieldState.error ? problemText(fieldState.error.message ?? 'invalid') : error}
    />
  );
}
