// Malformed input to every route and socket event, from a caller who may use it.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { hashText } from '../../content/build/sources.js';
import { createRandom } from '../../dev/random.js';
import { sendRequest } from '../support/requests/endpoints.js';
import { createFixture } from '../support/requests/fixture.js';
import { listMalformedRequests } from '../support/requests/malformedRequests.js';
import { prepareRequest, REQUEST_NAMES } from '../support/requests/validRequests.js';
import { startServer } from '../support/server.js';

const SEED = process.env.SEED ?? '1';

const server = await startServer();
after(server.close);
const fixture = await createFixture(server);

async function prepareMalformedRequests(name) {
  const random = createRandom(hashText(SEED + name));
  return listMalformedRequests(await prepareRequest(fixture, name), random);
}

const isServerError = ({ status, body }) =>
  status >= 500 || ['internal', 'unavailable'].includes(body.error?.code);

const describeInput = ({ id, query, body, headers }) =>
  inspect({ id, query, body, headers }, { depth: 4, maxStringLength: 60 });

for (const name of REQUEST_NAMES) {
  test(`${name} answers malformed input without a server error`, async () => {
    const failedInputs = [];
    let requests = await prepareMalformedRequests(name);
    for (let index = 0; index < requests.length; index++) {
      const reply = await sendRequest(server, requests[index]);
      if (isServerError(reply)) failedInputs.push(describeInput(requests[index]));
      // After an accepted write, the same rows and ids would make the next request a mere repeat.
      const hasWritten = !reply.body.error && !name.startsWith('GET');
      if (hasWritten) requests = await prepareMalformedRequests(name);
    }
    assert.deepEqual(failedInputs, []);
  });
}

// The app takes a reply without this header for a lost connection.
test('the refusal of an oversized body has X-Server-Time', async () => {
  const { status, headers } = await fixture.learner.post('/essays', { body: 'x'.repeat(2 ** 20) });
  assert.equal(status, 413);
  assert.ok(headers.has('X-Server-Time'));
});
