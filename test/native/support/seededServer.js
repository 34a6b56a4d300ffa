// A server with the sample data, in a process of its own, because Jest cannot load ES modules as is.
import { seedSampleData } from '../../../dev/seed/index.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
await seedSampleData(server.context);
process.on('disconnect', server.close);
process.send({ url: server.url, controlUrl: server.controlUrl });
