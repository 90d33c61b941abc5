import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useIsFrozen } from '../../context/FreezeContext';
import { colors, radius } from '../../design-system/tokens';
import { Field, type FieldProps } from './Field';

type InputProps = Omit<TextInputProps, 'label' | 'error'>;

export function Input({
  label,
  isWrong,
  style,
  ...props
}: InputProps & { label: string; isWrong?: boolean }): ReactNode {
  const isFrozen = useIsFrozen();
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      error={isWrong}
      editable={!isFrozen}
      keyboardAppearance="dark"
      outlineStyle={styles.outline}
      contentStyle={props.multiline && styles.lines}
      style={[styles.input, style]}
      {...props}
    />
  );
}

export function TextField({ label, hint, error, ...props }: InputProps & FieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input label={label} isWrong={error !== undefined} {...props} />
    </Field>
  );
}

/** A text field bound to the form around it. */
export function FormTextField({
  name,
  ...props
}: InputProps & FieldProps & { name: string }): ReactNode {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.card, fontSize: 16 },
  lines: { minHeight: 96, textAlignVertical: 'top' },
  outline: { borderRadius: radius.control },
});
