import { ListRow } from '../../../components/lists/ListRow.js';
import { Column, Sheet, Text } from '../../../components/ui/index.js';

export function ProjectionSheet({ onClose }) {
  return (
    <Sheet title="About these scores" onClose={onClose}>
      <Text color="muted">
        These are estimates. A full practice test is the best check on them.
      </Text>
      <Column>
        <ListRow
          icon="stats-chart-outline"
          title="Projected score"
          subtitle="Your mastery averaged over every topic. It starts at 500 and moves slowly, one topic at a time."
        />
        <ListRow
          icon="resize-outline"
          tone="verbal"
          title="The range"
          subtitle="What all your answers suggest together. It finds your level sooner, and narrows as you answer more."
        />
        <ListRow
          icon="swap-horizontal-outline"
          tone="notice"
          title="The current exam"
          subtitle="Scored from 205 to 805. We show the scores that rank the same among test takers."
        />
      </Column>
    </Sheet>
  );
}
