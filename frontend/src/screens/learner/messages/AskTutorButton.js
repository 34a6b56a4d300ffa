import { Button } from '../../../components/ui/index.js';
import { useAskTutor } from '../../../hooks/useAskTutor.js';

/** Opens a thread about a lesson's step, or about a question. Other props go to Button. */
export function AskTutorButton({ lessonId, stepIndex, questionId, ...buttonProps }) {
  const ask = useAskTutor();
  return (
    <Button
      label="Ask a tutor"
      variant="outline"
      onPress={() => ask.run({ lessonId, stepIndex, questionId })}
      {...buttonProps}
    />
  );
}
