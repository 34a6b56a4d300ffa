import assert from 'node:assert/strict';

const listThetas = (rows) =>
  Object.fromEntries(
    rows.filter(({ attempts }) => attempts > 0).map(({ topicId, theta }) => [topicId, theta]),
  );
const listIds = (rows) => rows.map(({ id }) => id).sort();

/** Two rounds, so that each phone also pulls what the later ones pushed. */
export async function syncPhones(phones) {
  for (const phone of [...phones, ...phones]) await phone.account.queue.sync();
}

/** Asserts that the server and `phones` hold exactly `expectedAttempts`, with the same thetas. */
export async function assertConverged(server, phones, expectedAttempts) {
  const where = { userId: phones[0].account.userId };
  assert.deepEqual(
    listIds(await server.models.Attempt.findAll({ where })),
    listIds(expectedAttempts),
  );
  const serverThetas = listThetas(await server.models.Mastery.findAll({ where }));
  for (const phone of phones) {
    assert.deepEqual(
      listIds(await phone.query('SELECT id FROM attempts WHERE synced = 1')),
      listIds(expectedAttempts),
    );
    assert.deepEqual(listThetas(await phone.query('SELECT * FROM mastery')), serverThetas);
  }
}
