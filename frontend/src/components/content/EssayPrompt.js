import { Column, Text } from '../ui/index.js';

const INSTRUCTIONS =
  'How convincing is this argument? Examine its evidence and what it takes for granted, and say what would make it stronger or weaker. Your own view of the subject is not needed.';

/** An argument, followed by the task that every essay has. */
export function EssayPrompt({ text }) {
  return (
    <Column gap="md">
      {text.split('\n\n').map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
      <Text variant="small" color="muted">
        {INSTRUCTIONS}
      </Text>
    </Column>
  );
}
