import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { TargetBar } from '../../../components/charts/TargetBar.js';
import { Card, Column, Row, SectionTitle, Text } from '../../../components/ui/index.js';
import { SECTION_TONES } from '../../../styles/tokens.js';
import { formatSeconds } from '../../../utils/format.js';

// Every type's exam pace is drawn at this share of its bar, so that the markers line up.
const EXAM_PACE_SHARE = 0.65;

function PaceRow({ type, meanSeconds, examSeconds, isSlow }) {
  const { name, section } = QUESTION_TYPES[type];
  return (
    <Column>
      <Row>
        <Column fill>
          <Text variant="small" weight="semibold">
            {name}
          </Text>
        </Column>
        <Text variant="small" weight="semibold">
          {formatSeconds(meanSeconds)}
        </Text>
      </Row>
      <Column aria-hidden>
        <TargetBar
          label="Pace"
          share={(EXAM_PACE_SHARE * meanSeconds) / examSeconds}
          targetShare={EXAM_PACE_SHARE}
          color={SECTION_TONES[section]}
        />
      </Column>
      <Row justify="space-between" wrap>
        <Text variant="caption" color="muted">
          Exam pace {formatSeconds(examSeconds)}
        </Text>
        <Text variant="caption" weight="semibold" color={isSlow ? 'notice' : 'right'}>
          {isSlow ? `${formatSeconds(meanSeconds - examSeconds)} over` : 'On pace'}
        </Text>
      </Row>
    </Column>
  );
}

export function PaceCard({ paces }) {
  return (
    <Card>
      <SectionTitle title="Pace by question type" />
      {paces.map((pace) => (
        <PaceRow key={pace.type} {...pace} />
      ))}
    </Card>
  );
}
