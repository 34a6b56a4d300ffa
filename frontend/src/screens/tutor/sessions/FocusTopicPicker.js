import { MAX_FOCUS_TOPICS } from '@ascentile/rules/bookings';
import { sortBy } from '@ascentile/rules/collections';
import { getMasteryShare, isKnown } from '@ascentile/rules/mastery';
import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { useState } from 'react';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { Button, Column, Icon, IconButton, Sheet } from '../../../components/ui/index.js';
import { formatPercent, joinDetails } from '../../../utils/format.js';
import { getTopicLook } from '../../../utils/topics.js';

function TopicRow({ topic, ...props }) {
  const mastery = topic.attempts > 0 ? formatPercent(getMasteryShare(topic)) : 'not started';
  return (
    <ListRow
      {...getTopicLook(topic)}
      title={topic.name}
      subtitle={joinDetails(QUESTION_TYPES[topic.type].name, mastery)}
      {...props}
    />
  );
}

/** `topics` carry the learner's mastery. Known ones are not offered, since plans skip them. */
export function FocusTopicPicker({ topics, selectedIds, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  const selectedTopics = topics.filter(({ id }) => selectedIds.includes(id));
  const otherTopics = sortBy(
    topics.filter((topic) => !selectedIds.includes(topic.id) && !isKnown(topic)),
    ({ theta }) => theta,
  );
  const removeTopic = (topic) => onChange(selectedIds.filter((id) => id !== topic.id));

  function addTopic(topic) {
    onChange([...selectedTopics, topic].map(({ id }) => id));
    setIsPicking(false);
  }

  return (
    <>
      {selectedTopics.length > 0 && (
        <ListCard>
          {selectedTopics.map((topic) => (
            <TopicRow
              key={topic.id}
              topic={topic}
              trailing={
                <IconButton
                  icon="close"
                  color="muted"
                  label={`Remove ${topic.name}`}
                  onPress={() => removeTopic(topic)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {selectedTopics.length < MAX_FOCUS_TOPICS && (
        <Button
          label="Add a focus topic"
          variant="outline"
          icon="add"
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <Sheet title="Topics, weakest first" onClose={() => setIsPicking(false)}>
          <Column>
            {otherTopics.map((topic) => (
              <TopicRow
                key={topic.id}
                topic={topic}
                trailing={<Icon name="add" color="brand" />}
                onPress={() => addTopic(topic)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
