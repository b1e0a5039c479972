import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The real component loads its font asynchronously, and so renders again outside `act`.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

setUpTests();
configure({ asyncUtilTimeout: 10000 });

// Hermes lacks these, so the tests must too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
