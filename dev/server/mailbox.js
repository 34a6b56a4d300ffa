const MAX_KEPT_MESSAGES = 200;

/** A Mail stand-in that keeps what it is given, newest first. */
export function createMailbox(onMessage = () => {}) {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.unshift({ ...message, code: /code is (\d+)/.exec(message.text)?.[1] });
      messages.splice(MAX_KEPT_MESSAGES);
      onMessage(message);
    },
    findCode: (email) => messages.find(({ to, code }) => to === email && code)?.code,
  };
}
