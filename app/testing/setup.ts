import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({ createURL: (path: string) => `coupleverdict://${path}` }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));
jest.mock('../src/services/serverAddress', () => ({ SERVER_URL: process.env.STAND_IN_URL }));

// Hermes has none of these.
for (const part of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'])
  Reflect.deleteProperty(Intl, part);

setUpTests();
// This only bounds a hang. The first screen of a run also waits for Babel.
configure({ asyncUtilTimeout: 45_000 });
