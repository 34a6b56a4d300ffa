import { useState } from 'react';
import { QueryView } from '../../../components/ui/index.js';
import { useGatedAction } from '../../../hooks/useGatedAction.js';
import { useRun } from '../../../hooks/useRun.js';
import { StackScreen } from '../../common/StackScreen.js';
import { PracticeQuestion } from './PracticeQuestion.js';

function RunPlayer({ run: storedRun, questions, topics, onFinish }) {
  // The stored run advances on Confirm. The one on screen waits for Next.
  const [run, setRun] = useState(storedRun);
  // If access ends, the open question can still be answered and the results can still be read.
  const advance = useGatedAction('study', setRun);
  const question = questions[run.current.questionId];
  // Next can be tapped before the query has read the following question.
  if (!question) return null;

  const previousQuestion = questions[run.answers.at(-1)?.questionId];
  return (
    <PracticeQuestion
      key={run.current.attemptId}
      run={run}
      question={question}
      topic={topics[question.topicId]}
      isPassageNew={question.passageId !== previousQuestion?.passageId}
      onNext={(advancedRun) =>
        advancedRun.current ? advance.run(advancedRun) : onFinish(advancedRun)
      }
    />
  );
}

/** Plays the unfinished run with `runId`. */
export function PracticeScreen({ route, navigation }) {
  const query = useRun(route.params.runId);
  if (!query.data) {
    return (
      <StackScreen title="Practice" closable plain>
        <QueryView query={query} />
      </StackScreen>
    );
  }
  const showResults = ({ id, context }) =>
    navigation.replace(context === 'diagnostic' ? 'DiagnosticResult' : 'Summary', { runId: id });
  return <RunPlayer {...query.data} onFinish={showResults} />;
}
