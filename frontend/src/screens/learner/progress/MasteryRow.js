import { getMasteryShare } from '@ascentile/rules/mastery';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Column, Icon, ProgressBar, Row, Text, Touchable } from '../../../components/ui/index.js';
import { SECTION_TONES, SPACE } from '../../../styles/tokens.js';
import { describeMastery } from './progressText.js';

/** A topic's mastery, which opens the topic. */
export function MasteryRow({ topic, caption }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${topic.name}: ${describeMastery(topic)}. ${caption}`}
      onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
      style={styles.row}
    >
      <Row>
        <Column fill>
          <Text weight="semibold">{topic.name}</Text>
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        </Column>
        <Text variant="small" color="muted">
          {describeMastery(topic)}
        </Text>
        <Icon name="chevron-forward" color="muted" />
      </Row>
      {topic.attempts > 0 && (
        <Column aria-hidden>
          <ProgressBar
            label="Mastery"
            share={getMasteryShare(topic)}
            color={SECTION_TONES[topic.section]}
          />
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACE.sm, paddingVertical: SPACE.md } });
