import { countWords } from '@ascentile/rules/essays';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../components/lists/RowCard.js';
import { IconCircle, Text } from '../../../components/ui/index.js';
import { formatDay } from '../../../utils/dates.js';
import { formatCount, joinDetails } from '../../../utils/format.js';
import { formatEssayScore } from '../../../utils/rubric.js';

const STATUS_TAGS = {
  draft: { tone: 'muted', label: 'Not graded' },
  submitted: { tone: 'notice', label: 'Submitted' },
  grading: { tone: 'verbal', label: 'Being graded' },
  returned: { tone: 'right', icon: 'checkmark', label: 'Returned' },
};

const NEW_GRADE_TAG = { tone: 'accent', label: 'Returned · new feedback' };

function ScoreCircle({ score }) {
  return (
    <IconCircle>
      <Text weight="bold" color="brand" maxFontSizeMultiplier={1.2}>
        {formatEssayScore(score)}
      </Text>
    </IconCircle>
  );
}

export function EssayCard({ essay, now }) {
  const navigation = useNavigation();
  const { id, title, status, score, wordCount, createdAt, fromTest, isNew } = essay;
  return (
    <RowCard
      icon="document-text-outline"
      tone={STATUS_TAGS[status].tone}
      leading={status === 'returned' ? <ScoreCircle score={score} /> : undefined}
      title={title}
      subtitle={joinDetails(
        formatDay(createdAt, now),
        formatCount(wordCount, 'word'),
        fromTest && 'practice test',
      )}
      tags={[isNew ? NEW_GRADE_TAG : STATUS_TAGS[status]]}
      onPress={() => navigation.navigate('Essay', { essayId: id })}
    />
  );
}

export function DraftCard({ draft: { prompt, body } }) {
  const navigation = useNavigation();
  return (
    <RowCard
      icon="create-outline"
      tone="muted"
      title={prompt.title}
      subtitle={`${formatCount(countWords(body), 'word')} so far`}
      tags={[{ tone: 'muted', label: 'Draft' }]}
      onPress={() => navigation.navigate('WriteEssay', { prompt })}
    />
  );
}
