import { range } from '@ascentile/content/authoring/exhibits.js';

const VENUES = {
  atrium: { seats: 100, hire: 2000, lunch: 30 },
  barn: { seats: 150, hire: 1200, lunch: 25, needsCoaches: true },
  college: { seats: 85, hire: 1500, lunch: 20 },
};

function getCost({ hire, lunch, needsCoaches }, headcount) {
  return hire + lunch * headcount + (needsCoaches ? 600 * Math.ceil(headcount / 45) : 0);
}

const isSuitable = (venue, headcount) =>
  headcount <= venue.seats && getCost(venue, headcount) <= 5000;

export default {
  sources: [
    {
      title: 'Director',
      text: '**E-mail from the sales director**\n\nPlease book a venue for our training day. All 80 sales staff will attend, and I may also invite up to 20 people from customer support. Everyone who attends needs a seat and a lunch.\n\nThe total for room hire, lunches and any transport must not exceed $5,000. Last year several people complained about the long journey, but do not rule out a venue for that reason.',
    },
    {
      title: 'Planner',
      text: '**Reply from the event planner**\n\nThree venues are free on the day. People can walk to any venue within 2 kilometers of the office. For a venue farther away, we must take everyone by coach. Each coach holds 45 passengers and costs $600 for the day.\n\nNone of the venues lets us bring our own food or add seats. The College needs a final headcount a week ahead; the others need only two days’ notice.',
    },
    {
      title: 'Venues',
      text: 'Room hire is for the day, and lunch is per person.\n\n| Venue | Seats | Hire | Lunch |\n| --- | --- | --- | --- |\n| Atrium | 100 | $2,000 | $30 |\n| Barn | 150 | $1,200 | $25 |\n| College | 85 | $1,500 | $20 |\n\nThe Atrium is 1 kilometer from the office, the Barn 18 kilometers, and the College 1.5 kilometers.',
    },
  ],
  questions: [
    {
      id: 'supported-statements',
      difficulty: -0.6,
      stem: 'For each statement, select Yes if the sources support it. Otherwise select No.',
      options: ['Yes', 'No'],
      solution: 'Accept a statement only if you can point to the lines that give it.',
      parts: [
        {
          text: 'Exactly one of the three venues would require coaches.',
          answer: 'Yes',
          reason: 'The planner’s limit is 2 kilometers, and only the Barn is farther away.',
        },
        {
          text: 'Last year’s training day was held at the Barn.',
          answer: 'No',
          reason: 'Last year’s journey was long, but no source says where it led.',
        },
        {
          text: 'If only the sales staff attend, the College is the least expensive venue.',
          answer: 'Yes',
          reason:
            'For 80 people the College costs $3,100. The Atrium costs $4,400, and so does the Barn with its two coaches.',
          compute: () =>
            getCost(VENUES.college, 80) <
            Math.min(getCost(VENUES.atrium, 80), getCost(VENUES.barn, 80)),
        },
      ],
    },
    {
      id: 'full-attendance',
      difficulty: 0.2,
      stem: 'Suppose that exactly 100 people attend. For each venue, select Yes if it would meet all of the director’s requirements. Otherwise select No.',
      options: ['Yes', 'No'],
      solution: 'Check the seats first, then add hire, lunches and coaches.',
      parts: [
        {
          text: 'The Atrium',
          answer: 'Yes',
          reason:
            'It has exactly 100 seats and costs $2,000 + $3,000 = $5,000, which does not exceed the limit.',
          compute: () => isSuitable(VENUES.atrium, 100),
        },
        {
          text: 'The Barn',
          answer: 'No',
          reason:
            'Hire and lunches come to $3,700, but 100 people need three coaches, which brings the total to $5,500.',
          compute: () => isSuitable(VENUES.barn, 100),
        },
        {
          text: 'The College',
          answer: 'No',
          reason: 'It is well within the budget but seats only 85.',
          compute: () => isSuitable(VENUES.college, 100),
        },
      ],
    },
    {
      id: 'barn-limit',
      difficulty: 1,
      stem: 'If the Barn is booked and only sales and support staff attend, what is the greatest number of support staff who can attend without the director’s requirements being broken?',
      options: ['0', '5', '10', '14', '20'],
      solution:
        'The cost jumps whenever another coach is needed. Two coaches carry 90 people, at a total of $1,200 + $2,250 + $1,200 = $4,650. A 91st person adds a lunch and a third coach, making $5,275.',
      parts: [
        {
          answer: '10',
          reason:
            'So 90 − 80 = 10 support staff can attend. The spare $350 would buy 14 more lunches, but not the coach to carry those people; overlooking the third coach would allow all 20.',
          compute: () => range(0, 20).findLast((count) => isSuitable(VENUES.barn, 80 + count)),
        },
      ],
    },
  ],
};
