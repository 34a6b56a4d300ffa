import { formatCount, joinDetails } from '../../../utils/format.js';
import { getTopicLook } from '../../../utils/topics.js';
import { describeDiagnostic } from '../onboarding/diagnosticText.js';
import { formatMastery } from './progressText.js';

const STEP_DESCRIBERS = {
  diagnostic: ({ questionCount }) => describeDiagnostic(questionCount),
  practice: ({ topic }) => ({
    ...getTopicLook(topic),
    title: topic.attempts > 0 ? 'Practise your weakest topic' : 'Practise a new topic',
    subtitle: topic.attempts > 0 ? `${topic.name}, at ${formatMastery(topic)}` : topic.name,
  }),
  test: () => ({
    icon: 'timer-outline',
    tone: 'verbal',
    title: 'Take a practice test',
    subtitle: 'Check your score against the clock',
  }),
  mistakes: ({ questionCount }) => ({
    icon: 'refresh-outline',
    tone: 'notice',
    title: 'Review your mistakes',
    subtitle: `${formatCount(questionCount, 'recent question')} to put right`,
  }),
  lesson: ({ topic, lesson }) => ({
    ...getTopicLook(topic),
    icon: 'book-outline',
    title: 'Take your next lesson',
    subtitle: joinDetails(lesson.title, `${lesson.estMinutes} min`),
  }),
  tutor: () => ({
    icon: 'people-outline',
    tone: 'verbal',
    title: 'Talk strategy with a tutor',
    subtitle: 'Plan the way to your target',
  }),
  plan: () => ({
    icon: 'today-outline',
    title: 'Open today’s plan',
    subtitle: 'Sized to the time you have',
  }),
};

/** Returns the ListRow props for a step of suggestNextSteps. */
export const describeStep = (step) => STEP_DESCRIBERS[step.kind](step);
