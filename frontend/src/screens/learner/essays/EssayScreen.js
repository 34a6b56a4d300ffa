import { getGradingDeadline, MAX_ESSAY_WORDS, MIN_ESSAY_WORDS } from '@ascentile/rules/essays';
import { MINUTE_MS } from '@ascentile/rules/time';
import { EssayGrade } from '../../../components/content/EssayGrade.js';
import { EssayText } from '../../../components/content/EssayText.js';
import { RubricButton } from '../../../components/content/RubricButton.js';
import { Card, QueryView, Text } from '../../../components/ui/index.js';
import { useEssay } from '../../../hooks/useEssays.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDayAndTime } from '../../../utils/dates.js';
import { formatCount } from '../../../utils/format.js';
import { ConnectionBanner } from '../../common/ConnectionBanner.js';
import { StackScreen } from '../../common/StackScreen.js';

const STATUS_TITLES = { draft: 'Not graded', submitted: 'Submitted', grading: 'Being graded' };

function describeStatus(essay, now) {
  if (essay.status === 'draft') {
    return `Tutors grade essays of ${MIN_ESSAY_WORDS} to ${formatCount(MAX_ESSAY_WORDS, 'word')}.`;
  }
  const deadline = getGradingDeadline(essay);
  if (now > deadline)
    return 'Sorry, this is taking longer than usual. Older essays are graded first.';
  return `Expected back: ${formatDayAndTime(deadline, now)}`;
}

function StatusCard({ essay, now }) {
  return (
    <Card hero>
      <Text variant="small" color="heroMuted">
        {essay.title}
      </Text>
      <Text variant="title" color="onHero">
        {STATUS_TITLES[essay.status]}
      </Text>
      <Text variant="small" color="heroMuted">
        {describeStatus(essay, now)}
      </Text>
    </Card>
  );
}

/** Shows the learner's essay with `essayId`, and its grade once it has one. */
export function EssayScreen({ route }) {
  const query = useEssay(route.params.essayId);
  const now = useNow(MINUTE_MS);
  return (
    <StackScreen title="Essay" headerRight={<RubricButton />} subheader={<ConnectionBanner />}>
      <QueryView query={query}>
        {(essay) => (
          <>
            {essay.status === 'returned' ? (
              <EssayGrade essay={essay} now={now} />
            ) : (
              <StatusCard essay={essay} now={now} />
            )}
            <EssayText essay={essay} title="Your essay" />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
