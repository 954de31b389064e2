import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { palette, radius, size, space, typeScale } from '../../config/theme';
import { formatDate } from '../../utils/format';
import type { DateInputProps } from '../services';

export function PhoneDateInput({ label, value, latest, onChange }: DateInputProps): ReactElement {
  const picker = {
    mode: 'date',
    value,
    maximumDate: latest,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        accentColor={palette.accent}
        display="compact"
        themeVariant="dark"
      />
    );
  }
  // Android has only the dialog.
  const day = formatDate(value.getTime());
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${day}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <Text style={styles.day}>{day}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    backgroundColor: palette.quiet,
  },
  pressed: { backgroundColor: palette.track },
  day: { ...typeScale.body, color: palette.text },
});
