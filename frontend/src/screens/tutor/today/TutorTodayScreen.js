import { Row } from '../../../components/ui/index.js';
import { TabScreen } from '../../common/TabScreen.js';
import { GradingPreview } from '../grading/GradingPreview.js';
import { GradingTile } from '../grading/GradingTile.js';
import { InboxPreview } from '../inbox/InboxPreview.js';
import { InboxTile } from '../inbox/InboxTile.js';

export function TutorTodayScreen() {
  return (
    <TabScreen>
      <Row align="stretch">
        <GradingTile />
        <InboxTile />
      </Row>
      <GradingPreview />
      <InboxPreview />
    </TabScreen>
  );
}
