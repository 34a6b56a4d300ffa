import { sumMinutes } from '@ascentile/rules/planTasks';
import { Button, Column, Icon, ProgressBar, Row, Text } from '../../../components/ui/index.js';
import { formatCount } from '../../../utils/format.js';

export function PlanProgress({ tasks, weekSummary, openTask }) {
  const totalMinutes = sumMinutes(tasks);
  const openTasks = tasks.filter(({ done }) => !done);
  const doneMinutes = totalMinutes - sumMinutes(openTasks);
  const startedTask = openTasks.find(
    ({ answers, lessonProgress }) => answers.length > 0 || lessonProgress,
  );
  const nextTask = startedTask ?? openTasks[0];
  return (
    <Column gap="md">
      <Column gap="sm">
        <Text variant="title" color="onHero">
          {nextTask
            ? `${formatCount(totalMinutes - doneMinutes, 'minute')} to go`
            : 'Done for today'}
        </Text>
        <ProgressBar
          label="Today’s progress"
          share={nextTask ? doneMinutes / totalMinutes : 1}
          color="accent"
          trackColor="heroTrack"
        />
        <Row justify="space-between" wrap>
          <Text variant="small" color="heroMuted">
            {doneMinutes} of {totalMinutes} min done
          </Text>
          {nextTask && openTasks.every(({ isStored }) => isStored) && (
            <Row gap="xs">
              <Icon name="cloud-done-outline" size={16} color="heroMuted" />
              <Text variant="small" color="heroMuted">
                Ready offline
              </Text>
            </Row>
          )}
        </Row>
      </Column>
      {nextTask ? (
        <Button
          label={startedTask || doneMinutes > 0 ? 'Continue' : 'Start'}
          icon="play"
          variant="hero"
          onPress={() => openTask.run(nextTask)}
          busy={openTask.isBusy}
        />
      ) : (
        <Text color="onHero">{weekSummary}</Text>
      )}
    </Column>
  );
}
