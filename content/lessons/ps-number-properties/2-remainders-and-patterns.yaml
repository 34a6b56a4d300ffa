title: Remainders, odds and evens
level: 0.2
steps:
  - kind: image
    title: What is left over
    image:
      alt: A bar of length 23 is made of four groups of 5 and a remainder of 3.
      size: [300, 100]
      shapes:
        - { shape: label, at: [148, 14], text: 23 = 4 × 5 + 3, bold: true }
        - { shape: box, at: [10, 32], size: [60, 34], text: '5', color: teal }
        - { shape: box, at: [70, 32], size: [60, 34], text: '5', color: teal }
        - { shape: box, at: [130, 32], size: [60, 34], text: '5', color: teal }
        - { shape: box, at: [190, 32], size: [60, 34], text: '5', color: teal }
        - { shape: box, at: [250, 32], size: [36, 34], text: '3', color: amber }
        - { shape: label, at: [110, 84], text: 'Quotient: 4 groups', color: teal }
        - { shape: label, at: [290, 84], text: Remainder, anchor: end, color: amber }
    text: |
      Divide 23 by 5. Four whole groups fit, so the **quotient** is 4 and the **remainder** is 3. A remainder is always less than the **divisor**, here 5, or another group would fit.

      Take away the remainder and the rest divides exactly.

      As a decimal, 23/5 = 4.6. The 0.6 is the remainder *as a share of the divisor*: 0.6 × 5 = 3.

  - kind: example
    title: 'The quick way: use a real number'
    problem: A positive integer n leaves a remainder of 2 when divided by 9 and a remainder of 1 when divided by 4. What is the remainder when 5n is divided by 12?
    working:
      - '**List numbers that fit the larger divisor.** Start at the remainder and add 9s: 2, 11, 20, 29, …'
      - '**Test the other condition.** 29 = 7 × 4 + 1, so 29 fits. More follow every 36, the least common multiple of 9 and 4.'
      - The question has one answer, so any n that fits will give it. 5 × 29 = 145 = 12 × 12 + 1.
    answer: '1'

  - kind: check
    questionId: ps-number-properties.remainder-of-quadratic-expression.1

  - kind: text
    title: Step to the nearest multiple
    text: |
      A fact about a remainder is a fact about a nearby multiple.

      **Step down.** If 50 divided by d leaves 8, then d divides 42 exactly. It must also exceed the remainder, so d is 14, 21 or 42.

      **Step up.** Suppose n leaves 3 when divided by 4, and 5 when divided by 6. Each time it is 1 short of another full group. So n + 1 is a multiple of both 4 and 6, and n is 11, 23, 35, and so on.

  - kind: text
    title: Remainders go in cycles
    text: |
      Weekdays repeat every 7 days. Since 100 = 14 × 7 + 2, the day 100 days after a Friday is two days on: Sunday.

      Last digits, called **units digits**, cycle too, because a product's last digit depends only on the last digits multiplied. Multiply 3s together and you get 3, 9, 27, 81, 243, … The endings run **3, 9, 7, 1** and repeat.

      For 53²² (twenty-two 53s multiplied), 22 ÷ 4 leaves 2, so take the second ending: 9. A remainder of 0 means the *last* ending.

      For a sum of powers, add the endings and keep the last digit.

  - kind: check
    questionId: ps-number-properties.units-digit-of-power-sum.1

  - kind: text
    title: Odd or even, plus or minus
    text: |
      An **even** integer splits into pairs. An **odd** one has 1 left over. Zero is even.

      - **Sums:** two leftovers pair up, so odd + odd is even. Two integers have an odd sum only when exactly one is odd.
      - **Products:** one even factor makes a product even. An odd product means that *every* factor is odd.

      If two primes add to 39, one is even, so they are 2 and 37.

      Signs pair up as well. Two negatives multiply to a positive, so a nonzero product is negative only with an odd number of negative factors. A square is never negative.

  - kind: text
    title: 'The trap: "could be" for "must be"'
    text: |
      Suppose x and y are integers and xy + y is odd. Must x + y be odd? Must x be 2?

      Rewrite it as y × (x + 1). The product is odd, so both factors are: y is odd and x is even. So x + y **must** be odd.

      But x only **could** be 2. It could also be 0 or −4.

      One example that works proves nothing about "must". Try to break each statement, using every odd and even case that the facts allow.

  - kind: check
    questionId: ps-number-properties.parity-statements-from-odd-expression.1

  - kind: example
    title: Consecutive integers
    problem: What is the sum of all the multiples of 6 from 30 through 90, inclusive?
    working:
      - '**Count them.** From 30 to 90 there are (90 − 30) ÷ 6 = 10 gaps. "Inclusive" means that both ends count, so there are 11 numbers, like posts along a fence.'
      - '**Find the middle.** Evenly spaced numbers balance around it: (30 + 90) ÷ 2 = 60.'
      - '**Sum = count × middle** = 11 × 60 = 660.'
    answer: '660'
    takeaway: It works backward too. Four consecutive odd integers that add to 80 have a middle of 20, so they are 17, 19, 21 and 23.

  - kind: text
    title: Recap
    text: |
      - Number = quotient × divisor + remainder, and the remainder is less than the divisor.
      - List a few numbers that fit, and work with the smallest.
      - For a huge power or a distant day, find the cycle.
      - An odd product has only odd factors.
      - To test "must be", hunt for a case where it fails.
      - Evenly spaced numbers: count = gaps + 1, and sum = count × middle.
