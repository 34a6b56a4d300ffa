import { MAX_QUESTION_SECONDS } from '@ascentile/rules/selection';
import { SECOND_MS } from '@ascentile/rules/time';
import { useNow } from '../../../hooks/useNow.js';
import { TimeSpent } from '../../../components/content/TimeSpent.js';

/** Ticks on its own, so that the question around it is not re-rendered every second. */
export function QuestionTimer({ stopwatch }) {
  useNow(SECOND_MS / 2);
  return (
    <TimeSpent
      seconds={Math.min(MAX_QUESTION_SECONDS, Math.floor(stopwatch.getElapsedMs() / SECOND_MS))}
    />
  );
}
