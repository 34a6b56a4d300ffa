title: Ratios that change
level: 0.2
steps:
  - kind: example
    title: When one side stays put
    problem: "A club's 40 members are seniors and juniors in the ratio 3 : 5. How many juniors must join to make the ratio 1 : 3?"
    working:
      - A ratio survives multiplying, but not adding. So turn it into real numbers first. Eight parts are 40, which gives 15 seniors and 25 juniors.
      - '**Anchor on the side that does not change.** There are still 15 seniors, and they are now 1 part.'
      - Three parts are 45 juniors, so 45 − 25 = 20 must join.
    answer: '20'

  - kind: text
    title: When both sides move
    text: |
      If you cannot size a part yet, call it x. A ratio of 4 : 3 then means real amounts of **4x and 3x**, and you can add to those or take from them.

      Say a shelf holds novels and biographies in the ratio 4 : 3. After 6 novels are sold and 3 biographies arrive, the ratio is 6 : 7.

      \(\dfrac{4x - 6}{3x + 3} = \dfrac{6}{7}\)

      Cross-multiply: 28x − 42 = 18x + 18, so 10x = 60 and x = 6. There *were* 24 novels, and there *are* 18. Check which the question wants.

  - kind: check
    questionId: ps-ratios.ratio-after-arrivals-and-departures.1

  - kind: text
    title: The quick way with transfers
    text: |
      Moving things from one group to another leaves the total alone. So **scale both ratios to the same total**, and the parts will be the same size.

      Two buses carry riders in the ratio 3 : 1. After 14 riders change buses, the ratio is 2 : 3. The totals are 4 and 5 parts, so use 20:

      | When | First bus | Second bus |
      | --- | --- | --- |
      | Before | 15 parts | 5 parts |
      | After | 8 parts | 12 parts |

      Seven parts moved, and they were 14 people. A part is 2, and there are **40 riders**.

  - kind: check
    questionId: ps-ratios.files-moved-to-change-ratio.1

  - kind: text
    title: A ratio hidden in an equation
    text: |
      If 5 mugs cost the same as 2 teapots, a mug must be the *cheaper* item. The prices are in the ratio 2 : 5, not 5 : 2.

      To be safe, choose a value for the equal amounts. Suppose 5 mugs, 3 bowls and 2 teapots all cost the same. Call that $30. Then a mug is $6, a bowl $10 and a teapot $15, so the ratio is **6 : 10 : 15**.

      If both items appear on both sides, collect them first: 7m + t = 2m + 3t is just 5m = 2t.

  - kind: text
    title: Direct and inverse proportion
    text: |
      Two quantities are **directly proportional** when doubling one doubles the other, like gallons bought and dollars paid. Their *ratio* stays fixed.

      They are **inversely proportional** when doubling one halves the other. Their *product* stays fixed. Water that lasts 6 hikers for 10 days is 60 daily rations, so it lasts 4 hikers for 15 days.

      To share something in inverse proportion to 2 and 5, use the ratio 1/2 : 1/5. Multiply by 10 to get 5 : 2. With three numbers, reversing the order fails, so always write the fractions.

  - kind: example
    title: Apply one change at a time
    problem: The load that a shelf can bear is directly proportional to the square of its thickness and inversely proportional to its length. One shelf bears 40 pounds. How much can a shelf bear that is 3 times as thick and twice as long?
    working:
      - '**Thickness** is multiplied by 3, and the load follows its square: multiply by 9.'
      - '**Length** is multiplied by 2, and the load goes the other way: divide by 2.'
      - 40 × 9 ÷ 2 = 180.
    answer: 180 pounds
    takeaway: You need only the factor by which each quantity changes.

  - kind: check
    questionId: ps-ratios.signal-under-joint-variation.1

  - kind: image
    title: 'The trap: scaling an area'
    image:
      alt: A small square of side 1 beside a square of side 3. The larger one is divided into 9 copies of the small one.
      size: [300, 150]
      shapes:
        - {
            shape: polygon,
            points: [[50, 82], [86, 82], [86, 118], [50, 118]],
            shaded: true,
            color: teal,
          }
        - { shape: label, at: [68, 136], text: 'Side 1, area 1' }
        - {
            shape: polygon,
            points: [[165, 10], [273, 10], [273, 118], [165, 118]],
            shaded: true,
            color: teal,
          }
        - { shape: line, points: [[201, 10], [201, 118]], color: teal }
        - { shape: line, points: [[237, 10], [237, 118]], color: teal }
        - { shape: line, points: [[165, 46], [273, 46]], color: teal }
        - { shape: line, points: [[165, 82], [273, 82]], color: teal }
        - { shape: label, at: [219, 136], text: 'Side 3, area 9' }
        - { shape: line, points: [[100, 100], [150, 100]], arrow: end }
    text: |
      On a floor plan, 1 inch stands for 3 feet. A room covers 20 square inches of the plan. Is it 60 square feet?

      No. The scale stretches the length *and* the width, so each square inch stands for 3 × 3 = 9 square feet. The room is **180 square feet**.

      **For areas, square the scale.**

  - kind: text
    title: Recap
    text: |
      - Never add real amounts to the numbers of a ratio. Write 4x and 3x first.
      - Look for what stays fixed: one side, or the total.
      - For a transfer, give both ratios the same total.
      - Direct proportion keeps a ratio fixed. Inverse proportion keeps a product fixed.
      - If a quantity follows a square, square the factor.
