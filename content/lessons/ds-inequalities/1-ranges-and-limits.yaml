title: Which side of the line?
level: -0.7
steps:
  - kind: text
    title: An inequality is a range
    text: |
      | Words | Symbol | Is 8 allowed? |
      | --- | --- | --- |
      | More than 8 | x > 8 | No |
      | At least 8 | x ≥ 8 | Yes |
      | Less than 8 | x < 8 | No |
      | At most 8 | x ≤ 8 | Yes |

      Solve an inequality like an equation, doing the same to both sides. From 2x + 3 > 11, subtract 3 and halve: x > 4.

      There is one new rule. **Multiplying or dividing by a negative number reverses the sign.** Although 2 < 5, it is warmer at −2 degrees than at −5, so −2 > −5. In the same way, −3x < 12 becomes x > −4.

  - kind: image
    title: Does the range cross the line?
    image:
      alt: A number line with a dashed boundary at 4. The range x greater than 6 lies wholly to its right. The range x less than 3 lies wholly to its left. The range x greater than 2 crosses it.
      size: [300, 176]
      shapes:
        - {
            shape: numberLine,
            at: [22, 142],
            length: 256,
            labels: ['0', '1', '2', '3', '4', '5', '6', '7', '8'],
          }
        - { shape: label, at: [150, 12], text: 'Is x > 4?', bold: true }
        - { shape: line, points: [[150, 26], [150, 142]], dashed: true }
        - { shape: line, points: [[214, 64], [294, 64]], arrow: end, color: teal }
        - { shape: dot, at: [214, 64], open: true, color: teal }
        - { shape: label, at: [250, 45], text: 'x > 6: yes', color: teal }
        - { shape: line, points: [[118, 64], [6, 64]], arrow: end, color: teal }
        - { shape: dot, at: [118, 64], open: true, color: teal }
        - { shape: label, at: [64, 45], text: 'x < 3: no', color: teal }
        - { shape: line, points: [[86, 114], [294, 114]], arrow: end, color: red }
        - { shape: dot, at: [86, 114], open: true, color: red }
        - { shape: label, at: [224, 96], text: 'x > 2: it depends', color: red }
    text: |
      A yes-or-no question draws a boundary. A statement is sufficient when its **whole range lies on one side**, whichever side that is.

      Here x > 6 always gives yes, and x < 3 always gives no. Both are sufficient. But x > 2 allows 3 (no) and 5 (yes).

  - kind: video
    title: Solve, then compare
    problem: |
      Is x greater than 5?

      (1) 3x − 4 > 8

      (2) 9 − 2x < −3
    scenes:
      - caption: Get x by itself in (1). Add 4 to both sides, then divide by 3.
        highlight: [3x − 4 > 8]
        line: '**(1)** 3x > 12, so x > 4'
      - caption: That range crosses 5, so (1) is **not sufficient**.
        line: 4.5? No. 7? Yes.
      - caption: Now take (2) alone. Subtract 9 from both sides.
        highlight: [9 − 2x < −3]
        line: '**(2)** −2x < −12'
      - caption: Divide by −2. It is negative, so the sign turns around.
        line: x > 6
      - caption: Everything above 6 is also above 5. Statement (2) is **sufficient**.
        line: '**Always yes**'
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: A statement need not match the boundary. It only has to stay on one side.

  - kind: check
    questionId: ds-inequalities.sign-from-linear-inequality.13yfu3g

  - kind: text
    title: 'The quick way: find the tipping point'
    text: |
      In a story, work out where the answer changes **before** you read the statements.

      A pass costs $60, and single rides cost $4 each. Is the pass cheaper for n rides? That asks whether 60 < 4n, or simply: **is n > 15?**

      Then push each statement to its extremes. "She rides 4 to 6 times a week for 4 weeks" gives at least 16 and at most 24. Both ends say yes, so everything between them does too.

      When the unknown is a count, a range can even give an exact value. If 20 < 3n < 24, divide all three parts by 3. Then n is between 6⅔ and 8, and must be 7.

  - kind: check
    questionId: ds-inequalities.cheaper-of-two-plans.i67ib5

  - kind: example
    title: Add two limits
    problem: |
      Noor's only costs for a trip were a flight and a hotel. Did the trip cost less than $900?

      (1) The flight cost less than $400.

      (2) The hotel cost less than the flight.
    working:
      - '**(1)** With a $300 flight, the hotel could be $200 (yes) or $800 (no). Not sufficient.'
      - '**(2)** The costs could be $200 and $300 (yes) or $600 and $700 (no). Not sufficient.'
      - '**Together,** link them in a chain: hotel < flight < 400. Each cost is under $400, so the total is under $800. Always yes.'
    answer: The two together are sufficient, but neither alone is.
    takeaway: Inequalities that point the same way can be chained, and they can be added.

  - kind: text
    title: 'The trap: subtracting inequalities'
    text: |
      Revenue is more than $50, and costs are more than $30. Is profit more than $20?

      It is tempting to subtract, but costs of "more than $30" could be $300. You know nothing about profit.

      **Add inequalities that point the same way. Never subtract them.** For a floor under profit you need a floor under revenue and a *ceiling* on costs. If r > 50 and c < 30, reverse the second to −c > −30, and add: r − c > 20.

      Rounded figures are limits in disguise. A bill of $70, to the nearest ten, is at least $65 and less than $75.

  - kind: check
    questionId: ds-inequalities.fundraiser-reaching-goal.1geiqc6

  - kind: text
    title: Recap
    text: |
      - Reduce the question to one boundary, and each statement to a range.
      - A range on one side of the boundary is sufficient. A range that crosses it is not.
      - Reverse the sign when you multiply or divide by a negative.
      - Test the extremes, and notice when only whole numbers are allowed.
      - Chain or add inequalities that point the same way. Do not subtract them.
