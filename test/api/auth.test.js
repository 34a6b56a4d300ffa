import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@ascentile/rules/time';
import { createHttpClient } from '../support/http.js';
import { createEmail, startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
server.clock.freeze();

const postCodeRequest = (email) => server.anonymous.post('/auth/code', { email });
const verifyCode = (email, code) => server.anonymous.post('/auth/verify', { email, code });
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

async function requestCode(email = createEmail()) {
  await postCodeRequest(email);
  return { email, code: server.mail.findCode(email) };
}

async function signIn(address) {
  const { email, code } = await requestCode(address);
  return (await verifyCode(email, code)).body;
}

test('the first sign-in starts a trial of 7 × 24 hours', async () => {
  const { profile } = await signIn();
  assert.equal(profile.subscriptionStatus, 'trialing');
  assert.equal(Date.parse(profile.trialEndsAt), server.clock.now() + 7 * DAY_MS);
});

test('a later sign-in does not restart the trial', async () => {
  const first = await signIn();
  server.clock.advance(DAY_MS);
  assert.equal((await signIn(first.user.email)).profile.trialEndsAt, first.profile.trialEndsAt);
});

test('letter case and spaces in the address and the code do not matter', async () => {
  const { email, code } = await requestCode();
  const { body } = await verifyCode(
    ` ${email.toUpperCase()}\n`,
    `${code.slice(0, 3)} ${code.slice(3)} `,
  );
  assert.equal(body.user.email, email);
});

test('known and unknown addresses get the same reply, without the code', async () => {
  for (const email of [(await server.createLearner()).email, createEmail()]) {
    const { status, body } = await postCodeRequest(email);
    assert.deepEqual([status, body], [202, {}]);
  }
});

test('an address that could add a recipient or a header is refused', async () => {
  for (const email of ['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com']) {
    assert.match((await postCodeRequest(email)).body.error.message, /^email: /);
  }
});

test('a code works once, even when tried in parallel', async () => {
  const { email, code } = await requestCode();
  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401, 401]);
});

for (const [ageMs, expectedStatus] of [
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 401],
]) {
  test(`a code that is ${ageMs} ms old gives ${expectedStatus}`, async () => {
    const { email, code } = await requestCode();
    server.clock.advance(ageMs);
    assert.equal((await verifyCode(email, code)).status, expectedStatus);
  });
}

for (const [guessCount, expectedStatus] of [
  [4, 200],
  [5, 401],
]) {
  test(`the right code after ${guessCount} parallel guesses gives ${expectedStatus}`, async () => {
    const { email, code } = await requestCode();
    await Promise.all(
      Array.from({ length: guessCount }, () => verifyCode(email, getWrongCode(code))),
    );
    assert.equal((await verifyCode(email, code)).status, expectedStatus);
  });
}

test('one address gets at most five mails in a burst', async () => {
  const email = createEmail();
  const responses = await Promise.all(Array.from({ length: 8 }, () => postCodeRequest(email)));
  assert.equal(responses.filter(({ status }) => status === 429).length, 3);
  assert.equal(server.mail.messages.filter(({ to }) => to === email).length, 5);
});

test('the limit for one IP address holds across servers and ignores X-Forwarded-For', async (t) => {
  await requestCode();
  const other = await startServer({
    databaseUrl: server.databaseUrl,
    environment: { CODES_PER_IP_PER_HOUR: '1' },
  });
  t.after(other.close);
  const response = await other.anonymous.post(
    '/auth/code',
    { email: createEmail() },
    { 'X-Forwarded-For': '127.0.0.9' },
  );
  assert.equal(response.body.error.code, 'rate_limited');
});

test('neither the code nor the token is stored as it was issued', async () => {
  const { token, user } = await signIn();
  const { code } = await requestCode(user.email);
  const rows = [
    await server.models.SignInCode.findByPk(user.email),
    await server.models.Session.findOne({ where: { userId: user.id } }),
  ];
  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`"${code}"|${token}`));
});

test('a token lasts 90 days from its last use', async () => {
  const client = createHttpClient(server.url, (await signIn()).token);
  const statuses = [];
  for (const dayCount of [89, 89, 90]) {
    server.clock.advance(dayCount * DAY_MS);
    statuses.push((await client.get('/me')).status);
  }
  assert.deepEqual(statuses, [200, 200, 401]);
});

test('signing out revokes the token', async () => {
  const learner = await server.createLearner();
  await learner.post('/auth/sign-out');
  assert.equal((await learner.get('/me')).status, 401);
});
