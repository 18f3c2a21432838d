import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { SessionEnvironment } from './sessionEnvironment';

// The reachability test polls a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

function observeForeground(listener: (isForeground: boolean) => void) {
  // iOS reports `inactive` under a system prompt, while the app is still visible.
  listener(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', appState =>
    listener(appState !== 'background'),
  );
  return () => subscription.remove();
}

function observeConnectivity(listener: (isOnline: boolean) => void) {
  let wasOnline: boolean | undefined;
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while the state is unknown.
    const isOnline = isConnected !== false;
    if (isOnline !== wasOnline) listener(isOnline);
    wasOnline = isOnline;
  });
  // iOS reports no network change to a suspended app.
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

export const deviceEnvironment: SessionEnvironment = {
  storage: AsyncStorage,
  observeConnectivity,
  observeForeground,
};
