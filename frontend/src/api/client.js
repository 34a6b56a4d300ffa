import axios from 'axios';

const TIMEOUT_MS = 15_000;

/** `code` is the server's error code, or `offline` when the server gave no usable answer. */
export class RequestError extends Error {
  constructor({ code, message, ...details }) {
    super(message);
    Object.assign(this, details, { code });
  }
}

export const isOfflineError = (error) => error?.code === 'offline';

const createOfflineError = () =>
  new RequestError({ code: 'offline', message: 'Needs a connection' });

/**
 * Returns an axios instance whose calls resolve to the response body or reject with a RequestError.
 * `onReachable()` or `onUnreachable()` follows every call. `onServerTime(serverTime, sentAt)` has
 * the request's start by `clock`, the device's own.
 */
export function createClient({
  apiUrl,
  httpAdapter,
  clock,
  token,
  onServerTime,
  onReachable,
  onUnreachable,
  onUnauthorized,
}) {
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  function rejectAsOffline() {
    onUnreachable();
    throw createOfflineError();
  }

  client.interceptors.request.use((config) => ({ ...config, sentAt: clock.now() }));

  client.interceptors.response.use(({ status, headers, data, config }) => {
    // A Wi-Fi sign-in page or a proxy's error page answers too, but without this header.
    const serverTime = Number(headers['x-server-time']);
    if (!serverTime || data?.error?.code === 'unavailable') rejectAsOffline();
    // Any other reply may come from the platform's HTTP cache, with the time that it was stored.
    if (headers['cache-control']?.includes('no-store')) onServerTime(serverTime, config.sentAt);
    onReachable();
    if (status < 400) return data;
    if (data.error.code === 'unauthorized') onUnauthorized?.();
    throw new RequestError(data.error);
  }, rejectAsOffline);

  return client;
}
