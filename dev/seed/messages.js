import { randomUUID } from 'node:crypto';
import { markThreadRead, sendMessage } from '@ascentile/backend/apps/messaging/service.js';
import { listAttempts } from '@ascentile/backend/apps/study/service.js';
import { HOUR_MS } from '@ascentile/rules/time';

async function findRatesStep({ models }) {
  const lesson = await models.Lesson.findOne({ where: { topicId: 'ps-rates' }, order: ['order'] });
  return { lessonId: lesson?.id, stepIndex: 3 };
}

async function findLastMistake(context, learner) {
  const [attempt] = await listAttempts(context, learner.id, {
    where: { correct: false },
    limit: 1,
  });
  return { questionId: attempt?.questionId };
}

const THREADS = [
  {
    learnerIndex: 0,
    tutorIndex: 1,
    isRead: true,
    messages: [
      {
        role: 'learner',
        ageHours: 140,
        body: 'I only have my commute on weekdays. Is it worth doing reading passages in 15-minute pieces?',
      },
      {
        role: 'tutor',
        ageHours: 137,
        body: 'Yes. One passage with its questions takes about eight minutes, which leaves seven for the explanations. That second part is where you improve.',
      },
    ],
  },
  {
    learnerIndex: 0,
    tutorIndex: 0,
    findSubject: findRatesStep,
    messages: [
      {
        role: 'learner',
        ageHours: 26,
        body: 'If I drive there at 40 and back at 60, why isn’t my average speed 50?',
      },
      {
        role: 'tutor',
        ageHours: 25,
        body: 'You spend longer at the slower speed, so it counts for more. Try it with 120 km each way. How long does each leg take?',
      },
      { role: 'learner', ageHours: 3, body: '3 hours and 2 hours. So 240 ÷ 5 = 48?' },
      {
        role: 'tutor',
        ageHours: 2,
        body: 'Exactly. Total distance over total time, every time. With equal distances the answer is always below the midpoint, which rules out some choices at once.',
      },
    ],
  },
  {
    learnerIndex: 2,
    findSubject: findLastMistake,
    messages: [
      {
        role: 'learner',
        ageHours: 5,
        body: 'I can follow the explanation, but I would never have thought of starting that way. What should I have noticed?',
      },
    ],
  },
  {
    learnerIndex: 1,
    messages: [
      {
        role: 'learner',
        ageHours: 0.5,
        body: 'My test is in nine weeks. Should I take a practice test now, or study for a while first?',
      },
    ],
  },
];

async function seedThread(context, people, { findSubject, messages, isRead }) {
  const threadId = randomUUID();
  const subject = await findSubject?.(context, people.learner);
  for (const { role, ageHours, body } of messages) {
    const sentAt = context.clock.now() - ageHours * HOUR_MS;
    const pastContext = { ...context, clock: { now: () => sentAt } };
    await sendMessage(pastContext, people[role], {
      ...subject,
      threadId,
      clientId: randomUUID(),
      body,
    });
    await markThreadRead(context, people[role], threadId, messages.length);
  }
  if (isRead) await markThreadRead(context, people.learner, threadId, messages.length);
}

export async function seedMessages(context, { learners, tutors }) {
  for (const { learnerIndex, tutorIndex, ...thread } of THREADS) {
    await seedThread(
      context,
      { learner: learners[learnerIndex], tutor: tutors[tutorIndex] },
      thread,
    );
  }
}
