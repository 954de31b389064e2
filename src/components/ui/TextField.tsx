import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { palette, radius, size, space, typeScale } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTextScale } from '../../hooks/useTextScale';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** Shows a magnifier, and the label inside the field. */
  search?: boolean;
}

export function TextField({ label, error, search, ...rest }: Props): ReactNode {
  useAnnouncement(error);
  const fontSize = typeScale.body.fontSize * useTextScale();
  return (
    <View style={styles.field}>
      {!search && (
        <Text variant="label" colour="secondary">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        allowFontScaling={false}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.accent}
        {...(search && { placeholder: label, autoCorrect: false, enterKeyHint: 'search' })}
        {...rest}
        style={[
          styles.input,
          { fontSize },
          rest.multiline && styles.multiline,
          search && styles.search,
          error !== undefined && styles.wrong,
        ]}
      />
      {search && (
        <View style={styles.magnifier}>
          <Icon name="magnify" colour="secondary" />
        </View>
      )}
      {error !== undefined && (
        <Text role="alert" variant="small" colour="errorText">
          {error}
        </Text>
      )}
    </View>
  );
}

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props & { control: Control<Values, unknown, Output>; name: Path<Values> }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, justifyContent: 'center' },
  input: {
    minHeight: size.field,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: palette.quiet,
    color: palette.text,
    fontFamily: typeScale.body.fontFamily,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  search: { paddingLeft: 42 },
  magnifier: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  wrong: { borderColor: palette.errorText },
});
