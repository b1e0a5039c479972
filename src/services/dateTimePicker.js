import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

/** Opens the system dialog once, on mount; the library's component reopens it on each render. */
function AndroidPicker({ mode, value, minimumDate, onChange, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: true,
      onValueChange: (_, date) => onChange(date),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosPicker({ label, mode, value, minimumDate, theme, onChange }) {
  return (
    <NativePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      themeVariant={theme.scheme}
      accentColor={theme.colors.accent}
      onValueChange={(_, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

/** A modal `Picker` reports one value and closes itself; an inline one reports every change. */
export const dateTimePicker = Platform.select({
  android: { isModal: true, Picker: AndroidPicker },
  default: { isModal: false, Picker: IosPicker },
});

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
