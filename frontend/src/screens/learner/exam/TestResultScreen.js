import { ListCard } from '../../../components/lists/ListCard.js';
import { Button, EmptyState, QueryView, Row, Text } from '../../../components/ui/index.js';
import { useTestResult } from '../../../hooks/useTests.js';
import { StackScreen } from '../../common/StackScreen.js';
import { openTab } from '../../common/tabs.js';
import { ScoreSummary } from './ScoreSummary.js';
import { TestEssayRow } from './TestEssayRow.js';
import { ABANDON_REASONS } from './testText.js';
import { UnsentEssayNotice } from './UnsentEssayNotice.js';

const hasReachedQuestions = ({ sectionId }) => sectionId !== 'essay';

function FinishedResult({ test }) {
  return (
    <>
      <ScoreSummary test={test} />
      <ListCard>
        <TestEssayRow test={test} />
      </ListCard>
      <UnsentEssayNotice test={test} />
      <Text variant="small" color="muted">
        These scores are estimates from one sitting, not official results. The total comes from
        Quant and Verbal alone.
      </Text>
    </>
  );
}

function AbandonedResult({ test }) {
  const consequence = hasReachedQuestions(test)
    ? 'It has no score, but you can review every question that you reached.'
    : 'It has no score, and no questions to review.';
  return (
    <>
      <EmptyState
        icon="stop-circle-outline"
        tone="notice"
        title="This test was abandoned"
        message={`${ABANDON_REASONS[test.abandonReason]} ${consequence}`}
      />
      {test.essayId && (
        <ListCard>
          <TestEssayRow test={test} />
        </ListCard>
      )}
      <UnsentEssayNotice test={test} />
    </>
  );
}

export function TestResultScreen({ route, navigation }) {
  const { testId } = route.params;
  const query = useTestResult(testId);
  const footer = query.data && (
    <Row gap="md">
      <Button
        label="See progress"
        variant="outline"
        fill
        onPress={() => openTab(navigation, 'Progress')}
      />
      {hasReachedQuestions(query.data) ? (
        <Button label="Review" fill onPress={() => navigation.navigate('TestReview', { testId })} />
      ) : (
        <Button label="Done" fill onPress={navigation.goBack} />
      )}
    </Row>
  );
  return (
    <StackScreen title="Your result" closable footer={footer}>
      <QueryView query={query}>
        {(test) =>
          test.status === 'finished' ? (
            <FinishedResult test={test} />
          ) : (
            <AbandonedResult test={test} />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
