import { DIAGNOSTIC_LENGTH } from '@ascentile/rules/diagnostic';
import { formatCount } from '../../../utils/format.js';

/** Returns the ListRow props for a link to the unfinished diagnostic. */
export function describeDiagnostic(questionsLeft) {
  const isStarted = questionsLeft < DIAGNOSTIC_LENGTH;
  const countText = formatCount(questionsLeft, 'question');
  return {
    icon: 'compass-outline',
    tone: 'notice',
    title: isStarted ? 'Finish your diagnostic' : 'Take the diagnostic',
    subtitle: isStarted ? `${countText} left` : countText,
  };
}
