import { getMasteryShare, KNOWN_THETA } from '@ascentile/rules/mastery';
import { QUESTION_TYPES, SECTION_NAMES } from '@ascentile/rules/questionTypes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from '../../../components/charts/BarChart.js';
import { ChartPager } from '../../../components/charts/ChartPager.js';
import { Card, Column, Row, SectionTitle, Text } from '../../../components/ui/index.js';
import { SECTION_TONES, SPACE } from '../../../styles/tokens.js';
import { formatCount, formatPercent, joinDetails } from '../../../utils/format.js';
import { describeMastery } from './progressText.js';

const CHART_HEIGHT = 112;
const KNOWN_SHARE = getMasteryShare({ theta: KNOWN_THETA });

const getBarColor = ({ attempts, section }) => (attempts > 0 ? SECTION_TONES[section] : 'line');

function SectionLabels({ topics }) {
  const countTopics = (section) => topics.filter((topic) => topic.section === section).length;
  return (
    <Row aria-hidden>
      {Object.entries(SECTION_NAMES).map(([section, name]) => (
        <Text
          key={section}
          variant="caption"
          color="muted"
          align="center"
          style={{ flex: countTopics(section) }}
        >
          {name}
        </Text>
      ))}
    </Row>
  );
}

export function MasteryCard({ topics, defaultTopic }) {
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState(null);
  const selected = topics.find(({ id }) => id === selectedId) ?? defaultTopic;
  const selectedIndex = topics.findIndex(({ id }) => id === selected.id);
  const selectTopic = (index) => setSelectedId(topics.at(index % topics.length).id);
  const bars = topics.map((topic) => ({
    share: getMasteryShare(topic),
    color: topic.id === selected.id ? 'accent' : getBarColor(topic),
  }));

  return (
    <Card>
      <SectionTitle
        title="Mastery by topic"
        actionLabel="Details"
        onAction={() => navigation.navigate('Mastery')}
      />
      <Column gap="xs">
        <Text aria-hidden variant="caption" color="muted" align="right" style={styles.legend}>
          known from {formatPercent(KNOWN_SHARE)}
        </Text>
        <BarChart
          label={`Bar chart of your mastery in ${formatCount(topics.length, 'topic')}. Details lists each one.`}
          bars={bars}
          referenceShare={KNOWN_SHARE}
          height={CHART_HEIGHT}
          onSelect={selectTopic}
        />
        <SectionLabels topics={topics} />
      </Column>
      <ChartPager
        noun="topic"
        title={selected.name}
        subtitle={joinDetails(QUESTION_TYPES[selected.type].name, describeMastery(selected))}
        onPrevious={() => selectTopic(selectedIndex - 1)}
        onNext={() => selectTopic(selectedIndex + 1)}
      />
    </Card>
  );
}

// Mastery stops short of 100%, so the legend can overlap the top of the chart.
const styles = StyleSheet.create({ legend: { marginBottom: -SPACE.lg } });
