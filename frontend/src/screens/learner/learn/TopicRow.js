import { listGoalTopics } from '@ascentile/rules/goal';
import { isKnown } from '@ascentile/rules/mastery';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Column, ProgressBar, Row, Tag, Text, Touchable } from '../../../components/ui/index.js';
import { useIdentity } from '../../../hooks/useAccount.js';
import { useDownload } from '../../../hooks/useDownload.js';
import { SECTION_TONES, SPACE } from '../../../styles/tokens.js';
import { formatPercent, joinDetails } from '../../../utils/format.js';
import { describeDownload, describeLessons, getShownMastery } from './curriculumText.js';
import { DownloadFailure } from './DownloadFailure.js';
import { DownloadToggle } from './DownloadToggle.js';

function Standing({ topic }) {
  const { profile } = useIdentity();
  if (isKnown(topic)) return <Tag tone="right" label="Skip suggested" />;
  if (listGoalTopics([topic], profile).length === 0)
    return <Tag tone="muted" label="Not in your plan" />;
  return (
    <Text variant="small" color="muted">
      {topic.attempts > 0 ? formatPercent(getShownMastery(topic)) : 'New'}
    </Text>
  );
}

export function TopicRow({ topic }) {
  const navigation = useNavigation();
  const download = useDownload(topic);
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="lg">
        <Touchable
          onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
          style={styles.summary}
        >
          <Row gap="xs" wrap>
            <Text weight="semibold" style={styles.name}>
              {topic.name}
            </Text>
            <Standing topic={topic} />
          </Row>
          <Column aria-hidden>
            <ProgressBar
              label="Mastery"
              share={getShownMastery(topic)}
              color={isKnown(topic) ? 'right' : SECTION_TONES[topic.section]}
            />
          </Column>
          <Text variant="caption" color="muted">
            {joinDetails(describeLessons(topic.lessons), describeDownload(topic, download))}
          </Text>
        </Touchable>
        <DownloadToggle topic={topic} download={download} />
      </Row>
      <DownloadFailure download={download} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  summary: { flex: 1, gap: 6 },
  // A tag that would leave the name less than this width moves below it.
  name: { flexGrow: 1, flexBasis: 130 },
});
