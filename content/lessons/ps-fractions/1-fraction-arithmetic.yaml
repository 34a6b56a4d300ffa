title: Fractions from the ground up
level: -0.9
steps:
  - kind: image
    title: Same amount, different pieces
    image:
      alt: Two bars of equal length. The first is cut into 3 parts with 2 shaded, and the second into 6 parts with 4 shaded. The shaded lengths are equal.
      size: [300, 120]
      shapes:
        - {
            shape: polygon,
            points: [[50, 15], [210, 15], [210, 50], [50, 50]],
            shaded: true,
            color: teal,
          }
        - { shape: polygon, points: [[50, 15], [290, 15], [290, 50], [50, 50]] }
        - { shape: line, points: [[130, 15], [130, 50]] }
        - { shape: label, at: [24, 33], text: 2/3, bold: true }
        - {
            shape: polygon,
            points: [[50, 70], [210, 70], [210, 105], [50, 105]],
            shaded: true,
            color: blue,
          }
        - { shape: polygon, points: [[50, 70], [290, 70], [290, 105], [50, 105]] }
        - { shape: line, points: [[90, 70], [90, 105]] }
        - { shape: line, points: [[130, 70], [130, 105]] }
        - { shape: line, points: [[170, 70], [170, 105]] }
        - { shape: line, points: [[250, 70], [250, 105]] }
        - { shape: label, at: [24, 88], text: 4/6, bold: true }
    text: |
      The bottom of a fraction, the **denominator**, says how many equal pieces make a whole. The top, the **numerator**, counts the pieces you have.

      Cut every piece in two and 2/3 becomes 4/6. **Multiplying or dividing top and bottom by the same nonzero number never changes the value.**

      Dividing is called canceling. Cancel 6 from 18/30 and you get 3/5. Nothing more cancels, so 3/5 is in **lowest terms**.

  - kind: text
    title: Adding needs equal pieces
    text: |
      You cannot add quarters to sixths any more than feet to meters. First recut both into pieces of one size, a **common denominator**. Take the smallest number that both 4 and 6 divide into, which is 12:

      \(\dfrac{1}{4} + \dfrac{1}{6} = \dfrac{3}{12} + \dfrac{2}{12} = \dfrac{5}{12}\)

      Add or subtract the tops only. The pieces are still twelfths.

      A **mixed number** such as \(2\tfrac{3}{4}\) means 2 + 3/4. Two wholes hold 8 quarters, so it equals 11/4.

  - kind: example
    title: Mixed numbers
    problem: A sack holds \(6\tfrac{1}{6}\) pounds of flour. A cook uses \(2\tfrac{3}{4}\) pounds. How many pounds are left?
    working:
      - '**Make single fractions.** Six wholes are 36 sixths, so the sack holds 37/6. The cook uses 11/4.'
      - '**Recut into twelfths.** 37/6 = 74/12 and 11/4 = 33/12.'
      - '**Subtract the tops.** 74 − 33 = 41 twelfths. Three wholes use 36 of them, and 5 remain.'
    answer: \(3\tfrac{5}{12}\) pounds
    takeaway: Check the size. About 6 minus nearly 3 should be a little over 3.

  - kind: check
    questionId: ps-fractions.trail-left-in-mixed-numbers.1

  - kind: text
    title: Multiplying and dividing
    text: |
      "Of" means multiply. Half of a third is a sixth, so **multiply the tops and multiply the bottoms**. Cancel any top against any bottom first, and the numbers stay small:

      \(\dfrac{4}{9} \times \dfrac{15}{8} = \dfrac{1}{3} \times \dfrac{5}{2} = \dfrac{5}{6}\)

      Here 4 canceled from 4 and 8, and 3 from 15 and 9.

      Dividing asks how many fit. Each whole holds four quarters, so 6 ÷ 1/4 = 6 × 4 = 24. **To divide by a fraction, turn it over and multiply.** The upside-down fraction is called the **reciprocal**.

  - kind: example
    title: A fraction inside a fraction
    problem: What is the value of \(\dfrac{2}{1 + \dfrac{1}{2 - \frac{1}{3}}}\)?
    working:
      - A fraction bar means "divided by". **Start at the deepest level:** 2 − 1/3 = 5/3.
      - '**Move up one level.** 1 divided by 5/3 is its reciprocal, 3/5. So the main denominator is 1 + 3/5 = 8/5.'
      - '**Finish.** 2 ÷ 8/5 = 2 × 5/8 = 5/4.'
    answer: 5/4

  - kind: check
    questionId: ps-fractions.nested-fraction-value.1

  - kind: text
    title: The quick way to compare
    text: |
      You rarely need a common denominator to see which positive fraction is greater.

      **Cross-multiply.** For 5/8 and 7/11, multiply each top by the other bottom: 5 × 11 = 55 and 7 × 8 = 56. These are the tops you would get over 88, so 7/11 is greater.

      **Use a landmark.** Half of 13 is 6.5, so 7/13 is half a piece above 1/2, and 6/13 is half a piece below. Likewise 10/19 is half a piece above. Thirteenths are bigger pieces than nineteenths, so 7/13 is the greatest of the three.

  - kind: check
    questionId: ps-fractions.compare-fractions-near-one-half.1

  - kind: text
    title: 'The trap: a fraction of what?'
    text: |
      You pour 5 liters of soup into jars that hold 2/3 liter each. How much is left after you fill all the jars you can?

      5 ÷ 2/3 = 15/2, which is 7 and 1/2.

      It is tempting to answer "1/2 liter". But the division counted *jars*. You have 7 full jars and half a **jar** left over, and half of 2/3 liter is **1/3 liter**.

      Whenever a fraction appears in your working, say what it is a fraction of.

  - kind: text
    title: Recap
    text: |
      - Scale top and bottom together, and the value stays the same.
      - To add or subtract, find a common denominator.
      - To multiply, cancel first. To divide, multiply by the reciprocal.
      - Unpack a stacked fraction from its deepest level.
      - Compare by cross-multiplying, or against 1/2 or 1.
      - After dividing, ask what the leftover fraction is a fraction of.
