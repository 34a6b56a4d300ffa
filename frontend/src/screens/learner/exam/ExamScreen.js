import { isLive } from '@ascentile/rules/examClock';
import { QueryView } from '../../../components/ui/index.js';
import { useFreshTestHistory } from '../../../hooks/useTests.js';
import { TabScreen } from '../../common/TabScreen.js';
import { EssaysSection } from '../essays/EssaysSection.js';
import { LiveTestCard } from './LiveTestCard.js';
import { StartTestCard } from './StartTestCard.js';
import { TestHistory } from './TestHistory.js';

export function ExamScreen() {
  return (
    <TabScreen>
      <QueryView query={useFreshTestHistory()}>
        {(tests) => (
          <>
            {tests.some(isLive) ? <LiveTestCard test={tests.find(isLive)} /> : <StartTestCard />}
            {!tests.every(isLive) && <TestHistory />}
            <EssaysSection />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
