import { reloadAppAsync } from 'expo';
import { addNetworkStateListener, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import type { Services } from '../services/types';
import { getDeviceTimeZone } from '../utils/dates';
import { resumeSession } from './sessionStore';
import { startStores } from './startup';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-image', () => ({}));
jest.mock('expo-network');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('../utils/dates');
jest.mock('./sessionStore', () => ({
  restoreSession: jest.fn(),
  resumeSession: jest.fn(),
  useSessionStore: { subscribe: jest.fn() },
}));
jest.useFakeTimers();

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(getDeviceTimeZone).mockReturnValue('Europe/London');
  await startStores({} as Services);
});

function returnToForeground() {
  jest.mocked(AppState.addEventListener).mock.calls[0]?.[1]('active');
}

function reportNetwork(type: NetworkStateType) {
  jest.mocked(addNetworkStateListener).mock.calls[0]?.[0]({ type, isConnected: true });
}

test('returning to the foreground resumes the session without a reload', () => {
  returnToForeground();

  expect(resumeSession).toHaveBeenCalledTimes(1);
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('returning to the foreground in another time zone reloads the app', () => {
  jest.mocked(getDeviceTimeZone).mockReturnValue('Asia/Tokyo');
  returnToForeground();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('only a changed network state resumes the session', () => {
  reportNetwork(NetworkStateType.WIFI);
  reportNetwork(NetworkStateType.WIFI);
  reportNetwork(NetworkStateType.CELLULAR);

  expect(resumeSession).toHaveBeenCalledTimes(2);
});
