// Browser tests serve one build against many servers, so they set these at run time.
export const devConfig = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  controlUrl: process.env.EXPO_PUBLIC_CONTROL_URL,
  hasPanel: true,
  ...globalThis.ASCENTILE_DEV_CONFIG,
};
