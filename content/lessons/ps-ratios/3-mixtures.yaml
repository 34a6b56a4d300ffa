title: Mixtures
level: 0.9
steps:
  - kind: text
    title: Track the ingredient
    text: |
      The strength, or **concentration**, of a mixture is the share of it that is one ingredient. Strengths cannot be added, but amounts can. So turn each strength into an amount:

      | Liquid | Liters | Strength | Acid |
      | --- | --- | --- | --- |
      | Weak | 30 | 20% | 6 |
      | Strong | 10 | 60% | 6 |
      | Mixed | 40 | ? | 12 |

      The mixture is 12/40 = **30%** acid. That is nearer to 20% than to 60%, because there is more of the weak liquid.

      Plain water counts as 0%, and the pure ingredient as 100%.

  - kind: image
    title: 'The quick way: balance a seesaw'
    image:
      alt: A seesaw runs from 20 percent to 60 percent and balances at 30 percent. Three parts sit at the 20 percent end, 10 points from the pivot. One part sits at the 60 percent end, 30 points from it.
      size: [300, 150]
      shapes:
        - { shape: box, at: [8, 10], size: [64, 60], text: 3 parts, color: teal }
        - { shape: box, at: [228, 42], size: [64, 28], text: 1 part, color: blue }
        - { shape: line, points: [[40, 72], [260, 72]], thick: true }
        - { shape: polygon, points: [[95, 74], [83, 94], [107, 94]], shaded: true, color: amber }
        - { shape: label, at: [40, 106], text: 20% }
        - { shape: label, at: [95, 106], text: 30%, bold: true }
        - { shape: label, at: [260, 106], text: 60% }
        - { shape: line, points: [[40, 122], [94, 122]], arrow: both, color: teal }
        - { shape: line, points: [[96, 122], [260, 122]], arrow: both, color: blue }
        - { shape: label, at: [67, 138], text: '10', color: teal }
        - { shape: label, at: [178, 138], text: '30', color: blue }
    text: |
      Each weak liter falls 10 points short of the mixture, and each strong liter is 30 points over. It takes three weak liters to offset one strong liter.

      **The amounts are in the reverse ratio of the distances.** Distances of 10 : 30 mean amounts of 3 : 1. The nearer ingredient always gets the larger share.

      Prices per pound blend in just the same way.

  - kind: video
    title: Mixing to a target
    problem: A dairy has 35 gallons of milk that is 2 percent fat. How many gallons of cream that is 20 percent fat must it add to make a blend that is 6 percent fat?
    scenes:
      - caption: We know both strengths and the target, so this is a seesaw that balances at 6.
        highlight: [6 percent fat]
      - caption: Measure how far the milk falls short of the target.
        highlight: [2 percent fat]
        line: '**Milk:** 6 − 2 = 4 below'
      - caption: Then measure how far the cream goes over.
        highlight: [20 percent fat]
        line: '**Cream:** 20 − 6 = 14 above'
      - caption: Reverse the distances. The blend is nearer to milk, so milk gets the larger share.
        line: '**Milk to cream:** 14 : 4 = 7 : 2'
      - caption: The milk is 7 parts, and we know how much that is.
        highlight: [35 gallons]
        line: '**One part:** 35 ÷ 7 = 5 gallons'
      - caption: The cream is 2 parts.
        line: '**Add:** 2 × 5 = 10 gallons'
    answer: 10 gallons
    takeaway: Find each distance from the target, then reverse them.

  - kind: check
    questionId: ps-ratios.strong-solution-to-add.1

  - kind: example
    title: 'The trap: adding two ratios'
    problem: 'Two jars hold equal volumes of dressing. The ratio of oil to vinegar is 3 : 1 in one jar and 1 : 1 in the other. If the jars are combined, what is the ratio of oil to vinegar?'
    working:
      - 'Adding the ratios gives 4 : 2. That is wrong, since a part is a quarter of one jar but half of the other.'
      - '**Give the jars a real size**, say 4 cups each. The first has 3 cups of oil and 1 of vinegar. The second has 2 of each.'
      - Together they have 5 cups of oil and 3 of vinegar.
    answer: '5 : 3'
    takeaway: Turn ratios into amounts, or into fractions of the whole, before you mix.

  - kind: check
    questionId: ps-ratios.melt-two-alloys-together.1

  - kind: text
    title: Taking some out
    text: |
      A scoop from a stirred mixture has the same strength as the rest. So removing some changes the amount, but not the strength.

      That makes "remove and replace" an ordinary mixture of two things: **what stayed and what came in**.

      A radiator is full of 30% antifreeze. You drain some and refill with 80% antifreeze, reaching 40%. The distances are 10 and 40, so old and new are in the ratio 4 : 1. The new liquid is 1 part in 5, which means that you replaced **1/5**.

  - kind: example
    title: Diluting twice
    problem: A 50-liter tank is full of pure dye. Ten liters are drawn off and replaced with water, and the tank is stirred. This is then done once more. How many liters of dye remain?
    working:
      - Each round removes 1/5 of the tank, and so 1/5 of whatever dye is in it. It keeps 4/5.
      - Two rounds keep 4/5 × 4/5 = 16/25 of the dye.
      - 16/25 of 50 is 32. It is not 30, because the second draw was partly water.
    answer: 32 liters
    takeaway: To go backward from two equal rounds, take the square root of the fraction that remains.

  - kind: check
    questionId: ps-ratios.fraction-of-blend-replaced.1

  - kind: text
    title: Recap
    text: |
      - Amount × strength gives the ingredient. Add amounts, never strengths or ratios.
      - A blend lies nearer to the ingredient that you use more of.
      - The amounts are in the reverse ratio of their distances from the blend.
      - Replacing is mixing what stayed with what came in.
      - For repeated dilution, multiply the fractions kept.
