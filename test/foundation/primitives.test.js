import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  Button,
  ComposerField,
  Notice,
  ProgressBar,
  ToastProvider,
  useToast,
} from '../../src/components/ui';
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

test('a danger notice is announced to screen readers', () => {
  renderComponent(<Notice tone="danger" title="Not saved." message="Try again." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved. Try again.');
});

test('a labelled progress bar is an accessibility element', () => {
  renderComponent(<ProgressBar progress={0.4} label="Upload" />);

  expect(screen.getByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({ now: 40 });
});

test('an empty composer sets no line limit, which Android would keep', () => {
  renderComponent(<ComposerField label="Message" value="" />);

  const { rows, numberOfLines } = screen.getByLabelText('Message').props;

  expect(rows ?? numberOfLines).toBeUndefined();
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
