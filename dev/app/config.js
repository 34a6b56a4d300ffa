import Constants from 'expo-constants';
import { Platform } from 'react-native';

// The servers run on the machine that served the app, which a phone does not know as localhost.
const { hostname } =
  Platform.OS === 'web' ? location : new URL(`http://${Constants.expoConfig.hostUri}`);

// Browser tests serve one build against many servers, so they set these at run time.
export const devConfig = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace('localhost', hostname),
  controlUrl: process.env.EXPO_PUBLIC_CONTROL_URL?.replace('localhost', hostname),
  hasPanel: true,
  ...globalThis.ASCENTILE_DEV_CONFIG,
};
