import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { useMistakeCounts } from '../../../hooks/useMistakes.js';
import { joinDetails } from '../../../utils/format.js';

function describeCounts({ mistakeCount, wrongCount, flaggedCount }) {
  if (mistakeCount === 0) return 'Nothing to review';
  return joinDetails(
    wrongCount > 0 && `${wrongCount} wrong`,
    flaggedCount > 0 && `${flaggedCount} flagged`,
  );
}

export function MistakesLink() {
  const navigation = useNavigation();
  const { data: counts } = useMistakeCounts();
  return (
    <ListCard>
      <ListRow
        icon="refresh-outline"
        tone="notice"
        title="Review your mistakes"
        subtitle={counts && describeCounts(counts)}
        onPress={() => navigation.navigate('Mistakes')}
      />
    </ListCard>
  );
}
