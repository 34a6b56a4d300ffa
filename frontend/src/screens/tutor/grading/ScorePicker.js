import { MAX_SCORE, SCORE_STEP } from '@ascentile/rules/essays';
import { FieldError } from '../../../components/forms/FieldError.js';
import { Column, Row, Text, Touchable } from '../../../components/ui/index.js';
import { createStyles } from '../../../styles/theme.js';
import { RADIUS, SIZE } from '../../../styles/tokens.js';
import { formatEssayScore, getScoreBand } from '../../../utils/rubric.js';

const SCORES = Array.from({ length: MAX_SCORE / SCORE_STEP + 1 }, (_, index) => index * SCORE_STEP);

export function ScorePicker({ value, error, onChange }) {
  const styles = useStyles();
  const band = value === null ? null : getScoreBand(value);
  return (
    <Column gap="xs">
      <Text variant="small" weight="semibold" aria-hidden>
        Score
      </Text>
      <Row role="radiogroup" aria-label="Score" gap="xs" wrap>
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-checked={score === value}
            onPress={() => onChange(score)}
            style={[styles.option, score === value && styles.selected]}
          >
            <Text variant="small" weight="semibold" color={score === value ? 'onBrand' : 'text'}>
              {formatEssayScore(score)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <FieldError message={error} />
      {band && (
        <Text variant="caption" color="muted">
          {band.name}. {band.description}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    flexBasis: '13.2%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
