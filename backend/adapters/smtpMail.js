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
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
