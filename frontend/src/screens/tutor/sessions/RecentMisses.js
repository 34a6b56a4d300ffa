import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { useState } from 'react';
import { Explanation } from '../../../components/content/Explanation.js';
import { QuestionView } from '../../../components/content/QuestionView.js';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { SectionTitle, Sheet } from '../../../components/ui/index.js';
import { formatDay } from '../../../utils/dates.js';
import { formatSeconds, joinDetails } from '../../../utils/format.js';

function describeMiss({ answeredAt, chosenIndex, secondsSpent }, now) {
  return joinDetails(
    formatDay(answeredAt, now),
    `chose ${CHOICE_LETTERS[chosenIndex]} in ${formatSeconds(secondsSpent)}`,
  );
}

/** The learner's latest wrong answers. Each opens its question and explanation. */
export function RecentMisses({ misses, topics, now }) {
  const [openMiss, setOpenMiss] = useState(null);
  const getTopicName = ({ topicId }) => topics.find(({ id }) => id === topicId).name;
  if (misses.length === 0) return null;
  return (
    <>
      <SectionTitle title="Recent misses" />
      <ListCard>
        {misses.map((miss) => (
          <ListRow
            key={miss.id}
            icon="close"
            tone="wrong"
            title={getTopicName(miss)}
            subtitle={describeMiss(miss, now)}
            onPress={() => setOpenMiss(miss)}
          />
        ))}
      </ListCard>
      {openMiss && (
        <Sheet title={getTopicName(openMiss)} onClose={() => setOpenMiss(null)}>
          <QuestionView
            question={openMiss.question}
            chosenIndex={openMiss.chosenIndex}
            isMarked
            isPassageOpen={false}
          />
          <Explanation question={openMiss.question} />
        </Sheet>
      )}
    </>
  );
}
