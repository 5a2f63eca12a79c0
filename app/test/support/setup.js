import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  // The app hears from a real server at any moment, as it does on a phone, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
