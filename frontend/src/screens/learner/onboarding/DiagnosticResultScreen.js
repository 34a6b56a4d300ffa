import { QUESTION_TYPES, SECTION_NAMES } from '@ascentile/rules/questionTypes';
import { useEffect } from 'react';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { Header } from '../../../components/navigation/Header.js';
import { Screen } from '../../../components/navigation/Screen.js';
import {
  Button,
  Card,
  ErrorNotice,
  QueryView,
  SectionTitle,
  Text,
} from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useDiagnostic } from '../../../hooks/useDiagnostic.js';
import { useLeaveDiagnostic } from '../../../hooks/useLeaveDiagnostic.js';
import { useRun } from '../../../hooks/useRun.js';
import { joinDetails } from '../../../utils/format.js';
import { getTopicLook } from '../../../utils/topics.js';
import { AnswerList } from '../practice/AnswerList.js';

const formatScore = (answers) =>
  `${answers.filter(({ correct }) => correct).length} of ${answers.length}`;

function ScoreCard({ run: { answers }, topics }) {
  const sectionScores = Object.entries(SECTION_NAMES).map(
    ([section, name]) =>
      `${name} ${formatScore(answers.filter(({ topicId }) => topics[topicId]?.section === section))}`,
  );
  return (
    <Card hero>
      <Text variant="small" color="heroMuted">
        {joinDetails(...sectionScores)}
      </Text>
      <Text variant="title" color="onHero">
        {formatScore(answers)} right
      </Text>
      <Text color="heroMuted">
        This is a starting point, not a score. Your plan sharpens with every answer.
      </Text>
    </Card>
  );
}

function WeakTopics({ weakTopics }) {
  return (
    <ListCard>
      {weakTopics.slice(0, 3).map((topic) => (
        <ListRow
          key={topic.id}
          {...getTopicLook(topic)}
          title={topic.name}
          subtitle={QUESTION_TYPES[topic.type].name}
        />
      ))}
    </ListCard>
  );
}

export function DiagnosticResultScreen({ route }) {
  const { queue } = useAccount();
  const runQuery = useRun(route.params.runId);
  const diagnosticQuery = useDiagnostic();
  const leave = useLeaveDiagnostic();

  // Fetches the first plan's topics while the learner reads the result.
  useEffect(() => {
    queue.catchUp();
  }, [queue]);

  const footer = (
    <>
      <ErrorNotice error={leave.error} />
      <Button label="See today’s plan" onPress={leave.run} />
    </>
  );
  return (
    <Screen header={<Header title="Your starting point" />} footer={footer}>
      <QueryView query={runQuery}>
        {(details) => (
          <>
            <ScoreCard {...details} />
            <SectionTitle title="Where you can gain most" />
            <QueryView query={diagnosticQuery}>
              {(diagnostic) => <WeakTopics {...diagnostic} />}
            </QueryView>
            <AnswerList {...details} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
