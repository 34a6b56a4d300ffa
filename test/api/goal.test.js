import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DEFAULT_GOAL, startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
server.clock.freeze('2027-03-01T20:00:00Z');
const learner = await server.createLearner();

const INVALID_VALUES = {
  targetScore: [190, 810, 655, '700', undefined],
  daysPerWeek: [0, 8, 2.5],
  minutesPerDay: [14, 241],
  testDate: ['2027-03-01', '2027-04-31', 'soon', 20270601],
};

for (const [field, values] of Object.entries(INVALID_VALUES)) {
  test(`an invalid ${field} is refused by name`, async () => {
    for (const value of values) {
      const { status, body } = await learner.put('/me/goal', { ...DEFAULT_GOAL, [field]: value });
      assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]]);
    }
  });
}

test('the limits themselves are accepted', async () => {
  const goal = { targetScore: 800, testDate: '2027-03-02', daysPerWeek: 1, minutesPerDay: 240 };
  const { profile } = (await learner.put('/me/goal', goal)).body;
  assert.deepEqual({ ...profile, ...goal }, profile);
});

test('"in the future" is judged in the learner’s time zone', async () => {
  const tokyoLearner = await server.createLearner({ timezone: 'Asia/Tokyo' });
  assert.equal(
    (await tokyoLearner.put('/me/goal', { ...DEFAULT_GOAL, testDate: '2027-03-02' })).status,
    400,
  );
});

test('a name is stored with its whitespace normalized', async () => {
  const { user } = (await learner.patch('/me', { displayName: '  Zoë \r\n O’Neil ' })).body;
  assert.equal(user.displayName, 'Zoë O’Neil');
});

test('a name over 80 characters is refused', async () => {
  assert.match(
    (await learner.patch('/me', { displayName: 'x'.repeat(81) })).body.error.message,
    /displayName: .*80/,
  );
});

test('a body that is not JSON is refused', async () => {
  assert.equal((await learner.put('/me/goal', '{')).body.error.code, 'invalid_json');
});

test('a body over 1 MB is refused', async () => {
  assert.equal((await learner.put('/me/goal', { padding: 'x'.repeat(1_100_000) })).status, 413);
});
