// The adapters that need only a call or two into Expo or React Native.
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

export const createId = () => randomUUID();

export const deviceClock = {
  now: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export const deviceNetwork = {
  subscribe(listener) {
    let previousState = null;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever the signal's strength or speed changes.
      if (shallow(state, previousState)) return;
      previousState = state;
      listener(Boolean(state.isConnected));
    });
    return () => subscription.remove();
  },
};

export const deviceAppState = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
