import { fireEvent, screen } from '@testing-library/react-native';

export { fillField } from '../money/moneyScreen';

export const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

export const pressRadio = (name) => fireEvent.press(screen.getByRole('radio', { name }));
