import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { SectionTitle } from '../../../components/ui/index.js';
import { useLocalQuery } from '../../../hooks/useQueries.js';
import { readCatalog } from '../../../offline/content.js';
import { getTopicLook } from '../../../utils/topics.js';

/** The topics that the tutor assigned. With `onOpen`, each is a button. */
export function FocusTopics({ booking, subtitle, onOpen }) {
  const catalog = useLocalQuery(['focusTopicCatalog'], readCatalog).data;
  const topics = catalog?.topics.filter(({ id }) => booking.focusTopicIds.includes(id)) ?? [];
  if (topics.length === 0) return null;
  return (
    <>
      <SectionTitle title="Focus topics" />
      <ListCard>
        {topics.map((topic) => (
          <ListRow
            key={topic.id}
            {...getTopicLook(topic)}
            title={topic.name}
            subtitle={subtitle}
            onPress={onOpen && (() => onOpen(topic.id))}
          />
        ))}
      </ListCard>
    </>
  );
}
