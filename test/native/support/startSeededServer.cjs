const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function startSeededServer() {
  const child = fork(require.resolve('./seededServer.js'));
  const [message] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (!message?.url) throw new Error('the seeded server exited before it listened');
  Object.assign(process.env, { API_URL: message.url, CONTROL_URL: message.controlUrl });
  globalThis.seededServerProcess = child;
};
