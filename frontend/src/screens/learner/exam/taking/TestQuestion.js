import { getSection, getTypeName } from '@ascentile/rules/examFormat';
import { useState } from 'react';
import { isOfflineError } from '../../../../api/client.js';
import { QuestionView } from '../../../../components/content/QuestionView.js';
import { Calculator } from '../../../../components/reasoning/Calculator.js';
import { ReasoningView } from '../../../../components/reasoning/ReasoningView.js';
import {
  Button,
  ErrorNotice,
  IconButton,
  ProgressBar,
  Row,
  Tag,
} from '../../../../components/ui/index.js';
import { useAccount } from '../../../../hooks/useAccount.js';
import { formatCount } from '../../../../utils/format.js';
import { SufficiencyHelp } from '../../practice/SufficiencyHelp.js';
import { SECTION_LOOKS } from '../testText.js';
import { TestFrame } from './TestFrame.js';

// An unanswered part may be scrolled out of view, so the disabled button says what is missing.
function getConfirmLabel(responses) {
  const missingCount = responses.filter((response) => response === null).length;
  const isPartlyAnswered = missingCount > 0 && missingCount < responses.length;
  return isPartlyAnswered ? `Answer ${formatCount(missingCount, 'more part')}` : 'Confirm';
}

function QuestionFooter({ hasCalculator, error, ...confirmProps }) {
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  return (
    <>
      <Calculator isOpen={isCalculatorOpen} />
      {/* TestFrame reports a lost connection. */}
      {!isOfflineError(error) && <ErrorNotice error={error} />}
      <Row>
        {hasCalculator && (
          <IconButton
            icon={isCalculatorOpen ? 'calculator' : 'calculator-outline'}
            color="brand"
            label="Calculator"
            aria-expanded={isCalculatorOpen}
            onPress={() => setIsCalculatorOpen(!isCalculatorOpen)}
          />
        )}
        <Button fill {...confirmProps} />
      </Row>
    </>
  );
}

/** Asks the open question of `test`. `draft` comes from useTestDraft. */
export function TestQuestion({ test, draft, isSending, error }) {
  const { liveTest } = useAccount().exams;
  const { sectionId, question } = test;
  const { number, type } = question;
  const { kind, slots } = getSection(sectionId);
  const { responses } = draft;

  const footer = (
    <QuestionFooter
      hasCalculator={kind === 'reasoning'}
      error={error}
      label={getConfirmLabel(responses)}
      disabled={!draft.isComplete}
      busy={isSending}
      onPress={() => liveTest.submitAnswer({ sectionId, number, responses })}
    />
  );
  return (
    <TestFrame
      test={test}
      title={`Question ${number} of ${slots.length}`}
      plain
      subheader={
        <ProgressBar thin label="Questions answered" share={(number - 1) / slots.length} />
      }
      footer={footer}
    >
      <Row>
        <Tag label={getTypeName(type)} tone={SECTION_LOOKS[sectionId].tone} />
      </Row>
      {kind === 'reasoning' ? (
        <ReasoningView
          question={question}
          responses={responses}
          onChoose={isSending ? undefined : draft.chooseOption}
        />
      ) : (
        <QuestionView
          question={question}
          chosenIndex={responses[0]}
          crossedIndexes={draft.crossedIndexes}
          isPassageOpen={slots[number - 1].setIndex === 0}
          onChoose={isSending ? undefined : (index) => draft.chooseOption(0, index)}
          onCross={draft.toggleCross}
        />
      )}
      {type === 'DS' && <SufficiencyHelp />}
    </TestFrame>
  );
}
