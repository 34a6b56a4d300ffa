import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/lists/ListRow.js';
import { IconCircle, Text } from '../../../components/ui/index.js';
import { joinDetails } from '../../../utils/format.js';
import { formatTestDate } from './testText.js';

function TotalBadge({ totalScore }) {
  return (
    <IconCircle>
      <Text variant="small" weight="bold" color="brand" maxFontSizeMultiplier={1.2}>
        {totalScore}
      </Text>
    </IconCircle>
  );
}

/** An ended test, which opens its result. */
export function TestRow({ test }) {
  const navigation = useNavigation();
  const { id, status, totalScore, quantScaled, verbalScaled } = test;
  const isFinished = status === 'finished';
  return (
    <ListRow
      leading={
        isFinished ? (
          <TotalBadge totalScore={totalScore} />
        ) : (
          <IconCircle icon="stop-circle-outline" tone="muted" />
        )
      }
      title={formatTestDate(test)}
      subtitle={
        isFinished
          ? joinDetails(`Quant ${quantScaled}`, `Verbal ${verbalScaled}`)
          : 'Abandoned · no score'
      }
      onPress={() => navigation.navigate('TestResult', { testId: id })}
    />
  );
}
