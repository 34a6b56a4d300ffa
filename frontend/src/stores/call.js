// One visit to the call screen: permissions, then the room, which can be left and rejoined.
import { createStore } from 'zustand/vanilla';

const hasAllPermissions = ({ camera, microphone }) => camera && microphone;

/**
 * `phase` in the store is connecting, needs_permission, connected, left, dropped or failed.
 * `join` and `enterRoom` never reject: see `error` in the store.
 */
export function createCall({ adapters: { mediaPermissions, videoCall }, tutoring }, bookingId) {
  const store = createStore(() => ({
    phase: 'connecting',
    permissions: null,
    tracks: { isMicrophoneOn: true, isCameraOn: true },
    room: null,
    peer: null,
    error: null,
  }));
  // False once the user has left during a step that was awaited.
  const isConnecting = () => store.getState().phase === 'connecting';

  async function runConnectionStep(step) {
    store.setState({ phase: 'connecting', peer: null, error: null });
    try {
      await step();
    } catch (error) {
      store.setState({ phase: 'failed', error });
    }
  }

  async function connectRoom() {
    const { permissions, tracks: requested } = store.getState();
    const tracks = {
      isMicrophoneOn: requested.isMicrophoneOn && permissions.microphone,
      isCameraOn: requested.isCameraOn && permissions.camera,
    };
    const { roomName, token } = await tutoring.joinCall(bookingId);
    const room = await videoCall.connect({
      roomName,
      token,
      tracks,
      onPeerChange: (peer) => store.setState({ peer }),
      onDisconnect: () => store.setState({ phase: 'dropped', room: null }),
    });
    if (isConnecting()) store.setState({ phase: 'connected', room, tracks });
    else room.leave();
  }

  async function requestPermissionsAndConnect() {
    const permissions = await mediaPermissions.request();
    if (!isConnecting()) return;
    store.setState({ permissions });
    if (hasAllPermissions(permissions)) await connectRoom();
    else store.setState({ phase: 'needs_permission' });
  }

  const join = () => runConnectionStep(requestPermissionsAndConnect);

  /** Connects with whichever permissions were granted. */
  const enterRoom = () => runConnectionStep(connectRoom);

  /** Call it on foreground, since the user may be coming back from the system settings. */
  async function refreshPermissions() {
    const permissions = await mediaPermissions.get();
    store.setState({ permissions });
    const isWaiting = store.getState().phase === 'needs_permission';
    if (isWaiting && hasAllPermissions(permissions)) await enterRoom();
  }

  function setTracks(changes) {
    const tracks = { ...store.getState().tracks, ...changes };
    store.getState().room.setTracks(tracks);
    store.setState({ tracks });
  }

  function leave() {
    store.getState().room?.leave();
    store.setState({ phase: 'left', room: null });
  }

  return { store, join, enterRoom, refreshPermissions, setTracks, leave };
}
