import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/forms/Chip.js';
import { SIZE, SPACE } from '../../../styles/tokens.js';
import { joinDetails } from '../../../utils/format.js';
import { getFullTopicName } from './curriculumText.js';

/** A row of chips for the topics of the mistake log. A null `topicId` stands for all of them. */
export function TopicFilter({ topics, totalCount, topicId, onSelect }) {
  const isNameShared = (topic) =>
    topics.some((other) => other !== topic && other.name === topic.name);
  const options = [
    { id: null, name: 'All', mistakeCount: totalCount },
    ...topics.map((topic) =>
      isNameShared(topic) ? { ...topic, name: getFullTopicName(topic) } : topic,
    ),
  ];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Topic"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ id, name, mistakeCount }) => (
        <Chip
          key={name}
          role="radio"
          label={joinDetails(name, mistakeCount)}
          selected={id === topicId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
  },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
