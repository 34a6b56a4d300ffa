import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../components/lists/RowCard.js';
import { describeEssay } from './gradingText.js';

export function QueueCard({ essay, now }) {
  const navigation = useNavigation();
  return (
    <RowCard
      {...describeEssay(essay, now)}
      onPress={() => navigation.navigate('GradeEssay', { essayId: essay.id })}
    />
  );
}
