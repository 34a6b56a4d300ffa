import { EXAM_SECTIONS } from '@ascentile/rules/examFormat';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { Tag } from '../../../components/ui/index.js';
import { describeSectionSize, SECTION_LOOKS } from './testText.js';

function renderStatus(index, currentIndex) {
  if (index < currentIndex) return <Tag tone="right" label="Done" />;
  return index === currentIndex ? <Tag tone="notice" label="Now" /> : null;
}

/** The test's sections in order. `currentId` marks how far a live test has come. */
export function SectionList({ currentId }) {
  const currentIndex = EXAM_SECTIONS.findIndex(({ id }) => id === currentId);
  return (
    <ListCard>
      {EXAM_SECTIONS.map((section, index) => (
        <ListRow
          key={section.id}
          {...SECTION_LOOKS[section.id]}
          title={section.name}
          subtitle={describeSectionSize(section)}
          trailing={renderStatus(index, currentIndex)}
        />
      ))}
    </ListCard>
  );
}
