// An endpoint is an HTTP route, such as "GET /essays/:id", or a socket event, such as "message.send".
import { listDomainParts } from '../../../backend/server/domains.js';
import { createHttpApp } from '../../../backend/server/http.js';
import { createHttpClient } from '../http.js';
import { connectSocket } from '../sockets.js';

/**
 * @typedef {object} ApiRequest
 * @property {string} endpoint
 * @property {{ token?: string }} caller
 * @property {string} [id] Replaces `:id` in the path, with no further encoding.
 * @property {object | string} [query] An array value repeats its key. A string is sent as it is.
 * @property {unknown} [body] Over HTTP, a string is sent as it is.
 * @property {object} [headers]
 */

const isRoute = (endpoint) => endpoint.includes(' /');

function listRoutes({ stack }) {
  return stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });
}

/** Reads the endpoints from the Express routers and the socket handlers. */
export function listEndpoints({ context }) {
  const events = listDomainParts('createSocketHandlers').flatMap((createHandlers) =>
    Object.keys(createHandlers(context)),
  );
  return [...listRoutes(createHttpApp(context).router), ...events];
}

function formatQuery(query) {
  if (typeof query === 'string') return query;
  const entries = Object.entries(query).flatMap(([key, value = []]) =>
    [value].flat().map((item) => [key, typeof item === 'string' ? item : JSON.stringify(item)]),
  );
  return new URLSearchParams(entries).toString();
}

function callRoute({ url }, { endpoint, caller, id, query, body, headers }) {
  const [method, pattern] = endpoint.split(' ');
  const path = pattern.replace(':id', () => id) + (query ? `?${formatQuery(query)}` : '');
  return createHttpClient(url, caller.token)[method.toLowerCase()](path, body, headers);
}

async function emitEvent(server, { endpoint, caller, body }) {
  let socket;
  try {
    ({ socket } = await connectSocket(server, caller));
  } catch (error) {
    return { body: { error: { code: error.message } } };
  }
  try {
    return { body: await socket.emitWithAck(endpoint, body) };
  } finally {
    socket.disconnect();
  }
}

/** Resolves to `{ status, body }`. An event's reply, or its refused handshake, has no `status`. */
export const sendRequest = (server, request) =>
  isRoute(request.endpoint) ? callRoute(server, request) : emitEvent(server, request);

/** Like sendRequest, but resolves to the body and rejects on a refusal. */
export async function sendValidRequest(server, request) {
  const { body } = await sendRequest(server, request);
  if (body.error) throw new Error(`${request.endpoint} was refused: ${JSON.stringify(body.error)}`);
  return body;
}
