import { getTypeName } from '@ascentile/rules/examFormat';
import { getPaceSeconds } from '@ascentile/rules/examReview';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from '../../../../components/charts/BarChart.js';
import { ChartPager } from '../../../../components/charts/ChartPager.js';
import { Card, Column, Row, Text } from '../../../../components/ui/index.js';
import { formatCount, formatSeconds, joinDetails } from '../../../../utils/format.js';
import { getOutcome } from '../testText.js';

const CHART_HEIGHT = 110;

// Leaves room above the pace line when every answer was quicker than it.
const MIN_SCALE_FACTOR = 1.2;

function describeSlowAnswers({ slowCount, slowCorrectCount, slowSeconds }) {
  const limit = formatSeconds(slowSeconds);
  if (slowCount === 0) return `No answer took longer than ${limit}.`;
  return `${formatCount(slowCount, 'answer')} took longer than ${limit}, with ${slowCorrectCount} right.`;
}

/** Puts a cross under each wrong answer's bar, so that colour is not the only signal. */
function WrongMarks({ items }) {
  return (
    <Row aria-hidden style={styles.marks}>
      {items.map(({ number, correct }) => (
        <Text
          key={number}
          variant="caption"
          color="wrong"
          align="center"
          allowFontScaling={false}
          style={styles.mark}
        >
          {correct ? '' : '×'}
        </Text>
      ))}
    </Row>
  );
}

/** `items` are the answered questions of `section`, and `summary` comes from summarizeSection. */
export function TimeChart({ section, items, summary }) {
  const durations = items.map(({ secondsSpent }) => secondsSpent);
  const [selectedIndex, setSelectedIndex] = useState(durations.indexOf(Math.max(...durations)));
  const paceSeconds = getPaceSeconds(section);
  const scaleSeconds = Math.max(MIN_SCALE_FACTOR * paceSeconds, ...durations);
  const selected = items[selectedIndex];
  const bars = items.map((item, index) => ({
    share: item.secondsSpent / scaleSeconds,
    color: index === selectedIndex ? 'accent' : getOutcome(item).tone,
  }));
  return (
    <Card>
      <Column>
        <BarChart
          label={`Time spent on each ${section.name} question`}
          bars={bars}
          referenceShare={paceSeconds / scaleSeconds}
          height={CHART_HEIGHT}
          onSelect={setSelectedIndex}
        />
        <WrongMarks items={items} />
        <Text variant="caption" color="muted" align="center">
          {joinDetails(`Dashed line: exam pace, ${formatSeconds(paceSeconds)}`, '× wrong')}
        </Text>
      </Column>
      <ChartPager
        noun="question"
        title={joinDetails(`Question ${selected.number}`, formatSeconds(selected.secondsSpent))}
        subtitle={joinDetails(getOutcome(selected).label, getTypeName(selected.type))}
        onPrevious={selectedIndex > 0 ? () => setSelectedIndex(selectedIndex - 1) : null}
        onNext={selectedIndex < items.length - 1 ? () => setSelectedIndex(selectedIndex + 1) : null}
      />
      <Text variant="small" color="muted">
        {describeSlowAnswers(summary)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ marks: { gap: 0 }, mark: { flex: 1, minWidth: 0 } });
