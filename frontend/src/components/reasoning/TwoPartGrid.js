import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Text } from '../ui/index.js';
import { OptionButton } from './OptionButton.js';

/** Two-Part Analysis: the shared options down the middle, with one part's buttons on each side. */
export function TwoPartGrid({ parts, responses, isMarked, onChoose }) {
  const styles = useStyles();
  const [firstPart, secondPart] = parts;

  const renderButton = (partIndex, optionIndex) => (
    <View style={styles.buttonCell}>
      <OptionButton
        label={`${parts[partIndex].text}: ${firstPart.options[optionIndex]}`}
        isChosen={responses[partIndex] === optionIndex}
        isKey={parts[partIndex].correctIndex === optionIndex}
        isMarked={isMarked}
        onChoose={onChoose && (() => onChoose(partIndex, optionIndex))}
      />
    </View>
  );

  return (
    <View role="group" aria-label="One choice on each side" style={styles.grid}>
      <View style={styles.header}>
        <Text variant="small" weight="semibold" style={styles.heading}>
          {firstPart.text}
        </Text>
        <Text variant="small" weight="semibold" align="right" style={styles.heading}>
          {secondPart.text}
        </Text>
      </View>
      {firstPart.options.map((option, optionIndex) => (
        <View key={option} style={styles.row}>
          {renderButton(0, optionIndex)}
          <Text align="center" style={styles.option}>
            {option}
          </Text>
          {renderButton(1, optionIndex)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { overflow: 'hidden', borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS.card },
  header: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xl,
    backgroundColor: colors.page,
  },
  heading: { flex: 1 },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line },
  buttonCell: { width: 52, backgroundColor: colors.page },
  option: { flex: 1, alignSelf: 'center', padding: SPACE.sm },
}));
