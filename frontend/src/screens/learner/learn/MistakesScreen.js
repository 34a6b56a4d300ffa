import { MAX_REDO_LENGTH } from '@ascentile/rules/curriculum';
import { FlatList, StyleSheet } from 'react-native';
import { CONTENT_STYLE } from '../../../components/navigation/Screen.js';
import { EmptyState, QueryView } from '../../../components/ui/index.js';
import { useMistakes } from '../../../hooks/useMistakes.js';
import { useStartSet } from '../../../hooks/useStartSet.js';
import { startRedoSet } from '../../../stores/extraSets.js';
import { SPACE } from '../../../styles/tokens.js';
import { ActionButton } from '../../common/ActionButton.js';
import { StackScreen } from '../../common/StackScreen.js';
import { MistakeCard } from './MistakeCard.js';
import { TopicFilter } from './TopicFilter.js';

function RedoButton({ log: { topicId, matchCount } }) {
  const redo = useStartSet(startRedoSet);
  return (
    <ActionButton
      label={
        matchCount > MAX_REDO_LENGTH ? `Redo these, ${MAX_REDO_LENGTH} at a time` : 'Redo these'
      }
      icon="refresh"
      action={redo}
      onPress={() => redo.run(topicId)}
    />
  );
}

function MistakeLog({
  log: { topics, topicId, totalCount, mistakes },
  onSelectTopic,
  onEndReached,
}) {
  return (
    <>
      <TopicFilter
        topics={topics}
        totalCount={totalCount}
        topicId={topicId}
        onSelect={onSelectTopic}
      />
      <FlatList
        key={topicId}
        data={mistakes}
        keyExtractor={({ questionId }) => questionId}
        renderItem={({ item }) => (
          <MistakeCard mistake={item} topic={topics.find(({ id }) => id === item.topicId)} />
        )}
        onEndReached={onEndReached}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

export function MistakesScreen({ navigation }) {
  const { query, selectTopic, loadMore } = useMistakes();
  const hasMistakes = query.data?.totalCount > 0;
  return (
    <StackScreen
      title="Mistakes"
      scroll={!hasMistakes}
      footer={hasMistakes && <RedoButton log={query.data} />}
    >
      <QueryView query={query}>
        {(log) =>
          hasMistakes ? (
            <MistakeLog log={log} onSelectTopic={selectTopic} onEndReached={loadMore} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title="Nothing to review"
              message="Questions that you get wrong or flag collect here, until you put them right."
              actionLabel="Go to today’s plan"
              onAction={navigation.popToTop}
            />
          )
        }
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ list: { ...CONTENT_STYLE, paddingTop: SPACE.xs } });
