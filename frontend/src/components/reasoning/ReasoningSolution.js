import { RichText } from '../content/RichText.js';
import { ReasoningView } from './ReasoningView.js';

/** A marked Integrated Reasoning item, then `children`, then its explanation. */
export function ReasoningSolution({ question, responses, children }) {
  return (
    <>
      <ReasoningView question={question} responses={responses ?? []} isMarked />
      {children}
      <RichText text={question.explanation} graphics={question.graphics} variant="body" />
    </>
  );
}
