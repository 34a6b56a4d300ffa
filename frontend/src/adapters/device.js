// The adapters that need only a call or two into Expo or React Native.
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export const createId = () => randomUUID();

export const deviceClock = {
  now: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export const deviceNetwork = {
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(Boolean(isConnected)),
    );
    return () => subscription.remove();
  },
};

export const deviceAppState = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
