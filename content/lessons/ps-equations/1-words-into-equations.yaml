title: From words to an equation
level: -0.9
steps:
  - kind: image
    title: Keep the scales level
    image:
      alt: A level balance. One side holds three boxes marked x and a weight of 4. The other holds a weight of 19.
      size: [300, 125]
      shapes:
        - { shape: box, at: [12, 26], size: [32, 32], text: x, color: teal }
        - { shape: box, at: [44, 26], size: [32, 32], text: x, color: teal }
        - { shape: box, at: [76, 26], size: [32, 32], text: x, color: teal }
        - { shape: box, at: [108, 26], size: [30, 32], text: '4', color: amber }
        - { shape: box, at: [190, 26], size: [70, 32], text: '19', color: amber }
        - { shape: line, points: [[8, 60], [292, 60]], thick: true }
        - { shape: polygon, points: [[150, 62], [134, 90], [166, 90]], shaded: true }
        - { shape: label, at: [150, 110], text: 3x + 4 = 19, bold: true }
    text: |
      A letter such as x stands for a number that you do not know yet, and 3x means 3 times it. An **equation** says that two amounts balance.

      They stay balanced if you **do the same thing to both sides**. Take 4 from each: 3x = 15. Divide each by 3: x = 5.

      Solving is just that: peel away whatever surrounds x until it stands alone.

  - kind: example
    title: Clear fractions, then parentheses
    problem: If \(\dfrac{x + 1}{2} - \dfrac{x - 4}{5} = 4\), what is x?
    working:
      - '**Multiply everything by 10**, which both 2 and 5 divide into: 5(x + 1) − 2(x − 4) = 40.'
      - '**Open the parentheses.** The number outside multiplies each thing inside, and −2 times −4 is +8. So 5x + 5 − 2x + 8 = 40.'
      - "**Collect the x's and the numbers:** 3x + 13 = 40. Then 3x = 27, and x = 9."
      - '**Check:** 10/2 − 5/5 = 4.'
    answer: '9'

  - kind: check
    questionId: ps-equations.linear-equation-with-two-fractions.1

  - kind: text
    title: A phrase book
    text: |
      Say exactly what your letter stands for, then translate one phrase at a time.

      | English | Algebra |
      | --- | --- |
      | is, was, costs | = |
      | 6 more than n | n + 6 |
      | 6 less than n | n − 6 |
      | twice the sum of n and 6 | 2(n + 6) |
      | $20 plus $3 for each of n miles | 20 + 3n |
      | the rest of 50, after n | 50 − n |

      When several amounts are linked, give the letter to the one that the others are described from. It is usually the smallest.

  - kind: text
    title: 'The trap: copying the word order'
    text: |
      English and algebra do not always run in the same direction.

      "7 less than twice n" starts with the 7, but it means **2n − 7**.

      "There are 4 times as many students as tutors" puts the 4 near the students, but it means **s = 4t**. Students are the larger group, so it is the tutors who must be multiplied to match them.

      Test a translation with a small number. Two tutors would mean eight students. Does 8 = 4 × 2? Yes, so the equation is the right way around.

  - kind: check
    questionId: ps-equations.translate-number-sentence.1

  - kind: video
    title: Two kinds, one unknown
    problem: A bakery sold 30 pies for $390. Some were small, at $11 each, and the rest were large, at $16 each. How many large pies did it sell?
    scenes:
      - caption: Give the letter to the thing you are asked for.
        highlight: [How many large pies]
        line: '**Large:** n pies'
      - caption: The other pies are small, so they need no letter of their own.
        highlight: [30 pies]
        line: '**Small:** 30 − n pies'
      - caption: Price times number gives the money from each kind. Together they make the total.
        highlight: [$390]
        line: 16n + 11(30 − n) = 390
      - caption: Open the parentheses. The 11 multiplies both things inside.
        line: 16n + 330 − 11n = 390
      - caption: Collect the n's, and take 330 from both sides.
        line: 5n = 60
      - caption: Divide by 5. As a check, 12 large pies bring $192, and 18 small ones bring $198.
        line: n = 12
    answer: 12 large pies
    takeaway: If two counts have a known total, one letter describes both.

  - kind: text
    title: 'The quick way: start all cheap'
    text: |
      You can do the pie problem with no letters at all.

      - Pretend that all 30 pies were small. They would bring in 30 × 11 = $330.
      - The real total, $390, is $60 more.
      - Each swap of a small pie for a large one adds $5.
      - So there were 60 ÷ 5 = **12** swaps.

      The same thinking compares two price plans. If one costs $45 more up front but $3 less per visit, they are level after 45 ÷ 3 = 15 visits.

  - kind: check
    questionId: ps-equations.kayak-and-canoe-rentals.1

  - kind: example
    title: When the answer is a formula
    problem: If ax + 7 = 2x + b and a ≠ 2, what is x in terms of a and b?
    working:
      - '"In terms of" means that the other letters stay in your answer. Treat them as numbers.'
      - "**Gather the x's on one side**, and everything else on the other: ax − 2x = b − 7."
      - Just as 5x − 2x is (5 − 2)x, the left side is (a − 2)x. Divide both sides by a − 2.
    answer: \(x = \dfrac{b - 7}{a - 2}\)

  - kind: text
    title: Recap
    text: |
      - Do the same thing to both sides.
      - Clear fractions, open parentheses, collect, then divide.
      - A minus sign before parentheses changes every sign inside.
      - Test a translation with a small number.
      - For two kinds of item, pretend that all are the cheaper kind and count the swaps.
      - Put your answer back into the story.
