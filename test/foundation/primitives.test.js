import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { BottomSheet, Button, ToastProvider, useToast } from '../../src/components/ui';
import '../../src/locales';
import { ServicesContext } from '../../src/services/ServicesContext';

function renderComponent(element) {
  render(
    <ServicesContext value={{}}>
      <ToastProvider>{element}</ToastProvider>
    </ServicesContext>,
  );
}

const querySpinner = () => screen.queryByTestId('spinner', { includeHiddenElements: true });
const pressAndroidBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a loading button shows no spinner in its first second', () => {
  renderComponent(<Button title="Save" isLoading />);

  act(() => jest.advanceTimersByTime(999));

  expect(querySpinner()).toBeNull();
});

test('a loading button shows a spinner after one second', () => {
  renderComponent(<Button title="Save" isLoading />);

  act(() => jest.advanceTimersByTime(1000));

  expect(querySpinner()).not.toBeNull();
});

test('the Android back button closes a sheet', () => {
  const onClose = jest.fn();
  renderComponent(<BottomSheet title="Edit" onClose={onClose} />);

  pressAndroidBack();

  expect(onClose).toHaveBeenCalled();
});

test('a sheet with unsaved changes asks before it closes', () => {
  renderComponent(<BottomSheet title="Edit" hasUnsavedChanges onClose={jest.fn()} />);

  pressAndroidBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a toast runs its action', () => {
  const onAction = jest.fn();
  function RemoveButton() {
    const showToast = useToast();
    return (
      <Button
        title="Remove"
        onPress={() => showToast({ message: 'Removed', actionLabel: 'Undo', onAction })}
      />
    );
  }
  renderComponent(<RemoveButton />);
  fireEvent.press(screen.getByText('Remove'));

  fireEvent.press(screen.getByText('Undo'));

  expect(onAction).toHaveBeenCalledTimes(1);
});
