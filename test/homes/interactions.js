import { fireEvent, screen } from '@testing-library/react-native';

export const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

export const pressRadio = (name) => fireEvent.press(screen.getByRole('radio', { name }));

export function fillField(label, text) {
  const field = screen.getByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
}
