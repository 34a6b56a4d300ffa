import { getMasteryShare, isKnown } from '@ascentile/rules/mastery';
import { Column, ProgressBar, Row, Tag, Text } from '../../../components/ui/index.js';
import { SECTION_TONES } from '../../../styles/tokens.js';
import { formatPercent } from '../../../utils/format.js';

export function MasteryChange({ topic, startTheta }) {
  const share = getMasteryShare(topic);
  const hasRisen = topic.theta >= startTheta;
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <Text weight="semibold">{topic.name}</Text>
        <Tag
          tone={hasRisen ? 'right' : 'notice'}
          icon={hasRisen ? 'trending-up' : 'trending-down'}
          label={`${formatPercent(getMasteryShare({ theta: startTheta }))} → ${formatPercent(share)}`}
        />
      </Row>
      <ProgressBar
        label={`Mastery of ${topic.name}`}
        share={share}
        color={SECTION_TONES[topic.section]}
      />
      {isKnown(topic) && (
        <Text variant="small" color="muted">
          You know this topic now, so your plan will skip it.
        </Text>
      )}
    </Column>
  );
}
