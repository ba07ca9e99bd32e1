import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('socket.io-client', () => jest.requireActual('./mockSocket'));

configure({ asyncUtilTimeout: 15_000 });

afterEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});
