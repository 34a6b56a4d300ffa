import { Op } from 'sequelize';
import { parseInput } from '../../server/validation.js';
import { sendMessage } from './messages.js';
import { messageSchema } from './schemas.js';

export const createSocketHandlers = (context) => ({
  'message.send': ({ user }, payload) =>
    sendMessage(context, user, parseInput(messageSchema, payload)),
});

/** Covers a token that expired, or one whose revocation did not reach this process. */
export async function disconnectEndedSessions({ models, clock, realtime }) {
  const tokenHashes = realtime.listLocalSessions();
  const liveSessions = await models.Session.findAll({
    where: { tokenHash: tokenHashes, expiresAt: { [Op.gt]: clock.now() } },
    raw: true,
  });
  const liveHashes = new Set(liveSessions.map(({ tokenHash }) => tokenHash));
  for (const tokenHash of tokenHashes) {
    if (!liveHashes.has(tokenHash)) realtime.disconnectSession(tokenHash);
  }
}
