import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, ConfirmSheet, Row } from '../../../components/ui/index.js';
import { useNextEssay } from '../../../hooks/useNextEssay.js';
import { formatEssayScore } from '../../../utils/rubric.js';

function NextEssayButton({ essayId }) {
  const navigation = useNavigation();
  const next = useNextEssay(essayId);
  if (!next) return <Button label="Done" onPress={navigation.goBack} />;
  return (
    <Button
      label="Next essay"
      onPress={() => navigation.replace('GradeEssay', { essayId: next.id })}
    />
  );
}

function ReturnButton({ grading: { form, isBusy, returnEssay } }) {
  const [isConfirming, setIsConfirming] = useState(false);

  // Without the keyboard, there is room to see every field's error.
  function askToConfirm() {
    Keyboard.dismiss();
    setIsConfirming(form.validate());
  }

  function confirm() {
    setIsConfirming(false);
    returnEssay();
  }

  return (
    <>
      <Button label="Return essay" onPress={askToConfirm} busy={isBusy} />
      {isConfirming && (
        <ConfirmSheet
          title={`Return it with a score of ${formatEssayScore(form.values.score)}?`}
          message="The learner sees your score and feedback at once, and you cannot change them afterwards."
          confirmLabel="Send to the learner"
          cancelLabel="Keep editing"
          action={{ run: confirm }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The next step for `essay`. `grading` comes from useGrading. */
export function GradingActions({ essay, grading, pane, onChangePane }) {
  const { isBusy, claimEssay, releaseEssay } = grading;
  if (essay.status === 'returned') return <NextEssayButton essayId={essay.id} />;
  if (essay.status === 'submitted') {
    return <Button label="Claim this essay" onPress={claimEssay} busy={isBusy} />;
  }
  if (pane === 'grade') return <ReturnButton grading={grading} />;
  return (
    <Row gap="md">
      <Button label="Release" variant="outline" fill onPress={releaseEssay} busy={isBusy} />
      <Button label="Grade it" fill onPress={() => onChangePane('grade')} />
    </Row>
  );
}
