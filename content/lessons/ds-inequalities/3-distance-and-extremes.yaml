title: Absolute value and extreme cases
level: 1.3
steps:
  - kind: image
    title: Read the bars as distance
    image:
      alt: A number line from 2 to 10. Arrows reach 3 units left and right from 6, to open dots at 3 and 9. The stretch between them is marked.
      size: [300, 100]
      shapes:
        - {
            shape: numberLine,
            at: [22, 64],
            length: 256,
            labels: ['2', '3', '4', '5', '6', '7', '8', '9', '10'],
          }
        - { shape: line, points: [[54, 64], [246, 64]], thick: true, color: teal }
        - { shape: dot, at: [54, 64], open: true, color: teal }
        - { shape: dot, at: [246, 64], open: true, color: teal }
        - { shape: dot, at: [150, 64], color: teal }
        - { shape: line, points: [[146, 40], [54, 40]], arrow: end, color: blue }
        - { shape: line, points: [[154, 40], [246, 40]], arrow: end, color: blue }
        - { shape: label, at: [102, 22], text: 3 down, color: blue }
        - { shape: label, at: [198, 22], text: 3 up, color: blue }
    text: |
      The **absolute value** |x| is the distance from x to zero, so |−4| and |4| are both 4. And |x − 6| is the distance from x to 6.

      - |x − 6| = 3 gives two points, 3 and 9.
      - |x − 6| < 3 gives everything between them.
      - |x − 6| > 3 gives everything outside them.

      Mind a plus sign: |x + 6| is the distance to −6.

  - kind: video
    title: Closer to which point?
    problem: |
      Is x positive?

      (1) |x − 2| < 3

      (2) |x − 5| < |x + 3|
    scenes:
      - caption: Statement (1) says that x is less than 3 away from 2.
        highlight: ['|x − 2| < 3']
        line: '**(1)** −1 < x < 5'
      - caption: The range pokes just below zero, so (1) is **not sufficient**.
        line: −1/2? No. 4? Yes.
      - caption: Read (2) aloud. The distance to 5 is less than the distance to −3.
        highlight: ['|x − 5| < |x + 3|']
        line: '**(2)** x is closer to 5 than to −3'
      - caption: The two distances are equal halfway between the points.
        line: 'Halfway: (5 − 3) ÷ 2 = 1'
      - caption: So x lies on the side nearer 5. Statement (2) is **sufficient**.
        line: x > 1, so **always yes**
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: Say the bars in words, and you can often skip the algebra.

  - kind: text
    title: Adding distances
    text: |
      **Two fixed points.** |x − 2| + |x − 10| is your distance to 2 plus your distance to 10. Anywhere between them, it is simply the gap, 8. Go one step outside, at either end, and it is 10. So x can be unknown while the total is certain.

      **Two moves.** Think of a and b as moves along the line. In the same direction they build up: |3 + 5| = |3| + |5|. In opposite directions they partly cancel: |3 + (−5)| is only 2.

      So a question that compares |a + b| or |a − b| with |a| + |b| is about signs. So is a/|a|, which is 1 for positive a and −1 for negative a.

  - kind: check
    questionId: ds-inequalities.sum-of-distances-constant.17hwgd0

  - kind: text
    title: 'The trap: multiplying the top ends'
    text: |
      Suppose −6 ≤ a ≤ 3 and −4 ≤ b ≤ 5. How large can ab be? Multiplying the top ends gives 15, which is wrong. Try **all four pairs of ends**:

      | ab | b = −4 | b = 5 |
      | --- | --- | --- |
      | a = −6 | **24** | **−30** |
      | a = 3 | −12 | 15 |

      The product runs from −30 to 24.

      Squares need extra care, because their lowest value can lie inside the range. Here a² runs from **0** to 36. And for a fixed sum, squares total least when the numbers are equal: if a + b = 10, then a² + b² is at least 25 + 25.

  - kind: check
    questionId: ds-inequalities.product-within-ranges.1obshuf

  - kind: example
    title: 'The quick way: add, then scale'
    problem: |
      All bolts in a bin weigh the same, and so do all nuts. Do 1 bolt and 1 nut together weigh less than 20 grams?

      (1) 3 bolts and 1 nut weigh less than 46 grams.

      (2) 1 bolt and 3 nuts weigh less than 30 grams.
    working:
      - '**Yes is easy** under either statement: let each weigh 1 gram. To get a no, load the weight onto the item that the statement counts least.'
      - '**(1)** A 1-gram bolt and a 40-gram nut fit, and give no. Not sufficient.'
      - '**(2)** A 25-gram bolt and a 1-gram nut fit, and give no. Not sufficient.'
      - '**Together,** add 3b + n < 46 and b + 3n < 30 to get 4b + 4n < 76. Divide by 4: b + n < 19. Always yes.'
    answer: The two together are sufficient, but neither alone is.
    takeaway: Finish the arithmetic. With 56 in place of 46, the limit would be 21.5, which settles nothing.

  - kind: text
    title: Limits hidden in words
    text: |
      "$50 buys 6 tickets but not 7" is two inequalities about the price p:

      **6p ≤ 50 < 7p**

      How many will $150 buy? Scale all three parts: 18p ≤ 150 < 21p. It buys at least 18 and fewer than 21, so the answer could be 18, 19 or 20.

      Tripling the money also triples the change left over, and that may be enough for more tickets. Scaling a range widens it.

  - kind: check
    questionId: ds-inequalities.most-notebooks-affordable.wmsg7h

  - kind: text
    title: Recap
    text: |
      - |x − a| is the distance from x to a. "Closer to" is decided at the halfway point.
      - Bars around sums often ask only whether the signs match.
      - For the range of a product, try all four pairs of ends.
      - Break a statement with a lopsided case.
      - Combine statements by adding them, then scale the result to the target.
