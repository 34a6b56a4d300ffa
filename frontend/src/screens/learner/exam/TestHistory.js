import { isLive } from '@ascentile/rules/examClock';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { SectionTitle } from '../../../components/ui/index.js';
import { useTestHistory } from '../../../hooks/useTests.js';
import { openTab } from '../../common/tabs.js';
import { TestRow } from './TestRow.js';

const PREVIEW_COUNT = 3;

/** The latest ended tests, from the phone's own copy. */
export function TestHistory() {
  const navigation = useNavigation();
  const tests = useTestHistory().data?.filter((test) => !isLive(test));
  if (!tests) return null;
  return (
    <>
      <SectionTitle
        title="Practice tests"
        actionLabel={tests.length > PREVIEW_COUNT ? 'See all' : null}
        onAction={() => navigation.navigate('TestList')}
      />
      <ListCard>
        {tests.slice(0, PREVIEW_COUNT).map((test) => (
          <TestRow key={test.id} test={test} />
        ))}
        {tests.length === 0 && (
          <ListRow
            icon="timer-outline"
            title="No results yet"
            subtitle="Take a full test for an estimated score"
            onPress={() => openTab(navigation, 'Exam')}
          />
        )}
      </ListCard>
    </>
  );
}
