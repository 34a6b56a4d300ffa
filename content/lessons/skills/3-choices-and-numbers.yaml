title: Test the choices, pick numbers
level: 0
steps:
  - kind: text
    title: Two ways around the algebra
    text: |
      Nobody grades your method, and the right answer is already on the screen. Checking a number is often easier than finding it.

      | When you see | Try |
      | --- | --- |
      | A story with one unknown, and plain numbers as choices | Testing the choices |
      | Fractions or percents of a total that is never given | Picking the total |
      | Letters in the choices | Picking values for them |

      Each turns algebra into arithmetic. If you can see the equation at once, solve it. If you are still wondering what to call x after half a minute, switch to one of these.

  - kind: video
    title: Run a choice through the story
    problem: |
      Ines has 3 times as much money as Raj. If she gives him $14, she will have twice as much as he does. How much does Raj have now?

      Choices: $21, $28, $35, $42, $49
    scenes:
      - caption: Try the second choice. If Raj has $28, Ines has three times that.
        highlight: [3 times as much, $28]
        line: '**Try $28:** Raj 28, Ines 84'
      - caption: Hand over $14. Twice 42 is 84, so Ines is 14 short.
        highlight: [gives him $14]
        line: 'After: Raj 42, Ines 70'
      - caption: Now try the fourth choice, and see whether the shortfall shrinks or grows.
        highlight: [$42]
        line: '**Try $42:** Raj 42, Ines 126'
      - caption: This time, Ines ends with exactly twice as much as Raj. You can stop testing.
        highlight: [twice as much]
        line: 'After: Raj 56, Ines **112**'
    answer: $42
    takeaway: Pretend that a choice is right, and follow the story one sentence at a time.

  - kind: image
    title: 'The quick way: test B, then D'
    image:
      alt: Five choices from A to E in rising order. Test B first. If it is too big, the answer is A. If it is too small, test D. If D is too big, the answer is C, and if too small, E.
      size: [300, 166]
      shapes:
        - { shape: box, at: [76, 4], size: [76, 30], text: Test B, color: blue, bold: true }
        - { shape: line, points: [[98, 34], [56, 66]], arrow: end }
        - { shape: label, at: [42, 44], text: too big }
        - { shape: line, points: [[130, 34], [172, 66]], arrow: end }
        - { shape: label, at: [194, 44], text: too small }
        - { shape: box, at: [34, 68], size: [34, 30], text: A, color: teal, bold: true }
        - { shape: box, at: [140, 68], size: [76, 30], text: Test D, color: blue, bold: true }
        - { shape: line, points: [[162, 98], [124, 130]], arrow: end }
        - { shape: label, at: [108, 108], text: too big }
        - { shape: line, points: [[194, 98], [232, 130]], arrow: end }
        - { shape: label, at: [256, 108], text: too small }
        - { shape: box, at: [102, 132], size: [34, 30], text: C, color: teal, bold: true }
        - { shape: box, at: [220, 132], size: [34, 30], text: E, color: teal, bold: true }
    text: |
      Numeric choices normally come in rising order. So a failed test tells you more than "wrong". It tells you **which way to go**, and two tests are enough for five choices.

      This works when a bigger choice always pushes the result in the same direction. If you cannot tell which direction that is, see whether your second test misses by more or by less than your first.

  - kind: question
    problem: A caterer served 30 meals for a total of $444. Each meal cost either $12 or $18. How many were $18 meals?
    choices: ['8', '10', '14', '20', '22']
    answer: C
    explanation: |
      Test **(B)**: 10 × 18 + 20 × 12 = 420. That is too low, so you need more of the expensive meals, and **(A)** is out too.

      Test **(D)**: 20 × 18 + 10 × 12 = 480. That is too high, and **(E)** would be higher.

      Only 14 is left. Sure enough, 14 × 18 + 16 × 12 = 444.

  - kind: example
    title: No total? Pick one
    problem: A firm spends 1/3 of its budget on salaries and 1/4 of the remainder on rent. What fraction of the budget is left?
    choices: [1/6, 5/12, 1/2, 7/12, 2/3]
    working:
      - '**The budget is never given,** so the answer must be the same for any budget. Pick one that both 3 and 4 divide: $12.'
      - 'Salaries take $4, which leaves $8. Rent takes a quarter of that, $2.'
      - 'So $6 of the $12 is left, or 1/2.'
    answer: C
    takeaway: For fractions, multiply the bottom numbers. For percents, pick 100. If the problem gives an actual amount, you are no longer free to pick.

  - kind: question
    problem: A store raised the price of a desk by 40 percent, and later cut the new price by 25 percent. The final price was what percent greater than the original price?
    choices: [5%, 10%, 15%, 30%, 65%]
    answer: A
    explanation: |
      Pick $100. The price rises to $140. A quarter of that is $35, so it falls to $105, which is 5 percent above the start.

      **(B)** is a quarter of the rise, and **(D)** cuts only the rise. **(C)** subtracts percents of different amounts, and **(E)** adds them.

  - kind: example
    title: Letters in the choices
    problem: A machine fills b bottles in m minutes. At that rate, how many bottles does it fill in h hours?
    choices: [bh/m, 60bh/m, 60mh/b, bm/(60h), 60b/(mh)]
    working:
      - '**Pick easy, different values,** and write them down: b = 10, m = 5, h = 3.'
      - '**Answer that question.** Ten bottles in 5 minutes is 2 a minute. Three hours is 180 minutes, so your target is **360**.'
      - '**Put the same values into every choice.** In order, they give 6, 360, 90, 5/18 and 40. Only the second hits the target.'
    answer: B

  - kind: text
    title: 'The trap: numbers that are too easy'
    text: |
      Had you picked h = 1 for the bottles, both 60bh/m and 60b/(mh) would have hit the target. Multiplying by 1 and dividing by 1 look the same.

      A miss proves a choice wrong, but a hit does not prove it right. So:

      - **Avoid 0 and 1,** numbers that appear in the problem, and the same value for two letters.
      - **Obey the conditions.** If n is odd, pick an odd number.
      - **Test all five choices.** If two survive, pick new values and test just those two.

  - kind: question
    problem: A square patio has sides of s meters. If each side is made 2 meters longer, by how many square meters does its area increase?
    choices: ['4', 6s, s² + 8, 2s + 4, 4s + 4]
    answer: E
    explanation: |
      Pick s = 5. The area grows from 5 × 5 = 25 to 7 × 7 = 49, so the target is 24. The choices give 4, 30, 33, 14 and 24.

      If you picked s = 2, a number from the problem, the target was 12, and **(B)** and **(C)** hit it too. **(A)** counts only the new corner, and **(D)** misses one of the two new strips.

  - kind: question
    problem: What is the least positive integer n for which n² − 5n is greater than 100?
    choices: ['11', '12', '13', '14', '15']
    answer: C
    explanation: |
      Test **(B)**: 144 − 60 = 84, too small, so **(A)** is too. **(D)** gives 196 − 70 = 126, which works. But the question wants the *least* value, so try 13 as well: 169 − 65 = 104.

      **(D)** and **(E)** pass the test without being the least. With "least" or "greatest", a choice that works is not yet the answer.

  - kind: text
    title: Recap
    text: |
      - With numbers as choices, run B through the story, and then D if you need to.
      - With shares of an unknown total, pick 100 or a number that all the fractions divide neatly.
      - With letters as choices, pick values, find your target, and test all five.
      - Before you answer, reread what was asked.
