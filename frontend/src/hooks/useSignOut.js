import { useState } from 'react';
import { countUnsentMessages } from '../offline/messageOutbox.js';
import { countOutbox } from '../offline/outbox.js';
import { waitAtMost } from '../utils/promises.js';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';
import { useSession } from './useSession.js';

const SYNC_WAIT_MS = 5000;

/** `request` syncs and signs out, or sets `unsent` so that the user can choose; `force` signs out. */
export function useSignOut() {
  const session = useSession();
  const { queue, database } = useAccount();
  const [unsent, setUnsent] = useState(null);

  const request = useAction(async () => {
    await waitAtMost(queue.sync(), SYNC_WAIT_MS);
    const counts = await database.read(countOutbox);
    const unsentMessageCount = await database.read(countUnsentMessages);
    if (counts.unsentCount + unsentMessageCount > 0) setUnsent({ ...counts, unsentMessageCount });
    else await session.signOut();
  });

  return { request, unsent, force: useAction(session.signOut), cancel: () => setUnsent(null) };
}
