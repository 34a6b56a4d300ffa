import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { Column, Icon, Text, Touchable } from '../../../components/ui/index.js';
import { SIZE, SPACE } from '../../../styles/tokens.js';
import { formatCount } from '../../../utils/format.js';
import { TopicRow } from './TopicRow.js';

/** The topics of one question type, under a heading that folds them away. */
export function TypeGroup({ type, topics }) {
  const [isOpen, setIsOpen] = useState(true);
  if (topics.length === 0) return null;
  return (
    <Column>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.heading}>
        <Text weight="bold" style={styles.name}>
          {QUESTION_TYPES[type].name}
        </Text>
        <Text variant="small" color="muted">
          {formatCount(topics.length, 'topic')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isOpen && (
        <ListCard>
          {topics.map((topic) => (
            <TopicRow key={topic.id} topic={topic} />
          ))}
        </ListCard>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: SIZE.touch,
    marginTop: -SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  name: { flex: 1 },
});
