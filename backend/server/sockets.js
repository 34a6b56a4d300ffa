import { authenticate } from '../apps/accounts/service.js';
import { listDomainParts } from './domains.js';
import { ApiError, toApiError } from './errors.js';
import { getRoleRoom, getSessionRoom, getUserRoom } from './realtime.js';

const MAX_PENDING_EVENTS = 250;

const BUSY_REPLY = new ApiError(429, 'rate_limited', 'Too many messages at once.').toJSON();

/** Returns the function that runs one socket's events in the order of their arrival. */
function createEventQueue() {
  let lastReply = Promise.resolve();
  let pendingCount = 0;
  return function enqueue(handle) {
    if (pendingCount >= MAX_PENDING_EVENTS) return BUSY_REPLY;
    pendingCount++;
    lastReply = lastReply.then(handle).finally(() => pendingCount--);
    return lastReply;
  };
}

/** Authenticates each handshake and routes client events to the domains' handlers. */
export function acceptSockets(context) {
  const { io } = context.realtime;
  const handlers = listDomainParts('createSocketHandlers').flatMap((create) =>
    Object.entries(create(context)),
  );
  const authenticateSocket = (socket) =>
    authenticate(context, socket.handshake.headers.authorization);

  // The caller is read again for each event, since access can end while a socket stays open.
  async function handleEvent(socket, handler, payload) {
    try {
      return await handler(await authenticateSocket(socket), payload);
    } catch (error) {
      return toApiError(error, context.logger).toJSON();
    }
  }

  io.use(async (socket, next) => {
    try {
      const { user, tokenHash } = await authenticateSocket(socket);
      socket.data.tokenHash = tokenHash;
      socket.data.rooms = [getUserRoom(user.id), getRoleRoom(user.role), getSessionRoom(tokenHash)];
      next();
    } catch (error) {
      next(new Error(toApiError(error, context.logger).code));
    }
  });

  io.on('connection', (socket) => {
    const enqueue = createEventQueue();
    socket.join(socket.data.rooms);
    for (const [event, handler] of handlers) {
      socket.on(event, async (...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
        const reply = await enqueue(() => handleEvent(socket, handler, args[0]));
        acknowledge?.(reply);
      });
    }
  });
}
