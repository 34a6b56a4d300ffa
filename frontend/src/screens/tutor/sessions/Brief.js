import { getMasteryShare } from '@ascentile/rules/mastery';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import {
  Notice,
  QueryView,
  Row,
  SectionTitle,
  StatTile,
  Text,
} from '../../../components/ui/index.js';
import { useBrief } from '../../../hooks/useAgenda.js';
import { formatDateKey } from '../../../utils/dates.js';
import { formatCount, formatPercent } from '../../../utils/format.js';
import { getTopicLook } from '../../../utils/topics.js';
import { RecentMisses } from './RecentMisses.js';

function Goal({ goal, projectedScore }) {
  if (!goal) return <Notice tone="muted" message="This learner has not set a goal yet." />;
  return (
    <>
      <Row align="stretch">
        <StatTile
          icon="trending-up-outline"
          value={projectedScore ?? '–'}
          caption={projectedScore ? 'projected' : 'no projection yet'}
        />
        <StatTile icon="flag-outline" tone="notice" value={goal.targetScore} caption="target" />
        <StatTile
          icon="calendar-outline"
          tone="verbal"
          value={goal.testDate ? formatDateKey(goal.testDate, 'd MMM') : '–'}
          caption={goal.testDate ? 'test date' : 'no test date'}
        />
      </Row>
      <Text variant="small" color="muted">
        Plans {goal.minutesPerDay} minutes a day, {formatCount(goal.daysPerWeek, 'day')} a week.
      </Text>
    </>
  );
}

function WeakestTopics({ topics }) {
  if (topics.length === 0)
    return <Notice tone="muted" message="This learner has not answered any questions yet." />;
  return (
    <ListCard>
      {topics.map((topic) => (
        <ListRow
          key={topic.id}
          {...getTopicLook(topic)}
          title={topic.name}
          subtitle={`${formatPercent(getMasteryShare(topic))} mastery · ${topic.correctCount} of ${topic.attempts} right`}
        />
      ))}
    </ListCard>
  );
}

/** Where the learner of a booking stands. */
export function Brief({ bookingId, now }) {
  return (
    <QueryView query={useBrief(bookingId)}>
      {(brief) => (
        <>
          <SectionTitle title="Goal" />
          <Goal goal={brief.goal} projectedScore={brief.projectedScore} />
          <SectionTitle title="Weakest topics" />
          <WeakestTopics topics={brief.weakestTopics} />
          <RecentMisses misses={brief.recentMisses} topics={brief.topics} now={now} />
        </>
      )}
    </QueryView>
  );
}
