import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Column, Icon, Row, Text } from '../ui/index.js';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import { RichText } from './RichText.js';

function describeVerdict(chosenIndex, correctIndex) {
  const answer = `The answer is ${CHOICE_LETTERS[correctIndex]}.`;
  if (chosenIndex === correctIndex)
    return { tone: 'right', icon: 'checkmark-circle', text: `Correct. ${answer}` };
  if (!Number.isInteger(chosenIndex)) return { tone: 'muted', icon: 'bulb', text: answer };
  return { tone: 'wrong', icon: 'close-circle', text: `Not quite. ${answer}` };
}

export function Explanation({ question, chosenIndex, onLayout }) {
  const styles = useStyles();
  const { tone, icon, text } = describeVerdict(chosenIndex, question.correctIndex);
  useAnnouncement(Number.isInteger(chosenIndex) && text);
  return (
    <Column gap="sm" onLayout={onLayout} style={styles.panel}>
      <Row accessible role="alert" aria-live="assertive">
        <Icon name={icon} color={tone} />
        <Text weight="semibold" color={tone} style={styles.verdict}>
          {text}
        </Text>
      </Row>
      <RichText text={question.explanation} graphics={question.graphics} variant="body" />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.page },
  verdict: { flex: 1 },
}));
