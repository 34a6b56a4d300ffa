import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/forms/Chip.js';
import { SIZE, SPACE } from '../../../styles/tokens.js';
import { joinDetails } from '../../../utils/format.js';

/** A row of chips for the topics of the mistake log. A null `topicId` stands for all of them. */
export function TopicFilter({ topics, totalCount, topicId, onSelect }) {
  const options = [{ id: null, name: 'All', mistakeCount: totalCount }, ...topics];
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
          key={id}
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
