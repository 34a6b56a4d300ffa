title: Repeated changes and profit
level: 0.1
steps:
  - kind: text
    title: Turn each change into a multiplier
    text: |
      After a 30% rise you have the original 100% and 30% more, which is 1.3 times as much. That 1.3 is the **multiplier**.

      | Change | Multiplier | As a fraction |
      | --- | --- | --- |
      | Up 20% | 1.2 | 6/5 |
      | Up 25% | 1.25 | 5/4 |
      | Up 200% | 3 | 3 |
      | Down 20% | 0.8 | 4/5 |
      | Down 25% | 0.75 | 3/4 |

      For several changes in a row, **multiply the multipliers**, in any order. Then compare the result with 1. A result of 0.84 is a fall of 16%.

  - kind: image
    title: 'The trap: adding the percents'
    image:
      alt: Three bars. The first has length 100. After a rise of 50 percent, the second has length 150. After a fall of 50 percent, the third has length 75.
      size: [300, 140]
      shapes:
        - { shape: label, at: [8, 24], text: Start, anchor: start }
        - { shape: box, at: [90, 8], size: [132, 32], text: '100', color: blue }
        - { shape: label, at: [8, 68], text: Up 50%, anchor: start }
        - { shape: box, at: [90, 52], size: [198, 32], text: '150', color: green }
        - { shape: label, at: [8, 112], text: Down 50%, anchor: start }
        - { shape: box, at: [90, 96], size: [99, 32], text: '75', color: red }
        - { shape: polygon, points: [[189, 96], [222, 96], [222, 128], [189, 128]], dashed: true }
    text: |
      Up 50% and then down 50% does not bring you home. The rise was half of 100, but the fall was half of 150. In all, 1.5 × 0.5 = 0.75, a **loss of 25%**.

      In the same way, discounts of 40% and 10% do not make 50%. You pay 0.6 × 0.9 = 0.54 of the price, a discount of 46%.

  - kind: check
    questionId: ps-percents.single-discount-equal-to-two.1

  - kind: example
    title: When one factor must make up for another
    problem: A studio's hourly wage rises by 20 percent, but its owner wants the total wage bill to fall by 10 percent. By what percent must the hours worked fall?
    working:
      - Bill = wage × hours. The multipliers obey the same formula, so 0.9 = 1.2 × the multiplier for hours.
      - 'Divide: 0.9 ÷ 1.2 = 9/12 = 0.75.'
      - Keeping 75% of the hours is a cut of 25%.
    answer: 25 percent
    takeaway: Revenue (price × quantity) and unit price (price ÷ weight) work the same way.

  - kind: check
    questionId: ps-percents.fuel-cut-to-meet-budget.1

  - kind: text
    title: The language of profit
    text: |
      A shop buys a chair at a **cost** of $60. It adds a **markup** of $40 to set a **list price** of $100. After a **discount** of $20, the **selling price** is $80.

      **profit = selling price − cost**

      That is $20. As a percent, it depends on the base:

      - Of the cost, it is 20/60, or about 33%.
      - Of the selling price, it is 20/80, or 25%.

      A markup is normally a percent of the cost, and a discount a percent of the list price. For profit, read the question: it will name the base.

  - kind: video
    title: 'The quick way: start from 100'
    problem: A store marks a coat up 75 percent from its cost. What percent discount off the marked price leaves a profit of 5 percent of the cost?
    scenes:
      - caption: There are no dollar amounts here, so choose the easiest cost there is.
        line: '**Cost:** $100'
      - caption: The markup is a percent of the cost, so add $75.
        highlight: [up 75 percent]
        line: '**Marked price:** $175'
      - caption: The profit is also measured on the cost. The coat must sell for $5 more than that.
        highlight: [a profit of 5 percent]
        line: '**Selling price:** $105'
      - caption: The discount is the gap between those two prices.
        line: '**Discount:** 175 − 105 = $70'
      - caption: It is tempting to answer 70 percent. But this base is the marked price, not 100.
        highlight: [off the marked price]
      - caption: Divide by 175. Both numbers are multiples of 35.
        line: \(\dfrac{70}{175} = \dfrac{2}{5}\) = 40%
    answer: 40 percent
    takeaway: Let the first base be 100, and name the base again at every step.

  - kind: check
    questionId: ps-percents.markup-needed-before-discount.1

  - kind: example
    title: Follow the dollars
    problem: A grocer prices melons 50 percent above cost. She sells 80 percent of them at that price, and the rest spoil. Her profit is what percent of her total cost?
    working:
      - Choose 10 melons at a cost of $10 each. She pays $100.
      - She sells 8 melons at $15 and takes in $120.
      - She paid for the spoiled melons too, so her profit is 120 − 100 = $20.
    answer: 20 percent
    takeaway: When parts are treated differently, turn each into dollars before you combine them.

  - kind: text
    title: Recap
    text: |
      - Write each change as a multiplier, and multiply them.
      - Never add percents that have different bases.
      - To find a missing change, divide the multipliers.
      - Markup is on cost, and discount is on list price. Check the base for profit.
      - With no real amounts in the problem, start from 100.
