// Whether the phone has a network, and whether the app is in front.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { API_BASE_URL } from '../config/api';

const useConnection = create(() => ({ offline: false, foreground: true }));

/** Returns the function that stops watching. */
export function watchConnection(): () => void {
  // The app's own calls show whether the backend answers; probe nothing else.
  NetInfo.configure({
    reachabilityUrl: `${API_BASE_URL}/health`,
    reachabilityShouldRun: () => false,
  });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    useConnection.setState({ offline: isConnected === false })
  );
  const appState = AppState.addEventListener('change', state =>
    useConnection.setState({ foreground: state !== 'background' })
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}

export function recheckConnection(): void {
  void NetInfo.refresh();
}

export function isOffline(): boolean {
  return useConnection.getState().offline;
}

export function useIsOffline(): boolean {
  return useConnection(state => state.offline);
}

export function useIsForeground(): boolean {
  return useConnection(state => state.foreground);
}
