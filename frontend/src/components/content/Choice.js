import { convertToPlainText } from '@ascentile/rules/markup';
import { View } from 'react-native';
import { createStyles, useColors } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Column, Icon, IconButton, Text, Touchable } from '../ui/index.js';
import { RichText } from './RichText.js';

const VERDICTS = {
  right: { icon: 'checkmark-circle', spokenSuffix: ', the right answer' },
  wrong: { icon: 'close-circle', spokenSuffix: ', wrong' },
};

/** One answer choice. `verdict` is 'right' or 'wrong' once the question is marked. */
export function Choice({
  letter,
  text,
  graphics,
  isChosen,
  isCrossed,
  verdict,
  onChoose,
  onCross,
}) {
  const styles = useStyles();
  const colors = useColors();
  const tone = verdict ?? (isChosen ? 'brand' : null);
  return (
    <View
      style={[
        styles.choice,
        tone && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Touchable
        role="radio"
        aria-checked={isChosen}
        aria-label={`${letter}: ${convertToPlainText(text)}${VERDICTS[verdict]?.spokenSuffix ?? ''}`}
        disabled={!onChoose}
        onPress={onChoose}
        style={[styles.body, onCross && styles.bodyBesideButton]}
      >
        <View style={[styles.letter, tone && { backgroundColor: colors[tone] }]}>
          <Text
            variant="small"
            weight="semibold"
            color={tone ? 'onBrand' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {letter}
          </Text>
        </View>
        <Column fill>
          <RichText
            text={text}
            graphics={graphics}
            variant="body"
            color={isCrossed ? 'muted' : 'text'}
            style={isCrossed && styles.crossed}
          />
        </Column>
        {verdict && <Icon name={VERDICTS[verdict].icon} color={verdict} />}
      </Touchable>
      {onCross && (
        <IconButton
          icon={isCrossed ? 'arrow-undo-outline' : 'remove-circle-outline'}
          size={18}
          color="muted"
          label={`${isCrossed ? 'Restore' : 'Cross out'} ${letter}`}
          onPress={onCross}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md - 1,
  },
  bodyBesideButton: { paddingRight: 0 },
  letter: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.page,
  },
  crossed: { textDecorationLine: 'line-through' },
}));
