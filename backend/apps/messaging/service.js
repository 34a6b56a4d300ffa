// What other domains may use.
export { sendMessage } from './messages.js';
export { markThreadRead } from './threads.js';
