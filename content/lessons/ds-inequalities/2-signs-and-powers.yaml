title: Signs, fractions and powers
level: 0.5
steps:
  - kind: text
    title: Compared with zero? Think signs
    text: |
      Multiplying or dividing two numbers with the same sign gives a positive result. Opposite signs give a negative one. So many statements are messages about signs, in code.

      | It says | It means |
      | --- | --- |
      | xy > 0, or x/y > 0 | Same signs |
      | xy < 0, or x/y < 0 | Opposite signs |
      | x³ < 0 | x is negative |
      | x²y > 0 | y is positive, and x is not 0 |

      An **even power**, such as x² or x⁴, pairs off its minus signs and is never negative. An **odd power** keeps the sign of x. For nonzero numbers, cross out the even powers and read each odd power as the plain letter.

  - kind: check
    questionId: ds-inequalities.sign-of-product-with-powers.124irwt

  - kind: example
    title: 'The trap: multiplying by a letter'
    problem: |
      If y is not zero, is x > 3y?

      (1) x/y > 3

      (2) y³ < 0
    working:
      - '**(1)** Multiplying by y seems to give x > 3y. But if y is negative, the sign reverses. Try x = 4, y = 1: yes. Try x = −4, y = −1: is −4 > −3? No. Not sufficient.'
      - '**(2)** y is negative, but x could be anything. Not sufficient.'
      - '**Together,** you know that multiplying by y reverses the sign, so x < 3y. The answer is always no.'
    answer: The two together are sufficient, but neither alone is.
    takeaway: Multiply or divide an inequality by a letter only when you know its sign.

  - kind: image
    title: 'The quick way: test four zones'
    image:
      alt: A number line cut at −1, 0 and 1 into four zones, with the test values −2, −1/2, 1/2 and 2.
      size: [300, 96]
      shapes:
        - { shape: numberLine, at: [22, 60], length: 256, labels: ['', '−1', '0', '1', ''] }
        - { shape: box, at: [24, 14], size: [60, 32], text: '−2', color: blue }
        - { shape: box, at: [88, 14], size: [60, 32], text: '−1/2', color: teal }
        - { shape: box, at: [152, 14], size: [60, 32], text: '1/2', color: teal }
        - { shape: box, at: [216, 14], size: [60, 32], text: '2', color: blue }
    text: |
      Squaring does not always enlarge: half of a half is a quarter. Powers of x change order only at −1, 0 and 1, so test one number from each zone, and then those three.

      | x | x² | x³ | 1/x |
      | --- | --- | --- | --- |
      | −2 | 4 | −8 | −1/2 |
      | −1/2 | 1/4 | −1/8 | −2 |
      | 1/2 | 1/4 | 1/8 | 2 |
      | 2 | 4 | 8 | 1/2 |

  - kind: video
    title: Four numbers do the work
    problem: |
      If x is not zero, is x > 1?

      (1) x² > x

      (2) x > 1/x
    scenes:
      - caption: Only powers of x are compared, so take one number from each zone.
        line: '**Try:** −2, −1/2, 1/2, 2'
      - caption: A square beats any negative number, and 4 beats 2. So (1) is **not sufficient**.
        highlight: [x² > x]
        line: '**(1)** fits −2, −1/2 and 2'
      - caption: In (2), −1/2 beats −2, and 2 beats 1/2. Again **not sufficient**.
        highlight: [x > 1/x]
        line: '**(2)** fits −1/2 and 2'
      - caption: Two zones pass both tests, and they answer the question differently.
        line: '**Both:** −1/2? No. 2? Yes.'
    answer: The two together are still not sufficient.
    takeaway: The negative fraction is the case that is easiest to forget.

  - kind: check
    questionId: ds-inequalities.between-zero-and-one.19lj7x9

  - kind: text
    title: What keeps two numbers in order
    text: |
      For **positive** numbers, such as 4 < 9:

      - Squares and square roots keep the order: 16 < 81 and 2 < 3.
      - *Reciprocals*, 1 divided by each, reverse it: 1/4 > 1/9.
      - You may clear fractions by multiplying. "Is a/b < c/d?" becomes "is ad < bc?"
      - Adding the same positive amount to top and bottom pulls a fraction toward 1: 4/9 < 5/10.

      For two **negative** numbers, such as −9 < −4, squares reverse the order, and so do reciprocals.

      With **one of each**, the negative number has the smaller reciprocal, and either square could be larger.

  - kind: image
    title: Where a product changes sign
    image:
      alt: A number line for the product of x plus 1 and x minus 3. It is positive left of −1, negative between −1 and 3, and positive right of 3.
      size: [300, 120]
      shapes:
        - { shape: label, at: [150, 14], text: (x + 1)(x − 3), bold: true }
        - {
            shape: numberLine,
            at: [22, 84],
            length: 256,
            labels: ['−3', '−2', '−1', '0', '1', '2', '3', '4', '5'],
          }
        - { shape: box, at: [4, 36], size: [80, 32], text: positive, color: teal }
        - { shape: box, at: [88, 36], size: [124, 32], text: negative, color: red }
        - { shape: box, at: [216, 36], size: [80, 32], text: positive, color: teal }
        - { shape: dot, at: [86, 84], open: true }
        - { shape: dot, at: [214, 84], open: true }
    text: |
      To solve x² − 2x < 3, move everything left and write it as a product: (x + 1)(x − 3) < 0.

      The sign can change only where a factor is zero, at −1 and 3. Test a number in each stretch. Only the middle is negative, so −1 < x < 3. The fraction (x + 1)/(x − 3) has the same signs.

      Likewise, x² < 9 means −3 < x < 3.

  - kind: check
    questionId: ds-inequalities.sign-of-rational-expression.1uvgj8

  - kind: text
    title: Recap
    text: |
      - A product or fraction compared with zero tells you about signs.
      - Even powers hide a sign. Odd powers keep it.
      - Never multiply or divide by a letter whose sign you do not know.
      - To compare powers of x, try −2, −1/2, 1/2 and 2, then −1, 0 and 1.
      - When other numbers appear, find where each factor is zero and test between those points.
