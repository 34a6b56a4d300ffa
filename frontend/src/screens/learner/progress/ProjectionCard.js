import { getCurrentScaleRange } from '@ascentile/rules/concordance';
import { MAX_SCORE, MIN_PROJECTION_ATTEMPTS, MIN_SCORE } from '@ascentile/rules/projection';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TargetBar } from '../../../components/charts/TargetBar.js';
import {
  Card,
  Column,
  IconButton,
  ProgressBar,
  Row,
  Tag,
  Text,
} from '../../../components/ui/index.js';
import { SPACE } from '../../../styles/tokens.js';
import { formatCount } from '../../../utils/format.js';
import { ProjectionSheet } from './ProjectionSheet.js';

const getScaleShare = (score) => (score - MIN_SCORE) / (MAX_SCORE - MIN_SCORE);

function describeGap(score, targetScore) {
  if (score < targetScore) return `${targetScore - score} to your target of ${targetScore}`;
  if (score > targetScore) return `${score - targetScore} above your target of ${targetScore}`;
  return 'Right on your target';
}

function WeekChange({ points }) {
  if (points > 0) return <Tag tone="right" icon="trending-up" label={`+${points} this week`} />;
  if (points < 0) return <Tag tone="muted" icon="trending-down" label={`−${-points} this week`} />;
  return null;
}

function ScoreRange({ low, high }) {
  return (
    <Text variant="small" weight="semibold">
      {low === high ? low : `${low}–${high}`}
    </Text>
  );
}

function PooledRange({ score, range, attemptCount }) {
  const isScoreOutsideRange = score < range.low || score > range.high;
  return (
    <Column>
      <Text variant="small" color="muted">
        {isScoreOutsideRange && 'This score is still adjusting to you. '}
        Your {formatCount(attemptCount, 'answer')} point to <ScoreRange {...range} />.
      </Text>
      <Text variant="small" color="muted">
        That is <ScoreRange {...getCurrentScaleRange(range.low, range.high)} /> on the current exam.
      </Text>
    </Column>
  );
}

function ExplainedTitle() {
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <Row>
      <Text variant="small" color="muted">
        Projected score
      </Text>
      <IconButton
        icon="information-circle-outline"
        size={20}
        color="brand"
        label="About these scores"
        onPress={() => setIsExplaining(true)}
        style={styles.infoButton}
      />
      {isExplaining && <ProjectionSheet onClose={() => setIsExplaining(false)} />}
    </Row>
  );
}

function PendingProjection({ attemptCount }) {
  return (
    <Card style={styles.card}>
      <Text variant="small" color="muted">
        Projected score
      </Text>
      <Text variant="title">Not enough data</Text>
      <ProgressBar
        label="Answers towards a projection"
        share={attemptCount / MIN_PROJECTION_ATTEMPTS}
      />
      <Text variant="small" color="muted">
        Answer {formatCount(MIN_PROJECTION_ATTEMPTS - attemptCount, 'more question')} to see your
        projection.
      </Text>
    </Card>
  );
}

export function ProjectionCard({ projection, attemptCount, targetScore }) {
  if (!projection) return <PendingProjection attemptCount={attemptCount} />;

  const { score, weekChange, range } = projection;
  return (
    <Card style={styles.card}>
      <Column>
        <Row justify="space-between" wrap>
          <ExplainedTitle />
          <WeekChange points={weekChange} />
        </Row>
        <Row align="baseline" wrap style={styles.scoreRow}>
          <Text variant="score">{score}</Text>
          <Text variant="small" color="muted">
            {describeGap(score, targetScore)}
          </Text>
        </Row>
      </Column>
      <TargetBar
        label={`Projected score, from ${MIN_SCORE} to ${MAX_SCORE}`}
        share={getScaleShare(score)}
        targetShare={getScaleShare(targetScore)}
      />
      <PooledRange score={score} range={range} attemptCount={attemptCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  scoreRow: { rowGap: 0 },
  // The negative margin keeps a full-size touch target from spreading the layout.
  infoButton: { margin: -SPACE.md },
});
