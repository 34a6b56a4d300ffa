import {
  createId,
  deviceAppState,
  deviceClock,
  deviceNetwork,
} from '@ascentile/frontend/src/adapters/device.js';
import { createSocket } from '@ascentile/frontend/src/adapters/socket.js';
import { Linking, Platform } from 'react-native';
import { devConfig } from '../config.js';
import { devStore } from '../devStore.js';
import { browserDatabases, browserTokenStore, loadSqliteEngine } from './browserStorage.js';
import { httpAdapter, wrapNetwork, wrapSocket } from './offlineSwitch.js';
import { createTimerNotifier } from './timerNotifier.js';
import { ExpoVideoPlayer } from '@ascentile/frontend/src/adapters/ExpoVideoPlayer.js';
import { mediaPermissions } from '@ascentile/frontend/src/adapters/mediaPermissions.js';
import { browserFileStore } from './browserFileStore.js';
import { downloadFile } from './downloadFile.js';
import { localBilling } from './localBilling.js';
import { placeholderVideoCall } from './placeholderVideoCall.js';

const clock = { ...deviceClock, now: () => deviceClock.now() + devStore.getState().clockOffsetMs };

function createBrowserAdapters(apiUrl) {
  return {
    apiUrl,
    createId,
    // A browser drops headers from a WebSocket handshake. Polling carries them, then upgrades.
    createSocket: (options) => createSocket({ ...options, transports: ['polling', 'websocket'] }),
    appState: deviceAppState,
    databases: browserDatabases,
    network: deviceNetwork,
    notifier: createTimerNotifier(clock),
    tokenStore: browserTokenStore,
    fileStore: browserFileStore,
    mediaPermissions,
    openSettings: async () => alert('Change this site’s permissions beside the address bar.'),
    openUrl: (url) => Linking.openURL(url),
    shareFile: downloadFile,
    removeSharedFiles: async () => {},
    VideoPlayer: ExpoVideoPlayer,
  };
}

async function createPlatformAdapters(apiUrl) {
  if (Platform.OS === 'web') {
    await loadSqliteEngine();
    return createBrowserAdapters(apiUrl);
  }
  // Some of the phone's modules warn or throw when a browser loads them.
  const { createPhoneAdapters } = await import('@ascentile/frontend/src/adapters/index.js');
  return createPhoneAdapters(apiUrl);
}

export async function createDevAdapters() {
  const adapters = await createPlatformAdapters(devConfig.apiUrl);
  return {
    ...adapters,
    clock,
    httpAdapter,
    legalUrls: {
      terms: `${devConfig.controlUrl}/terms`,
      privacy: `${devConfig.controlUrl}/privacy`,
    },
    billing: localBilling,
    videoCall: placeholderVideoCall,
    createSocket: (options) => wrapSocket(adapters.createSocket(options)),
    network: wrapNetwork(adapters.network),
  };
}
