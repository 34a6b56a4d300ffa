import { parseInput } from '../../server/validation.js';
import { sendMessage } from './messages.js';
import { messageSchema } from './schemas.js';

export const createSocketHandlers = (context) => ({
  'message.send': ({ user }, payload) =>
    sendMessage(context, user, parseInput(messageSchema, payload)),
});
