title: Rules, inputs and sequences
level: -0.6
steps:
  - kind: image
    title: A function is a rule
    image:
      alt: The input −4 goes into a box that squares the input and subtracts 3 times the input. The output is 28.
      size: [300, 100]
      shapes:
        - { shape: label, at: [150, 14], text: f(x) = x² − 3x, bold: true }
        - { shape: label, at: [24, 62], text: −4, bold: true, color: blue }
        - { shape: line, points: [[42, 62], [72, 62]], arrow: end }
        - { shape: box, at: [76, 34], size: [148, 56], text: input² − 3 × input, color: teal }
        - { shape: line, points: [[228, 62], [258, 62]], arrow: end }
        - { shape: label, at: [276, 62], text: '28', bold: true, color: green }
    text: |
      A **function** turns an input into an output. Read f(x) as "f of x". It does not mean f times x.

      The x is only a blank. To find f(−4), fill *every* blank with −4, in parentheses:

      f(−4) = (−4)² − 3(−4) = 16 + 12 = 28

      The inputs allowed are the **domain**. Leave out any that would divide by zero or take the square root of a negative.

  - kind: example
    title: Work from the inside out
    problem: If f(x) = 10 − x and g(x) = 3x², what is g(f(8)) − f(g(2))?
    working:
      - 'In g(f(8)), the inner rule goes first. f(8) = 2, and that output becomes the next input: g(2) = 3 × 4 = 12.'
      - In f(g(2)), g goes first. g(2) = 12, and f(12) = −2.
      - 'Subtract: 12 − (−2) = 14.'
    answer: '14'

  - kind: check
    questionId: ps-functions.composition-in-order.1

  - kind: text
    title: Made-up symbols
    text: |
      The exam sometimes invents a symbol. You are not supposed to recognize it. It is a function, and its rule is right there in the question.

      If a ◆ b = 2a − b², the rule is "double the first number, then subtract the square of the second". So 5 ◆ 3 = 10 − 9 = 1, while 3 ◆ 5 = 6 − 25 = −19. Order matters.

      Follow a definition to the letter. If [x] is the greatest integer less than or equal to x, then [3.8] = 3, but [−3.8] = **−4**, since −3 is greater than −3.8.

  - kind: text
    title: 'The trap: the input is not always x'
    text: |
      Suppose f(x − 2) = 5x + 1, and you need f(6). Putting 6 in place of x gives 31, and 31 will be a choice. But that is f(4).

      **The input is everything in the parentheses.** You need x − 2 to equal 6, so x = 8:

      f(6) = 5 × 8 + 1 = **41**

      First ask which x produces the input you want. Only then use the formula.

  - kind: check
    questionId: ps-functions.function-of-a-shifted-input.1

  - kind: text
    title: A sequence is a numbered list
    text: |
      Each number in a **sequence** is a **term**, and aₙ means the term in position n.

      | Kind | Each step | Example |
      | --- | --- | --- |
      | Arithmetic | Adds the same amount | 5, 8, 11, 14 |
      | Geometric | Multiplies by the same amount | 5, 10, 20, 40 |

      Other sequences give a rule for getting each term from the one before, such as "triple it and subtract 1": 1, 2, 5, 14, 41.

      If the term you want is close, just write the list, numbering as you go so that you stop in the right place.

  - kind: video
    title: 'The quick way: count the steps'
    problem: Each week, Tess saves a fixed amount more than the week before. She saves $17 in week 3 and $41 in week 7. How much does she save in week 20?
    scenes:
      - caption: Her weekly savings form an arithmetic sequence. You need no formula. Just count steps.
      - caption: From week 3 to week 7 is four steps, not five.
        highlight: [week 3, week 7]
        line: '**Steps:** 7 − 3 = 4'
      - caption: Over those four steps, the value climbs from 17 to 41.
        highlight: [$17, $41]
        line: '**Rise:** 41 − 17 = 24'
      - caption: The steps are all equal, so share the rise among them.
        highlight: [a fixed amount]
        line: '**Each step:** 24 ÷ 4 = 6'
      - caption: Now set off from the nearest term that you know.
        highlight: [week 20]
        line: '**Steps to go:** 20 − 7 = 13'
      - caption: Add thirteen steps of 6 to the seventh term.
        line: 41 + 13 × 6 = 119
    answer: $119
    takeaway: Subtract the positions to count the steps.

  - kind: check
    questionId: ps-functions.distant-term-from-two-terms.1

  - kind: example
    title: Steps that multiply
    problem: In a geometric sequence, the 2nd term is 6 and the 5th term is 162. What is the 1st term?
    working:
      - From position 2 to position 5 is three steps. Together they multiply by 162 ÷ 6 = 27.
      - 'Since 3 × 3 × 3 = 27, each step multiplies by 3. Go back one step by dividing: 6 ÷ 3 = 2.'
    answer: '2'

  - kind: text
    title: Recap
    text: |
      - Put the input, in parentheses, into every blank.
      - With nested functions, start inside.
      - A strange symbol is just a rule to follow.
      - For f(x − 2), first solve for the x that gives your input.
      - To reach a distant term, count the steps from one you know.
