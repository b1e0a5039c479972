import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '../support/renderApp';

/** Presses a control and waits for the sync that its edit may start. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);
