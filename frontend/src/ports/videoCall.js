/**
 * @typedef {object} VideoCall The phone's half of a video provider.
 * @property {(options: RoomOptions) => Promise<Room>} connect Rejects if the room cannot be entered.
 *
 * @typedef {object} RoomOptions
 * @property {string} roomName
 * @property {string} token From `POST /bookings/:id/join`.
 * @property {Tracks} tracks What to send at first. A track without permission is off.
 * @property {(peer: Tracks | null) => void} onPeerChange Null while the other person is absent.
 * @property {() => void} onDisconnect The provider has given up reconnecting. Not called by `leave`.
 *
 * @typedef {object} Room
 * @property {import('react').ComponentType} LocalVideo Fills its parent.
 * @property {import('react').ComponentType} RemoteVideo Fills its parent.
 * @property {(tracks: Tracks) => void} setTracks
 * @property {() => void} leave Also releases the camera and the microphone.
 *
 * @typedef {{ isMicrophoneOn: boolean, isCameraOn: boolean }} Tracks
 */

/**
 * @typedef {object} MediaPermissions
 * @property {() => Promise<MediaGrants>} get Shows no prompt.
 * @property {() => Promise<MediaGrants>} request Shows the system's prompts, where it still may.
 *
 * @typedef {{ camera: boolean, microphone: boolean }} MediaGrants
 */
export {};
