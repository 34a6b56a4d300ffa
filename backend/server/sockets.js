import { authenticate } from '../apps/accounts/service.js';
import { listDomainParts } from './domains.js';
import { toApiError } from './errors.js';
import { getRoleRoom, getSessionRoom, getUserRoom } from './realtime.js';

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
      socket.data.rooms = [getUserRoom(user.id), getRoleRoom(user.role), getSessionRoom(tokenHash)];
      next();
    } catch (error) {
      next(new Error(toApiError(error, context.logger).code));
    }
  });

  io.on('connection', (socket) => {
    socket.join(socket.data.rooms);
    for (const [event, handler] of handlers) {
      socket.on(event, async (...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
        const reply = await handleEvent(socket, handler, args[0]);
        acknowledge?.(reply);
      });
    }
  });
}
