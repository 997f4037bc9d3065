import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { queryClient } from '../services/resources';
import { endSession } from '../services/session';
import { installAppState } from './appState';
import { FakeSocket } from './FakeSocket';
import { pushChannel } from './recordingPushChannel';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `solarmonitor://${path.replace(/^\//, '')}`,
  getInitialURL: jest.fn(async () => null),
}));
// The stack navigator still imports a module that React Native warns about.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock(
  '@react-native-vector-icons/material-design-icons',
  () => require('./CheckedIcon').CheckedIcon,
);
jest.mock('../services/pushChannel', () => require('./recordingPushChannel'));

globalThis.WebSocket = FakeSocket;
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => void act(() => notify()));

// A query's clean-up timer would keep jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ mutations, queries: { ...queries, gcTime: Infinity } });

beforeEach(() => {
  installAppState();
  FakeSocket.reset();
  pushChannel.reset();
});

afterEach(async () => {
  cleanup();
  await endSession();
  await AsyncStorage.clear();
  jest.useRealTimers();
});
