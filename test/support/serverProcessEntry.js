// The child half of startServerProcess.
import { createDevServer } from '../../dev/server/createDevServer.js';
import { createStandIns } from '../../dev/server/standIns.js';

const { port } = await createDevServer({
  environment: { ...process.env, HOST: '127.0.0.1' },
  standIns: createStandIns(),
});
process.on('disconnect', () => process.exit());
process.send({ port });
