import { useNavigation } from '@react-navigation/native';
import { Button, ErrorNotice, Row, Text } from '../../../components/ui/index.js';
import { useOpenTask } from '../../../hooks/useOpenTask.js';
import { useTodayTasks } from '../../../hooks/useToday.js';
import { getTaskTitle } from './taskText.js';

/**
 * Closes the finished set with `runId` or lesson with `lessonId`. If that was one of today's tasks,
 * also offers the next one.
 */
export function CompletionFooter({ runId, lessonId }) {
  const navigation = useNavigation();
  const openTask = useOpenTask({ replace: true });
  const tasks = useTodayTasks();
  const finishedTask = tasks.find(({ id, refId }) => id === runId || refId === lessonId);
  const nextTask = finishedTask && tasks.find((task) => !task.done && task !== finishedTask);

  if (!nextTask) return <Button label="Done" onPress={navigation.goBack} />;
  return (
    <>
      <ErrorNotice error={openTask.error} />
      <Text variant="small" color="muted" align="center">
        Up next: {getTaskTitle(nextTask)} · {nextTask.minutes}&nbsp;min
      </Text>
      <Row gap="md">
        <Button label="Done" variant="outline" fill onPress={navigation.goBack} />
        <Button
          label="Next task"
          fill
          onPress={() => openTask.run(nextTask)}
          busy={openTask.isBusy}
        />
      </Row>
    </>
  );
}
