title: When equations are enough
level: -0.7
steps:
  - kind: text
    title: Could you solve it?
    text: |
      Data Sufficiency asks whether the facts fix **one** answer. You rarely need the answer itself.

      Start with *linear* equations, in which unknowns are only multiplied by plain numbers and added: no x², no xy, no dividing by x.

      - **One unknown needs one equation.** In 3x + 5 = 26, take 5 from both sides and divide by 3. Only x = 7 fits.
      - **Two unknowns need two different equations.** x + y = 10 allows 1 and 9, 2 and 8, and endless other pairs. Add x − y = 2 and only 6 and 4 survive.

      Treat this count as a first guess. You are about to see where it fails.

  - kind: example
    title: The question holds an equation too
    problem: |
      A team of 40 people has only analysts and engineers. How many are engineers?

      (1) There are 8 more engineers than analysts.

      (2) There are fewer than 18 analysts.
    working:
      - '**Translate the question.** With a analysts and e engineers, a + e = 40. You have one equation already.'
      - '**Statement (1)** says e = a + 8, a second and different equation. Sufficient. (To see it, put a + 8 in place of e. Then 2a + 8 = 40, so a = 16 and e = 24.)'
      - '**Statement (2)** gives only a range. There could be 17 analysts and 23 engineers, or 10 and 30. Not sufficient.'
    answer: Statement (1) alone is sufficient, but (2) alone is not.
    takeaway: Write down the question's own equation before you read the statements.

  - kind: check
    questionId: ds-equations.books-on-two-shelves.oem35o

  - kind: video
    title: Two unknowns, one equation
    problem: |
      A shop sells pens at one price and pads at another. What do 2 pens and 3 pads cost?

      (1) 1 pen and 1 pad cost $7.

      (2) 6 pens and 9 pads cost $54.
    scenes:
      - caption: Call the prices x and y. The question wants one total, not each price.
        highlight: [2 pens and 3 pads]
        line: '**Target:** 2x + 3y'
      - caption: Test (1) with two pairs of prices that add up to $7.
        highlight: [1 pen and 1 pad cost $7]
        line: '**(1)** x = 3, y = 4 gives 6 + 12 = 18'
      - caption: A second pair gives another total, so (1) is **not sufficient**.
        line: '**(1)** x = 5, y = 2 gives 10 + 6 = 16'
      - caption: Now (2) alone. It cannot give either price, but compare it with the target.
        highlight: [6 pens and 9 pads cost $54]
        line: '**(2)** 6x + 9y = 54'
      - caption: It is the same basket three times over. Divide by 3, and (2) is **sufficient**.
        line: '**(2)** 2x + 3y = 18'
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: You can know a total without knowing any of its parts.

  - kind: text
    title: 'The quick way: match the target'
    text: |
      When a question asks for a combination, such as x + y or 2a − b, do not chase the letters one by one. Move the unknowns to one side and ask: **is this a multiple of my target?**

      Say the target is x − 2y.

      | Statement | Tidied | Enough? |
      | --- | --- | --- |
      | 3x = 6y + 12 | x − 2y = 4 | Yes |
      | x/2 − y = 2 | x − 2y = 4 | Yes |
      | 2x = y + 11 | 2x − y = 11 | No |

      The numbers in front of the letters must be in the same ratio as the target's, signs included.

  - kind: check
    questionId: ds-equations.price-of-tea-and-scone.7pugwz

  - kind: example
    title: 'The trap: one fact told twice'
    problem: |
      What is the value of x?

      (1) 2x + y = 9

      (2) 3y = 27 − 6x
    working:
      - '**Alone,** each statement lets x change as y changes. Neither is sufficient.'
      - '**Together** they look like two equations for two unknowns. But tidy (2). Add 6x to both sides to get 6x + 3y = 27, then divide by 3 to get 2x + y = 9. That is statement (1) again.'
      - '**Confirm.** x = 1, y = 7 fits both statements. So does x = 4, y = 1.'
    answer: The two together are still not sufficient.
    takeaway: A second equation counts only if it is not a multiple of the first.

  - kind: check
    questionId: ds-equations.length-of-cut-cable.13wj2ev

  - kind: text
    title: Recap
    text: |
      - Turn the question into algebra first. It often supplies an equation.
      - Two different linear equations fix two unknowns. Once you know that you *could* solve, stop.
      - One equation is enough for a combination if it is a multiple of that combination.
      - Tidy two equations into the same form before you count them. A percent and a ratio can be one fact in two disguises.
      - To show that a statement is not sufficient, find two cases that fit it and give different answers.
