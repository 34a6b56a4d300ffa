import { BLANK_MARKER } from '@ascentile/rules/examFormat';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Column, Row, Text } from '../ui/index.js';
import { OptionButton } from './OptionButton.js';

/** Shows `chosenOption` in the sentence's gap, if it has one. */
function Statement({ text, chosenOption }) {
  const [before, after] = text.split(BLANK_MARKER);
  return (
    <Text>
      {before}
      {after !== undefined && (
        <Text weight="bold" color="brand">
          {chosenOption ?? BLANK_MARKER}
        </Text>
      )}
      {after}
    </Text>
  );
}

/** Numbered statements, each above its own options. */
export function StatementList({ parts, responses, isMarked, onChoose }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {parts.map(({ text, options, correctIndex }, partIndex) => (
        <Column key={partIndex} gap="sm" style={styles.part}>
          <Statement
            text={`${partIndex + 1}. ${text}`}
            chosenOption={isMarked ? null : options[responses[partIndex]]}
          />
          <Row role="radiogroup" aria-label={`Part ${partIndex + 1}`} wrap>
            {options.map((option, index) => (
              <OptionButton
                key={option}
                label={option}
                text={option}
                isChosen={responses[partIndex] === index}
                isKey={correctIndex === index}
                isMarked={isMarked}
                onChoose={onChoose && (() => onChoose(partIndex, index))}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  part: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.page },
}));
