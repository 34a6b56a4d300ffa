import { useNavigation } from '@react-navigation/native';
import { useGatedAction } from './useGatedAction.js';

/** Returns the gated action that opens the run to which `startRun(...args)` resolves. */
export function useStartSet(startRun) {
  const navigation = useNavigation();
  return useGatedAction('study', async (...args) => {
    const run = await startRun(...args);
    navigation.navigate(run.current ? 'Practice' : 'Summary', { runId: run.id });
  });
}
