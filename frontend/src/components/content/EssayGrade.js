import { MAX_SCORE } from '@ascentile/rules/essays';
import { formatDayAndTime } from '../../utils/dates.js';
import { formatEssayScore, getScoreBand } from '../../utils/rubric.js';
import { Avatar } from '../ui/Avatar.js';
import {
  Card,
  Column,
  IconCircle,
  ProgressBar,
  Row,
  SectionTitle,
  Tag,
  Text,
} from '../ui/index.js';

function ScoreCard({ title, score }) {
  return (
    <Card hero>
      <Row justify="space-between" wrap>
        <Text variant="small" color="heroMuted">
          {title}
        </Text>
        <Tag tone="accent" label={getScoreBand(score).name} />
      </Row>
      <Row accessible align="baseline">
        <Text variant="score" color="onHero">
          {formatEssayScore(score)}
        </Text>
        <Text color="heroMuted">out of {MAX_SCORE}</Text>
      </Row>
      <ProgressBar label="Score" share={score / MAX_SCORE} color="accent" trackColor="heroTrack" />
    </Card>
  );
}

function TipList({ tips }) {
  return (
    <Card role="list">
      {tips.map((tip, index) => (
        <Row key={index} role="listitem" gap="md" align="flex-start">
          <IconCircle icon="bulb-outline" tone="notice" size={28} />
          <Column fill>
            <Text selectable>{tip}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

/** The score, feedback and tips of a returned essay. */
export function EssayGrade({
  essay: { title, score, feedback, tips, tutorName, returnedAt },
  now,
}) {
  return (
    <>
      <ScoreCard title={title} score={score} />
      <SectionTitle title="Feedback" />
      <Card>
        <Row gap="md">
          <Avatar name={tutorName ?? ''} />
          <Column fill>
            <Text weight="semibold">{tutorName ?? 'Your tutor'}</Text>
            <Text variant="small" color="muted">
              Returned · {formatDayAndTime(returnedAt, now)}
            </Text>
          </Column>
        </Row>
        <Text selectable>{feedback}</Text>
      </Card>
      {tips.length > 0 && (
        <>
          <SectionTitle title="Tips for next time" />
          <TipList tips={tips} />
        </>
      )}
    </>
  );
}
