import { claimEssay, returnEssay, submitEssay } from '@ascentile/backend/apps/essays/service.js';
import { HOUR_MS } from '@ascentile/rules/time';

const GRADING_HOURS = 20;

const ESSAYS = [
  {
    learnerIndex: 0,
    ageHours: 96,
    promptId: 'loyalty-card',
    paragraphs: [
      'The marketing director concludes that enrolling every customer in the loyalty scheme will double their spending and raise profits. The evidence does not support either claim.',
      'First, the argument assumes that membership causes high spending. The reverse is more likely. A family that already spends 90 dollars a visit soon recovers the fee through the discount, so it joins; a student buying milk does not. Giving the student a card will not give him a family to feed.',
      'Second, the director ignores what the plan costs. Tansley would lose its membership fees and give up five percent on sales that it now makes at full price. Supermarkets run on thin margins, so profits could fall even if sales rose.',
      'In conclusion, the argument mistakes a difference between two groups for an effect of the scheme, and it is not convincing.',
    ],
    grade: {
      score: 4.5,
      feedback:
        'You went straight to the main flaw, and the student buying milk makes it vivid. The point about margins is also well chosen.\n\nWhat keeps this from a 5 is that you never say how the director could test the claim, and the conclusion only repeats the opening.',
      tips: [
        'End each paragraph with the evidence that would settle the point, such as what members spent before they joined.',
        'Use the conclusion to suggest a better plan, for example a trial in a few shops.',
      ],
    },
  },
  {
    learnerIndex: 2,
    ageHours: 41,
    promptId: 'city-bus-fares',
    paragraphs: [
      'The report argues that Harwick should abolish bus fares because Port Selby did so and gained passengers. This reasoning has several problems.',
      'Port Selby is a resort and the trial took place in summer, when it is full of tourists. Passenger numbers might have risen by 40 percent in any summer. Tourists are also not commuters, who need to arrive on time.',
      'The survey is weak as well. It only asked people who already take the bus, but the plan depends on drivers. They might avoid the bus because it is slow, and making it free will not make it faster. The council should ask them before it decides.',
    ],
  },
  {
    learnerIndex: 0,
    ageHours: 6,
    promptId: 'airline-legroom',
    paragraphs: [
      'The revenue department recommends adding seats to Zephyr Air’s intercontinental aircraft. Its own evidence points the other way.',
      'A fifth of the seats on these routes are already unsold. The routes are short of passengers, not of seats, so extra rows would simply fly empty. The report needs to show that lower fares would fill them, and it does not mention fares at all.',
      'The comparison with short routes is also doubtful. A traveller who accepts a cramped seat for one hour may pay a rival to avoid it for eleven. A survey of long-haul passengers alone would tell us whether the change would drive away the customers that Zephyr still has.',
    ],
  },
];

function createPastContext(context, ageHours) {
  const instant = context.clock.now() - ageHours * HOUR_MS;
  return { ...context, clock: { now: () => instant } };
}

export async function seedEssays(context, { learners, tutors: [, essayTutor] }) {
  for (const { learnerIndex, ageHours, promptId, paragraphs, grade } of ESSAYS) {
    const essay = await submitEssay(
      createPastContext(context, ageHours),
      learners[learnerIndex].id,
      {
        promptId,
        body: paragraphs.join('\n\n'),
      },
    );
    if (grade) {
      const gradingContext = createPastContext(context, ageHours - GRADING_HOURS);
      await claimEssay(gradingContext, essayTutor, essay.id);
      await returnEssay(gradingContext, essayTutor, essay.id, grade);
    }
  }
}
