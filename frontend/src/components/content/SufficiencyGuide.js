import { Text } from '../ui/index.js';
import { RichText } from './RichText.js';

const OUTCOMES = `| What is enough | Answer |
| --- | --- |
| Only statement (1) | A |
| Only statement (2) | B |
| Neither alone, but both together | C |
| Each one alone | D |
| Not even both together | E |`;

export function SufficiencyGuide() {
  return (
    <>
      <Text>
        You get a question and two statements. You do not have to solve it: decide whether the
        statements are enough to give one definite answer. A definite “no” counts.
      </Text>
      <Text>Try (1) alone, then (2) alone. Combine them only if neither is enough.</Text>
      <RichText text={OUTCOMES} />
    </>
  );
}
