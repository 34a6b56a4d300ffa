import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { Column, Text } from '../ui/index.js';
import { Choice } from './Choice.js';
import { Passage } from './Passage.js';
import { RichText } from './RichText.js';

function getVerdict(index, chosenIndex, correctIndex) {
  if (index === correctIndex) return 'right';
  return index === chosenIndex ? 'wrong' : undefined;
}

/** A question's passage, stem and choices. Without `onChoose` it is read-only. */
export function QuestionView({
  question,
  chosenIndex,
  crossedIndexes = [],
  isMarked,
  isPassageOpen = true,
  onChoose,
  onCross,
}) {
  const { type, passage, stem, choices, graphics, correctIndex } = question;
  return (
    <Column gap="lg">
      {passage && <Passage passage={passage} initiallyOpen={isPassageOpen} />}
      {type === 'SC' && (
        <Text variant="small" color="muted">
          Choose the best version of the underlined part. Choice A leaves it unchanged.
        </Text>
      )}
      <RichText text={stem} graphics={graphics} />
      <Column role="radiogroup" aria-label="Answer choices" gap="sm">
        {choices.map((text, index) => (
          <Choice
            key={index}
            letter={CHOICE_LETTERS[index]}
            text={text}
            graphics={graphics}
            isChosen={index === chosenIndex}
            isCrossed={!isMarked && crossedIndexes.includes(index)}
            verdict={isMarked ? getVerdict(index, chosenIndex, correctIndex) : undefined}
            onChoose={onChoose && !isMarked ? () => onChoose(index) : undefined}
            onCross={onCross && !isMarked ? () => onCross(index) : undefined}
          />
        ))}
      </Column>
    </Column>
  );
}
