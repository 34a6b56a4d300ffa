import { useNavigation } from '@react-navigation/native';
import { useAccount } from './useAccount.js';
import { useGatedAction } from './useGatedAction.js';

/** Returns the action that opens one of Today's tasks. `replace` closes the current screen. */
export function useOpenTask({ replace = false } = {}) {
  const navigation = useNavigation();
  const { practice } = useAccount();
  const openScreen = replace ? navigation.replace : navigation.navigate;

  const start = useGatedAction('study', async (task) => {
    if (task.kind === 'lesson') return openScreen('Lesson', { lessonId: task.refId });
    const run = await practice.startTask(task.id);
    openScreen(run.current ? 'Practice' : 'Summary', { runId: run.id });
  });

  // A finished set is the learner's own record, so it opens without access.
  function run(task) {
    if (task.done && task.answers.length > 0) openScreen('Summary', { runId: task.id });
    else start.run(task);
  }

  return { ...start, run };
}
