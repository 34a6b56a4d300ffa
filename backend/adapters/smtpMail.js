import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 10_000;

/** @returns {import('../ports/mail.js').Mail} */
export function createSmtpMail({ smtpUrl, mailFrom }) {
  // nodemailer ignores options that are passed beside a URL, so they go in its query.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, TIMEOUT_MS);
  }
  const transport = createTransport(url.href, { from: mailFrom });
  const pendingSends = new Set();
  return {
    async send(message) {
      const pendingSend = transport.sendMail(message);
      pendingSends.add(pendingSend);
      await pendingSend.finally(() => pendingSends.delete(pendingSend));
    },
    /** For shutdown: booking mail is still under way after its request has been answered. */
    waitForPendingSends: () => Promise.allSettled(pendingSends),
  };
}
