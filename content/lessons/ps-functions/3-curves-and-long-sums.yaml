title: Curves and long sums
level: 1
steps:
  - kind: image
    title: A parabola is symmetric
    image:
      alt: A U-shaped curve crosses the x-axis at 1 and 5. Its lowest point, (3, −4), lies on a dashed vertical line halfway between them.
      size: [300, 200]
      shapes:
        - { shape: line, points: [[20, 95], [280, 95]], arrow: end }
        - { shape: label, at: [289, 95], text: x }
        - {
            shape: line,
            points:
              [
                [60, 15],
                [67.5, 38],
                [75, 59],
                [82.5, 78],
                [90, 95],
                [97.5, 110],
                [105, 123],
                [112.5, 134],
                [120, 143],
                [127.5, 150],
                [135, 155],
                [142.5, 158],
                [150, 159],
                [157.5, 158],
                [165, 155],
                [172.5, 150],
                [180, 143],
                [187.5, 134],
                [195, 123],
                [202.5, 110],
                [210, 95],
                [217.5, 78],
                [225, 59],
                [232.5, 38],
                [240, 15],
              ],
            thick: true,
            color: teal,
          }
        - { shape: line, points: [[150, 35], [150, 159]], dashed: true }
        - { shape: dot, at: [90, 95] }
        - { shape: dot, at: [210, 95] }
        - { shape: dot, at: [150, 159], color: amber }
        - { shape: label, at: [80, 110], text: '1' }
        - { shape: label, at: [220, 110], text: '5' }
        - { shape: label, at: [150, 16], text: y = x² − 6x + 5, color: teal, bold: true }
        - { shape: label, at: [150, 180], text: 'Vertex (3, −4)', bold: true }
    text: |
      The graph of y = ax² + bx + c is a **parabola**. It opens upward if a is positive and downward if a is negative. Its turning point, the **vertex**, gives its least or greatest value.

      The two halves are mirror images, so the vertex lies **midway between any two inputs with equal outputs**. Here y = 0 at 1 and 5, so the vertex is at x = 3. In general it is at x = −b/(2a).

  - kind: example
    title: Find the peak
    problem: A stall's daily profit at a price of x dollars is −3x² + 24x + 10 dollars. What is its greatest possible daily profit?
    working:
      - Write it as 3x(8 − x) + 10. That equals 10 at both x = 0 and x = 8.
      - The peak is midway, at x = 4.
      - The trap is to stop there, but 4 is the *price*. The profit is 3 × 4 × 4 + 10 = 58.
    answer: $58

  - kind: check
    questionId: ps-functions.peak-of-profit-model.1

  - kind: text
    title: Moving and meeting graphs
    text: |
      Changes outside a function move its graph as you expect: f(x) + 3 is 3 higher, and 2f(x) doubles every height.

      Changes inside work backward. The graph of f(x + 3) is 3 to the **left**, since x can be 3 smaller and give the same output.

      A **circle** is all the points at distance r from a center (h, k), so (x − h)² + (y − k)² = r².

      To find where a line meets a curve, put the line's y into the curve's equation. If they touch just once, the resulting quadratic has one root, so b² = 4ac.

  - kind: text
    title: The quick way to add a sequence
    text: |
      To add 4 + 7 + 10 + … + 61, pair the ends: 4 + 61 = 65, and 7 + 58 = 65 too. When the steps are equal,

      **sum = number of terms × average of first and last**

      There are 57 ÷ 3 = 19 steps, so 20 terms, and the sum is 20 × 32.5 = 650.

      Sometimes you are *given* a formula for the sum of the first n terms. Do not mistake it for a term. The 8th term is the sum of the first 8 minus the sum of the first 7.

  - kind: check
    questionId: ps-functions.term-from-partial-sum-formula.1

  - kind: example
    title: Write terms until they repeat
    problem: The first term of a sequence is 2. Each later term is 1/(1 − t), where t is the term before it. What is the sum of the first 61 terms?
    working:
      - Nobody expects 61 calculations, so look for a pattern. The terms are 2, −1, 1/2, 2, …
      - Once 2 returns, everything repeats. Each block of three adds to 3/2.
      - '61 terms are 20 blocks and one more term: 20 × 3/2 + 2 = 32.'
    answer: '32'
    takeaway: If terms do not repeat, they may cancel. Since 1/(n(n + 1)) = 1/n − 1/(n + 1), a run of those leaves only its two ends.

  - kind: check
    questionId: ps-functions.sum-of-cycling-recurrence.1

  - kind: example
    title: A function with no formula
    problem: For every number x, 2f(x) + f(−x) = x + 12. What is f(3)?
    working:
      - '"For every x" lets you choose. Try x = 3: 2f(3) + f(−3) = 15.'
      - 'That brought in f(−3), so try x = −3 as well: 2f(−3) + f(3) = 9.'
      - 'Double the first equation and subtract the second: 3f(3) = 21.'
    answer: '7'

  - kind: text
    title: Recap
    text: |
      - A parabola turns midway between two inputs with equal outputs.
      - Check whether you are asked where the peak is or how high it is.
      - The graph of f(x + 3) is moved left.
      - With equal steps, sum = count × average of the ends.
      - In a long sequence, look for a cycle or for canceling.
      - If a rule holds for every x, choose helpful values.
