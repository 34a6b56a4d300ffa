/**
 * @typedef {object} VideoCall The server half of a video provider.
 * @property {(grant: RoomGrant) => Promise<string>} createToken Returns the token that admits one
 *   person to one room. Creates the room first if the provider requires that.
 *
 * @typedef {object} RoomGrant
 * @property {string} roomName The booking's `videoSessionName`.
 * @property {string} userId
 * @property {string} displayName
 * @property {number} expiresAt Epoch milliseconds after which the token must admit nobody.
 */
export {};
