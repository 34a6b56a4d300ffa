import { once } from 'node:events';
import express from 'express';

/** Serves the single-page app in `directory` on a free loopback port. */
export async function serveDirectory(directory) {
  const app = express().use(express.static(directory), (request, response) =>
    response.sendFile('index.html', { root: directory }),
  );
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
