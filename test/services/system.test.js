import { Appearance, AppState } from 'react-native';

import { appearance, appState } from '../../src/services/system';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('gives the %s theme to native views as %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  appearance.setThemePreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('reports a launch in the background', () => {
  const listener = jest.fn();
  AppState.currentState = 'background';

  appState.subscribe(listener);

  expect(listener.mock.calls).toEqual([[false]]);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the %s state with isForeground %s', (status, expected) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  listener.mockClear();

  emitChange(status);

  expect(listener.mock.calls).toEqual([[expected]]);
});
