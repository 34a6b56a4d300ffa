import { useNavigation } from '@react-navigation/native';
import { useAccount } from './useAccount.js';
import { useGatedAction } from './useGatedAction.js';

/** Returns the gated action whose `run(topicId)` opens a set. `startSet` is from extraSets.js. */
export function useStartSet(startSet) {
  const navigation = useNavigation();
  const account = useAccount();
  return useGatedAction('study', async (topicId) => {
    const run = await startSet(account, topicId);
    navigation.navigate(run.current ? 'Practice' : 'Summary', { runId: run.id });
  });
}
