// The adapters that run the phone's real logic in Node.
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import Database from 'better-sqlite3';
import { createSocket } from '../../frontend/src/adapters/socket.js';
import { createMemoryFileStore } from './memoryFileStore.js';

function createEventSource() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** In-memory SQLite behind expo-sqlite's API. `files` holds each database as of its last close. */
function createDatabases() {
  const files = new Map();
  return {
    files,
    async open(name) {
      const sqlite = new Database(files.get(name) ?? ':memory:');
      return {
        execAsync: async (source) => sqlite.exec(source),
        runAsync: async (source, params) => sqlite.prepare(source).run(params),
        getAllAsync: async (source, params) => sqlite.prepare(source).all(params),
        async closeAsync() {
          files.set(name, sqlite.serialize());
          sqlite.close();
        },
      };
    },
    async remove(name) {
      files.delete(name);
    },
  };
}

function createTokenStore() {
  let stored = null;
  const write = async (value) => {
    stored = value;
  };
  return { read: async () => stored, write, clear: () => write(null) };
}

/** `scheduled` holds future notices by id, and `shown` lists the immediate ones. */
function createNotifier() {
  const scheduled = new Map();
  const shown = [];
  const taps = createEventSource();
  return {
    scheduled,
    shown,
    tap: taps.emit,
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    async schedule(kind, at, notice) {
      if (at === null) shown.push({ kind, ...notice });
      else scheduled.set(notice.id, { kind, at, ...notice });
    },
    async cancel(id) {
      scheduled.delete(id);
    },
    async dismissAll() {
      shown.length = 0;
    },
    listScheduledIds: async () => [...scheduled.keys()],
    subscribeToTaps: taps.subscribe,
  };
}

/**
 * `conditions` is read on every call: `isOffline` fails requests, `clockErrorMs` skews the device's
 * clock, and `interceptRequest(send, config)` may drop, repeat or delay a request.
 */
export function createNodeAdapters(server, conditions) {
  const sendRequest = axios.getAdapter('http');
  const sharedFiles = new Map();
  return {
    apiUrl: server.url,
    async httpAdapter(config) {
      if (conditions.isOffline) throw new Error('the phone is offline');
      const send = () => sendRequest({ ...config, proxy: false });
      return conditions.interceptRequest ? conditions.interceptRequest(send, config) : send();
    },
    createSocket(options) {
      const socket = createSocket(options);
      return socket.on('connect', () => conditions.isOffline && socket.disconnect());
    },
    createId: randomUUID,
    clock: {
      now: () => server.clock.now() + conditions.clockErrorMs,
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    appState: createEventSource(),
    databases: createDatabases(),
    network: createEventSource(),
    notifier: createNotifier(),
    tokenStore: createTokenStore(),
    fileStore: createMemoryFileStore(conditions),
    sharedFiles,
    shareFile: async (file) => sharedFiles.set(file.name, file),
    removeSharedFiles: async () => sharedFiles.clear(),
    legalUrls: {},
    billing: null,
    videoCall: null,
  };
}
