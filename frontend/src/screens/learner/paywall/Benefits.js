import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { useCourseSize } from '../../../hooks/useCourseSize.js';
import { formatCount, joinDetails } from '../../../utils/format.js';

export function Benefits() {
  const { data: size } = useCourseSize();
  return (
    <ListCard>
      <ListRow
        icon="compass-outline"
        title="Your plan, every day"
        subtitle={
          size &&
          joinDetails(
            formatCount(size.lessonCount, 'lesson'),
            formatCount(size.questionCount, 'question'),
          )
        }
      />
      <ListRow
        icon="timer-outline"
        tone="verbal"
        title="Full-length practice tests"
        subtitle="Timed, adaptive and scored"
      />
      <ListRow
        icon="videocam-outline"
        tone="notice"
        title="One-on-one tutors"
        subtitle="Strategy and topic help"
      />
      <ListRow
        icon="chatbubbles-outline"
        tone="right"
        title="Personal feedback"
        subtitle="On essays and questions"
      />
    </ListCard>
  );
}
