import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { useIsFocused } from '@react-navigation/native';
import { Explanation } from '../../../components/content/Explanation.js';
import { LessonStep } from '../../../components/content/LessonStep.js';
import { QuestionView } from '../../../components/content/QuestionView.js';
import { ReasoningSolution } from '../../../components/reasoning/ReasoningSolution.js';
import { Button, Notice, QueryView, Row, Tag } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useServerQuery } from '../../../hooks/useQueries.js';
import { formatSeconds } from '../../../utils/format.js';
import { StackScreen } from '../StackScreen.js';

function describeAttempt({ chosenIndex, responses, secondsSpent }) {
  const answer = responses ? 'Answered' : `Chose ${CHOICE_LETTERS[chosenIndex]}`;
  return `${answer} in ${formatSeconds(secondsSpent)}`;
}

function Subject({ step, mediaPath, question, attempt }) {
  const { apiUrl, VideoPlayer } = useAccount().adapters;
  const isFocused = useIsFocused();
  if (question?.parts)
    return <ReasoningSolution question={question} responses={attempt.responses} />;
  if (question) {
    return (
      <>
        <QuestionView question={question} chosenIndex={attempt?.chosenIndex} isMarked />
        <Explanation question={question} />
      </>
    );
  }
  if (!step) return <Notice tone="muted" message="This step has been removed from the lesson." />;
  return (
    <LessonStep
      step={step}
      mediaUri={mediaPath && apiUrl + mediaPath}
      VideoPlayer={VideoPlayer}
      isCovered={!isFocused}
    />
  );
}

/** Shows the step or question of the thread with `threadId`, as the learner saw it. */
export function SubjectScreen({ route, navigation }) {
  const { threadId, title, stepIndex } = route.params;
  const query = useServerQuery(['subject', threadId], (api) => api.messaging.getSubject(threadId));
  return (
    <StackScreen
      title={stepIndex ? `Step ${stepIndex}` : 'Question'}
      plain
      footer={<Button label="Back to the conversation" onPress={navigation.goBack} />}
    >
      <QueryView query={query}>
        {(subject) => (
          <>
            <Row justify="space-between" wrap>
              <Tag label={title} />
              {subject.attempt && <Tag tone="muted" label={describeAttempt(subject.attempt)} />}
            </Row>
            <Subject {...subject} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
