import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

/** Returns this machine's IPv4 addresses, on every interface. */
export function listOwnAddresses() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
}

/** `variableName` is the environment variable that chooses another `port`. */
export async function assertPortFree(host, port, variableName) {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use, perhaps by another "npm run dev".\n` +
        `Stop that process, or set ${variableName} to another port.`,
      { cause: error },
    );
  }
  await once(server.close(), 'close');
}
