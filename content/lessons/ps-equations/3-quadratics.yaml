title: Equations with squares
level: 0.8
steps:
  - kind: image
    title: Multiplying two sums
    image:
      alt: 'A rectangle with sides x plus 5 and x plus 2 is split into four areas: x squared, 5x, 2x and 10.'
      size: [300, 175]
      shapes:
        - { shape: label, at: [95, 14], text: x, bold: true }
        - { shape: label, at: [200, 14], text: '5', bold: true }
        - { shape: label, at: [34, 73], text: x, bold: true }
        - { shape: label, at: [34, 142], text: '2', bold: true }
        - { shape: box, at: [50, 28], size: [90, 90], text: x², color: teal }
        - { shape: box, at: [140, 28], size: [120, 90], text: 5x, color: blue }
        - { shape: box, at: [50, 118], size: [90, 48], text: 2x, color: blue }
        - { shape: box, at: [140, 118], size: [120, 48], text: '10', color: amber }
    text: |
      Each piece of one sum multiplies each piece of the other:

      (x + 5)(x + 2) = x² + 7x + 10

      An expression like this, whose highest power is x², is a **quadratic**. Notice where its numbers came from. The 7 is the *sum* of 5 and 2, and the 10 is their *product*.

      Running this backward is called **factoring**.

  - kind: example
    title: Make one side zero, then factor
    problem: What values of x satisfy x² = 3x + 28?
    working:
      - 'Move everything to one side: x² − 3x − 28 = 0.'
      - Find two numbers that multiply to −28 and add to −3. They are −7 and 4, so (x − 7)(x + 4) = 0.
      - '**A product is zero only when one of its factors is.** So x − 7 = 0 or x + 4 = 0.'
    answer: 7 and −4
    takeaway: The solutions, also called **roots**, have the opposite signs to the numbers in the parentheses.

  - kind: text
    title: 'The quick way: sum and product'
    text: |
      You can read facts about the roots straight from ax² + bx + c = 0, where a, b and c are fixed numbers, or **constants**.

      - The roots **add to −b/a**.
      - The roots **multiply to c/a**.

      In the last example, 7 and −4 add to 3 and multiply to −28.

      So if 2 is one root of 3x² + kx + 24 = 0, the product is 24/3 = 8, and the other root is 4. You never needed k.

      To count the roots, work out **b² − 4ac**. Positive means two, zero means exactly one, and negative means none.

  - kind: check
    questionId: ps-equations.other-root-plus-coefficient.1

  - kind: text
    title: Three patterns to know on sight
    text: |
      | Factored | Multiplied out |
      | --- | --- |
      | (x + y)² | x² + 2xy + y² |
      | (x − y)² | x² − 2xy + y² |
      | (x + y)(x − y) | x² − y² |

      The last turns 53² − 47² into 100 × 6.

      The first two link a sum, a product and a sum of squares. If x + y = 7 and xy = 11, then 49 = x² + 22 + y², so x² + y² = 27. And then (x − y)² = 27 − 22 = 5.

      Squares are never negative. If two of them add to zero, both are zero.

  - kind: check
    questionId: ps-equations.squared-gap-from-sum-and-product.1

  - kind: text
    title: Supply the missing piece
    text: |
      Hard questions often show a pattern with one number missing. Add that number to both sides.

      **x² + 8x = 5.** Half of 8 is 4, and (x + 4)² = x² + 8x + 16. So add 16, and the equation becomes (x + 4)² = 21. This is called **completing the square**.

      **xy + x + 4y = 31.** The left side is nearly (x + 4)(y + 1), which ends in + 4. Add 4, and (x + 4)(y + 1) = 35. If x and y are positive integers, those two factors can only be 5 and 7, in either order.

  - kind: text
    title: 'The trap: lost and false solutions'
    text: |
      **Dividing by an unknown can lose a solution.** Divide x² = 6x by x and you get only x = 6. But x = 0 works too. Factor instead: x(x − 6) = 0. The same goes for dividing by something like x − 2.

      **Squaring can create a false one**, since it erases the difference between 3 and −3. To solve √(x + 12) = x, square it: x² − x − 12 = 0, giving 4 or −3. But √9 is 3, not −3, so only 4 works.

      Also reject any answer that makes a denominator zero.

  - kind: check
    questionId: ps-equations.solutions-lost-by-dividing.1

  - kind: example
    title: A story that hides a quadratic
    problem: A gardener plants 120 bulbs in equal rows. With 2 more bulbs in each row, she would need 3 fewer rows. How many rows does she plant?
    working:
      - With r rows, the algebra is 120/(r − 3) = 120/r + 2, which becomes a quadratic. But both plans are whole numbers that multiply to 120.
      - '**List the pairs** of rows and bulbs: 20 × 6, 15 × 8, 12 × 10, 10 × 12.'
      - Going from 15 × 8 to 12 × 10 drops 3 rows and adds 2 bulbs.
    answer: '15'
    takeaway: When a product is fixed, test factor pairs or the choices before you expand anything.

  - kind: text
    title: Recap
    text: |
      - Get zero on one side, factor, and set each factor to zero.
      - The roots add to −b/a and multiply to c/a.
      - There is exactly one root when b² = 4ac.
      - Look for (x + y)², (x − y)² and x² − y².
      - Never divide by something that might be zero.
      - After squaring or clearing fractions, test each answer in the original.
