import { Camera } from 'expo-camera';

/** @type {import('../ports/videoCall.js').MediaPermissions} */
export const mediaPermissions = {
  get: async () => ({
    microphone: (await Camera.getMicrophonePermissionsAsync()).granted,
    camera: (await Camera.getCameraPermissionsAsync()).granted,
  }),
  // In sequence, because the system shows one prompt at a time.
  request: async () => ({
    microphone: (await Camera.requestMicrophonePermissionsAsync()).granted,
    camera: (await Camera.requestCameraPermissionsAsync()).granted,
  }),
};
