import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { IconCircle, Text } from '../../../components/ui/index.js';
import { useOpenLesson } from '../../../hooks/useOpenLesson.js';
import { joinDetails } from '../../../utils/format.js';

function describeProgress(progress) {
  if (!progress) return null;
  return progress.completed ? 'finished' : `at step ${progress.stepIndex}`;
}

function LessonNumber({ number, tone, isCompleted }) {
  if (isCompleted) return <IconCircle icon="checkmark" tone="right" />;
  return (
    <IconCircle tone={tone}>
      <Text weight="bold" color={tone} aria-hidden>
        {number}
      </Text>
    </IconCircle>
  );
}

export function LessonList({ lessons, tone = 'brand' }) {
  const openLesson = useOpenLesson();
  return (
    <ListCard>
      {lessons.map(({ id, title, estMinutes, progress }, index) => (
        <ListRow
          key={id}
          leading={
            <LessonNumber number={index + 1} tone={tone} isCompleted={progress?.completed} />
          }
          title={title}
          subtitle={joinDetails(`${estMinutes} min`, describeProgress(progress))}
          onPress={() => openLesson.run(id)}
        />
      ))}
    </ListCard>
  );
}
