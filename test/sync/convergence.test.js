import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@ascentile/rules/time';
import fc from 'fast-check';
import { isOfflineError } from '../../frontend/src/api/client.js';
import { assertConverged, syncPhones } from '../support/convergence.js';
import { createPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);

const TOPIC_IDS = ['sc-verbs', 'cr-weaken'];

const dropConnection = () => Promise.reject(new Error('connection dropped'));

const NETWORK_FAULTS = {
  none: null,
  lostRequest: dropConnection,
  lostReply: (send) => send().then(dropConnection),
  repeatedRequest: async (send) => (await Promise.all([send(), send()]))[0],
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom(
    'answer',
    'answer',
    'sync',
    'sync',
    'answerDuringSync',
    'restart',
    'skewClock',
  ),
  topicId: fc.constantFrom(...TOPIC_IDS),
  correct: fc.boolean(),
  fault: fc.constantFrom(...Object.keys(NETWORK_FAULTS)),
  clockErrorMs: fc.constantFrom(-400 * DAY_MS, -HOUR_MS, 0, HOUR_MS, 400 * DAY_MS),
});

async function syncWithFault(phone, fault) {
  phone.conditions.interceptRequest = NETWORK_FAULTS[fault];
  await phone.account.queue.sync().catch((error) => assert.ok(isOfflineError(error), error));
  phone.conditions.interceptRequest = null;
}

/** Returns the attempts that the step made. */
async function runStep(phone, { action, topicId, correct, fault, clockErrorMs }) {
  if (action === 'answer') return phone.practise(topicId, 2, { correct });
  if (action === 'answerDuringSync')
    return (
      await Promise.all([syncWithFault(phone, fault), phone.practise(topicId, 1, { correct })])
    )[1];
  if (action === 'sync') await syncWithFault(phone, fault);
  if (action === 'restart') await phone.restart();
  if (action === 'skewClock') phone.conditions.clockErrorMs = clockErrorMs;
  return [];
}

test('two phones and the server converge under lost requests, lost replies, repeats, restarts and wrong clocks', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
    async (steps) => {
      // Without a goal, nothing is prefetched.
      const learner = await server.createLearner({ minutesPerDay: null });
      const phones = [createPhone(server), createPhone(server)];
      for (const phone of phones) {
        await phone.signIn(learner);
        await Promise.all(TOPIC_IDS.map(phone.account.course.storeTopic));
      }

      const attempts = [];
      for (const step of steps) {
        server.clock.advance(HOUR_MS / 4);
        attempts.push(...(await runStep(phones[step.phoneIndex], step)));
      }

      await syncPhones(phones);
      await assertConverged(server, phones, attempts);
      for (const phone of phones) await phone.close();
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 15, endOnFailure: true });
});
