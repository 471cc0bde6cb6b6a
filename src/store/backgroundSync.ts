import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { AppStore } from './createAppStore';
import { setNetworkConnected } from './slices/syncSlice';
import { POLL_INTERVAL_MS, refreshUser, synchronizeRecords } from './thunks/sync';

const USER_REFRESH_INTERVAL_MS = 60_000;

/** Synchronizes on reconnect, on return to the app and periodically. Returns a stop function. */
export function startBackgroundSync({ dispatch }: Pick<AppStore, 'dispatch'>): () => void {
  function requestUserRefresh() {
    // The next sync round meets the same failure and reports it.
    if (AppState.currentState !== 'background') dispatch(refreshUser()).catch(() => {});
  }

  // The API's own responses show reachability, so NetInfo contacts no host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    dispatch(setNetworkConnected(isConnected !== false));
    void dispatch(synchronizeRecords());
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    void dispatch(synchronizeRecords());
    if (appState === 'active') requestUserRefresh();
  });
  const pollTimer = setInterval(() => {
    if (AppState.currentState !== 'background') void dispatch(synchronizeRecords());
  }, POLL_INTERVAL_MS);
  const userTimer = setInterval(requestUserRefresh, USER_REFRESH_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(pollTimer);
    clearInterval(userTimer);
  };
}
