import { addNetworkStateListener } from 'expo-network';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { deviceNetwork } from '../../frontend/src/adapters/device.js';
import { sqliteDatabases } from '../../frontend/src/adapters/sqliteDatabases.js';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('the network listener', () => {
  const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
  const NO_NETWORK = { type: 'NONE', isConnected: false, isInternetReachable: false };

  /** Returns the values that a subscriber receives for the system's `states`. */
  function emitStates(...states) {
    const values = [];
    deviceNetwork.subscribe((isConnected) => values.push(isConnected));
    const [emitState] = addNetworkStateListener.mock.lastCall;
    for (const state of states) emitState({ ...state });
    return values;
  }

  test('skips a repeated state', () => {
    expect(emitStates(WIFI, WIFI, NO_NETWORK, NO_NETWORK, WIFI)).toEqual([true, false, true]);
  });

  test('reports a network that gains internet access', () => {
    expect(emitStates({ ...WIFI, isInternetReachable: false }, WIFI)).toEqual([true, true]);
  });
});

if (Platform.OS === 'android') {
  test('each open of a database has its own connection', async () => {
    await sqliteDatabases.open('user.db');
    expect(openDatabaseAsync).toHaveBeenCalledWith('user.db', { useNewConnection: true });
  });
}
