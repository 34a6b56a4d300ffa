import { createMailbox } from './mailbox.js';
import { createMovableClock } from './movableClock.js';
import { createLocalBilling } from './localBilling.js';
import { placeholderVideoCall } from './placeholderVideoCall.js';

/** Returns what development and tests hand to createServer in place of real providers. */
export function createStandIns({ onMail } = {}) {
  const clock = createMovableClock();
  return {
    clock,
    mail: createMailbox(onMail),
    billing: createLocalBilling(clock),
    videoCall: placeholderVideoCall,
  };
}
