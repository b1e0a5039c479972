import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, ScrollView, TextInput } from 'react-native';

import { BottomSheet, Dialog, ToastProvider } from '../../src/components/ui';
import '../../src/locales';
import { ServicesContext } from '../../src/services/ServicesContext';

const IS_IOS = Platform.OS === 'ios';

function Providers({ children }) {
  return (
    <ServicesContext value={{}}>
      <ToastProvider>{children}</ToastProvider>
    </ServicesContext>
  );
}

const renderOverlay = (element) => render(element, { wrapper: Providers });
const advanceTimers = () => act(() => jest.advanceTimersByTime(1000));
const pressAndroidBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the Android back button closes a sheet', () => {
  const onClose = jest.fn();
  renderOverlay(<BottomSheet title="Edit" onClose={onClose} />);

  pressAndroidBack();

  expect(onClose).toHaveBeenCalled();
});

test('an overlay dismisses the keyboard of the screen below', () => {
  jest.spyOn(Keyboard, 'dismiss');

  renderOverlay(<Dialog title="Link?" />);

  expect(Keyboard.dismiss).toHaveBeenCalled();
});

describe('an overlay that replaces another', () => {
  beforeEach(() => {
    renderOverlay(<BottomSheet title="Region" />);
    screen.rerender(<Dialog title="Switch to euros?" />);
  });

  test('is presented in the same commit only on Android', () => {
    expect(screen.queryAllByText('Switch to euros?')).toHaveLength(IS_IOS ? 0 : 1);
  });

  test('is presented after the dismissal', () => {
    advanceTimers();

    expect(screen.getByText('Switch to euros?')).toBeOnTheScreen();
  });
});

describe('a sheet with unsaved changes', () => {
  const onClose = jest.fn();

  beforeEach(() => {
    onClose.mockClear();
    renderOverlay(<BottomSheet title="Edit" hasUnsavedChanges onClose={onClose} />);
    pressAndroidBack();
  });

  test('asks before it closes', () => {
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes in the same commit as its dialog only on Android', () => {
    fireEvent.press(screen.getByText('Discard'));

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(onClose).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
  });

  test('closes after the dismissal of its dialog', () => {
    fireEvent.press(screen.getByText('Discard'));

    advanceTimers();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [{ y: 300, height: 48 }, [[{ y: 180 }]]],
  [{ y: 20, height: 48 }, []],
  [{ y: 20, height: 400 }, [[{ y: 20 }]]],
])('a sheet that the keyboard shrinks shows a focused input at %j', (frame, expectedCalls) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, frame.y, 300, frame.height),
  });
  jest.spyOn(Keyboard, 'dismiss').mockImplementation();
  renderOverlay(<BottomSheet title="Alert" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.spyOn(scrollView.instance, 'scrollTo').mockClear();

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
