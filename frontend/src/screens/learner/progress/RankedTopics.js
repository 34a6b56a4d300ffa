import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { ListCard } from '../../../components/lists/ListCard.js';
import { SectionTitle } from '../../../components/ui/index.js';
import { MasteryRow } from './MasteryRow.js';

export function RankedTopics({ title, topics }) {
  if (topics.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ListCard>
        {topics.map((topic) => (
          <MasteryRow key={topic.id} topic={topic} caption={QUESTION_TYPES[topic.type].name} />
        ))}
      </ListCard>
    </>
  );
}
