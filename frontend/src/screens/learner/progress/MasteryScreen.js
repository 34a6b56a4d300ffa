import { groupBy } from '@ascentile/rules/collections';
import { KNOWN_ATTEMPT_COUNT, KNOWN_THETA } from '@ascentile/rules/mastery';
import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { Fragment } from 'react';
import { ListCard } from '../../../components/lists/ListCard.js';
import { QueryView, SectionTitle, Text } from '../../../components/ui/index.js';
import { useDashboard } from '../../../hooks/useDashboard.js';
import { formatCount } from '../../../utils/format.js';
import { StackScreen } from '../../common/StackScreen.js';
import { MasteryRow } from './MasteryRow.js';
import { formatMastery } from './progressText.js';

const describeAnswers = ({ attempts, correctCount, questionCount }) =>
  attempts > 0 ? `${correctCount} of ${attempts} right` : formatCount(questionCount, 'question');

function TopicGroups({ topics }) {
  return [...groupBy(topics, ({ type }) => type)].map(([type, typeTopics]) => (
    <Fragment key={type}>
      <SectionTitle title={QUESTION_TYPES[type].name} />
      <ListCard>
        {typeTopics.map((topic) => (
          <MasteryRow key={topic.id} topic={topic} caption={describeAnswers(topic)} />
        ))}
      </ListCard>
    </Fragment>
  ));
}

/** The mastery chart as a list, in the same order. */
export function MasteryScreen() {
  const query = useDashboard();
  return (
    <StackScreen title="Mastery by topic">
      <Text variant="small" color="muted">
        Every topic starts at 50%. From {formatMastery({ theta: KNOWN_THETA })}, with at least{' '}
        {KNOWN_ATTEMPT_COUNT} answers, it counts as known and your plan skips it.
      </Text>
      <QueryView query={query}>{({ topics }) => <TopicGroups topics={topics} />}</QueryView>
    </StackScreen>
  );
}
