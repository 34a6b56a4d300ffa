import { getMasteryShare } from '@ascentile/rules/mastery';
import { formatCount, formatPercent, joinDetails } from '../../../utils/format.js';
import { getTopicLook } from '../../../utils/topics.js';

// The reason `weak` also covers untried topics, so its label makes no claim about ability.
const REASON_LABELS = { weak: 'priority', tutor: 'from your tutor', sharp: 'Keep sharp' };

export const getTaskTitle = ({ lesson, topic }) =>
  lesson?.title ?? topic?.name ?? 'Review your mistakes';

export function getTaskLook({ kind, topic }) {
  if (!topic) return { icon: 'refresh-outline', tone: 'notice' };
  return kind === 'lesson' ? { ...getTopicLook(topic), icon: 'book-outline' } : getTopicLook(topic);
}

function describeContent({ kind, done, answers, questionCount, lessonProgress }) {
  if (kind === 'lesson')
    return lessonProgress && !done ? `Lesson, at step ${lessonProgress.stepIndex}` : 'Lesson';
  if (answers.length === 0) return formatCount(questionCount, 'question');
  if (!done) return `${answers.length} of ${questionCount} answered`;
  return `${answers.filter(({ correct }) => correct).length} of ${answers.length} right`;
}

export const describeTask = (task) =>
  joinDetails(
    describeContent(task),
    `${task.minutes} min`,
    !task.done && REASON_LABELS[task.reason],
  );

export function explainTask({ kind, reason, topic, mastery, tutorName = 'Your tutor' }) {
  if (!topic) return 'Every seventh study day revisits what you flagged or got wrong.';
  if (reason === 'tutor') return `${tutorName} asked you to focus on this topic.`;
  if (reason === 'sharp')
    return 'You have covered everything else for now, so this keeps the topic fresh.';
  if (kind === 'lesson')
    return `Your next lesson in ${topic.name}. It comes before you practise the topic.`;
  if (mastery.attempts === 0)
    return 'You have not tried this topic yet, so the plan needs to see where you stand.';
  const masteryText = `Your mastery is ${formatPercent(getMasteryShare(mastery))}.`;
  return reason === 'weak'
    ? `One of your weakest topics when the day began. ${masteryText}`
    : `A topic where study should raise your score quickly. ${masteryText}`;
}
