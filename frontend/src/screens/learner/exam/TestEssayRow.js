import { MAX_ESSAY_WORDS, MAX_SCORE, MIN_ESSAY_WORDS } from '@ascentile/rules/essays';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/lists/ListRow.js';
import { formatCount } from '../../../utils/format.js';

function describeEssay({ essayId, essayStatus, essayScore }) {
  if (!essayId) return 'None received';
  switch (essayStatus) {
    case 'draft':
      return `Not graded: it needed ${MIN_ESSAY_WORDS} to ${formatCount(MAX_ESSAY_WORDS, 'word')}`;
    case 'submitted':
      return 'Sent to a tutor for grading';
    case 'grading':
      return 'A tutor is grading it';
    case 'returned':
      return `Scored ${essayScore} of ${MAX_SCORE}`;
    default:
      return 'Open it to see its grade';
  }
}

export function TestEssayRow({ test }) {
  const navigation = useNavigation();
  const { essayId, essayStatus } = test;
  return (
    <ListRow
      icon="create-outline"
      tone={essayStatus === 'returned' ? 'right' : 'muted'}
      title="Essay"
      subtitle={describeEssay(test)}
      onPress={essayId ? () => navigation.navigate('Essay', { essayId }) : undefined}
    />
  );
}
