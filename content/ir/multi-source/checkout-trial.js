import { isClose, range, sumBy } from '@ascentile/content/authoring/exhibits.js';

const RESULTS = {
  oldPhone: { visits: 2000, orders: 40 },
  oldComputer: { visits: 8000, orders: 480 },
  newPhone: { visits: 6000, orders: 180 },
  newComputer: { visits: 4000, orders: 280 },
};

const { oldPhone, oldComputer, newPhone, newComputer } = RESULTS;

const getRate = (...groups) =>
  sumBy(groups, ({ orders }) => orders) / sumBy(groups, ({ visits }) => visits);

export default {
  sources: [
    {
      title: 'Plan',
      text: '**An online bookshop’s trial plan**\n\nFor one week, each visit will be shown either the old checkout page or a new one. A page’s *conversion rate* is the percent of its visits that end in an order.\n\nWe will adopt the new page if its conversion rate is at least 0.5 percentage points higher than the old page’s on phones and also on computers. In a normal week the shop has 20,000 visits, half on phones and half on computers.',
    },
    {
      title: 'Results',
      text: 'Because of a fault in the software that assigned the visits, the two pages did not receive the same mix of devices.\n\n| Page | Device | Visits | Orders |\n| --- | --- | --- | --- |\n| Old | Phone | 2,000 | 40 |\n| Old | Computer | 8,000 | 480 |\n| New | Phone | 6,000 | 180 |\n| New | Computer | 4,000 | 280 |',
    },
    {
      title: 'Comments',
      text: '**Sales manager:** Each page had 10,000 visits, and the new one produced fewer orders. It evidently puts customers off, so we should keep the old one.\n\n**Designer:** People on phones are often just browsing, and they order less often whichever page they see. We should follow the rule that we set before the trial. I expect, too, that the new page’s book suggestions will raise the value of the average order.',
    },
  ],
  questions: [
    {
      id: 'supported-claims',
      difficulty: -0.5,
      stem: 'For each claim, select Yes if the results of the trial support it. Otherwise select No.',
      options: ['Yes', 'No'],
      solution:
        'The conversion rates are 2% on phones and 6% on computers for the old page, and 3% and 7% for the new.',
      parts: [
        {
          text: 'The new page produced fewer orders during the trial than the old page did.',
          answer: 'Yes',
          reason: 'It produced 460 to the old page’s 520.',
          compute: () =>
            newPhone.orders + newComputer.orders < oldPhone.orders + oldComputer.orders,
        },
        {
          text: 'With either page, visits on phones end in an order less often than visits on computers.',
          answer: 'Yes',
          reason: 'Phones trail by 4 points with each page.',
          compute: () =>
            getRate(oldPhone) < getRate(oldComputer) && getRate(newPhone) < getRate(newComputer),
        },
        {
          text: 'The new page raises the value of the average order.',
          answer: 'No',
          reason:
            'The designer expects this, but the results count orders and say nothing of their value.',
        },
      ],
    },
    {
      id: 'adoption-rule',
      difficulty: 0.5,
      stem: 'For each statement, select True or False according to the sources.',
      options: ['True', 'False'],
      solution:
        'Compare the pages device by device: from 2% to 3% on phones, and from 6% to 7% on computers.',
      parts: [
        {
          text: 'Over all of its visits in the trial, the new page had the higher conversion rate.',
          answer: 'False',
          reason:
            'It had 4.6% to the old page’s 5.2%, because most of its visits came from phones.',
          compute: () => getRate(newPhone, newComputer) > getRate(oldPhone, oldComputer),
        },
        {
          text: 'The plan’s condition for adopting the new page was met.',
          answer: 'True',
          reason:
            'The condition concerns each device separately, and the gain on each was a full point.',
          compute: () =>
            Math.min(
              getRate(newPhone) - getRate(oldPhone),
              getRate(newComputer) - getRate(oldComputer),
            ) >= 0.005,
        },
        {
          text: 'The ratio of the new page’s conversion rate to the old page’s was the same on both devices.',
          answer: 'False',
          reason: 'The gains are equal in points, but the ratios are 3/2 and 7/6.',
          compute: () =>
            isClose(
              getRate(newPhone) / getRate(oldPhone),
              getRate(newComputer) / getRate(oldComputer),
            ),
        },
      ],
    },
    {
      id: 'normal-week',
      difficulty: 0.8,
      stem: 'Suppose that each page’s conversion rate on each device stays as it was in the trial. In a normal week, how would the number of orders with only the new page compare with the number with only the old page?',
      options: ['120 fewer', '60 fewer', '100 more', '140 more', '200 more'],
      solution:
        'The new page gains one point on each device, so it gains 1% of all 20,000 visits, whatever the mix.',
      parts: [
        {
          answer: '200 more',
          reason:
            'In full, 300 + 700 = 1,000 orders replace 200 + 600 = 800. The trial’s raw gap is 60 fewer, and doubling it gives 120 fewer, but both reflect the faulty mix of devices. Counting only one device gives 100 more.',
          compute: () =>
            10000 *
            (getRate(newPhone) + getRate(newComputer) - getRate(oldPhone) - getRate(oldComputer)),
        },
      ],
    },
    {
      id: 'break-even-mix',
      difficulty: 1.6,
      stem: 'Suppose that the new page’s 10,000 visits had been divided differently between the devices, with its conversion rate on each device unchanged. With how many visits on phones would it have produced exactly as many orders as the old page did in the trial?',
      options: ['4,500', '5,000', '5,200', '5,500', '7,500'],
      solution:
        'The new page was 60 orders short. Moving one visit from a phone to a computer gains 0.07 − 0.03 = 0.04 of an order, so 60/0.04 = 1,500 visits must move.',
      parts: [
        {
          answer: '4,500',
          reason:
            'That leaves 6,000 − 1,500 = 4,500 on phones and 5,500 on computers. An even split gives only 500 orders, and moving the visits the wrong way gives 7,500.',
          compute: () =>
            range(0, 10000, 100).find((visits) =>
              isClose(
                visits * getRate(newPhone) + (10000 - visits) * getRate(newComputer),
                oldPhone.orders + oldComputer.orders,
              ),
            ),
        },
      ],
    },
  ],
};
