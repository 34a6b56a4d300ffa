import { isLive } from '@ascentile/rules/examClock';
import { FlatList } from 'react-native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { CONTENT_STYLE } from '../../../components/navigation/Screen.js';
import { QueryView } from '../../../components/ui/index.js';
import { useTestHistory } from '../../../hooks/useTests.js';
import { StackScreen } from '../../common/StackScreen.js';
import { TestRow } from './TestRow.js';

const renderTest = ({ item }) => (
  <ListCard>
    <TestRow test={item} />
  </ListCard>
);

export function TestListScreen() {
  return (
    <StackScreen title="Practice tests" scroll={false}>
      <QueryView query={useTestHistory()}>
        {(tests) => (
          <FlatList
            data={tests.filter((test) => !isLive(test))}
            renderItem={renderTest}
            contentContainerStyle={CONTENT_STYLE}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
