/**
 * @typedef {object} MailMessage
 * @property {string} to One address.
 * @property {string} subject
 * @property {string} text Plain text. Mail has no HTML part, so users' text stays text.
 * @property {{ filename: string, content: string, contentType: string }[]} [attachments]
 *
 * @typedef {object} Mail
 * @property {(message: MailMessage) => Promise<void>} send Rejects if the message was not accepted.
 */
export {};
