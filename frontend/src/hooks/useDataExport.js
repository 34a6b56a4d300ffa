import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';

/** Returns the action that shares the learner's records as a JSON file. */
export function useDataExport() {
  const { api, adapters, queue } = useAccount();
  return useAction(async () => {
    // The server writes the export, so unsent work goes up first.
    await queue.sync();
    const text = JSON.stringify(await api.accounts.exportMe(), null, 2);
    await adapters.shareFile({ name: 'ascentile-data.json', mimeType: 'application/json', text });
  });
}
