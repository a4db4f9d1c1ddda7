import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimeInputProps } from '../client/services/date-time-input';

export const SystemDateTimeInput = Platform.OS === 'android' ? DialogPicker : InlinePicker;

function InlinePicker({
  accessibilityLabel,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps) {
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="dark"
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

/** Opened once: the library's component resets the user's selection whenever a callback changes. */
function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimeInputProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

// The native picker sets its own width, which can exceed that of a sheet's content.
const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
