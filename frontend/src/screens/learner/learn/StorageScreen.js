import { sumBy } from '@ascentile/rules/collections';
import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import {
  Card,
  EmptyState,
  IconButton,
  Notice,
  QueryView,
  SectionTitle,
  Text,
} from '../../../components/ui/index.js';
import { useCurriculum } from '../../../hooks/useCurriculum.js';
import { formatByteSize } from '../../../utils/byteSize.js';
import { formatCount, joinDetails } from '../../../utils/format.js';
import { getTopicLook } from '../../../utils/topics.js';
import { StackScreen } from '../../common/StackScreen.js';
import { openTab } from '../../common/tabs.js';
import { RemoveDownloadsSheet } from './RemoveDownloadsSheet.js';

const SKILLS_LOOK = { icon: 'school-outline', tone: 'notice' };

function DownloadList({ topics, onRemove }) {
  return (
    <>
      <Card hero>
        <Text variant="small" color="heroMuted">
          {formatCount(topics.length, 'download')} on this phone
        </Text>
        <Text variant="display" color="onHero">
          {formatByteSize(sumBy(topics, ({ byteSize }) => byteSize))}
        </Text>
      </Card>
      <SectionTitle
        title="By topic"
        actionLabel={topics.length > 1 && 'Remove all'}
        onAction={() => onRemove(topics)}
      />
      <ListCard>
        {topics.map((topic) => (
          <ListRow
            key={topic.id}
            {...(topic.type ? getTopicLook(topic) : SKILLS_LOOK)}
            title={topic.name}
            subtitle={joinDetails(QUESTION_TYPES[topic.type]?.name, formatByteSize(topic.byteSize))}
            trailing={
              <IconButton
                icon="trash-outline"
                size={20}
                color="wrong"
                label={`Remove ${topic.name}`}
                onPress={() => onRemove([topic])}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

function Storage({ topics, onRemove }) {
  const navigation = useNavigation();
  const downloadedTopics = topics.filter(({ isDownloaded }) => isDownloaded);
  const textOnlyCount = topics.filter(
    ({ isStored, isDownloaded }) => isStored && !isDownloaded,
  ).length;
  return (
    <>
      {downloadedTopics.length > 0 ? (
        <DownloadList topics={downloadedTopics} onRemove={onRemove} />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title="No downloads"
          message="Download a topic to have its lessons, videos and questions without a signal."
          actionLabel="Choose topics"
          onAction={() => openTab(navigation, 'Learn')}
        />
      )}
      {textOnlyCount > 0 && (
        <Notice
          tone="brand"
          message={`The text and figures of ${formatCount(textOnlyCount, 'topic')} are saved automatically, without video, so that your plan opens offline.`}
        />
      )}
    </>
  );
}

export function StorageScreen() {
  const query = useCurriculum();
  const [topicsToRemove, setTopicsToRemove] = useState(null);
  return (
    <StackScreen title="Storage">
      <QueryView query={query}>
        {(topics) => <Storage topics={topics} onRemove={setTopicsToRemove} />}
      </QueryView>
      {topicsToRemove && (
        <RemoveDownloadsSheet topics={topicsToRemove} onClose={() => setTopicsToRemove(null)} />
      )}
    </StackScreen>
  );
}
