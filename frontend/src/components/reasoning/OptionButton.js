import { createStyles, useColors } from '../../styles/theme.js';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens.js';
import { Icon, Text, Touchable } from '../ui/index.js';

const STATES = {
  open: { icon: 'ellipse-outline', spokenSuffix: '' },
  chosen: { icon: 'radio-button-on', tone: 'brand', spokenSuffix: '' },
  right: { icon: 'checkmark-circle', tone: 'right', spokenSuffix: ', the right answer' },
  wrong: { icon: 'close-circle', tone: 'wrong', spokenSuffix: ', wrong' },
};

function getState({ isChosen, isMarked, isKey }) {
  if (isMarked && isKey) return STATES.right;
  if (!isChosen) return STATES.open;
  return isMarked ? STATES.wrong : STATES.chosen;
}

/** One option of a part. Without `text` it is a bare radio button, named by `label` alone. */
export function OptionButton({ label, text, onChoose, ...flags }) {
  const styles = useStyles();
  const colors = useColors();
  const { icon, tone, spokenSuffix } = getState(flags);
  const toneStyle = tone && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] };
  return (
    <Touchable
      role="radio"
      aria-checked={flags.isChosen}
      aria-label={label + spokenSuffix}
      disabled={!onChoose}
      onPress={onChoose}
      style={[styles.option, text && [styles.framed, toneStyle]]}
    >
      <Icon name={icon} size={text ? 18 : 24} color={tone ?? 'fieldLine'} />
      {text && (
        <Text weight="semibold" variant="small">
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexGrow: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  framed: {
    flexBasis: '40%',
    justifyContent: 'flex-start',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
}));
