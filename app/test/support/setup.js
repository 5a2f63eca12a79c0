import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: process.env.CI ? 20_000 : 6000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  // The app hears from a real server at any moment, as it does on a phone, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const warnings = jest.spyOn(console, 'warn');
afterEach(() => {
  const missing = warnings.mock.calls.filter(([text]) => String(text).startsWith('Missing string'));
  warnings.mockClear();
  if (missing.length > 0) throw new Error(missing.join('\n'));
});
