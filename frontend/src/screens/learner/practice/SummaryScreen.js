import { mean, sumBy } from '@ascentile/rules/collections';
import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import {
  Card,
  EmptyState,
  ProgressBar,
  QueryView,
  Row,
  SectionTitle,
  StatTile,
  Text,
} from '../../../components/ui/index.js';
import { useRun } from '../../../hooks/useRun.js';
import { formatPercent, formatSeconds } from '../../../utils/format.js';
import { StackScreen } from '../../common/StackScreen.js';
import { CompletionFooter } from '../today/CompletionFooter.js';
import { AnswerList } from './AnswerList.js';
import { MasteryChange } from './MasteryChange.js';

function Summary({ run, questions, topics }) {
  const { title, answers, startThetas } = run;
  if (answers.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing left here for now"
        message="You have answered all of these questions recently. They will come back once they are fresh again."
      />
    );
  }

  const correctCount = sumBy(answers, ({ correct }) => Number(correct));
  const examSeconds = mean(
    answers.map(({ questionId }) => QUESTION_TYPES[questions[questionId].type].examSeconds),
  );
  return (
    <>
      <Card hero>
        <Text variant="small" color="heroMuted">
          {title}
        </Text>
        <Text variant="title" color="onHero">
          {correctCount} of {answers.length} right
        </Text>
        <ProgressBar
          label="Right answers"
          share={correctCount / answers.length}
          color="accent"
          trackColor="heroTrack"
        />
      </Card>
      <Row align="stretch">
        <StatTile
          icon="checkmark-done-outline"
          value={formatPercent(correctCount / answers.length)}
          caption="correct"
        />
        <StatTile
          icon="time-outline"
          tone="verbal"
          value={formatSeconds(mean(answers.map(({ secondsSpent }) => secondsSpent)))}
          caption="a question"
        />
        <StatTile
          icon="speedometer-outline"
          tone="notice"
          value={formatSeconds(examSeconds)}
          caption="exam pace"
        />
      </Row>
      <SectionTitle title="Mastery" />
      <Card>
        {Object.values(topics)
          .filter(({ id }) => id in startThetas)
          .map((topic) => (
            <MasteryChange key={topic.id} topic={topic} startTheta={startThetas[topic.id]} />
          ))}
      </Card>
      <AnswerList run={run} questions={questions} topics={topics} />
    </>
  );
}

/** Sums up the finished run with `runId`. */
export function SummaryScreen({ route }) {
  const { runId } = route.params;
  const query = useRun(runId);
  return (
    <StackScreen title="Set complete" closable footer={<CompletionFooter runId={runId} />}>
      <QueryView query={query}>{(details) => <Summary {...details} />}</QueryView>
    </StackScreen>
  );
}
