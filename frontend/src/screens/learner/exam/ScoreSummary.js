import { getCurrentScaleRange } from '@ascentile/rules/concordance';
import { getSection } from '@ascentile/rules/examFormat';
import { getPercentile } from '@ascentile/rules/scoring';
import { enUS } from 'date-fns/locale/en-US';
import {
  Card,
  Column,
  ProgressBar,
  Row,
  StatTile,
  Tag,
  Text,
} from '../../../components/ui/index.js';
import { useIdentity } from '../../../hooks/useAccount.js';
import { formatRange, formatTestDate, SECTION_LOOKS } from './testText.js';

const SCORE_FIELDS = { quant: 'quantScaled', verbal: 'verbalScaled', ir: 'irScore' };

function SectionScore({
  section: {
    id,
    name,
    scale: [minimum, maximum],
  },
  score,
}) {
  return (
    <Column gap="xs">
      <Row align="baseline" gap="xs">
        <Column fill>
          <Text weight="semibold">{name}</Text>
        </Column>
        <Text variant="heading">{score}</Text>
        <Text variant="small" color="muted">
          of {maximum}
        </Text>
      </Row>
      <ProgressBar
        label={`${name} score`}
        share={(score - minimum) / (maximum - minimum)}
        color={SECTION_LOOKS[id].tone}
      />
    </Column>
  );
}

function TotalCard({ test }) {
  const pointsToTarget = useIdentity().profile.targetScore - test.totalScore;
  return (
    <Card hero>
      <Row justify="space-between" wrap>
        <Text variant="small" color="heroMuted">
          {formatTestDate(test)}
        </Text>
        <Tag
          tone="accent"
          label={pointsToTarget > 0 ? `${pointsToTarget} to your target` : 'Target reached'}
        />
      </Row>
      <Row align="baseline" wrap>
        <Text variant="score" color="onHero">
          {test.totalScore}
        </Text>
        <Text color="heroMuted">estimated total</Text>
      </Row>
      <Text color="onHero">
        Likely range{' '}
        <Text weight="bold" color="onHero">
          {formatRange(test.totalLow, test.totalHigh)}
        </Text>
      </Text>
    </Card>
  );
}

export function ScoreSummary({ test }) {
  const { low, high } = getCurrentScaleRange(test.totalScore);
  return (
    <>
      <TotalCard test={test} />
      <Row align="stretch">
        <StatTile
          icon="podium-outline"
          value={enUS.localize.ordinalNumber(getPercentile(test.totalScore))}
          caption="percentile"
        />
        <StatTile
          icon="swap-horizontal-outline"
          tone="verbal"
          value={formatRange(low, high)}
          caption="on the current exam"
        />
      </Row>
      <Card>
        {Object.entries(SCORE_FIELDS).map(([sectionId, field]) => (
          <SectionScore key={sectionId} section={getSection(sectionId)} score={test[field]} />
        ))}
      </Card>
    </>
  );
}
