import { getTypeName } from '@ascentile/rules/examFormat';
import { summarizeSection } from '@ascentile/rules/examReview';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../../components/lists/ListCard.js';
import { ListRow } from '../../../../components/lists/ListRow.js';
import {
  Card,
  Column,
  IconCircle,
  ProgressBar,
  Row,
  SectionTitle,
  StatTile,
  Text,
} from '../../../../components/ui/index.js';
import { useTopicsById } from '../../../../hooks/useTests.js';
import { formatSeconds, joinDetails } from '../../../../utils/format.js';
import { getOutcome, SECTION_LOOKS } from '../testText.js';
import { TimeChart } from './TimeChart.js';

function TypeAccuracy({ type, correctCount, answeredCount, tone }) {
  return (
    <Column gap="xs">
      <Row>
        <Column fill>
          <Text variant="small" weight="semibold">
            {getTypeName(type)}
          </Text>
        </Column>
        <Text variant="small" color="muted">
          {correctCount} of {answeredCount}
        </Text>
      </Row>
      <ProgressBar
        label={`Right in ${getTypeName(type)}`}
        share={correctCount / answeredCount}
        color={tone}
      />
    </Column>
  );
}

function AnswerRows({ testId, items }) {
  const navigation = useNavigation();
  const topicsById = useTopicsById();
  return (
    <ListCard>
      {items.map((item) => {
        const { sectionId, number, type, secondsSpent, question } = item;
        const { label, icon, tone } = getOutcome(item);
        return (
          <ListRow
            key={number}
            leading={<IconCircle icon={icon} tone={tone} size={36} />}
            title={`${number}. ${topicsById.get(question.topicId)?.name ?? getTypeName(type)}`}
            subtitle={joinDetails(label, secondsSpent !== null && formatSeconds(secondsSpent))}
            onPress={() => navigation.navigate('TestAnswer', { testId, sectionId, number })}
          />
        );
      })}
    </ListCard>
  );
}

export function SectionReview({ testId, section, items }) {
  const summary = summarizeSection(section, items);
  const { answeredCount, correctCount, blankCount, totalSeconds, types } = summary;
  return (
    <>
      <Row align="stretch">
        <StatTile
          icon="checkmark-done-outline"
          value={`${correctCount} of ${section.slots.length}`}
          caption="right"
        />
        <StatTile
          icon="time-outline"
          tone="verbal"
          value={`${Math.round(totalSeconds / 60)} min`}
          caption={`of ${section.minutes} allowed`}
        />
        <StatTile
          icon="remove-circle-outline"
          tone="notice"
          value={blankCount}
          caption="unanswered"
        />
      </Row>
      {answeredCount > 0 && (
        <>
          <SectionTitle title="Time per question" />
          <TimeChart section={section} items={items.slice(0, answeredCount)} summary={summary} />
          <SectionTitle title="Accuracy by type" />
          <Card>
            {types.map((entry) => (
              <TypeAccuracy key={entry.type} {...entry} tone={SECTION_LOOKS[section.id].tone} />
            ))}
          </Card>
        </>
      )}
      <SectionTitle title="Your answers" />
      <AnswerRows testId={testId} items={items} />
    </>
  );
}
