import { useState } from 'react';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import {
  Column,
  Icon,
  QueryView,
  SectionTitle,
  Sheet,
  Text,
} from '../../../components/ui/index.js';
import { useTaskReasons } from '../../../hooks/useToday.js';
import { describeTask, explainTask, getTaskLook, getTaskTitle } from './taskText.js';

function ReasonsSheet({ tasks, onClose }) {
  return (
    <Sheet title="Why these?" onClose={onClose}>
      <Text color="muted">
        About 70% of your time goes to your weakest topics, with questions just above your level.
        Topics you know are skipped.
      </Text>
      <QueryView query={useTaskReasons(tasks)}>
        {(explainedTasks) => (
          <Column>
            {explainedTasks.map((task) => (
              <ListRow
                key={task.id}
                {...getTaskLook(task)}
                title={getTaskTitle(task)}
                subtitle={explainTask(task)}
              />
            ))}
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}

export function TaskList({ tasks, onOpen }) {
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <>
      <SectionTitle
        title="Today’s plan"
        actionLabel="Why these?"
        onAction={() => setIsExplaining(true)}
      />
      <ListCard>
        {tasks.map((task) => (
          <ListRow
            key={task.id}
            {...getTaskLook(task)}
            title={getTaskTitle(task)}
            subtitle={describeTask(task)}
            aria-label={`${getTaskTitle(task)}, ${describeTask(task)}${task.done ? ', done' : ''}`}
            trailing={
              task.done ? <Icon name="checkmark-circle" size={24} color="right" /> : undefined
            }
            onPress={() => onOpen(task)}
          />
        ))}
      </ListCard>
      {isExplaining && <ReasonsSheet tasks={tasks} onClose={() => setIsExplaining(false)} />}
    </>
  );
}
