import { useState } from 'react';
import { Explanation } from '../../../../components/content/Explanation.js';
import { QuestionView } from '../../../../components/content/QuestionView.js';
import { Text } from '../../../../components/ui/index.js';
import { useQuestion } from '../../../../hooks/useQuestion.js';
import { useScrollIntoView } from '../../../../hooks/useScrollIntoView.js';
import { useStopwatch } from '../../../../hooks/useStopwatch.js';
import { FlagButton } from '../../practice/FlagButton.js';
import { SufficiencyHelp } from '../../practice/SufficiencyHelp.js';
import { ReportQuestionButton } from '../ReportQuestionButton.js';
import { StepFrame } from './StepFrame.js';

function CheckFlagButton({ questionId }) {
  const { data } = useQuestion(questionId);
  return data ? <FlagButton question={data.question} /> : null;
}

/** Asks the check question of the current step, then explains it. */
export function CheckStep({ details, player }) {
  const { question, questionId } = player.step;
  const confirmedIndex = player.answers[player.stepIndex];
  const isMarked = confirmedIndex !== undefined;
  const [selectedIndex, setSelectedIndex] = useState(null);
  const chosenIndex = confirmedIndex ?? selectedIndex;
  const stopwatch = useStopwatch(0);
  const { scrollRef, onLayout } = useScrollIntoView();

  // Someone who is looking back through a finished lesson need not answer again.
  const isSkippable = details.progress?.completed && chosenIndex === null;
  const confirmAction = {
    label: 'Confirm',
    disabled: chosenIndex === null,
    onPress: () => player.confirmAnswer({ chosenIndex, elapsedMs: stopwatch.getElapsedMs() }),
  };
  return (
    <StepFrame
      details={details}
      player={player}
      mainAction={isMarked || isSkippable ? undefined : confirmAction}
      isGuarded={isMarked}
      headerRight={questionId && <CheckFlagButton questionId={questionId} />}
      scrollRef={scrollRef}
    >
      <Text role="heading" aria-level={2} variant="title">
        Check yourself
      </Text>
      <QuestionView
        question={question}
        chosenIndex={chosenIndex}
        isMarked={isMarked}
        onChoose={setSelectedIndex}
      />
      {isMarked && (
        <Explanation question={question} chosenIndex={chosenIndex} onLayout={onLayout} />
      )}
      {isMarked && questionId && <ReportQuestionButton questionId={questionId} />}
      {!isMarked && question.type === 'DS' && <SufficiencyHelp />}
    </StepFrame>
  );
}
