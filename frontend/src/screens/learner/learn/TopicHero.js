import { isKnown } from '@ascentile/rules/mastery';
import { QUESTION_TYPES, SECTION_NAMES } from '@ascentile/rules/questionTypes';
import { Card, ProgressBar, Row, Tag, Text } from '../../../components/ui/index.js';
import { formatCount, formatPercent, formatSeconds, joinDetails } from '../../../utils/format.js';
import { getShownMastery } from './curriculumText.js';

function describeAnswers({ attempts, correctCount, secondsSpent, questionCount }) {
  if (attempts === 0) return `${formatCount(questionCount, 'question')} to practise`;
  return joinDetails(
    `${correctCount} of ${attempts} right`,
    `${formatSeconds(secondsSpent / attempts)} a question`,
  );
}

export function TopicHero({ topic }) {
  const share = getShownMastery(topic);
  return (
    <Card hero>
      <Row justify="space-between" wrap>
        <Text variant="small" color="heroMuted">
          {joinDetails(SECTION_NAMES[topic.section], QUESTION_TYPES[topic.type].name)}
        </Text>
        {isKnown(topic) && <Tag tone="accent" label="Skip suggested" />}
      </Row>
      <Text variant="title" color="onHero">
        {topic.attempts > 0 ? `${formatPercent(share)} mastery` : 'No answers yet'}
      </Text>
      <ProgressBar label="Mastery" share={share} color="accent" trackColor="heroTrack" />
      <Text variant="small" color="heroMuted">
        {describeAnswers(topic)}
      </Text>
    </Card>
  );
}
