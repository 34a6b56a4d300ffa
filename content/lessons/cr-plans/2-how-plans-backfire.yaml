title: How sensible plans backfire
level: 1.2
steps:
  - kind: text
    title: The world does not hold still
    text: |
      A simple plan fails because nobody responds to it. A hard one fails because people *do* respond, in a way that the planner did not picture.

      Planners tend to assume that they can change one thing while everything else stays put. But a new reward, fee or rule changes what is in each person's interest.

      So the quick way is to step into the shoes of those affected and ask: **what is now the easiest way for me to come out ahead?** Try it for the people whom the plan targets, then for their customers and competitors. If the answer is not what the planner wants, you have found the weakness.

  - kind: image
    title: The measure is not the goal
    image:
      alt: A bonus for closing tickets leads along two routes. The intended route is to solve problems faster, which gives happier customers. The easier route is to close tickets unsolved, which gives angrier customers.
      size: [300, 206]
      shapes:
        - {
            shape: box,
            at: [45, 4],
            size: [210, 38],
            text: Bonus per ticket closed,
            color: blue,
            bold: true,
          }
        - { shape: line, points: [[125, 44], [80, 74]], arrow: end, color: green }
        - { shape: line, points: [[175, 44], [220, 74]], arrow: end, color: red }
        - { shape: box, at: [4, 78], size: [140, 50], text: Solve problems faster, color: green }
        - { shape: box, at: [156, 78], size: [140, 50], text: Close tickets unsolved, color: red }
        - { shape: line, points: [[74, 130], [74, 152]], arrow: end, color: green }
        - { shape: line, points: [[226, 130], [226, 152]], arrow: end, color: red }
        - { shape: box, at: [4, 155], size: [140, 46], text: "Happier\ncustomers", color: green }
        - { shape: box, at: [156, 155], size: [140, 46], text: "Angrier\ncustomers", color: red }
    text: |
      A support team wants satisfied customers, so it pays for something that it can count. Both routes earn the bonus, and the wrong one takes less effort.

      Whenever a plan rewards a number, look for a way to move the number without serving the goal. To *repair* such a plan, close that route: pay only for tickets that the customer agrees are solved.

  - kind: check
    questionId: cr-plans.spill-free-bonus

  - kind: example
    title: Who will take the offer?
    problem: |
      A car wash charges $10 a visit, and its customers average two visits a month. To increase revenue from these customers, it will offer an optional pass giving unlimited washes for $30 a month.

      Which, if true, most strongly suggests that the plan will backfire?
    choices:
      - Most customers will not be interested enough to buy the pass.
      - The pass will appeal only to those who now come at least weekly.
      - Customers who buy the pass will use more water and soap than before.
    working:
      - "**See the planner's picture.** An average customer pays $20 and will now pay $30."
      - '**Ask who says yes.** A weekly customer pays at least $40, and will now pay $30. If only such people buy, every pass loses revenue.'
      - '**Check the others.** With (A), a few buyers could still add revenue. (C) raises costs, but the goal is revenue.'
    answer: B
    takeaway: Those who accept a voluntary offer are those who gain most from it. They are seldom average.

  - kind: check
    questionId: cr-plans.voluntary-buyout-talent

  - kind: text
    title: 'The trap: a gain that leaks away'
    text: |
      A passage may prove that the first step works. The trap is to stop there. The goal is usually a **net** result, the gain minus whatever is lost elsewhere.

      | The plan works, but | For example |
      | --- | --- |
      | the problem moves | A toll clears one bridge and jams the next. |
      | others do less | The city funds a shelter, and donors stop giving. |
      | prices adjust | Renters get a subsidy, and rents rise. |
      | people act early | A ban is announced, and buyers stock up. |
      | the backup shares the risk | The spare key is in the same lost bag. |

      To support such a plan, choose the fact that plugs the leak.

  - kind: example
    title: Plug the leak
    problem: |
      To reduce the electricity that households use, a utility will give them a rebate on new refrigerators, which use half as much power as old ones. Surveys show that many households will take up the offer.

      Which, if true, most supports the prediction that the plan will succeed?
    choices:
      - The rebate is paid only when the old refrigerator is handed in for scrap.
      - The new refrigerators keep food fresh for longer than the old ones do.
      - The rebate will be advertised on every bill that the utility sends out.
    working:
      - '**Note what is settled.** The machines are efficient, and people will buy them. (C) supports a link that already holds.'
      - '**Look for the leak.** What becomes of the old refrigerator? If it moves to the garage, a home that used 100 units on cooling now uses 100 + 50 = 150.'
      - '**Plug it.** With (A), the new machine replaces the old one, and 100 becomes 50.'
    answer: A

  - kind: check
    questionId: cr-plans.grain-reserve-price-floor

  - kind: text
    title: Recap
    text: |
      - Ask what each party will do once the plan is in place.
      - A reward produces more of what is measured, which may not be what is wanted.
      - With a voluntary offer, ask who will accept.
      - Count the net effect, across all places and over the whole period.
      - Spend no time on links that the passage has already secured.
