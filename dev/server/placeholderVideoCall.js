// A VideoCall stand-in. Its rooms carry who is present and their switches, but no sound or picture.
import { randomUUID } from 'node:crypto';
import { createNotFoundError } from '@ascentile/backend/server/errors.js';
import { parseInput } from '@ascentile/backend/server/validation.js';
import { Router } from 'express';
import { z } from 'zod';

const PRESENCE_TIMEOUT_MS = 5000;

const heartbeatSchema = z.object({
  token: z.string(),
  // Null when the participant leaves.
  tracks: z.object({ isMicrophoneOn: z.boolean(), isCameraOn: z.boolean() }).nullable(),
});

const participantsByToken = new Map();

/** @type {import('@ascentile/backend/ports/videoCall.js').VideoCall} */
export const placeholderVideoCall = {
  async createToken({ roomName, userId }) {
    const token = randomUUID();
    participantsByToken.set(token, { roomName, userId, tracks: null, lastSeenAt: 0 });
    return token;
  },
};

const isPresent = ({ tracks, lastSeenAt }) =>
  tracks !== null && Date.now() - lastSeenAt < PRESENCE_TIMEOUT_MS;

function findPeer({ roomName, userId }) {
  return [...participantsByToken.values()].find(
    (other) => other.roomName === roomName && other.userId !== userId && isPresent(other),
  );
}

/** The part of the control API that the app's placeholder room polls. */
export function createRoomRouter() {
  return Router().post('/room/heartbeat', (request, response) => {
    const { token, tracks } = parseInput(heartbeatSchema, request.body);
    const participant = participantsByToken.get(token);
    if (!participant) throw createNotFoundError('room');
    Object.assign(participant, { tracks, lastSeenAt: Date.now() });
    response.json({ peer: findPeer(participant)?.tracks ?? null });
  });
}
