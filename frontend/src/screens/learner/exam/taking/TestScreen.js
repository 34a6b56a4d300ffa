import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Column, ErrorState, LoadingState } from '../../../../components/ui/index.js';
import { useAccount } from '../../../../hooks/useAccount.js';
import { useLiveTest } from '../../../../hooks/useLiveTest.js';
import { useTestDraft } from '../../../../hooks/useTestDraft.js';
import { StackScreen } from '../../../common/StackScreen.js';
import { PausedView } from './PausedView.js';
import { QuestionCover } from './QuestionCover.js';
import { SectionDirections } from './SectionDirections.js';
import { TestEssay } from './TestEssay.js';
import { TestQuestion } from './TestQuestion.js';

function TestPhase({ phase, test, error, pauseEndsAt, isAnswerUnsent }) {
  const { liveTest } = useAccount().exams;
  const draft = useTestDraft(test);
  switch (phase) {
    case 'paused':
      return <PausedView test={test} endsAt={pauseEndsAt} />;
    case 'directions':
      return <SectionDirections key={test.sectionId} test={test} />;
    case 'essay':
      return <TestEssay test={test} />;
    case 'question':
      return (
        <TestQuestion
          key={draft.key}
          test={test}
          draft={draft}
          isSending={isAnswerUnsent}
          error={error}
        />
      );
    default:
      return (
        <StackScreen title="Practice test" closable>
          {error ? <ErrorState error={error} onRetry={liveTest.refreshTest} /> : <LoadingState />}
        </StackScreen>
      );
  }
}

export function TestScreen({ route, navigation }) {
  const { testId } = route.params;
  const { isCovered, ...view } = useLiveTest(testId);
  const hasEnded = view.phase === 'ended';
  // A screen that locked itself during a long passage would use the pause.
  useKeepAwake('practice-test', { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (hasEnded) navigation.replace('TestResult', { testId });
  }, [hasEnded, navigation, testId]);

  return (
    <Column fill>
      <TestPhase {...view} />
      {isCovered && view.phase !== 'paused' && <QuestionCover />}
    </Column>
  );
}
