title: Signs, squares and extremes
level: 1
steps:
  - kind: text
    title: 'The quick way: test the corners'
    text: |
      Suppose −6 ≤ x ≤ 2 and −4 ≤ y ≤ 5. How large or small can xy be? The extremes of a sum, difference or product come at the ends of the ranges, so try all four pairings:

      | Product | y = −4 | y = 5 |
      | --- | --- | --- |
      | **x = −6** | 24 | −30 |
      | **x = 2** | −8 | 10 |

      It runs from −30 to 24. The greatest product came from the two *least* values.

      Squares need one more test: zero. Here x² runs from **0** to 36, not from 4 to 36, because x passes through 0 on its way.

  - kind: check
    questionId: ps-inequalities.range-of-a-square-minus-a-number.1

  - kind: example
    title: Add inequalities, never subtract
    problem: If 1 ≤ a + b ≤ 5 and 0 ≤ a − b ≤ 3, what is the greatest possible value of 3a + b?
    working:
      - 'You may add inequalities that point the same way: small plus small is at most large plus large. So build 3a + b from the pieces you were given.'
      - Two copies of a + b and one of a − b make exactly 3a + b.
      - Its greatest value is 2 × 5 + 3 = 13, reached when a = 4 and b = 1.
    answer: '13'
    takeaway: Finding the greatest a and the greatest b separately overshoots, since they cannot happen together.

  - kind: image
    title: Mark the zeros, then test
    image:
      alt: A number line cut at −2 and 5. The product of x plus 2 and x minus 5 is positive left of −2, negative between −2 and 5, and positive right of 5.
      size: [300, 115]
      shapes:
        - { shape: label, at: [150, 14], text: (x + 2)(x − 5), bold: true }
        - { shape: box, at: [10, 34], size: [86, 30], text: positive, color: green }
        - { shape: box, at: [96, 34], size: [108, 30], text: negative, color: red }
        - { shape: box, at: [204, 34], size: [86, 30], text: positive, color: green }
        - { shape: line, points: [[6, 80], [294, 80]], arrow: both }
        - { shape: dot, at: [96, 80], open: true }
        - { shape: dot, at: [204, 80], open: true }
        - { shape: label, at: [96, 100], text: −2 }
        - { shape: label, at: [204, 100], text: '5' }
    text: |
      To solve x² < 3x + 10, move everything left and factor: (x + 2)(x − 5) < 0.

      The product can change sign only where a factor is zero, at −2 and 5. Test one number in each zone. At −3 it is 8, at 0 it is −10, and at 6 it is 8.

      So **−2 < x < 5**. Test every zone, because a squared factor touches zero without changing sign.

  - kind: check
    questionId: ps-inequalities.integers-between-quadratic-roots.1

  - kind: example
    title: 'The trap: multiplying by a letter'
    problem: For what values of x is 10/x < 2?
    working:
      - Multiplying by x gives x > 5. But that assumes x is positive. If it is negative, the sign turns around. Take the cases separately.
      - '**If x is positive:** 10 < 2x, so x > 5.'
      - '**If x is negative:** 10/x is negative, so it is certainly less than 2. Every negative x works.'
    answer: x < 0 or x > 5
    takeaway: Never multiply or divide by an unknown until you know its sign.

  - kind: check
    questionId: ps-inequalities.integers-under-reciprocal-bound.1

  - kind: text
    title: Reading signs
    text: |
      "> 0" just means positive, and "< 0" means negative.

      - If xy > 0 or x/y > 0, then x and y have the **same** sign.
      - If xy < 0 or x/y < 0, they have **opposite** signs.
      - An even power of a nonzero number is positive, so you can cross it out.
      - An odd power keeps its base's sign.

      So p³q²r < 0 boils down to pr < 0. You know that p and r have opposite signs. You do not know which is negative, and q could be anything but zero.

  - kind: text
    title: Four kinds of number to try
    text: |
      Squaring does not always make a number bigger. Behavior changes at −1, 0 and 1, so test one number from each zone that the question allows:

      | x | x² | x³ | 1/x |
      | --- | --- | --- | --- |
      | −2 | 4 | −8 | −1/2 |
      | −1/2 | 1/4 | −1/8 | −2 |
      | 1/2 | 1/4 | 1/8 | 2 |
      | 2 | 4 | 8 | 1/2 |

      The four values come in a different order of size in every row.

  - kind: text
    title: Recap
    text: |
      - For extremes, test the ends of each range. For a square, test zero too.
      - Add inequalities that point the same way. Never subtract them.
      - For a product or quotient, mark where each factor is zero and test every zone. A denominator can never be zero.
      - Split into cases before multiplying by an unknown.
      - Try negatives and fractions as well as whole numbers.
