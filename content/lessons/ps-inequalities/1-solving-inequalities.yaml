title: Solving an inequality
level: -0.8
steps:
  - kind: image
    title: A range of answers
    image:
      alt: A number line from −3 to 4. The stretch from −2 to 3 is marked, with an open dot at −2 and a solid dot at 3.
      size: [300, 95]
      shapes:
        - { shape: label, at: [150, 14], text: −2 < x ≤ 3, bold: true, color: teal }
        - { shape: line, points: [[64, 40], [240, 40]], thick: true, color: teal }
        - { shape: dot, at: [60, 40], open: true, color: teal }
        - { shape: dot, at: [240, 40], color: teal }
        - {
            shape: numberLine,
            at: [24, 60],
            length: 252,
            labels: [−3, −2, −1, '0', '1', '2', '3', '4'],
          }
    text: |
      An **inequality** says which of two amounts is smaller. Read < as "is less than" and > as "is greater than". A line underneath, as in ≤, adds "or equal to".

      Less always means farther left, so −3 < −2.

      The picture shows every x above −2, up to and including 3. An open dot leaves its number out. The **integers**, or numbers with no fractional part, in this range are −1, 0, 1, 2 and 3.

  - kind: text
    title: 'The trap: multiplying by a negative'
    text: |
      Solve an inequality as you would an equation, doing the same thing to both sides. There is one exception.

      Start with 2 < 5 and multiply by −1. You get −2 and −5, and now the first is *greater*. A negative mirrors the number line.

      **When you multiply or divide by a negative, turn the sign around.**

      So 4 − 2x > 10 becomes −2x > 6, and then x < −3. The greatest integer that works is −4, because −3 itself is left out.

      Adding and subtracting never turn the sign.

  - kind: check
    questionId: ps-inequalities.greatest-integer-after-sign-flip.1

  - kind: example
    title: Three parts at once
    problem: How many integers x satisfy −8 ≤ 1 − 3x < 13?
    working:
      - This says two things about 1 − 3x. Handle both by doing each step to **all three parts**.
      - 'Subtract 1: −9 ≤ −3x < 12.'
      - 'Divide by −3, turning both signs: 3 ≥ x > −4. From left to right, that is −4 < x ≤ 3.'
      - The integers run from −3 to 3. Remember to count zero.
    answer: '7'

  - kind: check
    questionId: ps-inequalities.solve-compound-inequality.1

  - kind: text
    title: Limits in plain English
    text: |
      | The question says | Write |
      | --- | --- |
      | at least 8, no fewer than 8 | x ≥ 8 |
      | at most 8, no more than 8 | x ≤ 8 |
      | more than 8, exceeds 8 | x > 8 |
      | fewer than 8, under 8 | x < 8 |

      When you are counting whole things, "more than 8" means 9 or more.

      Let the story decide how to round. If your money covers 6.9 tickets, you can buy 6. If your group needs 6.1 taxis, you must call 7.

  - kind: example
    title: Staying within a budget
    problem: A hall costs $340 to rent, plus $18 for each guest. What is the greatest number of guests for which the total is at most $1,000?
    working:
      - 'Translate: 340 + 18g ≤ 1,000.'
      - 'Take off the fixed cost: 18g ≤ 660.'
      - 18 × 36 = 648 fits, but 18 × 37 = 666 does not.
    answer: '36'

  - kind: text
    title: 'The quick way: find the tie'
    text: |
      To see when one option beats another, find where they are equal. Then use common sense to pick the side.

      One printer costs $90, plus 8 cents a page. Another costs $150, plus 3 cents a page. When is the second cheaper overall?

      It starts $60 behind and gains 5 cents a page. They tie at 6,000 ÷ 5 = 1,200 pages, and more pages favor the second.

      Now read the wording. "Costs no more" is first true at 1,200 pages. "Costs less" is first true at **1,201**.

  - kind: check
    questionId: ps-inequalities.visits-for-membership-to-pay.1

  - kind: text
    title: Recap
    text: |
      - Less means farther left on the number line.
      - Turn the sign around when you multiply or divide by a negative.
      - With three parts, do each step to all three.
      - Find the tie, then decide which side you need.
      - Check whether the boundary itself counts, and round the way the story requires.
