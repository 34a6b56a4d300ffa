import { getSection, getTypeName } from '@ascentile/rules/examFormat';
import { Explanation } from '../../../../components/content/Explanation.js';
import { QuestionView } from '../../../../components/content/QuestionView.js';
import { TimeSpent } from '../../../../components/content/TimeSpent.js';
import { ReasoningSolution } from '../../../../components/reasoning/ReasoningSolution.js';
import { Button, Column, Notice, QueryView, Row, Tag } from '../../../../components/ui/index.js';
import { useTestReview, useTopicsById } from '../../../../hooks/useTests.js';
import { StackScreen } from '../../../common/StackScreen.js';
import { ReportQuestionButton } from '../../learn/ReportQuestionButton.js';
import { AskTutorButton } from '../../messages/AskTutorButton.js';
import { getOutcome, SECTION_LOOKS } from '../testText.js';

function describeParts({ responses, correct, question: { parts } }) {
  if (responses === null) return 'You did not answer this one.';
  if (correct) return 'Correct.';
  if (parts.length === 1) return 'Not quite.';
  const rightCount = parts.filter(
    ({ correctIndex }, index) => responses[index] === correctIndex,
  ).length;
  return `Not quite. You had ${rightCount} of ${parts.length} parts right.`;
}

function ReasoningAnswer({ item }) {
  const { question, responses } = item;
  const { icon, tone } = getOutcome(item);
  return (
    <>
      <ReasoningSolution question={question} responses={responses}>
        <Notice icon={`${icon}-circle`} tone={tone} message={describeParts(item)} />
      </ReasoningSolution>
      {responses && <AskTutorButton questionId={question.id} />}
    </>
  );
}

function ChoiceAnswer({ item: { question, responses } }) {
  const chosenIndex = responses?.[0];
  return (
    <>
      <QuestionView question={question} chosenIndex={chosenIndex} isMarked isPassageOpen={false} />
      <Explanation question={question} chosenIndex={chosenIndex} />
      {responses && <AskTutorButton questionId={question.id} />}
      <ReportQuestionButton questionId={question.id} />
    </>
  );
}

function Answer({ item }) {
  const { sectionId, type, secondsSpent, question } = item;
  const topic = useTopicsById().get(question.topicId);
  return (
    <>
      <Row>
        <Tag label={topic?.name ?? getTypeName(type)} tone={SECTION_LOOKS[sectionId].tone} />
        <Column fill />
        {secondsSpent !== null && <TimeSpent seconds={secondsSpent} />}
      </Row>
      {question.parts ? <ReasoningAnswer item={item} /> : <ChoiceAnswer item={item} />}
    </>
  );
}

/** Explains the question with `sectionId` and `number` of an ended test, and leads to its neighbours. */
export function TestAnswerScreen({ route, navigation }) {
  const { testId, sectionId, number } = route.params;
  const query = useTestReview(testId);
  const items = query.data?.items ?? [];
  const index = items.findIndex((item) => item.sectionId === sectionId && item.number === number);
  const [previous, next] = [items[index - 1], items[index + 1]];
  const showItem = (item) =>
    navigation.setParams({ sectionId: item.sectionId, number: item.number });

  const footer = (
    <Row gap="md">
      <Button
        label="Previous"
        variant="outline"
        fill
        disabled={!previous}
        onPress={() => showItem(previous)}
      />
      <Button
        label={next ? 'Next' : 'Done'}
        fill
        onPress={next ? () => showItem(next) : navigation.goBack}
      />
    </Row>
  );
  return (
    // The key starts each question at the top of the screen.
    <StackScreen
      key={`${sectionId}:${number}`}
      title={`Question ${number} of ${getSection(sectionId).slots.length}`}
      plain
      footer={footer}
    >
      <QueryView query={query}>{() => <Answer item={items[index]} />}</QueryView>
    </StackScreen>
  );
}
