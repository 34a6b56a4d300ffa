const { once } = require('node:events');

module.exports = async function stopSeededServer() {
  globalThis.seededServerProcess.disconnect();
  await once(globalThis.seededServerProcess, 'exit');
};
