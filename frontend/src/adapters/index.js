import { createId, deviceAppState, deviceClock, deviceNetwork } from './device.js';
import { createExpoNotifier } from './expoNotifier.js';
import { secureTokenStore } from './secureTokenStore.js';
import { createSocket } from './socket.js';
import { sqliteDatabases } from './sqliteDatabases.js';
import { Linking } from 'react-native';
import { expoFileStore } from './expoFileStore.js';
import { ExpoVideoPlayer } from './ExpoVideoPlayer.js';
import { mediaPermissions } from './mediaPermissions.js';
import { removeSharedFiles, shareFile } from './sharedFiles.js';

/** @returns {import('../ports/index.js').Adapters} */
export function createPhoneAdapters(apiUrl) {
  return {
    apiUrl,
    createId,
    createSocket,
    appState: deviceAppState,
    clock: deviceClock,
    databases: sqliteDatabases,
    network: deviceNetwork,
    notifier: createExpoNotifier(),
    tokenStore: secureTokenStore,
    fileStore: expoFileStore,
    mediaPermissions,
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    shareFile,
    removeSharedFiles,
    VideoPlayer: ExpoVideoPlayer,
  };
}
