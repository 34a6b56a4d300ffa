// The interfaces that an entry point hands to createSession.

/**
 * @typedef {object} Adapters
 * @property {string} apiUrl
 * @property {{ terms?: string, privacy?: string }} legalUrls A link without an address is hidden.
 * @property {import('axios').AxiosAdapter} [httpAdapter] Defaults to the platform's own.
 * @property {{ now(): number, getTimeZone(): string }} clock The device's clock.
 * @property {() => string} createId Returns a random UUID.
 * @property {TokenStore} tokenStore
 * @property {LocalDatabases} databases
 * @property {{ subscribe(listener: (isConnected: boolean) => void): () => void }} network
 * @property {{ subscribe(listener: (state: string) => void): () => void }} appState
 * @property {(options: { url: string, token: string }) => RealtimeSocket} createSocket
 * @property {Notifier} notifier
 * @property {import('./billing.js').Billing | null} billing
 * @property {import('./videoCall.js').VideoCall | null} videoCall
 * @property {import('./videoCall.js').MediaPermissions} mediaPermissions
 * @property {import('./media.js').FileStore} fileStore
 * @property {import('./media.js').VideoPlayer} VideoPlayer
 * @property {(file: { name: string, mimeType: string, text: string }) => Promise<void>} shareFile
 * @property {() => Promise<void>} removeSharedFiles Deletes the copies that `shareFile` kept.
 * @property {() => Promise<void>} openSettings Opens this app's page in the system settings.
 * @property {(url: string) => Promise<void>} openUrl Opens a web page in the browser.
 */

/**
 * @typedef {object} TokenStore
 * @property {() => Promise<string | null>} read
 * @property {(value: string) => Promise<void>} write
 * @property {() => Promise<void>} clear
 */

/**
 * @typedef {object} LocalDatabases
 * @property {(name: string) => Promise<object>} open Resolves to a connection with expo-sqlite's
 *   `execAsync`, `runAsync`, `getAllAsync` and `closeAsync`.
 * @property {(name: string) => Promise<void>} remove
 */

/**
 * @typedef {object} RealtimeSocket The part of a socket.io client that the app uses.
 * @property {boolean} connected
 * @property {boolean} active Whether it will reconnect by itself.
 * @property {() => void} connect
 * @property {() => void} disconnect
 * @property {(event: string, listener: Function) => void} on
 * @property {(event: string, listener: Function) => void} off
 * @property {(event: string, payload: object) => Promise<object>} emitWithAck Rejects on a timeout.
 */

/**
 * @typedef {object} Notifier On-device notifications. Without permission, `schedule` shows nothing.
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermission
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} requestPermission
 * @property {(kind: string, at: number | null, notice: Notice) => Promise<void>} schedule `at` is
 *   on the device's clock; null means now. A notice with the same id is replaced.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} dismissAll Removes the notices that were already delivered.
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(listener: (target: Notice['target']) => void) => () => void} subscribeToTaps
 *
 * @typedef {object} Notice
 * @property {string} id
 * @property {string} title
 * @property {string} body
 * @property {{ screen: string, params?: object }} target What a tap opens.
 */
export {};
