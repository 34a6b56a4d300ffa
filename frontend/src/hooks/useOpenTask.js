import { useNavigation } from '@react-navigation/native';
import { useAccount } from './useAccount.js';
import { useGatedAction } from './useGatedAction.js';

/** Returns the action that opens one of Today's tasks. */
export function useOpenTask() {
  const navigation = useNavigation();
  const { practice } = useAccount();

  const start = useGatedAction('study', async (task) => {
    if (task.kind === 'lesson') return navigation.navigate('Lesson', { lessonId: task.refId });
    const run = await practice.startTask(task.id);
    navigation.navigate(run.current ? 'Practice' : 'Summary', { runId: run.id });
  });

  // A finished set is the learner's own record, so it opens without access.
  function run(task) {
    if (task.done && task.answers.length > 0) navigation.navigate('Summary', { runId: task.id });
    else start.run(task);
  }

  return { ...start, run };
}
