import { render } from '@testing-library/react-native';

import { LIGHT_THEME } from '../../src/constants/theme';
import { dateTimePicker } from '../../src/services/dateTimePicker';

// Receives the props of the iOS component and the options of the Android dialog.
const mockPresentPicker = jest.fn(() => null);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => mockPresentPicker(props),
  DateTimePickerAndroid: { open: (options) => mockPresentPicker(options) },
}));

test('the native picker receives the value and reports the picked date', () => {
  const onChange = jest.fn();
  const value = new Date(2027, 0, 12);
  const pickedDate = new Date(2027, 0, 18);
  render(
    <dateTimePicker.Picker mode="date" value={value} theme={LIGHT_THEME} onChange={onChange} />,
  );
  const [nativeProps] = mockPresentPicker.mock.lastCall;

  nativeProps.onValueChange({}, pickedDate);

  expect(nativeProps).toMatchObject({ mode: 'date', value });
  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
