title: Absolute value is distance
level: 0.2
steps:
  - kind: text
    title: How far from zero?
    text: |
      The **absolute value** of x, written |x|, is its distance from 0. So |6| and |−6| are both 6. A distance is never negative.

      Work out the inside first: |2 − 9| = |−7| = 7.

      The bars leave a positive number alone, and they reverse the sign of a negative one. So **if x is negative, |x| = −x**. That looks odd, but −x is then positive.

      To solve |2x − 1| = 9, note that the inside could be 9 or −9. That gives two solutions, x = 5 and x = −4. Always get the bars alone on one side before you split.

  - kind: check
    questionId: ps-inequalities.sum-of-absolute-value-solutions.1

  - kind: image
    title: 'The quick way: center and reach'
    image:
      alt: A number line from −2 to 8. The stretch from −1 to 7 is marked. It reaches 4 units each way from its center, 3.
      size: [300, 120]
      shapes:
        - { shape: label, at: [100, 16], text: '4', color: blue, bold: true }
        - { shape: label, at: [200, 16], text: '4', color: blue, bold: true }
        - { shape: line, points: [[147, 32], [50, 32]], arrow: end, color: blue }
        - { shape: line, points: [[153, 32], [250, 32]], arrow: end, color: blue }
        - {
            shape: numberLine,
            at: [25, 56],
            length: 250,
            labels: ['', −1, '', '', '', '3', '', '', '', '7', ''],
          }
        - { shape: line, points: [[50, 56], [250, 56]], thick: true, color: teal }
        - { shape: dot, at: [50, 56], color: teal }
        - { shape: dot, at: [250, 56], color: teal }
        - { shape: label, at: [150, 104], text: '|x − 3| ≤ 4', bold: true, color: teal }
    text: |
      Read |x − 3| as **the distance from x to 3**. Then |x − 3| ≤ 4 says "within 4 of 3", which is −1 to 7. With > instead, you get everything *outside* that stretch.

      Watch the sign: |x + 3| is the distance to −3.

      To go backward from a range such as 60 to 72, find its center, 66, and its reach, 6. That gives |x − 66| ≤ 6.

  - kind: video
    title: Counting inside the bars
    problem: How many integers n satisfy |3n + 6| < 15?
    scenes:
      - caption: The inside is less than 15 away from zero, so it lies between −15 and 15.
        highlight: [< 15]
        line: −15 < 3n + 6 < 15
      - caption: The bars are gone. Subtract 6 from all three parts.
        line: −21 < 3n < 9
      - caption: Divide by 3. It is positive, so the signs stay as they are.
        line: −7 < n < 3
      - caption: 'That fits the distance picture: n is less than 5 away from a center of −2.'
      - caption: Neither end is allowed, so step in by one on each side.
        line: n = −6, −5, …, 1, 2
      - caption: Count six negative integers, then zero, then two positive integers.
        line: 6 + 1 + 2 = 9
    answer: '9'
    takeaway: With "less than", trap the inside between two bounds. Then check the ends.

  - kind: check
    questionId: ps-inequalities.integers-inside-absolute-bound.1

  - kind: example
    title: 'The trap: a solution that is not one'
    problem: What values of x satisfy |x + 8| = 3x?
    working:
      - '**First case:** x + 8 = 3x, so x = 4.'
      - '**Second case:** x + 8 = −3x, so x = −2.'
      - '**Test both.** At 4, each side is 12. At −2, the left side is 6 but the right is −6. A distance cannot be negative, so −2 is false.'
    answer: Only 4
    takeaway: Test whenever the unknown also appears outside the bars. With bars around both whole sides, the insides are equal or opposite, and both cases are safe.

  - kind: check
    questionId: ps-inequalities.absolute-equation-with-false-root.1

  - kind: example
    title: Bars inside bars
    problem: What values of x satisfy \(\big|\,|x + 1| - 5\,\big| = 2\)?
    working:
      - '**Open the outer bars first.** They say that the quantity |x + 1| is 2 away from 5, so it is 3 or 7.'
      - That quantity is the distance from x to −1. Going 3 each way gives −4 and 2. Going 7 each way gives −8 and 6.
    answer: −8, −4, 2 and 6

  - kind: example
    title: Two distances added
    problem: For what values of x is |x − 1| + |x − 7| equal to 10?
    working:
      - Picture houses at 1 and 7 on a road. You stand at x and add your distances to both.
      - Anywhere between them, the total is 6, the length of the gap. That is the least it can be.
      - Each step beyond a house takes you farther from both, adding 2. To add 4, go 2 steps past either end.
    answer: −1 and 9
    takeaway: With three houses, the total is least at the middle one.

  - kind: text
    title: Recap
    text: |
      - Read |x − a| as the distance from x to a.
      - Get the bars alone, then split into a positive and a negative case.
      - "Less than" gives one stretch around the center. "Greater than" gives the two outer pieces.
      - If x appears outside the bars, test your answers.
      - For a sum of distances, sketch the number line.
