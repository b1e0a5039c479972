import { Platform, View } from 'react-native';

/** A test picks a value with `fireEvent(getByTestId('datePicker'), 'change', date)`. */
function FakePicker({ mode }) {
  return <View testID={`${mode}Picker`} />;
}

export const createFakeDateTimePicker = () => ({
  isModal: Platform.OS === 'android',
  Picker: FakePicker,
});
