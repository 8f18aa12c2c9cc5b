import { focusManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { Image } from 'expo-image';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import { registerServices } from '../services/registry';
import type { Services } from '../services/types';
import { getDeviceTimeZone } from '../utils/dates';
import { restoreSession, resumeSession, useSessionStore } from './sessionStore';
import { refreshToday } from './todayStore';

/** Connects the stores to the device. Rejects when the database cannot be opened. */
export async function startStores(services: Services): Promise<void> {
  const launchTimeZone = getDeviceTimeZone();
  registerServices(services);
  refreshToday();
  await restoreSession(await openDatabaseAsync('forkful.db'));

  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state !== 'active') return;
    // Hermes' `Date` keeps the UTC offset from launch, which would misdate meals after a journey.
    if (getDeviceTimeZone() !== launchTimeZone) return void reloadAppAsync('Time zone changed');
    refreshToday();
    void resumeSession();
  });
  // Android repeats the event for each change of signal strength, and resuming reconnects.
  let previousNetwork: NetworkState | undefined;
  addNetworkStateListener((network) => {
    if (!shallow(network, previousNetwork)) void resumeSession();
    previousNetwork = network;
  });
  useSessionStore.subscribe((session, previousSession) => {
    if (previousSession.phase === 'signedIn' && session.phase === 'signedOut') {
      void Image.clearMemoryCache();
      void Image.clearDiskCache();
    }
  });
}
