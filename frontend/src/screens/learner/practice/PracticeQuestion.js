import { Explanation } from '../../../components/content/Explanation.js';
import { QuestionView } from '../../../components/content/QuestionView.js';
import { TimeSpent } from '../../../components/content/TimeSpent.js';
import { TopicTag } from '../../../components/content/TopicTag.js';
import {
  Button,
  DoubleTapGuard,
  ErrorNotice,
  ProgressBar,
  Row,
} from '../../../components/ui/index.js';
import { useQuestionDraft } from '../../../hooks/useQuestionDraft.js';
import { useScrollIntoView } from '../../../hooks/useScrollIntoView.js';
import { StackScreen } from '../../common/StackScreen.js';
import { FlagButton } from './FlagButton.js';
import { QuestionTimer } from './QuestionTimer.js';
import { SufficiencyHelp } from './SufficiencyHelp.js';
import { ReportQuestionButton } from '../learn/ReportQuestionButton.js';
import { AskTutorButton } from '../messages/AskTutorButton.js';

/** Asks the `current` question of `run`, then explains it. `onNext` gets the advanced run. */
export function PracticeQuestion({ run, question, topic, isPassageNew, onNext }) {
  const { draft, result, stopwatch, choose, toggleCross, confirm } = useQuestionDraft(
    run.id,
    run.current,
  );
  const { scrollRef, onLayout } = useScrollIntoView();
  const answeredCount = (result?.run ?? run).answers.length;
  const chosenIndex = result?.attempt.chosenIndex ?? draft.chosenIndex;

  const footer = result ? (
    <DoubleTapGuard>
      <Row gap="md">
        <AskTutorButton questionId={question.id} fill />
        <Button
          label={result.run.current ? 'Next' : 'See results'}
          fill
          onPress={() => onNext(result.run)}
        />
      </Row>
    </DoubleTapGuard>
  ) : (
    <>
      <ErrorNotice error={confirm.error} />
      <Button label="Confirm" disabled={chosenIndex === null} onPress={confirm.run} />
    </>
  );
  return (
    <StackScreen
      title={`Question ${run.answers.length + 1} of ${run.questionCount}`}
      closable
      plain
      headerRight={<FlagButton question={question} />}
      subheader={
        <ProgressBar thin label="Questions answered" share={answeredCount / run.questionCount} />
      }
      footer={footer}
      scrollRef={scrollRef}
    >
      <Row justify="space-between">
        <TopicTag topic={topic} />
        {result ? (
          <TimeSpent seconds={result.attempt.secondsSpent} />
        ) : (
          <QuestionTimer stopwatch={stopwatch} />
        )}
      </Row>
      <QuestionView
        question={question}
        chosenIndex={chosenIndex}
        crossedIndexes={draft.crossedIndexes}
        isMarked={result !== null}
        isPassageOpen={isPassageNew}
        onChoose={choose}
        onCross={toggleCross}
      />
      {result && <Explanation question={question} chosenIndex={chosenIndex} onLayout={onLayout} />}
      {result && <ReportQuestionButton questionId={question.id} />}
      {!result && question.type === 'DS' && <SufficiencyHelp />}
    </StackScreen>
  );
}
