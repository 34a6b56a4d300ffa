import { TOPIC_SET_LENGTH } from '@ascentile/rules/curriculum';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../../components/lists/ListCard.js';
import { ListRow } from '../../../../components/lists/ListRow.js';
import {
  Card,
  ErrorNotice,
  Icon,
  ProgressBar,
  SectionTitle,
  Text,
} from '../../../../components/ui/index.js';
import { useStartTopicSet } from '../../../../hooks/useStartTopicSet.js';
import { formatCount, joinDetails } from '../../../../utils/format.js';
import { getTopicLook } from '../../../../utils/topics.js';
import { StackScreen } from '../../../common/StackScreen.js';
import { CompletionFooter } from '../../today/CompletionFooter.js';

/** `answers` holds the checks of this sitting alone, so there may be none. */
function CheckScore({ steps, answers }) {
  const results = Object.entries(answers).map(
    ([stepIndex, chosenIndex]) => chosenIndex === steps[stepIndex - 1].question.correctIndex,
  );
  if (results.length === 0) return null;
  const correctCount = results.filter(Boolean).length;
  return (
    <>
      <ProgressBar
        label="Right answers"
        share={correctCount / results.length}
        color="accent"
        trackColor="heroTrack"
      />
      <Text variant="small" color="heroMuted">
        {correctCount} of {formatCount(results.length, 'check')} right
      </Text>
    </>
  );
}

function NextSteps({ topic, nextLesson }) {
  const navigation = useNavigation();
  const practise = useStartTopicSet();
  if (!topic && !nextLesson) return null;
  return (
    <>
      <SectionTitle title="Go further" />
      <ListCard>
        {topic && (
          <ListRow
            {...getTopicLook(topic)}
            title="Practise this topic"
            subtitle={`${TOPIC_SET_LENGTH} questions at your level`}
            onPress={() => practise.run(topic.id)}
          />
        )}
        {nextLesson && (
          <ListRow
            icon="book-outline"
            tone={topic && getTopicLook(topic).tone}
            title={nextLesson.title}
            subtitle={joinDetails('Next lesson', `${nextLesson.estMinutes} min`)}
            onPress={() => navigation.replace('Lesson', { lessonId: nextLesson.id })}
          />
        )}
      </ListCard>
      <ErrorNotice error={practise.error} />
    </>
  );
}

export function LessonComplete({ details: { lesson, topic, nextLesson }, answers }) {
  return (
    <StackScreen
      title="Lesson complete"
      closable
      footer={<CompletionFooter lessonId={lesson.id} />}
    >
      <Card hero>
        <Icon name="checkmark-circle" size={44} color="accent" />
        <Text variant="small" color="heroMuted">
          {topic?.name ?? 'Exam skills'}
        </Text>
        <Text variant="title" color="onHero">
          {lesson.title}
        </Text>
        <CheckScore steps={lesson.steps} answers={answers} />
      </Card>
      <NextSteps topic={topic} nextLesson={nextLesson} />
    </StackScreen>
  );
}
