import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createSmtpMail } from '../../backend/adapters/smtpMail.js';

test('waitForPendingSends resolves after mail that nobody awaits is delivered', async (t) => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => smtpServer.close());
  const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
  const mail = createSmtpMail({ smtpUrl, mailFrom: 'hello@example.com' });

  mail.send({ to: 'tutor@example.com', subject: 'Booked', text: 'Tuesday, 18:30' });
  await mail.waitForPendingSends();
  assert.equal(messages.length, 1);
});
