// Wraps the network-facing adapters so that the dev panel can cut them all.
import axios from 'axios';
import { devStore, subscribeToField } from '../devStore.js';

const isOffline = () => devStore.getState().isOffline;

export function httpAdapter(config) {
  if (isOffline()) return Promise.reject(new Error('the offline switch is on'));
  return axios.getAdapter(axios.defaults.adapter)(config);
}

export function wrapNetwork(network) {
  return {
    subscribe(listener) {
      const cleanups = [
        network.subscribe(listener),
        subscribeToField('isOffline', (value) => listener(!value)),
      ];
      return () => cleanups.forEach((cleanup) => cleanup());
    },
  };
}

export function wrapSocket(socket) {
  const disconnectIfOffline = () => isOffline() && socket.disconnect();
  subscribeToField('isOffline', disconnectIfOffline);
  socket.on('connect', disconnectIfOffline);
  return socket;
}
