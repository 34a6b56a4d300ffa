/**
 * @typedef {object} FileStore Files that outlive a restart. `directory` is relative to the app's
 *   documents directory, whose absolute path can change in an update: never store a URI.
 * @property {(directory: string) => Promise<string[]>} listNames
 * @property {(directory: string, name: string) => Promise<string | null>} getUri Null if the file
 *   is absent.
 * @property {(directory: string, name: string, source: DownloadSource) => Promise<void>} download
 *   Stores the whole file, or rejects and stores nothing.
 * @property {(directory: string, name: string) => Promise<void>} remove
 *
 * @typedef {object} DownloadSource
 * @property {string} url
 * @property {number} byteSize A body of another size, such as a Wi-Fi sign-in page, is a failure.
 * @property {AbortSignal} signal
 * @property {(receivedByteCount: number) => void} onProgress
 */

/**
 * @typedef {import('react').ComponentType<VideoPlayerProps>} VideoPlayer Fills its parent.
 *
 * @typedef {object} VideoPlayerProps
 * @property {import('react').Ref<{ play(): void, pause(): void }>} ref
 * @property {string} uri
 * @property {number} rate The playback speed; 1 is normal.
 * @property {(rate: number) => void} onRateChange The platform's own controls can change it too.
 * @property {(isPlaying: boolean) => void} onPlayingChange
 * @property {() => void} [onError]
 */
export {};
