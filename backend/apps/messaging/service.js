// What other domains may use.
export { sendMessage } from './messages.js';
export { closeThread, markThreadRead } from './threads.js';
